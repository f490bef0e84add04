import { queryKeys } from '@battigia/api';
import { space, typeScale } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsSaved } from '../../connection';
import { Icon, Text } from '../../ui';

/** Says so only once the order is really on the device. */
export function WorksOffline({ orderId }) {
  const { t } = useTranslation();
  const isSaved = useIsSaved(queryKeys.order(orderId));
  return (
    <View style={styles.line}>
      {isSaved && (
        <>
          <Icon name="check-circle-outline" size={16} color="ok" />
          <Text variant="label" color="ok">
            {t('connection.worksOffline')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: typeScale.label.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: space.sm,
  },
});
