import { LIMITS, addDays, capitalise } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales';
import { DatePicker } from '../../platform/DatePicker';
import { Chip, Icon, ListRow, Sheet, useIsNarrow } from '../../ui';

function kindOf(date, today) {
  if (date === null) return 'any';
  if (date === today) return 'today';
  return date === addDays(today, 1) ? 'tomorrow' : 'later';
}

export function DateFilter({ date, today, onChange }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [open, setOpen] = useState(null);

  const kind = kindOf(date, today);
  const isTight = useIsNarrow() && kind === 'later';
  const tomorrow = addDays(today, 1);
  const spelt = (day) => capitalise(formats.date(day));
  const close = () => setOpen(null);

  function choose(day) {
    onChange(day);
    close();
  }

  return (
    <>
      <Chip
        selected={kind !== 'any'}
        icon={isTight ? null : 'calendar-check-outline'}
        style={styles.chip}
        onPress={() => setOpen('choices')}
      >
        {t(`explore.filter.${kind}`, { date: date && formats.date(date, 'short') })}
      </Chip>
      <Sheet visible={open === 'choices'} onClose={close} title={t('explore.when')}>
        <View style={styles.choices}>
          <Choice
            icon="white-balance-sunny"
            title={t('common.today')}
            note={spelt(today)}
            chosen={kind === 'today'}
            onPress={() => choose(today)}
          />
          <Choice
            icon="weather-sunset-up"
            title={t('common.tomorrow')}
            note={spelt(tomorrow)}
            chosen={kind === 'tomorrow'}
            onPress={() => choose(tomorrow)}
          />
          <Choice
            icon="calendar-month-outline"
            title={t('common.pickDate')}
            note={kind === 'later' ? spelt(date) : t('explore.pickDateHint')}
            chosen={kind === 'later'}
            onPress={() => setOpen('calendar')}
          />
          <Choice
            icon="umbrella-beach-outline"
            title={t('explore.filter.any')}
            note={t('explore.anyDateHint')}
            chosen={kind === 'any'}
            onPress={() => choose(null)}
          />
        </View>
      </Sheet>
      <DatePicker
        visible={open === 'calendar'}
        value={date}
        min={today}
        max={addDays(today, LIMITS.calendarDays)}
        onPick={onChange}
        onClose={close}
      />
    </>
  );
}

function Choice({ chosen, ...row }) {
  return (
    <ListRow {...row} aria-pressed={chosen}>
      {chosen && <Icon name="check-circle" color="sea" size={24} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
  choices: { marginHorizontal: -space.lg },
});
