import { useQueryClient } from '@tanstack/react-query';
import { useApi } from '../session/context.js';
import { useSendOnce } from '../session/send-once.js';
import { useDeskMutation } from './mutations.js';
import { useWorkplace } from './workplace.js';

const mutationKey = ['desk-sale'];

/**
 * Sells once. A sale that `isUnanswered` may have gone through, so `askAgain` repeats that very
 * request under the same key, and nothing else is sold until the server has said.
 */
export function useSell(onSold) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { id } = useWorkplace();
  const sendOnce = useSendOnce((sale, key) => api.desk.sell(id, sale, key));
  const { mutate, reset, variables, error, isPending } = useDeskMutation(sendOnce, { mutationKey });
  const isUnanswered = Boolean(error) && !error.isRefusal;

  function sell(sale) {
    // The second tap of a double tap lands before the buttons are drawn disabled.
    if (queryClient.isMutating({ mutationKey })) return;
    mutate(sale, { onSuccess: (order) => onSold({ ...sale, ...order }) });
  }

  return {
    isPending,
    isUnanswered,
    isSent: isPending || isUnanswered,
    refusal: error?.isRefusal ? error : null,
    paidWith: variables?.paidWith,
    sell,
    askAgain: () => sell(variables),
    forgetRefusal: () => error?.isRefusal && reset(),
  };
}
