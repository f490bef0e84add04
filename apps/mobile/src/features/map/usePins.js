import { queryKeys } from '@battigia/api';
import { SECOND, roundedOut } from '@battigia/rules';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from '../../session';
import { paramsOf } from '../explore/useSearch';

/** The pins and groups of a search, in and just around the area in `view`. */
export function usePins(filter, view) {
  const api = useApi();
  const params = { ...paramsOf(filter), ...(view && roundedOut(view)) };
  return useQuery({
    queryKey: queryKeys.map(params),
    queryFn: ({ signal }) => api.establishments.map(params, signal),
    enabled: Boolean(view),
    placeholderData: keepPreviousData,
    staleTime: 30 * SECOND,
    subscribed: useIsFocused(),
  });
}
