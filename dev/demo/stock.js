import { offers } from '@battigia/backend/src/modules/establishments/offers.js';
import { instantAt } from '@battigia/rules';
import { sql } from 'kysely';
import { livelyDates } from './season.js';

/** What a beach can still sell on the lively dates, and at what price, by the server's own rule. */
export async function readStock(db, { establishment, today }) {
  const dates = livelyDates(today);
  const beforeThemAll = instantAt(dates[0], 0, establishment.timeZone);
  const { rows } = await sql`
    select d.date, o.*, r.id as released_day_id, r.subscription_id
    from establishments e
    cross join unnest(${dates}::date[]) as d(date)
    cross join lateral ${offers(sql`d.date`, beforeThemAll)} o
    left join (released_days r join subscriptions u on u.id = r.subscription_id)
      on u.spot_id = o.id and u.status = 'confirmed' and r.date = d.date and r.status = 'released'
    where e.id = ${establishment.id} and o.day_state = 'open'
    order by d.date, o.row, o.col
  `.execute(db);

  const days = new Map(dates.map((date) => [date, { free: new Map(), sold: 0 }]));
  for (const offer of rows) {
    if (offer.obstacle === 'booked') days.get(offer.date).sold += 1;
    if (offer.state === 'free') days.get(offer.date).free.set(offer.label, offer);
  }

  function takeOne(label, date) {
    const day = days.get(date);
    const offer = day.free.get(label);
    day.free.delete(label);
    day.sold += 1;
    return offer;
  }

  const areFree = (labels, date) => labels.every((label) => days.get(date).free.has(label));

  return {
    dates,
    areFree,
    freeOn: (date) => [...days.get(date).free.values()],
    soldShare(date) {
      const { free, sold } = days.get(date);
      return free.size === 0 ? 1 : sold / (sold + free.size);
    },
    /** Every one of these spots on every one of these dates, or none. */
    take(labels, wantedDates) {
      if (!wantedDates.every((date) => areFree(labels, date))) return [];
      return wantedDates.flatMap((date) => labels.map((label) => takeOne(label, date)));
    },
  };
}
