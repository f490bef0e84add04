import { colors } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../locales';
import { DAY_CELL, DAY_TEXT, Text, Touchable } from '../../ui';

const LOOKS = {
  free: { ground: colors.seaSoft, ink: 'deep', isPriced: true },
  chosen: { ground: colors.sun, ink: 'deep', isPriced: true },
  lost: { ground: colors.dangerSoft, ink: 'danger', isStruck: true },
  unavailable: { ground: colors.muteSoft, ink: 'mute', isStruck: true },
  outside: { ink: 'outline' },
};

function lookOf(marking) {
  if (!marking) return LOOKS.outside;
  if (marking.selected) return marking.isFree ? LOOKS.chosen : LOOKS.lost;
  return marking.isFree ? LOOKS.free : LOOKS.unavailable;
}

export function PricedDay({ date, marking, onPress }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { ground, ink, isPriced, isStruck } = lookOf(marking);
  const isChosen = Boolean(marking?.selected);
  const price = isPriced && formats.price(marking.priceCents);
  const words = { ...DAY_TEXT, color: ink };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={`${formats.date(date.dateString, 'long')}, ${price || t('booking.days.notFree')}`}
      disabled={!isChosen && !isPriced}
      onPress={() => onPress(date)}
      style={[DAY_CELL, { backgroundColor: ground }, isChosen && styles.chosen]}
    >
      <Text {...words} variant="strong" style={isStruck && styles.struck}>
        {date.day}
      </Text>
      {price && (
        <Text {...words} variant="tag" style={price.length > 5 && styles.longPrice}>
          {price}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chosen: { boxShadow: `inset 0 0 0 2px ${colors.deep}` },
  struck: { textDecorationLine: 'line-through' },
  longPrice: { width: 80, textAlign: 'center', transform: [{ scale: 0.72 }] },
});
