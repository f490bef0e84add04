import { colors } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { DAY_CELL, DAY_TEXT, Icon, Text, Touchable } from '../../ui';
import { lookOfDay } from './dayLooks';

// A seventh of a narrow phone holds this many characters.
const FITTING_CHARACTERS = 5.4;

export function SeasonDay({ date, marking: day, onPress }) {
  const { t } = useTranslation();
  const formats = useFormats();

  if (!day) {
    return (
      <View aria-hidden style={styles.day}>
        <Text {...DAY_TEXT} color="outline">
          {date.day}
        </Text>
      </View>
    );
  }

  const { ground, ink, icon } = lookOfDay(day);
  const earned = day.state === 'resold' && day.creditCents > 0 && formats.price(day.creditCents);
  const state = t(`calendar.states.${day.state}`, { context: day.lockReason });

  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={[formats.date(day.date, 'long'), state, earned && `+${earned}`]
          .filter(Boolean)
          .join(', ')}
        aria-pressed={day.isInPeriod}
        onPress={() => onPress(date)}
        style={[styles.day, { backgroundColor: colors[ground] }, day.isToday && styles.today]}
      >
        <Text {...DAY_TEXT} variant="heading" color={ink}>
          {date.day}
        </Text>
        <View style={styles.mark}>{!earned && <Icon name={icon} size={16} color={ink} />}</View>
      </Touchable>
      {earned && <Earned price={earned} />}
    </View>
  );
}

function Earned({ price }) {
  const amount = price.length > FITTING_CHARACTERS ? price : `+${price}`;
  const scale = Math.min(1, FITTING_CHARACTERS / amount.length);
  return (
    <Text
      aria-hidden
      maxFontSizeMultiplier={1}
      align="center"
      variant="tag"
      color="white"
      style={[styles.earned, { transform: [{ scale }] }]}
    >
      {amount}
    </Text>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center' },
  day: { ...DAY_CELL, minHeight: 56 },
  today: { boxShadow: `inset 0 0 0 2px ${colors.deep}` },
  mark: { height: 16 },
  earned: { position: 'absolute', bottom: 8, width: 96, pointerEvents: 'none' },
});
