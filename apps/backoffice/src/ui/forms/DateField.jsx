import { dateField, readDate, yearOf } from '@battigia/rules';
import { ActionIcon, Popover, TextInput } from '@mantine/core';
import { DatePicker } from '@mantine/dates';
import { mdiCalendarBlankOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useToday } from '../../session';
import { Icon } from '../Drawing';

/** A month to pick a date from, with the server's idea of today. */
export function DayPicker({ value, min, max, ...props }) {
  const { t } = useTranslation();
  const today = useToday();
  const ariaLabels = { previousMonth: t('common.previousMonth'), nextMonth: t('common.nextMonth') };
  return (
    <DatePicker
      size="md"
      maxLevel="month"
      value={value}
      defaultDate={value ?? min ?? today}
      minDate={min}
      maxDate={max}
      ariaLabels={ariaLabels}
      {...props}
    />
  );
}

/**
 * A date, typed day first or picked. `onChange` gets YYYY-MM-DD, or else the text as typed, which
 * `dateField` then refuses: a slip is never swapped for an earlier date.
 */
export function DateField({ value, onChange, onBlur, min, max, ...props }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const [typing, setTyping] = useState(null);
  const [isPicking, setPicking] = useState(false);
  const [date, first] = [value, min].map((each) => dateField.safeParse(each).data);
  const settledText = date ? formats.date(date, 'dayMonthYear') : (value ?? '');

  function type({ target: { value: text } }) {
    const usualYear = typing?.usualYear ?? yearOf(date ?? first ?? today);
    const read = readDate(text, usualYear) ?? text;
    setTyping({ text, read, usualYear });
    onChange(read);
  }

  function leave(event) {
    setTyping(null);
    onBlur?.(event);
  }

  function pick(picked) {
    setPicking(false);
    onChange(picked);
  }

  const calendar = (
    <Popover opened={isPicking} onChange={setPicking} position="bottom-end" trapFocus returnFocus>
      <Popover.Target>
        <ActionIcon
          aria-label={t('common.pickDate')}
          disabled={props.disabled}
          onClick={() => setPicking(!isPicking)}
        >
          <Icon path={mdiCalendarBlankOutline} />
        </ActionIcon>
      </Popover.Target>
      <Popover.Dropdown>
        <DayPicker value={date ?? null} min={first} max={max} onChange={pick} />
      </Popover.Dropdown>
    </Popover>
  );

  return (
    <TextInput
      autoComplete="off"
      placeholder={t('form.datePattern')}
      rightSection={calendar}
      {...props}
      value={typing && typing.read === value ? typing.text : settledText}
      onChange={type}
      onBlur={leave}
    />
  );
}
