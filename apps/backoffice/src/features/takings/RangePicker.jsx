import { LIMITS, dateField, daysBetween } from '@battigia/rules';
import { Group, SegmentedControl, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../ui';

function faultOf({ from, to }) {
  if (![from, to].every((date) => dateField.safeParse(date).success))
    return 'form.invalid_format.date';
  if (to < from) return 'takings.range.outOfOrder';
  return daysBetween(from, to) >= LIMITS.calendarDays ? 'takings.range.tooLong' : null;
}

/** `onChange` hears only of ranges that can be read. Until then the page keeps the last one. */
export function RangePicker({ presets, range, onChange }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(range);
  const fault = faultOf(draft);
  const names = Object.keys(presets);

  function change(dates) {
    const wanted = { ...draft, ...dates };
    setDraft(wanted);
    if (!faultOf(wanted)) onChange(wanted);
  }

  const field = (end) => (
    <DateField
      w={160}
      aria-label={t(`takings.range.${end}`)}
      error={Boolean(fault)}
      value={draft[end]}
      onChange={(date) => change({ [end]: date })}
    />
  );

  return (
    <Group>
      <SegmentedControl
        aria-label={t('takings.range.title')}
        data={names.map((value) => ({ value, label: t(`takings.range.${value}`) }))}
        value={
          names.find(
            (name) => presets[name].from === draft.from && presets[name].to === draft.to,
          ) ?? ''
        }
        onChange={(name) => change(presets[name])}
      />
      <Group gap="sm" wrap="nowrap">
        {field('from')}
        <Text c="mute" aria-hidden>
          –
        </Text>
        {field('to')}
      </Group>
      {fault && (
        <Text role="alert" size="sm" c="danger">
          {t(fault)}
        </Text>
      )}
    </Group>
  );
}
