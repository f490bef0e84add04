import { capitalise } from '@battigia/rules';
import { colors, radii, sizes, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../locales';
import { Text, Touchable } from '../../ui';

/** A `remark` tells screen readers why the day is struck out. */
export function DateTile({ date, today, selected, remark, style, onPress }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const ink = remark ? 'mute' : 'ink';
  const color = selected ? 'white' : ink;
  const label = [date === today && t('common.today'), formats.date(date, 'long'), remark];

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={[styles.tile, remark && styles.spent, selected && styles.selected, style]}
    >
      <Text variant="tag" color={color} style={remark && styles.struck}>
        {date === today ? t('common.today') : capitalise(formats.date(date, 'weekday'))}
      </Text>
      <Text variant="heading" color={color} style={remark && styles.struck}>
        {formats.date(date, 'day')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
  spent: { backgroundColor: colors.muteSoft },
  selected: { borderColor: colors.sea, backgroundColor: colors.sea },
  struck: { textDecorationLine: 'line-through' },
});

export const tileStyle = styles.tile;
