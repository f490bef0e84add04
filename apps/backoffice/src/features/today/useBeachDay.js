import { queryKeys } from '@battigia/api';
import { useDeskQuery } from '@battigia/app-kit';
import { keepPreviousData } from '@tanstack/react-query';
import { useApi } from '../../session';

/** A day's bookings and figures with its `plan`, read together so that they change together. */
export function useBeachDay(date) {
  const { desk } = useApi();
  async function read(id) {
    const [day, { spots }] = await Promise.all([desk.day(id, date), desk.dayPlan(id, date)]);
    return { ...day, plan: spots };
  }
  return useDeskQuery(queryKeys.beachDay, read, date, { placeholderData: keepPreviousData });
}
