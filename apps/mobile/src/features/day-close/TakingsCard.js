import { useDeskWords } from '@battigia/app-kit';
import { colors, space } from '@battigia/theme';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Text } from '../../ui';
import { Fact } from '../desk/Fact';

export function TakingsCard({ close }) {
  const { t } = useTranslation();
  const { money, day } = useDeskWords();
  return (
    <Card>
      <LinearGradient
        colors={[colors.deep, colors.sea]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.total}
      >
        <Text color="white">{t('dayClose.takings', { day: day(close.date) })}</Text>
        <Text variant="figure" color="white">
          {money(close.takingsCents)}
        </Text>
      </LinearGradient>
      <View style={styles.facts}>
        <Fact label={t('dayClose.online')} value={money(close.onlineCents)} />
        <Fact label={t('dayClose.cash')} value={money(close.cashCents)} />
        <Fact label={t('dayClose.card')} value={money(close.cardCents)} />
      </View>
      <Divider />
      <View style={styles.facts}>
        <Fact
          label={t('dayClose.unpaid')}
          value={money(close.unpaidCents)}
          color={close.unpaidCents > 0 ? 'sunInk' : 'ink'}
        />
        <Fact label={t('dayClose.refunds')} value={money(close.refundsCents)} />
        <Text variant="note" color="mute">
          {t('dayClose.leftOut')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { padding: space.lg },
  facts: { gap: space.sm, padding: space.lg },
});
