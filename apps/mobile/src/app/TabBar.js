import { colors, radii, space } from '@battigia/theme';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../ui';

/** Material 3's navigation bar. Each tab's options give its `title` and `icon`, or have it `hidden`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  function open(route) {
    const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!press.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, icon, hidden } = descriptors[route.key].options;
        if (hidden) return null;
        const selected = index === state.index;
        const ink = selected ? 'sea' : 'mute';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={selected}
            onPress={() => open(route)}
            style={styles.tab}
          >
            <View style={[styles.pill, selected && styles.selected]}>
              <Icon name={icon} color={ink} />
            </View>
            <Text variant="tag" color={ink} align="center">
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
  tab: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  selected: { backgroundColor: colors.seaSoft },
});
