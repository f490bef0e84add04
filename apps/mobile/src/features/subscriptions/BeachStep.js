import { space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackHeader, EmptyState, Icon, PagedList, Screen } from '../../ui';
import { SearchField } from '../explore/SearchField';
import { useSearch } from '../explore/useSearch';
import { BeachRow } from './BeachRow';

export function BeachStep({ onPick }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useSearch({ text, date: null });

  return (
    <Screen header={<BackHeader title={t('subscriptions.beach.title')} />}>
      <View style={styles.search}>
        <SearchField text={text} busy={search.isPlaceholderData} onSearch={setText} />
      </View>
      <PagedList
        query={search}
        renderItem={({ item }) => (
          <BeachRow establishment={item} onPress={() => onPick(item)}>
            <Icon name="chevron-right" color="mute" />
          </BeachRow>
        )}
        empty={
          <EmptyState
            illustration="search"
            title={t('subscriptions.beach.none')}
            body={t('subscriptions.beach.noneHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
