import { space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function BackHeader({ title, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={() => (onBack ?? navigation.goBack)()}
      />
      {title && (
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.lg,
  },
  title: { flex: 1 },
});
