import { radii, sizes, space } from '@battigia/theme';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../locales';
import { DatePicker } from '../../platform/DatePicker';
import { FieldBox, FieldFrame, Icon, Text, Touchable } from '../../ui';

// Dates in the wrong order are reported on the last day, and either date can mend them.
const rules = { deps: 'seasonEnd' };

export function SeasonDateField({ control, name, season }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { field, fieldState } = useController({ control, name, rules });
  const [isPicking, setPicking] = useState(false);

  const label = t(`subscriptions.form.${name}`);
  const date = formats.date(field.value, 'dayMonthYear');
  const { type, message } = fieldState.error ?? {};
  const error = type && (type === 'server' ? message : t('subscriptions.form.rules.order'));

  return (
    <FieldFrame label={label} error={error} style={styles.field}>
      <FieldBox focused={isPicking} error={error}>
        <Touchable
          aria-label={`${label}, ${date}`}
          onPress={() => setPicking(true)}
          style={styles.date}
        >
          <Icon name="calendar-outline" color="mute" />
          <Text>{date}</Text>
        </Touchable>
      </FieldBox>
      <DatePicker
        visible={isPicking}
        value={field.value}
        min={season.seasonStart}
        max={season.seasonEnd}
        onPick={field.onChange}
        onClose={() => setPicking(false)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  date: {
    flex: 1,
    minHeight: sizes.button - 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radii.field,
  },
});
