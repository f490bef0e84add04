import { REDEEM_TOKEN_DURATION, formatCountdown } from '@battigia/rules';
import { colors, radii, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui';

export function CodeCountdown({ timeLeft }) {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.track}>
        <View style={[styles.left, { flex: timeLeft / REDEEM_TOKEN_DURATION }]} />
      </View>
      <Text role="timer" variant="heading" align="center" style={styles.time}>
        {t('credit.validFor', { time: formatCountdown(timeLeft) })}
      </Text>
      <Text color="mute" align="center">
        {t('credit.showAtTill')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    flexDirection: 'row',
    marginHorizontal: space.xl,
    marginBottom: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.line,
  },
  left: { borderRadius: radii.pill, backgroundColor: colors.sun },
  time: { fontVariant: ['tabular-nums'] },
});
