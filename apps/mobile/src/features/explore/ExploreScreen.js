import { space } from '@battigia/theme';
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../connection';
import { PagedList, Screen, TabHeader } from '../../ui';
import { DateFilter } from './DateFilter';
import { EstablishmentCard } from './EstablishmentCard';
import { NoResults } from './NoResults';
import { SearchField } from './SearchField';
import { useSearch } from './useSearch';
import { useSearchFilter } from './useSearchFilter';

export function ExploreScreen() {
  const { t } = useTranslation();
  const filter = useSearchFilter();
  const { text, date, today } = filter;
  const search = useSearch(filter);

  const list = useRef(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [text, date]);

  return (
    <Screen header={<TabHeader title={t('explore.title')} />}>
      <OfflineBanner updatedAt={search.dataUpdatedAt} />
      <View style={styles.filters}>
        <SearchField text={text} busy={search.isPlaceholderData} onSearch={filter.setText} />
        <DateFilter date={date} today={today} onChange={filter.setDate} />
      </View>
      <PagedList
        ref={list}
        query={search}
        renderItem={({ item }) => (
          <EstablishmentCard establishment={item} date={date} today={today} />
        )}
        empty={<NoResults filter={filter} nextFreeDate={search.data?.pages[0].nextFreeDate} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
