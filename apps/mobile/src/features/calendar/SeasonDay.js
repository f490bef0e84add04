import { colors, radii } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { Icon, Text, Touchable } from '../../ui';
import { lookOfDay } from './dayLooks';

// A seventh of a narrow phone holds this many characters, and little larger text.
const FITTING_CHARACTERS = 5.4;
const TIGHT = { maxFontSizeMultiplier: 1.3, align: 'center' };

export function SeasonDay({ date, marking: day, onPress }) {
  const { t } = useTranslation();
  const formats = useFormats();

  if (!day) {
    return (
      <View aria-hidden style={styles.day}>
        <Text {...TIGHT} color="outline">
          {date.day}
        </Text>
      </View>
    );
  }

  const { ground, ink, icon } = lookOfDay(day);
  const earned = day.state === 'resold' && day.creditCents > 0 && formats.price(day.creditCents);
  const state = t(`calendar.states.${day.state}`, { context: day.lockReason });

  return (
    <Touchable
      aria-label={[formats.date(day.date, 'long'), state, earned && `+${earned}`]
        .filter(Boolean)
        .join(', ')}
      aria-pressed={day.isInPeriod}
      onPress={() => onPress(date)}
      style={[styles.day, { backgroundColor: colors[ground] }, day.isToday && styles.today]}
    >
      <Text {...TIGHT} variant="heading" color={ink}>
        {date.day}
      </Text>
      {earned ? <Earned price={earned} /> : <Icon name={icon} size={16} color={ink} />}
    </Touchable>
  );
}

function Earned({ price }) {
  const amount = price.length > FITTING_CHARACTERS ? price : `+${price}`;
  const scale = Math.min(1, FITTING_CHARACTERS / amount.length);
  return (
    <Text
      {...TIGHT}
      variant="tag"
      color="white"
      style={[styles.earned, { transform: [{ scale }] }]}
    >
      {amount}
    </Text>
  );
}

const styles = StyleSheet.create({
  day: {
    minHeight: 52,
    alignSelf: 'stretch',
    justifyContent: 'center',
    alignItems: 'center',
    marginHorizontal: 2,
    borderRadius: radii.field,
  },
  today: { boxShadow: `inset 0 0 0 2px ${colors.deep}` },
  earned: { width: 96 },
});
