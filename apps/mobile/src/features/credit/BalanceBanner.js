import { colors, space } from '@battigia/theme';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../locales';
import { Text } from '../../ui';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export function BalanceBanner({ subscription: { establishment, balanceCents } }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <LinearGradient
      accessible
      {...DIAGONAL}
      colors={[colors.deep, colors.sea]}
      style={styles.banner}
    >
      <Text color="white">{t('credit.toSpend', { name: establishment.name })}</Text>
      <Text variant="figure" color="white">
        {formats.money(balanceCents)}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.lg },
});
