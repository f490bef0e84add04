import { clampDate } from '@battigia/rules';
import { Group, Text } from '@mantine/core';
import { Calendar } from '@mantine/dates';
import { useElementSize } from '@mantine/hooks';
import { mdiLockOutline, mdiTagOutline, mdiUmbrellaBeachOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useIsOnline } from '../../session';
import { Icon, Notice } from '../../ui';
import classes from './SeasonMonths.module.css';

const STATES = ['own', 'released', 'resold', 'locked'];
const ICONS = { own: mdiUmbrellaBeachOutline, released: mdiTagOutline, locked: mdiLockOutline };
const WIDTH_OF_TWO_MONTHS = 690;

export function SeasonMonths({ subscription: { seasonStart, seasonEnd, today }, days, onChange }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOnline = useIsOnline();
  const { ref, width } = useElementSize();
  const [lockedDay, setLockedDay] = useState(null);
  const byDate = new Map(days.map((day) => [day.date, day]));
  const stateText = (state) => t(`subscriptions.calendar.states.${state}`);

  function press(day) {
    setLockedDay(day.lockReason && day);
    if (!day.lockReason) onChange({ dates: [day.date], released: day.state === 'own' });
  }

  function dayProps(date) {
    const day = byDate.get(date);
    if (!day) return {};
    // Someone who gives orders by voice says what the day shows.
    const shown =
      day.state === 'resold'
        ? `${formats.date(date, 'day')} ${formats.price(day.creditCents)}, `
        : '';
    return {
      'data-state': day.state,
      'aria-label': `${shown}${formats.date(date)}: ${stateText(day.state)}`,
      'aria-current': date === today ? 'date' : undefined,
      disabled: !isOnline,
      onClick: () => press(day),
    };
  }

  function drawDay(date) {
    const { state, creditCents } = byDate.get(date) ?? {};
    return (
      <>
        {formats.date(date, 'day')}{' '}
        {state === 'resold' && <small>{formats.price(creditCents)}</small>}
        {ICONS[state] && <Icon path={ICONS[state]} size={14} />}
      </>
    );
  }

  return (
    <div ref={ref}>
      <Calendar
        size="md"
        maxLevel="month"
        hideOutsideDates
        numberOfColumns={width >= WIDTH_OF_TWO_MONTHS ? 2 : 1}
        columnsToScroll={1}
        classNames={classes}
        defaultDate={clampDate(today, seasonStart, seasonEnd)}
        minDate={seasonStart}
        maxDate={seasonEnd}
        ariaLabels={{ previousMonth: t('common.previousMonth'), nextMonth: t('common.nextMonth') }}
        getDayProps={dayProps}
        renderDay={drawDay}
      />
      <Group justify="center" gap="lg" mt="md">
        {STATES.map((state) => (
          <Text key={state} size="sm" c="mute">
            <span className={classes.swatch} data-state={state} />
            {stateText(state)}
          </Text>
        ))}
      </Group>
      {lockedDay && (
        <Notice mt="lg" icon={mdiLockOutline} title={formats.date(lockedDay.date, 'dayLongMonth')}>
          {t(`subscriptions.calendar.locks.${lockedDay.lockReason}`, {
            context: lockedDay.isOnSale ? 'onSale' : undefined,
          })}
        </Notice>
      )}
    </div>
  );
}
