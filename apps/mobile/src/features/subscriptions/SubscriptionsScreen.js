import { space } from '@battigia/theme';
import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../connection';
import { Button, EmptyState, PagedList, Screen, TabHeader } from '../../ui';
import { SubscriptionCard } from './SubscriptionCard';
import { useSubscriptionList } from './useSubscriptions';

export function SubscriptionsScreen({ navigation }) {
  const { t } = useTranslation();
  const subscriptions = useSubscriptionList();
  const list = useRef(null);
  useScrollToTop(list);

  const last = subscriptions.data?.pages.at(-1).items.at(-1);
  const register = () => navigation.navigate('SubscriptionForm');

  const renderItem = ({ item }) => (
    <>
      <SubscriptionCard subscription={item} />
      {item === last && (
        <Button kind="outline" icon="plus" onPress={register} style={styles.register}>
          {t('subscriptions.register')}
        </Button>
      )}
    </>
  );

  return (
    <Screen header={<TabHeader title={t('subscriptions.title')} />}>
      <OfflineBanner updatedAt={subscriptions.dataUpdatedAt} />
      <PagedList
        ref={list}
        query={subscriptions}
        renderItem={renderItem}
        empty={
          <EmptyState
            illustration="subscriptions"
            title={t('subscriptions.empty.title')}
            body={t('subscriptions.empty.body')}
            action={{ label: t('subscriptions.register'), icon: 'plus', onPress: register }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  register: { marginVertical: space.lg },
});
