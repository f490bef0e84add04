import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormats } from '../../locales';
import { BackHeader, Card, Notice, PagedList, QueryView, Screen, Text } from '../../ui';
import { useSubscription } from '../subscriptions/useSubscriptions';
import { BalanceBanner } from './BalanceBanner';
import { CodePanel } from './CodePanel';
import { LedgerRow } from './LedgerRow';
import { useLedger } from './useLedger';

export function CreditScreen({ route }) {
  const { t } = useTranslation();
  const { subscriptionId } = route.params;
  const query = useSubscription(subscriptionId);
  const ledger = useLedger(subscriptionId);
  return (
    <Screen header={<BackHeader title={t('credit.title')} />}>
      <QueryView query={query}>
        {(subscription) => <Credit subscription={subscription} ledger={ledger} />}
      </QueryView>
    </Screen>
  );
}

function Credit({ subscription, ledger }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { bottom } = useSafeAreaInsets();
  const lastEntry = ledger.data?.pages.at(-1).items.at(-1);

  const head = (
    <View style={styles.head}>
      <Card>
        <BalanceBanner subscription={subscription} />
        <CodePanel subscription={subscription} />
      </Card>
      {subscription.owedCents > 0 && (
        <Notice
          tone="sun"
          icon="information-outline"
          title={t('credit.owed.title', { amount: formats.money(subscription.owedCents) })}
        >
          {t('credit.owed.body', { context: subscription.status })}
        </Notice>
      )}
      {lastEntry && (
        <Text role="heading" aria-level={2} variant="heading" style={styles.activity}>
          {t('credit.activity')}
        </Text>
      )}
    </View>
  );

  return (
    <PagedList
      query={ledger}
      ListHeaderComponent={head}
      contentContainerStyle={[styles.list, { paddingBottom: space.lg + bottom }]}
      renderItem={({ item, index }) => (
        <LedgerRow
          entry={item}
          subscription={subscription}
          isFirst={index === 0}
          isLast={item === lastEntry}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingTop: space.xs },
  head: { gap: space.md, paddingBottom: space.sm },
  activity: { marginTop: space.xs },
});
