import { SECOND } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OfflineBanner } from '../../connection';
import { useToday } from '../../session';
import { EmptyState, PagedList, Screen, TabHeader, Text } from '../../ui';
import { FavouriteCard } from './FavouriteCard';
import { useFavourites } from './useFavourites';

export function FavouritesScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const { query, items } = useFavourites({ staleTime: 30 * SECOND, subscribed: useIsFocused() });
  const list = useRef(null);
  useScrollToTop(list);

  // What was free on another day says nothing about this one.
  const isToday = query.data?.countedOn === today;
  const shown = items
    .map((beach) => (isToday ? beach : { ...beach, freeSpots: null }))
    .sort((a, b) => a.name.localeCompare(b.name));

  const empty = (
    <EmptyState
      illustration="favourites"
      title={t('favourites.empty.title')}
      body={t('favourites.empty.body')}
      action={{
        label: t('favourites.empty.action'),
        onPress: () => navigation.navigate('Explore'),
      }}
    />
  );
  const hint = (
    <Text variant="note" color="mute" align="center" style={styles.hint}>
      {t('favourites.hint')}
    </Text>
  );

  return (
    <Screen header={<TabHeader title={t('favourites.title')} />}>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <GestureHandlerRootView>
        <PagedList
          ref={list}
          query={{ ...query, data: query.data && { pages: [{ items: shown }] } }}
          renderItem={({ item }) => <FavouriteCard establishment={item} today={today} />}
          empty={empty}
          ListFooterComponent={shown.length > 0 ? hint : null}
        />
      </GestureHandlerRootView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: space.md },
});
