import { colors, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, LegendEntry, LegendRow } from '../../ui';
import { DAY_LOOKS } from './dayLooks';

// In pairs, so that a narrow phone wraps the legend into two even lines.
const PAIRS = [
  ['own', 'released'],
  ['resold', 'locked'],
];

export function DayLegend() {
  return (
    <LegendRow style={styles.legend}>
      {PAIRS.map(([first, second]) => (
        <View key={first} style={styles.pair}>
          <Entry state={first} />
          <Entry state={second} />
        </View>
      ))}
    </LegendRow>
  );
}

function Entry({ state }) {
  const { t } = useTranslation();
  const { ground, ink, icon } = DAY_LOOKS[state];
  return (
    <LegendEntry words={t(`calendar.states.${state}`)}>
      <View style={[styles.swatch, { backgroundColor: colors[ground] }]}>
        <Icon name={icon} size={12} color={ink} />
      </View>
    </LegendEntry>
  );
}

const styles = StyleSheet.create({
  legend: { paddingTop: space.md },
  pair: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.md },
  swatch: { padding: 2, borderRadius: space.xs },
});
