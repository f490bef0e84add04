import { standingOf } from '@battigia/rules';
import { sql } from 'kysely';
import { cueSubscription } from '../../live/cues.js';
import { earnCredit, reverseCredit } from '../credit/ledger.js';
import { lockLedgers } from '../credit/lock-ledgers.js';
import { notify, notifyManagers } from '../notifications/notify.js';
import { aboutSubscription } from './lock-subscription.js';

/** Sorts the bookings of released days by subscription, and locks those. */
async function bySubscription(tx, bookings) {
  const resales = bookings.filter((booking) => booking.subscriptionDayId);
  if (resales.length === 0) return [];

  const { rows: days } = await sql`
    select id, subscription_id from released_days
    where id = any(${resales.map((booking) => booking.subscriptionDayId)}::uuid[])
  `.execute(tx.db);
  const owners = new Map(days.map((day) => [day.id, day.subscriptionId]));

  return (await lockLedgers(tx, [...owners.values()])).map((subscription) => {
    const own = resales.filter(
      (booking) => owners.get(booking.subscriptionDayId) === subscription.id,
    );
    return [{ ...subscription, spotLabel: own[0].spotLabel }, own];
  });
}

function setDays({ db }, bookings, status) {
  const dayIds = bookings.map((booking) => booking.subscriptionDayId);
  return sql`update released_days set status = ${status} where id = any(${dayIds}::uuid[])`.execute(
    db,
  );
}

async function tellSubscriber(tx, subscription, type, bookings, amountCents) {
  const dates = bookings.map((booking) => booking.date);
  await notify(tx, subscription.userId, type, {
    ...aboutSubscription(subscription),
    dates,
    amountCents,
  });
  cueSubscription(tx, subscription);
}

/** For bookings just sold: their released days become resold, and the subscribers earn credit. */
export async function recordResales(tx, bookings, creditPercent) {
  for (const [subscription, resold] of await bySubscription(tx, bookings)) {
    await setDays(tx, resold, 'resold');
    const earned = await earnCredit(tx, subscription, resold, creditPercent);
    await tellSubscriber(tx, subscription, 'day_resold', resold, earned);
  }
}

/** For sold bookings that leave their spots: the days go back on sale, and the credit is reversed. */
export async function reverseResales(tx, bookings) {
  for (const [subscription, undone] of await bySubscription(tx, bookings)) {
    await setDays(tx, undone, subscription.status === 'confirmed' ? 'released' : 'withdrawn');
    const reversed = await reverseCredit(tx, undone);
    await tellSubscriber(tx, subscription, 'resale_cancelled', undone, reversed);

    const { owedCents } = standingOf(subscription.ledgerCents - reversed);
    if (reversed > 0 && owedCents > 0) {
      await notifyManagers(tx, 'credit_owed', {
        ...aboutSubscription(subscription),
        amountCents: owedCents,
      });
    }
  }
}
