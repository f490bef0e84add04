import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../../connection';
import { useToday } from '../../session';
import { BackHeader, EmptyState, PagedList, Screen } from '../../ui';
import { NotificationCard } from './NotificationCard';
import { useFreshIds } from './useFreshIds';
import { useInbox, useOpenNotification } from './useInbox';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const today = useToday();
  const open = useOpenNotification();
  const inbox = useInbox({ refetchOnMount: 'always' });
  const pages = inbox.data?.pages ?? [];
  const freshIds = useFreshIds(
    pages.flatMap((page) => page.items),
    pages[0]?.unread,
  );

  return (
    <Screen header={<BackHeader title={t('notifications.title')} />}>
      <OfflineBanner updatedAt={inbox.dataUpdatedAt} />
      <PagedList
        query={inbox}
        renderItem={({ item }) => (
          <NotificationCard
            notification={item}
            isFresh={freshIds.includes(item.id)}
            today={today}
            onOpen={open}
          />
        )}
        ListFooterComponentStyle={{ paddingBottom: bottom + space.xs }}
        empty={
          <EmptyState
            illustration="inbox"
            title={t('notifications.empty.title')}
            body={t('notifications.empty.body')}
          />
        }
      />
    </Screen>
  );
}
