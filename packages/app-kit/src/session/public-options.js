import { queryKeys } from '@battigia/api';
import { useQuery } from '@tanstack/react-query';
import { useApi } from './context.js';

/** The network's public settings: its links, its map tiles and whether it sends SMS. */
export function usePublicOptions() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.options,
    queryFn: api.accounts.options,
    staleTime: Infinity,
  });
}
