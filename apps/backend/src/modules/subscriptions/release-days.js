import { sql } from 'kysely';
import { cuePlan, cueSubscription } from '../../live/cues.js';
import { brokenRule } from '../../refusal.js';
import { readDays, refuseIfNeverConfirmed } from './calendar.js';
import { lockSubscription } from './lock-subscription.js';

export const LOCK_REFUSALS = {
  resold: ['day_resold', 'This day has been resold'],
  too_late: ['too_late', 'A day can be changed until 08:00 on that day'],
  being_paid: ['day_held', 'Someone is paying for this day'],
  booked: ['day_locked', 'This day was booked before the subscription was confirmed'],
  closed: ['day_locked', 'The beach or this spot is closed on this day'],
  ended: ['day_locked', 'The subscription has ended'],
};

function refuseIfLocked({ date, state, lockReason }, { seasonStart, seasonEnd }, released) {
  if (date < seasonStart || date > seasonEnd) {
    const details = { date, seasonStart, seasonEnd };
    throw brokenRule('outside_season', 'This day is outside the subscription', details);
  }
  const isRepeat = released && state === 'released';
  if (lockReason && !isRepeat) throw brokenRule(...LOCK_REFUSALS[lockReason], { date, lockReason });
}

function putOnSale({ db, clock }, { id, establishmentId }, dates) {
  return sql`
    insert into released_days (subscription_id, establishment_id, status, released_at, date)
    select ${id}, ${establishmentId}, 'released', ${clock.now()}, unnest(${dates}::date[])
    on conflict (subscription_id, date) do update
      set status = 'released', released_at = excluded.released_at
      where released_days.status = 'withdrawn'
  `.execute(db);
}

function takeBack({ db }, { id }, dates) {
  return sql`
    update released_days set status = 'withdrawn'
    where subscription_id = ${id} and date = any(${dates}::date[]) and status = 'released'
  `.execute(db);
}

/** Releases the dates or takes them back, all or nothing. Resolves to those days as they now are. */
export async function releaseDays(tx, wanted, { dates, released }) {
  const subscription = await lockSubscription(tx, wanted);
  refuseIfNeverConfirmed(subscription);
  for (const day of await readDays(tx, subscription, dates)) {
    refuseIfLocked(day, subscription, released);
  }

  await (released ? putOnSale : takeBack)(tx, subscription, dates);

  cueSubscription(tx, subscription);
  cuePlan(tx, subscription);
  return { days: await readDays(tx, subscription, dates) };
}
