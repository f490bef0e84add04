import { colors, radii, sizes, space } from '@battigia/theme';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useFontScale } from '../platform/textSize';
import { Icon, Text, Touchable } from '../ui';

// The longest label needs this much. With less, each tab takes the room that its own label needs.
const ROOMY_TAB = 88;
const TIGHT_TAB = 66;

/** Material 3's navigation bar. Each tab's options give its `title` and `icon`, or have it `hidden`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const shown = state.routes.filter((route) => !descriptors[route.key].options.hidden);
  const tabWidth = Math.min(width, sizes.column) / shown.length;
  const isCrowded = tabWidth < ROOMY_TAB * fontScale;
  const roomToGrow = Math.max(1, tabWidth / TIGHT_TAB);

  function open(route) {
    const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!press.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {shown.map((route) => {
        const { title, icon } = descriptors[route.key].options;
        const selected = route === state.routes[state.index];
        const ink = selected ? 'sea' : 'mute';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={selected}
            onPress={() => open(route)}
            style={[styles.tab, isCrowded ? styles.fitted : styles.even]}
          >
            <View style={[styles.pill, isCrowded && styles.shortPill, selected && styles.selected]}>
              <Icon name={icon} color={ink} />
            </View>
            <Text
              maxFontSizeMultiplier={roomToGrow}
              variant={isCrowded ? 'tight' : 'tag'}
              color={ink}
              align="center"
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.white,
  },
  even: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1 },
  tab: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  shortPill: { width: 48 },
  selected: { backgroundColor: colors.seaSoft },
});
