import { creditFor, datesFrom, hasPassed, releaseDeadline } from '@battigia/rules';
import { sql } from 'kysely';
import { brokenRule } from '../../refusal.js';
import { hasItsSpot, offers } from '../establishments/offers.js';

const isUsable = (day) => day.dayState === 'open' && day.obstacle !== 'blocked';

function lockReasonOf(day, { status, today, establishment }, now) {
  if (day.release === 'resold') return 'resold';
  const isLate =
    day.date <= today && hasPassed(releaseDeadline(day.date, establishment.timeZone), now);
  if (isLate) return 'too_late';
  if (status !== 'confirmed') return 'ended';
  if (day.bookingId) return day.release === 'released' ? 'being_paid' : 'booked';
  return isUsable(day) ? null : 'closed';
}

function stateOf({ release }, lockReason) {
  if (release === 'resold') return 'resold';
  if (lockReason && lockReason !== 'being_paid') return 'locked';
  return release === 'released' ? 'released' : 'own';
}

/** Each of `dates` as the subscriber sees it. A day can change only while it has no `lockReason`. */
export async function readDays({ db, clock }, subscription, dates) {
  const now = clock.now();
  const { rows } = await sql`
    select wanted.date, r.status as release, b.id as booking_id, c.amount_cents as earned_cents,
      o.price_cents, o.day_state, o.obstacle
    from establishments e
    cross join unnest(${dates}::date[]) as wanted(date)
    left join lateral ${offers(sql`wanted.date`, now)} o on o.id = ${subscription.spotId}
    left join released_days r on r.subscription_id = ${subscription.id} and r.date = wanted.date
    left join bookings b
      on b.spot_id = ${subscription.spotId} and b.date = wanted.date and ${hasItsSpot(now)}
    left join credit_entries c on c.booking_id = b.id and c.booking_moves = b.moves
    where e.id = ${subscription.establishmentId}
    order by wanted.date
  `.execute(db);

  return rows.map((day) => {
    const lockReason = lockReasonOf(day, subscription, now);
    const wouldEarn = creditFor(day.priceCents ?? 0, subscription.creditPercent);
    return {
      date: day.date,
      state: stateOf(day, lockReason),
      lockReason,
      isOnSale: day.release === 'released' && isUsable(day),
      creditCents: day.release === 'resold' ? (day.earnedCents ?? 0) : wouldEarn,
    };
  });
}

export function refuseIfNeverConfirmed({ status }) {
  if (status === 'confirmed' || status === 'ended') return;
  throw brokenRule('not_confirmed', 'The beach has not confirmed this subscription');
}

export async function readCalendar(services, subscription) {
  refuseIfNeverConfirmed(subscription);
  const dates = datesFrom(subscription.seasonStart, subscription.seasonEnd);
  return { days: await readDays(services, subscription, dates) };
}
