import { colors, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../ui';
import { DAY_LOOKS } from './dayLooks';

// In pairs, so that a narrow phone wraps the legend into two even lines.
const PAIRS = [
  ['own', 'released'],
  ['resold', 'locked'],
];

export function DayLegend() {
  return (
    <View aria-hidden style={styles.legend}>
      {PAIRS.map(([first, second]) => (
        <View key={first} style={styles.pair}>
          <Entry state={first} />
          <Entry state={second} />
        </View>
      ))}
    </View>
  );
}

function Entry({ state }) {
  const { t } = useTranslation();
  const { ground, ink, icon } = DAY_LOOKS[state];
  return (
    <View style={styles.entry}>
      <View style={[styles.swatch, { backgroundColor: colors[ground] }]}>
        <Icon name={icon} size={12} color={ink} />
      </View>
      <Text variant="note" color="mute">
        {t(`calendar.states.${state}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: space.xs,
    columnGap: space.md,
    paddingTop: space.md,
  },
  pair: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { padding: 2, borderRadius: space.xs },
});
