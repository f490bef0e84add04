import { colors, radii, sizes } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../locales';
import { Text, Touchable } from '../../ui';

// Seven days share the screen's width, which leaves little room for text to grow.
const MAX_TEXT_SCALE = 1.3;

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
  const words = { color: ink, maxFontSizeMultiplier: MAX_TEXT_SCALE };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={`${formats.date(date.dateString, 'long')}, ${price || t('booking.days.notFree')}`}
      disabled={!isChosen && !isPriced}
      onPress={() => onPress(date)}
      style={[styles.day, { backgroundColor: ground }, isChosen && styles.chosen]}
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
  day: {
    alignSelf: 'stretch',
    minHeight: sizes.touch,
    marginHorizontal: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  chosen: { boxShadow: `inset 0 0 0 2px ${colors.deep}` },
  struck: { textDecorationLine: 'line-through' },
  longPrice: { width: 80, textAlign: 'center', transform: [{ scale: 0.72 }] },
});
