import { radii, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../connection';
import { Screen, TabHeader } from '../../ui';
import { WithMaps } from '../map/WithMaps';
import { AmenityFilter } from './AmenityFilter';
import { DateFilter } from './DateFilter';
import { ResultCount } from './ResultCount';
import { ResultList } from './ResultList';
import { SearchField } from './SearchField';
import { useSearch } from './useSearch';
import { useSearchFilter } from './useSearchFilter';
import { ViewToggle } from './ViewToggle';

export function ExploreScreen() {
  const { t } = useTranslation();
  const filter = useSearchFilter();
  const { text, date, today, amenities, view } = filter;
  const search = useSearch(filter);
  // With nothing to pin anywhere, the list's empty state says why and offers a way on.
  const showsMap = view === 'map' && search.data?.pages[0].items.length !== 0;

  return (
    <Screen header={<TabHeader title={t('explore.title')} />}>
      <OfflineBanner updatedAt={search.dataUpdatedAt} />
      <View style={styles.filters}>
        <View style={styles.search}>
          <SearchField text={text} busy={search.isPlaceholderData} onSearch={filter.setText} />
        </View>
        <AmenityFilter amenities={amenities} onChange={filter.setAmenities} />
      </View>
      <View style={styles.filters}>
        <DateFilter date={date} today={today} onChange={filter.setDate} />
        <ViewToggle view={view} onChange={filter.setView} />
      </View>
      <ResultCount search={search} />
      {showsMap ? (
        <WithMaps style={styles.map}>
          {({ SearchMap }) => <SearchMap filter={filter} search={search} />}
        </WithMaps>
      ) : (
        <ResultList filter={filter} search={search} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  search: { flex: 1 },
  map: {
    flex: 1,
    marginTop: space.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
