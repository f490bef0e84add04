import { sql } from 'kysely';
import { cueBookings } from '../../live/cues.js';

// A hold that was never paid ends as `expired`, whether it ran out, was refused or was abandoned.

async function expireOrders(services, { which, endReason, refusalReason = null, lock }) {
  const now = services.clock.now();
  const { rows: freed } = await sql`
    with chosen as (
      select id from orders where ${which} order by id for no key update ${lock ?? sql``}
    ), ended as (
      update orders
      set status = 'expired', status_changed_at = ${now}, refusal_reason = ${refusalReason},
        end_reason = case when ${overdue(now)} then 'ran_out' else ${endReason} end
      where id in (select id from chosen)
      returning id
    )
    update bookings set status = 'expired', held_until = null
    where order_id in (select id from ended)
    returning order_id, user_id, establishment_id, date
  `.execute(services.db);
  cueBookings(services, freed);
}

/** Whether a row of `orders` is a hold whose time is up. It counts as expired, marked or not. */
export const overdue = (now) => sql`(orders.status = 'held' and orders.expires_at <= ${now})`;

/** Whether a row of `orders` is still being paid for. */
export const beingPaid = (now) =>
  sql`(orders.status = 'capturing' or (orders.status = 'held' and orders.expires_at > ${now}))`;

export function expireOverdueHolds(services) {
  const which = overdue(services.clock.now());
  return expireOrders(services, { which, endReason: 'ran_out', lock: sql`skip locked` });
}

export function expireIfOverdue(services, orderIds) {
  const which = sql`id = any(${orderIds}::uuid[]) and ${overdue(services.clock.now())}`;
  return expireOrders(services, { which, endReason: 'ran_out' });
}

/** Leaves an order alone once its money is being captured. */
export function abandonHold(services, orderId) {
  const which = sql`id = ${orderId} and status = 'held'`;
  return expireOrders(services, { which, endReason: 'abandoned' });
}

export function refuseOrder(services, orderId, refusalReason) {
  const which = sql`id = ${orderId} and status in ('held', 'capturing')`;
  return expireOrders(services, { which, endReason: 'refused', refusalReason });
}
