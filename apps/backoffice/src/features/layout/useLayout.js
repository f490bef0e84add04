import { queryKeys } from '@battigia/api';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, useWorkplace } from '../../session';

export function useLayout() {
  const api = useApi();
  const { id } = useWorkplace();
  return useQuery({ queryKey: queryKeys.layout(id), queryFn: () => api.layout.get(id) });
}

/** Runs `call(api, establishmentId)`, then reads the beach again: a refusal is news of it too. */
export function useBeachChange() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { id } = useWorkplace();
  return (call) =>
    call(api, id).finally(() =>
      queryClient.invalidateQueries({ queryKey: queryKeys.establishment(id) }),
    );
}

export function useSaveLayout() {
  const change = useBeachChange();
  return (layout) => change((api, id) => api.layout.save(id, layout));
}
