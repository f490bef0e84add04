import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '../../ui';
import { SectionTitle } from '../desk/SectionTitle';
import { RequestCard } from './RequestCard';
import { usePendingRequests } from './useRequests';

/** Only the newest request, so that however many are waiting the day's list stays near. */
export function RequestsPreview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, hasNextPage, isLoadingError, refetch } = usePendingRequests();
  const requests = data?.pages.flatMap((page) => page.items) ?? [];
  const [newest] = requests;

  if (isLoadingError) {
    const retry = { label: t('common.retry'), onPress: () => refetch() };
    return <Notice tone="mute" title={t('requests.failed')} action={retry} />;
  }
  if (!newest) return null;

  const { establishmentId } = newest;
  return (
    <View>
      <SectionTitle title={t('requests.title')}>
        {requests.length > 1 && (
          <Button kind="text" onPress={() => navigation.navigate('Requests', { establishmentId })}>
            {t(hasNextPage ? 'requests.seeMany' : 'requests.seeAll', { total: requests.length })}
          </Button>
        )}
      </SectionTitle>
      <RequestCard key={newest.id} request={newest} />
    </View>
  );
}
