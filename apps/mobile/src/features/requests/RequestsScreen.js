import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { OfflineHint } from '../../connection';
import { BackHeader, EmptyState, PagedList, Screen } from '../../ui';
import { Workplace } from '../desk/Workplace';
import { RequestCard } from './RequestCard';
import { usePendingRequests } from './useRequests';

export function RequestsScreen({ route }) {
  const { t } = useTranslation();
  const header = <BackHeader title={t('requests.title')} />;
  return (
    <Workplace establishmentId={route.params.establishmentId} lowestRole="manager" header={header}>
      <Screen header={header}>
        <OfflineHint />
        <Requests />
        <SafeAreaView edges={['bottom']} />
      </Screen>
    </Workplace>
  );
}

function Requests() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePendingRequests()}
      renderItem={({ item }) => <RequestCard request={item} />}
      empty={
        <EmptyState
          illustration="subscriptions"
          title={t('requests.none.title')}
          body={t('requests.none.body')}
        />
      }
    />
  );
}
