import { clampDate, monthOf, periodOn } from '@battigia/rules';
import { NativeSelect } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useWorkplace } from '../../session';
import { Card, DayPicker } from '../../ui';
import { useRowPrices } from '../layout/useRowPrices';
import { DayPrices } from './DayPrices';
import classes from './PriceCalendar.module.css';
import { usePriceCalendar } from './usePrices';

/** The prices are the server's own, worked out by the rule that charges the traveller. */
export function PriceCalendar({ rows, periods, date: wanted, onDate }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { priceFrom } = useRowPrices();
  const { seasonStart, seasonEnd } = useWorkplace();
  const [chosenRow, setChosenRow] = useState();

  const date = clampDate(wanted, seasonStart, seasonEnd);
  const query = usePriceCalendar(monthOf(date));
  const { row } = rows.find((each) => each.row === chosenRow) ?? rows[0];
  const pricesOn = (day) => query.data?.days.find((each) => each.date === day)?.rows;

  function factsOf(day) {
    const isInSeason = seasonStart <= day && day <= seasonEnd;
    const range = isInSeason && pricesOn(day)?.find((each) => each.row === row);
    const number = formats.date(day, 'day');
    return range ? { number, price: priceFrom(range), period: periodOn(periods, day) } : { number };
  }

  function describe(day) {
    const { number, price, period } = factsOf(day);
    const facts = [`${formats.date(day, 'weekday')} ${number}`, price, period?.name];
    return facts.filter(Boolean).join(', ');
  }

  return (
    <div className={classes.split}>
      <Card
        title={t('prices.calendar.title')}
        note={t('prices.calendar.note')}
        aside={
          <NativeSelect
            flex="none"
            aria-label={t('prices.calendar.row')}
            data={rows.map((each) => ({ value: each.row, label: t('prices.row', each) }))}
            value={row}
            onChange={({ target }) => setChosenRow(Number(target.value))}
          />
        }
      >
        <DayPicker
          fullWidth
          hideOutsideDates
          classNames={{ day: classes.day, calendarHeaderLevel: classes.month }}
          min={seasonStart}
          max={seasonEnd}
          date={date}
          value={date}
          onDateChange={onDate}
          onChange={onDate}
          getDayAriaLabel={describe}
          renderDay={(day) => <Day {...factsOf(day)} />}
        />
      </Card>
      <DayPrices
        date={date}
        period={periodOn(periods, date)}
        rows={rows}
        prices={pricesOn(date)}
        query={query}
      />
    </div>
  );
}

function Day({ number, price, period }) {
  const background = `var(--color-${period?.tone ?? 'mute'}Soft)`;
  return (
    <span className={classes.face} style={{ background }}>
      {number} <b>{price}</b> <small>{period?.name}</small>
    </span>
  );
}
