import { colors, sizes, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { IconButton, Text } from '../../ui';

const FOAM = 'M0 0H360V12Q315 4 270 11T180 12T90 11T0 13Z';
const WATER = 'M0 0H360V6Q315-2 270 5T180 6T90 5T0 7Z';

/** The top of the plan. Its arrows show that a wide beach goes on, and move along it. */
export function Sea({ onLeft, onRight }) {
  const { t } = useTranslation();
  return (
    <View style={styles.shore}>
      <View style={styles.water}>
        <Text variant="tag" color="deep" align="center" style={styles.name}>
          {t('plan.sea')}
        </Text>
      </View>
      <Svg aria-hidden width="100%" height={18} viewBox="0 1 360 18" preserveAspectRatio="none">
        <Path d={FOAM} fill={colors.white} />
        <Path d={WATER} fill={colors.shallows} />
      </Svg>
      {onLeft && (
        <IconButton
          icon="chevron-left"
          label={t('plan.left')}
          onPress={onLeft}
          style={styles.left}
        />
      )}
      {onRight && (
        <IconButton
          icon="chevron-right"
          label={t('plan.right')}
          onPress={onRight}
          style={styles.right}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shore: { minHeight: sizes.touch, backgroundColor: colors.sand },
  water: { paddingTop: space.md, paddingBottom: space.xs, backgroundColor: colors.shallows },
  name: { letterSpacing: 2, textTransform: 'uppercase' },
  left: { position: 'absolute', left: 0, top: -space.xs / 2 },
  right: { position: 'absolute', right: 0, top: -space.xs / 2 },
});
