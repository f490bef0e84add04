import { queryKeys } from '@battigia/api';
import { MINUTE } from '@battigia/rules';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './context.js';

export function useProfile() {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.me, queryFn: api.accounts.me, staleTime: MINUTE });
}

export const useUpdateProfile = () => useProfileChange(useApi().accounts.updateMe);

/** For a call that answers with the changed profile. */
export function useProfileChange(call, onSaved) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: call,
    // In turn, so that an older answer never overwrites a newer one.
    scope: { id: 'profile' },
    // An answer that arrives after sign-out must not bring the account back into the cache.
    onSuccess(saved) {
      queryClient.setQueryData(queryKeys.me, (known) => (known?.id === saved.id ? saved : known));
      onSaved?.();
    },
  });
}
