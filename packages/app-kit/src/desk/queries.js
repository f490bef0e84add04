import { queryKeys } from '@battigia/api';
import { SECOND } from '@battigia/rules';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from '../session/context.js';
import { useRoleCheck } from './role-check.js';
import { useWorkplace } from './workplace.js';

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
