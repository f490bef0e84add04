import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useErrorText } from '../locales';
import { Loading } from './Loading';
import { Notice } from './Notice';
import { QueryView } from './QueryView';
import { usePullToRefresh } from './usePullToRefresh';

/** An infinite query's `{ items }` pages as a list of cards, with pull to refresh. */
export function PagedList({ query, empty, ...list }) {
  const { refreshControl } = usePullToRefresh(query);

  function loadMore() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={query.data?.pages.flatMap((page) => page.items)}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={loadMore}
      ListEmptyComponent={
        <QueryView query={query}>{() => (query.isPlaceholderData ? <Loading /> : empty)}</QueryView>
      }
      ListFooterComponent={<NextPage query={query} />}
      {...list}
    />
  );
}

function NextPage({ query }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (query.isFetchingNextPage) return <Loading size="small" />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      action={{ label: t('common.retry'), onPress: () => query.fetchNextPage() }}
    >
      {errorText(query.error)}
    </Notice>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
