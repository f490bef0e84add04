import { capitalise, dateAt, formatTime } from '@battigia/rules';
import { colors, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { Button, Icon, Text } from '../../ui';

export function TillReceipt({ redemption, establishment: { name, timeZone }, onDone }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { amountCents, balanceCents, redeemedAt } = redemption;
  const date = capitalise(formats.date(dateAt(redeemedAt, timeZone), 'long'));

  return (
    <View style={styles.receipt}>
      <View accessible role="status" aria-live="assertive" style={styles.words}>
        <Icon name="check-circle" size={80} color="ok" />
        <Text role="heading" aria-level={2} variant="large" color="ok" align="center">
          {t('credit.receipt.title')}
        </Text>
        <Text variant="figure">{formats.money(amountCents)}</Text>
        <Text color="mute" align="center">
          {`${name}\n${date}, ${formatTime(redeemedAt, timeZone)}`}
        </Text>
        <Text variant="heading" align="center" style={styles.left}>
          {t('credit.receipt.left', { amount: formats.money(balanceCents) })}
        </Text>
      </View>
      <Button onPress={onDone}>{t('common.done')}</Button>
    </View>
  );
}

const styles = StyleSheet.create({
  receipt: { gap: space.lg, padding: space.lg, backgroundColor: colors.okSoft },
  words: { alignItems: 'center', gap: space.xs, paddingTop: space.sm },
  left: { marginTop: space.md },
});
