import { useDay, useWorkplace } from '@battigia/app-kit';
import { runsBeach } from '@battigia/rules';
import { colors, space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner, OfflineHint } from '../../connection';
import { Screen, useIsVeryNarrow } from '../../ui';
import { BookingSheet } from '../desk-booking/BookingSheet';
import { RequestsPreview } from '../requests/RequestsPreview';
import { DayFigures } from './DayFigures';
import { DayList } from './DayList';
import { DaySearch } from './DaySearch';
import { DayTools } from './DayTools';
import { GateButtons } from './GateButtons';
import { StaffPlan } from './StaffPlan';
import { ThumbButtons } from './ThumbButtons';
import { WeekStrip } from './WeekStrip';

/** One day at the beach, as a list or as a plan. `opened` names the booking whose sheet is up. */
export function DayScreen({ header, date, view, opened, onDate, onView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, today } = useWorkplace();
  const day = useDay(date);
  const [isSearching, setSearching] = useState(false);
  const Bookings = view === 'plan' ? StaffPlan : DayList;

  // In large text, floating buttons would hide too much of the day.
  const float = !useIsVeryNarrow();
  const buttons = (
    <ThumbButtons
      date={date}
      canSell={day.data?.dayState === 'open'}
      float={float}
      onSearch={() => setSearching(true)}
    />
  );

  const overview = (
    <View style={styles.overview}>
      <DayFigures date={date} day={day.data} />
      <GateButtons date={date} onDate={onDate} />
      {!float && buttons}
      {runsBeach(role) && <WeekStrip date={date} onDate={onDate} />}
      {runsBeach(role) && view === 'list' && date === today && <RequestsPreview />}
      <DayTools date={date} view={view} onView={onView} />
    </View>
  );

  return (
    <Screen header={!isSearching && header}>
      <View style={styles.page}>
        {isSearching ? (
          <DaySearch day={day} onClose={() => setSearching(false)} />
        ) : (
          <>
            <Bookings date={date} day={day} header={overview} />
            {float && buttons}
          </>
        )}
      </View>
      {/* Below the day, so that a signal that comes and goes never moves it. */}
      <OfflineHint style={styles.hint}>{t('manage.offline')}</OfflineHint>
      <OfflineBanner updatedAt={day.dataUpdatedAt} style={styles.offline} />
      {opened?.orderId && (
        <BookingSheet
          key={opened.orderId}
          orderId={opened.orderId}
          bookingId={opened.bookingId}
          listed={day.data?.bookings}
          onClose={() => navigation.setParams({ orderId: undefined, bookingId: undefined })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  overview: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs },
  hint: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.muteSoft,
  },
  offline: { marginHorizontal: 0, marginBottom: 0, paddingHorizontal: space.lg, borderRadius: 0 },
});
