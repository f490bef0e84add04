import { sumCents, tallyPrices } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { Card, Divider, Text, WRAPPING_ROW, Words } from '../../ui';

/** The summary before paying and the receipt after are this one card, so they cannot differ. */
export function PriceCard({ title, prices, totalLabel, children }) {
  const { t } = useTranslation();
  const { money } = useFormats();

  return (
    <Card style={styles.card}>
      {title && (
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
      )}
      {tallyPrices(prices).map(({ priceCents, count, totalCents }) => (
        <PriceLine
          key={priceCents}
          label={t(prices.length > 1 ? 'booking.dayPrices' : 'booking.dayPrice', {
            times: count,
            price: money(priceCents),
          })}
          value={money(totalCents)}
        />
      ))}
      <PriceLine label={t('booking.fees')} value={t('booking.noFees')} color="ok" />
      <Divider style={styles.rule} />
      <View style={styles.line}>
        <Words>
          <Text variant="heading">{totalLabel}</Text>
        </Words>
        <Text variant="title">{money(sumCents(prices))}</Text>
      </View>
      {children}
    </Card>
  );
}

export function PriceLine({ label, value, color }) {
  return (
    <View style={styles.line}>
      <Words>
        <Text color="mute">{label}</Text>
      </Words>
      <Text variant="strong" color={color}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg },
  line: { ...WRAPPING_ROW, gap: space.md },
  rule: { marginVertical: space.xs },
});
