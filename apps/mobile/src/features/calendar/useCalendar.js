import { queryKeys } from '@battigia/api';
import { applyDayChanges, firstChangeableDate, lockDaysBefore } from '@battigia/rules';
import { useIsFocused } from '@react-navigation/native';
import { useMutationState, useQuery } from '@tanstack/react-query';
import { useWatchBeach } from '../../connection';
import { useApi, useClockReading } from '../../session';

/** A subscription's days as they stand now, with the changes still on their way to the server. */
export function useCalendar({ id, establishment }) {
  const api = useApi();
  const queryKey = queryKeys.calendar(id);
  const firstOpen = useClockReading((now) => firstChangeableDate(now, establishment.timeZone));
  const changes = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });

  // A hold on a released day is news of the beach, not of the subscription.
  useWatchBeach(establishment.id);

  return useQuery({
    queryKey,
    queryFn: () => api.subscriptions.days(id),
    select: ({ days }) => lockDaysBefore(applyDayChanges(days, changes), firstOpen),
    subscribed: useIsFocused(),
  });
}
