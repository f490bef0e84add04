import { dateField, lineField } from '@battigia/rules';
import { Group, NativeSelect } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateField, SearchField } from '../../ui';

export const FILTER_FIELDS = {
  q: lineField(),
  from: dateField,
  to: dateField,
  status: z.enum(['confirmed', 'checked_in', 'cancelled']),
  paidWith: z.enum(['online', 'cash', 'card', 'later']),
};

/** `typed` is what the text fields start with. */
export function BookingFilters({ filter, typed, onChange }) {
  const { t } = useTranslation();

  const choice = (name, label, textOf) => (
    <NativeSelect
      label={label}
      flex="1 1 150px"
      data={[
        { value: '', label: t('bookings.any') },
        ...FILTER_FIELDS[name].options.map((value) => ({ value, label: textOf(value) })),
      ]}
      value={filter[name] ?? ''}
      onChange={(event) => onChange({ [name]: event.target.value })}
    />
  );

  return (
    <Group role="search" align="flex-start" gap="sm" p="lg" pb="xs">
      <SearchField
        flex={{ base: '100%', md: '3 1 240px' }}
        label={t('bookings.search')}
        placeholder={t('bookings.searchBy')}
        defaultValue={typed.q}
        onSearch={(q) => onChange({ q })}
      />
      <DateFilter
        label={t('bookings.from')}
        defaultValue={typed.from}
        onChange={(from) => onChange({ from })}
      />
      <DateFilter
        label={t('bookings.to')}
        defaultValue={typed.to}
        min={filter.from}
        onChange={(to) => onChange({ to })}
      />
      {choice('status', t('bookings.status'), (status) => t(`desk.status.${status}`))}
      {choice('paidWith', t('desk.payment'), (way) =>
        t([`deskSale.pay.${way}`, `manage.remarks.${way}`]),
      )}
    </Group>
  );
}

/** Half-typed text stays in the field, and the list follows only real dates. */
function DateFilter({ defaultValue = '', min, onChange, ...props }) {
  const { t } = useTranslation();
  const [value, setValue] = useState(defaultValue);
  const [wasLeft, setLeft] = useState(false);
  const isUsable = (text) => text === '' || dateField.safeParse(text).success;

  function change(text) {
    setValue(text);
    setLeft(false);
    if (isUsable(text)) onChange(text);
  }

  const error = isUsable(value)
    ? value !== '' && value < min && t('form.outOfOrder')
    : wasLeft && t('form.invalid_format.date');
  return (
    <DateField
      flex="1 1 155px"
      min={min}
      value={value}
      error={error}
      onChange={change}
      onBlur={() => setLeft(true)}
      {...props}
    />
  );
}
