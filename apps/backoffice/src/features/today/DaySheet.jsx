import { useDeskWords } from '@battigia/app-kit';
import { capitalise, countDay, formatShortCode, groupByRow, isUnpaid } from '@battigia/rules';
import { useWindowEvent } from '@mantine/hooks';
import { mdiCheckboxBlankOutline, mdiCheckboxMarkedOutline } from '@mdi/js';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { useApi, useWorkplace } from '../../session';
import { Icon } from '../../ui';
import classes from './DaySheet.module.css';

const SPOTS_ON_A_PAGE = 116;

/** Lines are as tall as the fewest pages allow, so that a handful never spill onto one more. */
function linesInColumn(spots) {
  const pages = Math.ceil(spots / SPOTS_ON_A_PAGE) || 1;
  return Math.ceil(spots / pages / 2);
}

/** The page on paper: a line for each spot, left blank to write on where it is free. */
export function DaySheet({ day }) {
  const { serverNow } = useApi();
  // It is drawn only while the browser prints, which spares the screen thousands of rows.
  const [printedAt, setPrintedAt] = useState(null);
  useWindowEvent('beforeprint', () => flushSync(() => setPrintedAt(serverNow())));
  useWindowEvent('afterprint', () => setPrintedAt(null));
  return printedAt && <Sheet day={day} printedAt={printedAt} />;
}

function Sheet({ day, printedAt }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const { name, today } = useWorkplace();
  const bookings = new Map(day.bookings.map((booking) => [booking.id, booking]));
  const isOnSale = day.dayState === 'open' || day.dayState === 'past';

  return (
    <article className={classes.sheet}>
      <header>
        <div>
          {name}
          <h1>{capitalise(words.date(day.date, 'full'))}</h1>
        </div>
        <p>
          <b>
            {isOnSale
              ? t('today.sheet.summary', {
                  ...countDay(day.bookings),
                  free: day.freeSpots,
                  due: words.money(day.unpaidCents),
                })
              : t(`manage.empty.${day.dayState}.title`)}
          </b>
          <br />
          {t('today.sheet.printed', {
            date: words.date(today, 'dayMonth'),
            time: words.time(printedAt),
          })}
        </p>
      </header>
      <div className={classes.columns} style={{ '--lines': linesInColumn(day.plan.length) }}>
        <table>
          <thead>
            <tr>
              <th colSpan={2}>{t('desk.spotColumn')}</th>
              <th className={classes.name}>
                {t('today.sheet.guestOn', { date: words.date(day.date, 'dayMonth') })}
              </th>
              <th>{t('desk.code')}</th>
              <th>{t('desk.payment')}</th>
            </tr>
          </thead>
          {[...groupByRow(day.plan)].map(([row, spots]) => (
            <tbody key={row}>
              {spots.map((spot) => (
                <Line key={spot.id} spot={spot} booking={bookings.get(spot.bookingId)} />
              ))}
            </tbody>
          ))}
        </table>
      </div>
    </article>
  );
}

function Line({ spot, booking }) {
  const { t } = useTranslation();
  const { name, price } = useDeskWords();

  function who() {
    if (booking) return name(booking.customerName);
    return spot.state === 'season' ? name(spot.subscriberName) : spot.blockReason;
  }

  function payment() {
    if (booking && isUnpaid(booking))
      return <b>{t('desk.due.title', { amount: price(booking.amountCents) })}</b>;
    if (booking) return t('today.sheet.paid');
    const state = t(`plan.looks.${spot.state}`);
    const isFree = spot.state === 'vacant' || spot.state === 'released';
    return isFree ? `${state} · ${price(spot.priceCents)}` : state;
  }

  return (
    <tr>
      <td>
        <Icon
          size={14}
          path={spot.state === 'arrived' ? mdiCheckboxMarkedOutline : mdiCheckboxBlankOutline}
        />
      </td>
      <th scope="row">{spot.label}</th>
      <td className={classes.name}>{who()}</td>
      <td>{booking && formatShortCode(booking.shortCode)}</td>
      <td>{payment()}</td>
    </tr>
  );
}
