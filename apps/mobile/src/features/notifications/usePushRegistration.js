import { queryKeys } from '@battigia/api';
import { HOUR } from '@battigia/rules';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useApi, useConnection, useProfile } from '../../session';
import { orderHistoryQuery } from '../bookings/useOrderHistory';
import { subscriptionListQuery } from '../subscriptions/useSubscriptions';

const HAS_ANY = { enabled: false, select: ({ pages }) => pages[0].items.length > 0 };

/** True from the first booking, subscription or role on: the moment when asking makes sense. */
function useExpectsNews(profile) {
  const api = useApi();
  const hasBooked = useInfiniteQuery({ ...orderHistoryQuery(api), ...HAS_ANY }).data;
  const hasSubscribed = useInfiniteQuery({ ...subscriptionListQuery(api), ...HAS_ANY }).data;
  return Boolean(hasBooked || hasSubscribed || profile?.roles.length);
}

/**
 * Gives the server this device's push token. A failure changes nothing else in the app, and it is
 * tried again on each return to it. `isBlocked` is true when the phone has said no.
 */
export function usePushRegistration() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { pushChannel } = useConnection();
  const { data: profile } = useProfile();
  const expectsNews = useExpectsNews(profile);

  const { data: outcome } = useQuery({
    queryKey: queryKeys.pushRegistration(expectsNews),
    async queryFn({ queryKey }) {
      const hasAsked = queryClient.getQueryData(queryKey) !== undefined;
      const token = await pushChannel.register({ mayAsk: expectsNews && !hasAsked });
      if (!token) return 'not_permitted';
      await api.notifications.savePushToken(token, Platform.OS);
      return 'registered';
    },
    enabled: Boolean(pushChannel && profile?.notificationsEnabled),
    staleTime: ({ state }) => (state.data === 'registered' ? HOUR : 0),
  });

  return { isBlocked: expectsNews && outcome === 'not_permitted' };
}
