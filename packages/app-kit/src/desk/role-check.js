import { queryKeys } from '@battigia/api';
import { useQueryClient } from '@tanstack/react-query';

/** Being turned away suggests that the account's role has changed, which its profile will tell. */
export function useRoleCheck() {
  const queryClient = useQueryClient();
  return (error) => {
    if (error.code === 'forbidden' || error.code === 'not_found') {
      queryClient.invalidateQueries({ queryKey: queryKeys.me });
    }
    throw error;
  };
}
