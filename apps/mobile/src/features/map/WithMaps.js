import { queryKeys } from '@battigia/api';
import { colors, space } from '@battigia/theme';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSeen } from '../../platform/useSeen';
import { Button, Loading, Text } from '../../ui';
import { loadMaps } from './loadMaps';

/** A frame that loads the maps' code once it is seen, and then draws `children(maps)`. */
export function WithMaps({ style, children }) {
  const { t } = useTranslation();
  const [frame, isSeen] = useSeen();
  const {
    data: maps,
    isError,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: queryKeys.mapCode,
    queryFn: loadMaps,
    enabled: isSeen,
    staleTime: Infinity,
  });

  return (
    <View ref={frame} style={[styles.frame, style]}>
      {isSeen && maps && children(maps)}
      {isFetching && <Loading />}
      {isError && (
        <View role="alert" style={styles.failed}>
          <Text align="center">{t('map.notLoaded')}</Text>
          <Button kind="outline" onPress={() => refetch()}>
            {t('common.retry')}
          </Button>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.seaSoft },
  failed: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
});
