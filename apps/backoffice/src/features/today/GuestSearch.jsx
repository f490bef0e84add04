import { LIMITS, daySearch } from '@battigia/rules';
import { Combobox, Text, TextInput, useCombobox } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui';
import { Guest } from '../desk/Guest';
import { BookingLine } from './BookingLine';
import { SpotTag } from './SpotPanel';
import classes from './Today.module.css';

const SHOWN = 8;

/** A spot without a booking is found by its label or its subscriber's name. */
const asEntry = ({ id, label, state, subscriberName }) => ({
  id,
  state,
  spotLabel: label,
  customerName: subscriberName,
  shortCode: '',
});

export function GuestSearch({ day: { bookings, plan }, onSelect, style }) {
  const { t } = useTranslation();
  const combobox = useCombobox();
  const [typed, setTyped] = useState('');
  const isSearching = typed.trim() !== '';
  const search = useMemo(
    () =>
      isSearching &&
      daySearch([...bookings, ...plan.filter((spot) => !spot.bookingId).map(asEntry)]),
    [isSearching, bookings, plan],
  );
  const matches = search ? search(typed).slice(0, SHOWN) : [];

  const { selectFirstOption } = combobox;
  useEffect(() => {
    selectFirstOption();
  }, [typed, selectFirstOption]);

  function type(text) {
    setTyped(text);
    if (text.trim()) combobox.openDropdown();
    else combobox.closeDropdown();
  }

  function open(id) {
    onSelect(matches.find((match) => match.id === id).state ? { spotId: id } : { bookingId: id });
    type('');
  }

  return (
    <Combobox store={combobox} shadow="md" onOptionSubmit={open}>
      <Combobox.Target withExpandedAttribute>
        <TextInput
          role="combobox"
          aria-label={t('today.search')}
          placeholder={t('manage.search.field')}
          leftSection={<Icon path={mdiMagnify} />}
          maxLength={LIMITS.textLength}
          style={style}
          value={typed}
          onChange={(event) => type(event.target.value)}
          onFocus={() => type(typed)}
          onBlur={() => combobox.closeDropdown()}
        />
      </Combobox.Target>
      <Combobox.Dropdown>
        <Combobox.Options aria-label={t('today.search')}>
          {matches.map((match) => (
            <Combobox.Option key={match.id} value={match.id} className={classes.match}>
              {match.state ? <SpotLine {...match} /> : <BookingLine booking={match} />}
            </Combobox.Option>
          ))}
        </Combobox.Options>
        {matches.length === 0 && (
          <Combobox.Empty role="status" p="lg">
            <Text fw={700} c="ink">
              {t('manage.search.none.title')}
            </Text>
            {t('manage.search.none.body')}
          </Combobox.Empty>
        )}
      </Combobox.Dropdown>
    </Combobox>
  );
}

function SpotLine({ spotLabel, customerName, state }) {
  const { t } = useTranslation();
  return (
    <>
      <Guest label={spotLabel} name={customerName ?? t('desk.spot', { spot: spotLabel })} />
      <SpotTag state={state} />
    </>
  );
}
