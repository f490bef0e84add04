import { space } from '@battigia/theme';
import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../connection';
import { EmptyState, PagedList, Screen, TabHeader, Text } from '../../ui';
import { OrderCard } from './OrderCard';
import { useOrderHistory } from './useOrderHistory';

export function BookingsScreen({ navigation }) {
  const { t } = useTranslation();
  const history = useOrderHistory();
  const list = useRef(null);
  useScrollToTop(list);

  const renderItem = ({ item: { heading, order }, index }) => (
    <>
      {heading && (
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          style={[styles.heading, index > 0 && styles.laterHeading]}
        >
          {t(`bookings.${heading}`)}
        </Text>
      )}
      <OrderCard order={order} />
    </>
  );

  const empty = (
    <EmptyState
      illustration="bookings"
      title={t('bookings.empty.title')}
      body={t('bookings.empty.body')}
      action={{ label: t('bookings.empty.action'), onPress: () => navigation.navigate('Explore') }}
    />
  );

  return (
    <Screen header={<TabHeader title={t('bookings.title')} />}>
      <OfflineBanner updatedAt={history.dataUpdatedAt} />
      <PagedList ref={list} query={history} renderItem={renderItem} empty={empty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: space.sm },
  laterHeading: { marginTop: space.md },
});
