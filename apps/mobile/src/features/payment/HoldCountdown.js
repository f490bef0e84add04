import { MINUTE, formatCountdown, stayOf } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { useServerNow } from '../../session';
import { Tag } from '../../ui';

export function HoldCountdown({ order }) {
  const { t } = useTranslation();
  const timeLeft = new Date(order.expiresAt) - useServerNow();
  const { spotLabels } = stayOf(order.bookings);
  const words = { count: spotLabels.length, label: spotLabels[0], time: formatCountdown(timeLeft) };

  return (
    <Tag tone={timeLeft < MINUTE ? 'danger' : 'sun'}>
      <Text role="timer" style={styles.evenDigits}>
        {t('payment.heldFor', words)}
      </Text>
    </Tag>
  );
}

const styles = StyleSheet.create({
  evenDigits: { fontVariant: ['tabular-nums'] },
});
