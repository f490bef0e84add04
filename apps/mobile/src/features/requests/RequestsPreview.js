import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../connection';
import { Button, Notice } from '../../ui';
import { SectionTitle } from '../desk/SectionTitle';
import { RequestCard } from './RequestCard';
import { usePendingRequests } from './useRequests';

/** Only one request, so that however many are waiting the day's list stays near. */
export function RequestsPreview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data, hasNextPage, isLoadingError, refetch } = usePendingRequests();
  const requests = data?.pages.flatMap((page) => page.items) ?? [];

  // It stays until it is answered, so that a newer one never slips in under the thumb.
  const [shownId, setShownId] = useState();
  const shown = requests.find(({ id }) => id === shownId) ?? requests[0];
  if (shown?.id !== shownId) setShownId(shown?.id);

  if (isLoadingError && isOnline) {
    const retry = { label: t('common.retry'), onPress: () => refetch() };
    return <Notice tone="mute" title={t('requests.failed')} action={retry} />;
  }
  if (!shown) return null;

  const { establishmentId } = shown;
  return (
    <View>
      <SectionTitle title={t('requests.title')}>
        {requests.length > 1 && (
          <Button kind="text" onPress={() => navigation.navigate('Requests', { establishmentId })}>
            {t(hasNextPage ? 'requests.seeMany' : 'requests.seeAll', { total: requests.length })}
          </Button>
        )}
      </SectionTitle>
      <RequestCard key={shown.id} request={shown} />
    </View>
  );
}
