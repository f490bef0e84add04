import { queryKeys } from '@battigia/api';
import { SECOND } from '@battigia/rules';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../session/context.js';
import { useWorkplace } from './workplace.js';

/** Being turned away suggests that the account's role has changed, which its profile will tell. */
function useRoleCheck() {
  const queryClient = useQueryClient();
  return (error) => {
    if (error.code === 'forbidden' || error.code === 'not_found') {
      queryClient.invalidateQueries({ queryKey: queryKeys.me });
    }
    throw error;
  };
}

// No further cue may come to mend a refresh that failed.
const untilCaughtUp = ({ state: { data, error } }) =>
  data && error && !error.isRefusal ? 5 * SECOND : false;

export function useDeskQuery(keyOf, read, subject, options) {
  const { id, isCovered } = useWorkplace();
  const checkRole = useRoleCheck();
  return useQuery({
    queryKey: keyOf(id, subject),
    queryFn: () => read(id, subject).catch(checkRole),
    subscribed: !isCovered,
    refetchInterval: untilCaughtUp,
    ...options,
  });
}

export const useDay = (date) => useDeskQuery(queryKeys.day, useApi().desk.day, date);

export const useStaffPlan = (date) => useDeskQuery(queryKeys.dayPlan, useApi().desk.dayPlan, date);

export const useWeek = (from) => useDeskQuery(queryKeys.week, useApi().desk.week, from);

export const useDayClose = (date) => useDeskQuery(queryKeys.dayClose, useApi().desk.dayClose, date);

export const useSale = (orderId) => useDeskQuery(queryKeys.deskOrder, useApi().desk.order, orderId);

/** Every spot, with whether the desk can sell it on all the dates, and its price for them. */
export const useFreeSpots = (dates) =>
  useDeskQuery(queryKeys.deskStayPlan, useApi().desk.stayPlan, dates, {
    placeholderData: keepPreviousData,
  });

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
