import { colors } from '@battigia/theme';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useErrorText } from '../locales';
import { useToast } from './Toast';

/** The `refreshControl` of a list that shows `query`. */
export function usePullToRefresh(query) {
  const errorText = useErrorText();
  const toast = useToast();
  const [isRefreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    const { error } = await query.refetch();
    setRefreshing(false);
    if (error) toast(errorText(error));
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[colors.sea]}
      tintColor={colors.sea}
    />
  );
  return { isRefreshing, refreshControl };
}
