import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once.js';
import { newestFirst } from '../../db/pages.js';
import { found } from '../../refusal.js';
import { today } from '../establishments/offers.js';
import { withPhotoUrls } from '../establishments/photos.js';
import { summaryJson } from '../establishments/read-establishment.js';
import { beingPaid, overdue } from './end-holds.js';
import { belongsInHistory, readBookingsOfOrders } from './read-bookings.js';

const hasDayToCome = (now) => sql`exists (
  select from bookings b
  where b.order_id = orders.id and b.status in ('confirmed', 'checked_in') and b.date >= ${today(now)}
)`;

export const ORDER_FILTERS = {
  paying: beingPaid,
  upcoming: hasDayToCome,
  past: (now) => sql`not ${beingPaid(now)} and not ${hasDayToCome(now)}`,
};

function selectOrders(db, now) {
  return db
    .selectFrom('orders')
    .innerJoin('establishments as e', 'e.id', 'orders.establishmentId')
    .select([
      'orders.id',
      'userId',
      'totalCents',
      'refusalReason',
      'expiresAt',
      'orders.createdAt',
      sql`case when ${overdue(now)} then 'expired' else status end`.as('status'),
      sql`case when ${overdue(now)} then 'ran_out' else end_reason end`.as('endReason'),
      today(now).as('today'),
      summaryJson.as('establishment'),
    ]);
}

async function withBookings(services, orders) {
  const orderIds = orders.map((order) => order.id);
  const bookings = await readBookingsOfOrders(services, orderIds);
  return orders.map((order) => ({
    ...order,
    establishment: withPhotoUrls(services, order.establishment),
    bookings: bookings.filter((booking) => booking.orderId === order.id),
  }));
}

const selectOrder = compiledOnce(({ orderId, now }, db) =>
  selectOrders(db, now).where('orders.id', '=', orderId),
);

/** Anyone's order, for the server's own use. */
export async function readOrder(services, orderId) {
  const orders = await selectOrder(services.db, { orderId, now: services.clock.now() });
  const [order] = await withBookings(services, orders);
  return found(order, 'order');
}

export async function readOwnOrder(services, userId, orderId) {
  const order = await readOrder(services, orderId);
  return found(order.userId === userId && order, 'order');
}

export async function listOrders(services, userId, { when, ...page }) {
  const now = services.clock.now();
  const own = selectOrders(services.db, now)
    .where('userId', '=', userId)
    .where(belongsInHistory)
    .$if(Boolean(when), (query) => query.where(ORDER_FILTERS[when](now)));
  const { items, nextCursor } = await newestFirst(own, 'orders', page);
  return { items: await withBookings(services, items), nextCursor };
}
