import { colors, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../ui';
import { DAY_LOOKS } from './dayLooks';

export function DayLegend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(DAY_LOOKS).map(([state, { ground, ink, icon }]) => (
        <View key={state} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: colors[ground] }]}>
            <Icon name={icon} size={12} color={ink} />
          </View>
          <Text variant="note" color="mute">
            {t(`calendar.states.${state}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: space.xs,
    paddingTop: space.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { padding: 2, borderRadius: space.xs },
});
