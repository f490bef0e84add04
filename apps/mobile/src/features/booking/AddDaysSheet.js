import { LIMITS, dayOffer, quoteStay } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MonthCalendar, QueryView, Sheet, Text } from '../../ui';
import { ChoiceFooter } from './ChoiceFooter';
import { PricedDay } from './PricedDay';
import { useChoice } from './useChoice';
import { useStayCalendar } from './useStay';

/** Closing it keeps what was chosen, as Done does. */
export function AddDaysSheet({ stay, establishment, onDone }) {
  const { t } = useTranslation();
  const calendar = useStayCalendar(stay, establishment);
  const choice = useChoice(stay.dates, LIMITS.datesPerOrder);

  const isChosen = (day) => choice.chosen.includes(day.date);
  const markingOf = (day) => [day.date, { ...dayOffer(day), selected: isChosen(day) }];
  const finish = () => onDone(choice.chosen.length > 0 ? choice.chosen : stay.dates);

  const footer = calendar.data && (
    <ChoiceFooter
      choice={choice}
      summary={t('booking.days.count', { count: choice.chosen.length })}
      limitText={t('booking.days.limit', { limit: LIMITS.datesPerOrder })}
      totalCents={quoteStay(calendar.data.days.filter(isChosen)).totalCents}
      onDone={finish}
    />
  );

  return (
    <Sheet visible title={t('booking.days.title')} footer={footer} onClose={finish}>
      <View style={styles.room}>
        <QueryView query={calendar}>
          {({ spots, days }) => (
            <>
              <Text variant="note" color="mute">
                {t('booking.days.hint', {
                  count: spots.length,
                  labels: spots.map((spot) => spot.label).join(', '),
                })}
              </Text>
              <MonthCalendar
                initialDate={stay.dates[0]}
                minDate={days[0].date}
                maxDate={days.at(-1).date}
                markedDates={Object.fromEntries(days.map(markingOf))}
                dayComponent={PricedDay}
                onDayPress={({ dateString }) => choice.toggle(dateString)}
              />
            </>
          )}
        </QueryView>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  room: { minHeight: 388 },
});
