import { queryKeys } from '@battigia/api';
import { LIMITS, calendarRange, dateField } from '@battigia/rules';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { useApi } from '../../session';
import { offerFromPlan } from './offerFromPlan';

const listOf = (item, maxLength) =>
  z
    .string()
    .transform((text) => [...new Set(text.split(','))].sort())
    .pipe(z.array(item).max(maxLength));

const stayParams = z
  .object({
    establishmentId: z.string(),
    spots: listOf(z.string().min(1), LIMITS.spotsPerOrder),
    dates: listOf(dateField, LIMITS.datesPerOrder),
  })
  .transform(({ spots, ...stay }) => ({ ...stay, spotIds: spots }));

/** The stay that a route names, or nothing if its link was mangled. */
export function readStay(params) {
  return stayParams.safeParse(params).data;
}

/** The stay's spots, and its days with their prices and deadlines. */
export function useStayOffer({ establishmentId, spotIds, dates }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.availability(establishmentId, { spotIds, dates }),
    queryFn: async () => {
      const range = { spotIds, from: dates[0], to: dates.at(-1) };
      const { spots, days } = await api.establishments.availability(establishmentId, range);
      return { spots, days: days.filter((day) => dates.includes(day.date)) };
    },
    initialData: () => offerFromPlan(queryClient, { establishmentId, spotIds, dates }),
    placeholderData: keepPreviousData,
  });
}

/** The stay's spots on every day that could be added, online or `atDesk`. */
export function useStayCalendar({ spotIds, dates, atDesk }, establishment) {
  const api = useApi();
  const range = { spotIds, ...calendarRange(dates, establishment) };
  const keyOf = atDesk ? queryKeys.deskAvailability : queryKeys.availability;
  const seller = atDesk ? api.desk : api.establishments;
  return useQuery({
    queryKey: keyOf(establishment.id, range),
    queryFn: () => seller.availability(establishment.id, range),
  });
}

/** Every spot of the beach, on the stay's days. */
export function useStayPlan({ establishmentId, dates }) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.stayPlan(establishmentId, dates),
    queryFn: () => api.establishments.stayPlan(establishmentId, dates),
  });
}
