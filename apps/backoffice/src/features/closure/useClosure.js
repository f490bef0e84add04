import { queryKeys } from '@battigia/api';
import { useDeskMutation, useDeskQuery } from '@battigia/app-kit';
import { useApi, useWorkplace } from '../../session';

export const useClosure = (date) => useDeskQuery(queryKeys.closure, useApi().desk.closure, date);

export function useCloseDay(date) {
  const api = useApi();
  const { id } = useWorkplace();
  return useDeskMutation((reason) => api.desk.closeDay(id, date, reason)).mutateAsync;
}

export function useReopenDay(date) {
  const api = useApi();
  const { id } = useWorkplace();
  return useDeskMutation(() => api.desk.reopenDay(id, date)).mutateAsync;
}
