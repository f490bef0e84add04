import { daySearch } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconButton, SearchBox } from '../../ui';
import { BookingList } from './BookingList';

/** It takes the whole screen, so that what it finds stays above the keyboard. */
export function DaySearch({ day, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const bookings = day.data?.bookings;
  const search = useMemo(() => bookings && daySearch(bookings), [bookings]);
  const found = useMemo(() => search?.(text), [search, text]);

  return (
    <>
      <View style={styles.bar}>
        <IconButton icon="arrow-left" label={t('manage.search.close')} onPress={onClose} />
        <SearchBox
          autoFocus
          label={t('manage.search.field')}
          value={text}
          onChangeText={setText}
          style={styles.field}
        />
      </View>
      <BookingList
        day={day}
        wanted={found}
        question={text}
        empty={
          <EmptyState
            illustration="search"
            title={t('manage.search.none.title')}
            body={t('manage.search.none.body')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingLeft: space.xs,
    paddingRight: space.lg,
  },
  field: { flex: 1 },
});
