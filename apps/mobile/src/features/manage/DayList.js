import { DAY_FILTERS, countDay, filterDay } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, EmptyState } from '../../ui';
import { BookingList } from './BookingList';

const SHOWN_WHEN_EMPTY = ['all', 'to_arrive', 'arrived'];

export function DayList({ day, header }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const { bookings, dayState } = day.data ?? {};
  const wanted = useMemo(() => bookings && filterDay(bookings, filter), [bookings, filter]);
  const reason = filter === 'all' ? dayState : 'filtered';

  return (
    <BookingList
      day={day}
      wanted={wanted}
      question={filter}
      header={
        <>
          {header}
          {bookings?.length > 0 && (
            <Filters counts={countDay(bookings)} chosen={filter} onChoose={setFilter} />
          )}
        </>
      }
      empty={
        <EmptyState
          cramped
          illustration={reason === 'closed' || reason === 'out_of_season' ? 'closed' : 'bookings'}
          title={t(`manage.empty.${reason}.title`)}
          body={t(`manage.empty.${reason}.body`)}
        />
      }
    />
  );
}

function Filters({ counts, chosen, onChoose }) {
  const { t } = useTranslation();
  const isOffered = (name) =>
    name === chosen || counts[name] > 0 || SHOWN_WHEN_EMPTY.includes(name);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('manage.filters.title')}
      contentContainerStyle={styles.filters}
    >
      {DAY_FILTERS.filter(isOffered).map((name) => (
        <Chip
          key={name}
          role="radio"
          aria-checked={name === chosen}
          selected={name === chosen}
          onPress={() => onChoose(name)}
        >
          {t(`manage.filters.${name}`)} {counts[name]}
        </Chip>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
