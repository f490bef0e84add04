import { stateRuns } from '@battigia/rules';
import { mdiAccount, mdiCancel, mdiMinus, mdiPlus, mdiStar } from '@mdi/js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Icon } from '../../ui';
import classes from './SpotsByDays.module.css';

const ICONS = { booked: mdiAccount, season: mdiStar, blocked: mdiCancel, not_on_sale: mdiMinus };
const DAYS_THAT_FIT_A_WORD = 3;

/** A row for each spot, with a bar for each stretch of days. The first `days` are the wanted stay. */
export function SpotsByDays({ dates, spots, days, onSell, children }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <div className={classes.window} tabIndex={0}>
      <table aria-label={t('bookings.views.spots')} style={{ '--days': dates.length }}>
        <thead>
          <tr>
            <th scope="col">{t('desk.spotColumn')}</th>
            {dates.map((date, index) => (
              <th
                key={date}
                scope="col"
                aria-label={formats.date(date)}
                data-wanted={index < days || undefined}
              >
                {formats.date(date, 'weekday')}
                <b>{formats.date(date, 'day')}</b>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {spots.map((spot) => (
            <SpotRow key={spot.id} spot={spot} dates={dates} days={days} onSell={onSell} />
          ))}
        </tbody>
      </table>
      {children}
    </div>
  );
}

const SpotRow = memo(function SpotRow({ spot, dates, days, onSell }) {
  const { t } = useTranslation();
  const formats = useFormats();

  function free({ start, length }) {
    const stay = dates.slice(start, start + Math.min(length, days));
    const text = t('bookings.spots.freeDays', { count: length });
    const name = t('bookings.spots.sell', { spot: spot.label, dates: formats.dates(stay) });
    return (
      <button
        type="button"
        className={classes.bar}
        title={name}
        aria-label={`${text}: ${name}`}
        data-fits={length >= days || undefined}
        onClick={() => onSell({ from: stay[0], to: stay.at(-1), spotIds: [spot.id] })}
      >
        {length < DAYS_THAT_FIT_A_WORD ? <Icon path={mdiPlus} size={16} /> : text}
      </button>
    );
  }

  function taken({ state, length }) {
    const name = t(`bookings.spots.states.${state}`);
    return (
      <div role="img" className={classes.bar} title={name} aria-label={name} data-state={state}>
        <Icon path={ICONS[state]} size={16} />
        {length >= DAYS_THAT_FIT_A_WORD && name}
      </div>
    );
  }

  return (
    <tr>
      <th scope="row">{spot.label}</th>
      {stateRuns(spot.states).map((run) => (
        <td key={run.start} colSpan={run.length}>
          {run.state === 'free' ? free(run) : taken(run)}
        </td>
      ))}
    </tr>
  );
});
