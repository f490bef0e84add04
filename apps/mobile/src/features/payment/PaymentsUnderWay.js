import { colors, space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Tag, Text, Touchable } from '../../ui';
import { usePayingOrders } from '../bookings/useOrders';
import { HoldCountdown } from './HoldCountdown';

/** A bar above the tabs for each payment that was left midway, leading back to it. */
export function PaymentsUnderWay() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return usePayingOrders().map((order) => {
    const isHeld = order.status === 'held';
    return (
      <Touchable
        key={order.id}
        onPress={() => navigation.navigate('PaymentReturn', { orderId: order.id })}
        style={styles.bar}
      >
        <View style={styles.words}>
          <Text variant="strong" color="white" numberOfLines={1} style={styles.name}>
            {order.establishment.name}
          </Text>
          {isHeld ? (
            <HoldCountdown order={order} />
          ) : (
            <Tag>{t('payment.steps.checking.title')}</Tag>
          )}
        </View>
        {isHeld && (
          <Text variant="strong" color="sunOnDark">
            {t('payment.resume')}
          </Text>
        )}
        <Icon name="chevron-right" color="sunOnDark" />
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    paddingLeft: space.lg,
    backgroundColor: colors.deep,
  },
  words: { flex: 1, alignItems: 'flex-start', gap: space.xs },
  name: { maxWidth: '100%' },
});
