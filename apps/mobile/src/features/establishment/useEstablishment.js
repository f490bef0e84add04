import { queryKeys } from '@battigia/api';
import { dateAt } from '@battigia/rules';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatchBeach } from '../../connection';
import { useApi } from '../../session';

export const establishmentQuery = (api, id) => ({
  queryKey: queryKeys.establishment(id),
  queryFn: () => api.establishments.get(id),
});

export function useEstablishment(id) {
  const api = useApi();
  return useQuery({
    ...establishmentQuery(api, id),
    // A saved copy may be from another day.
    select: (beach) => ({ ...beach, today: dateAt(api.serverNow(), beach.timeZone) }),
    subscribed: useIsFocused(),
  });
}

export function useDayPlan(id, date) {
  const api = useApi();
  useWatchBeach(id);
  return useQuery({
    queryKey: queryKeys.plan(id, date),
    queryFn: () => api.establishments.plan(id, date),
    // The beach keeps its scroll position while another day loads.
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
