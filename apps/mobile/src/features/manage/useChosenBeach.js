import { queryKeys } from '@battigia/api';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useProfile } from '../../session';
import { chosenBeachStore } from '../../session/chosenBeachStore';

const queryKey = queryKeys.chosenBeach;

/** The establishment to manage: the one a link names, else the last one chosen, else the first. */
export function useChosenBeach(linkedId) {
  const queryClient = useQueryClient();
  const ids = useProfile().data?.roles.map((post) => post.establishmentId) ?? [];
  const remembered = useQuery({ queryKey, queryFn: chosenBeachStore.read, staleTime: 'static' });
  const { mutate: remember } = useMutation({
    mutationFn: chosenBeachStore.write,
    onMutate: (id) => queryClient.setQueryData(queryKey, id),
  });

  return {
    isKnown: !remembered.isPending,
    id: [linkedId, remembered.data].find((id) => ids.includes(id)) ?? ids[0],
    remember,
  };
}
