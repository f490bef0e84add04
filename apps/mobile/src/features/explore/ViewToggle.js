import { colors, radii, sizes, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable, useIsNarrow } from '../../ui';

const ICONS = { list: 'view-agenda-outline', map: 'map-outline' };
const INSET = 3;

export function ViewToggle({ view, onChange }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <View role="radiogroup" aria-label={t('explore.view.label')} style={styles.toggle}>
      {Object.entries(ICONS).map(([each, icon]) => {
        const isChosen = each === view;
        const ink = isChosen ? 'sea' : 'ink';
        const label = t(`explore.view.${each}`);
        return (
          <Touchable
            key={each}
            role="radio"
            aria-checked={isChosen}
            aria-label={label}
            onPress={() => onChange(each)}
            style={styles.choice}
          >
            {isChosen && <View style={styles.chosen} />}
            <Icon name={icon} size={isNarrow ? 20 : 16} color={ink} />
            {!isNarrow && (
              <Text variant="label" color={ink}>
                {label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
  choice: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    marginVertical: -1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + INSET,
    borderRadius: radii.field,
  },
  chosen: {
    position: 'absolute',
    top: INSET + 1,
    bottom: INSET + 1,
    left: INSET,
    right: INSET,
    borderRadius: radii.field - INSET,
    backgroundColor: colors.seaSoft,
  },
});
