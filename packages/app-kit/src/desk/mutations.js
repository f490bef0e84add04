import { queryKeys } from '@battigia/api';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../session/context.js';
import { useRoleCheck } from './role-check.js';
import { useWorkplace } from './workplace.js';

/** The desk is read again whatever the outcome, since a change can go through unanswered. */
export function useDeskMutation(change, options) {
  const { id } = useWorkplace();
  const queryClient = useQueryClient();
  const checkRole = useRoleCheck();
  return useMutation({
    mutationFn: (variables) => change(variables).catch(checkRole),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: queryKeys.desk(id) });
    },
    ...options,
  });
}

/** `action` names one of the desk's calls that change a sale and answer with its new state. */
export function useSaleChange(orderId, action) {
  const api = useApi();
  const { id } = useWorkplace();
  const queryClient = useQueryClient();
  return useDeskMutation((body) => api.desk[action](id, orderId, body), {
    onSuccess: (sale) => queryClient.setQueryData(queryKeys.deskOrder(id, orderId), sale),
  });
}
