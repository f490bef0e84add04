import { queryKeys } from '@battigia/api';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from '../../session';

export function useEstablishment(id) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.establishment(id),
    queryFn: () => api.establishments.get(id),
    subscribed: useIsFocused(),
  });
}

export function useDayPlan(id, date) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.plan(id, date),
    queryFn: () => api.establishments.plan(id, date),
    // The beach keeps its scroll position while another day loads.
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
