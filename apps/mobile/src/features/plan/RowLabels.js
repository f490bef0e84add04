import { rowName, rowPrice } from '@battigia/rules';
import { space } from '@battigia/theme';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { Text } from '../../ui';

/** Hidden from screen readers, to which each spot tells its own price. */
export function RowLabels({ rows, width, showPrices }) {
  return (
    <View aria-hidden style={{ width }}>
      {rows.map(({ row, top, spots }) => (
        <RowLabel key={row} top={top} spots={spots} showPrice={showPrices} />
      ))}
    </View>
  );
}

const RowLabel = memo(function RowLabel({ top, spots, showPrice }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const price = showPrice ? rowPrice(spots) : null;
  return (
    <View style={[styles.label, { top }]}>
      <Text variant="strong">{rowName(spots)}</Text>
      {price && (
        <Text variant="tag" color="sandInk">
          {price.isMixed && `${t('plan.from')}\n`}
          {formats.price(price.fromCents)}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute', left: space.md, paddingTop: space.xs },
});
