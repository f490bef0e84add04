import { dateAt } from '@battigia/rules';
import { cueDesk } from '../../live/cues.js';
import { brokenRule } from '../../refusal.js';
import { claimSpots, refuseIfPriceChanged } from '../bookings/claim-spots.js';
import { confirmOrder, markPaid } from '../bookings/confirm-order.js';
import { insertOrder } from '../bookings/insert-order.js';
import { aboutBookings } from '../bookings/lock-order.js';
import { readBookingsOfOrders } from '../bookings/read-bookings.js';
import { logChange } from '../establishments/change-log.js';
import { markArrivals } from './check-in.js';
import { lockOwnOrder } from './lock-own-order.js';

/** Sells from the same stock as the app, spots that are not online included. */
export async function sellAtDesk(tx, staff, { items, totalCents, arrived, ...sale }) {
  const claim = await claimSpots(tx, items, { deskOf: staff.establishmentId });
  refuseIfPriceChanged(claim, totalCents);

  const { orderId: id } = await insertOrder(tx, claim, { ...sale, soldBy: staff.userId });
  await confirmOrder(tx, id, { paidAt: sale.paidWith === 'later' ? null : tx.clock.now() });

  const bookings = await readBookingsOfOrders(tx, [id]);
  await logChange(tx, staff, 'desk_sale', {
    subjectId: id,
    paidWith: sale.paidWith,
    ...aboutBookings(bookings),
  });
  if (!arrived) return { orderId: id, totalCents, bookings };

  const today = dateAt(tx.clock.now(), claim.timeZone);
  const bookingIds = bookings.filter(({ date }) => date === today).map((booking) => booking.id);
  await markArrivals(tx, staff, id, { bookingIds, arrived });
  return { orderId: id, totalCents, bookings: await readBookingsOfOrders(tx, [id]) };
}

/** Settles a pay-later sale. */
export async function takePayment(tx, staff, orderId, { paidWith }) {
  const order = await lockOwnOrder(tx, staff, orderId);
  if (order.paidWith === paidWith) return;

  const due = order.bookings.filter((booking) => booking.status !== 'cancelled');
  if (order.paidWith !== 'later' || due.length === 0) {
    throw brokenRule('nothing_due', 'Nothing is left to pay for this booking');
  }
  await markPaid(tx, orderId, paidWith);
  await logChange(tx, staff, 'payment_taken', {
    subjectId: orderId,
    paidWith,
    ...aboutBookings(due),
  });
  cueDesk(tx, staff);
}
