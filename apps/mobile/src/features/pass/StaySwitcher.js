import { keptBookings, stayOf } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, Divider } from '../../ui';
import { DateTile } from '../establishment/DateTile';

/** Turns the pass to another day or spot of the stay. */
export function StaySwitcher({ bookings, shown, today, onShow }) {
  const { t } = useTranslation();
  const strip = useRef(null);
  const { dates } = stayOf(bookings);
  const bookingsOn = (date) => bookings.filter((booking) => booking.date === date);
  const sameDay = bookingsOn(shown.date);

  function showDay(date) {
    const candidates = bookingsOn(date);
    onShow((candidates.find((booking) => booking.spotId === shown.spotId) ?? candidates[0]).id);
  }

  function revealShownDay(stripWidth) {
    const daysBefore = Math.max(0, dates.indexOf(shown.date) - 1);
    strip.current.scrollTo({ x: (stripWidth * daysBefore) / dates.length, animated: false });
  }

  return (
    <View style={styles.switcher}>
      <Divider />
      {dates.length > 1 && (
        <ScrollView
          horizontal
          ref={strip}
          onContentSizeChange={revealShownDay}
          contentContainerStyle={styles.choices}
        >
          {dates.map((date) => (
            <DateTile
              key={date}
              date={date}
              today={today}
              selected={date === shown.date}
              remark={keptBookings(bookingsOn(date)).length === 0 && t('bookings.state.cancelled')}
              onPress={showDay}
              style={styles.day}
            />
          ))}
        </ScrollView>
      )}
      {sameDay.length > 1 && (
        <View style={[styles.choices, styles.spots]}>
          {sameDay.map(({ id, spotLabel, status }) => (
            <Chip
              key={id}
              role="radio"
              aria-checked={id === shown.id}
              icon={status === 'cancelled' ? 'close' : 'umbrella-beach-outline'}
              selected={id === shown.id}
              onPress={() => onShow(id)}
            >
              {spotLabel}
            </Chip>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { gap: space.md, paddingBottom: space.md },
  choices: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingHorizontal: space.lg },
  day: { minWidth: 56, paddingHorizontal: space.sm },
  spots: { flexDirection: 'row', flexWrap: 'wrap' },
});
