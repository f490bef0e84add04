import { queryKeys } from '@battigia/api';
import { useQuery } from '@tanstack/react-query';
import { useApi, useWorkplace } from '../../session';
import { useBeachChange } from '../layout/useLayout';

const EVERYDAY_TONES = ['sea', 'sun', 'ok'];

/** Neighbouring periods differ in colour, and weekends have their own. */
function withTones({ items }) {
  const everyday = items.filter((period) => !period.weekendsOnly);
  const weekends = items.filter((period) => period.weekendsOnly);
  return [
    ...everyday.map((period, index) => ({
      ...period,
      tone: EVERYDAY_TONES[index % EVERYDAY_TONES.length],
    })),
    ...weekends.map((period) => ({ ...period, tone: 'season' })),
  ];
}

export function usePeriods() {
  const api = useApi();
  const { id } = useWorkplace();
  return useQuery({
    queryKey: queryKeys.pricePeriods(id),
    queryFn: () => api.prices.periods(id),
    select: withTones,
  });
}

export function usePriceCalendar(range) {
  const api = useApi();
  const { id } = useWorkplace();
  return useQuery({
    queryKey: queryKeys.prices(id, range),
    queryFn: () => api.prices.calendar(id, range),
  });
}

export function usePeriodCalls() {
  const change = useBeachChange();
  return {
    add: ({ name, from, to, weekendsOnly, rowPricesCents }) =>
      change((api, id) =>
        api.prices.addPeriod(id, { name, from, to, weekendsOnly, rowPricesCents }),
      ),
    replace: (period, next) => change((api, id) => api.prices.changePeriod(id, period.id, next)),
    remove: (period) => change((api, id) => api.prices.removePeriod(id, period.id)),
  };
}
