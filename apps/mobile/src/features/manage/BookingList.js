import { shadows, sizes, space } from '@battigia/theme';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, QueryView, usePullToRefresh } from '../../ui';
import { BookingRow, useRowHeight } from './BookingRow';
import { useJustChanged } from './useJustChanged';
import { useSteadyRows } from './useSteadyRows';

// Rows stay put when the header changes height above them. Browsers do this unasked.
const ANCHORED = { minIndexForVisible: 0 };
const DRAWING_MS = 100;

const stateOf = ({ status, spotId, isPaid }) => `${status} ${spotId} ${isPaid}`;

/** The `wanted` bookings of a day, in answer to a `question`: a filter, or the text of a search. */
export function BookingList({ day, wanted, question, header, empty }) {
  const { t } = useTranslation();
  const list = useRef(null);
  const rowHeight = useRowHeight();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isPastHeader, setPastHeader] = useState(false);
  const { isRefreshing, refreshControl } = usePullToRefresh(day);

  const all = day.data?.bookings;
  const occasion = [question, isRefreshing, useIsFocused(), day.isFetchedAfterMount].join();
  const { rows, sortedCount } = useSteadyRows(wanted, all, occasion);
  const justChanged = useJustChanged(all, stateOf);
  const { unseen, onViewableItemsChanged } = useUnseen(rows.slice(sortedCount));

  const placeOf = (_, index) => ({
    index,
    length: rowHeight,
    offset: headerHeight + index * rowHeight,
  });
  const showNewcomer = () => list.current?.scrollToItem({ item: unseen[0], viewPosition: 0.2 });

  // A row with no set height has no place until the rows before it have been drawn.
  function approachNewcomer() {
    list.current.scrollToEnd({ animated: false });
    setTimeout(showNewcomer, DRAWING_MS);
  }

  return (
    <>
      <FlatList
        ref={list}
        data={rows}
        renderItem={({ item, index }) => (
          <BookingRow
            booking={item}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            change={justChanged.has(item.id) && stateOf(item)}
          />
        )}
        getItemLayout={rowHeight && placeOf}
        onScrollToIndexFailed={approachNewcomer}
        windowSize={5}
        onScroll={({ nativeEvent }) => setPastHeader(nativeEvent.contentOffset.y > headerHeight)}
        maintainVisibleContentPosition={isPastHeader ? ANCHORED : undefined}
        onViewableItemsChanged={onViewableItemsChanged}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            {header}
          </View>
        }
        ListEmptyComponent={<QueryView query={day}>{() => empty}</QueryView>}
        refreshControl={refreshControl}
      />
      {unseen.length > 0 && (
        <Button
          kind="outline"
          icon="arrow-down"
          onPress={() => list.current.scrollToItem({ item: unseen[0], viewPosition: 0.2 })}
          style={styles.newcomers}
        >
          {t('manage.list.newcomers', { count: unseen.length })}
        </Button>
      )}
    </>
  );
}

/** Those of the rows that have not been on screen yet. */
function useUnseen(rows) {
  const [seenIds, setSeenIds] = useState(() => new Set());
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }) =>
      setSeenIds((ids) => new Set([...ids, ...viewableItems.map(({ key }) => key)])),
    [],
  );
  return { unseen: rows.filter((row) => !seenIds.has(row.id)), onViewableItemsChanged };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: sizes.button + space.xl },
  newcomers: { position: 'absolute', left: space.lg, bottom: space.md, boxShadow: shadows.raised },
});
