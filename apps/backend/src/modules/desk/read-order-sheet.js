import { sql } from 'kysely';
import { found } from '../../refusal.js';
import { today } from '../establishments/offers.js';
import { refuseBelow } from '../establishments/roles.js';
import { customerName, selectDeskBookings } from './desk-bookings.js';
import { takingsOf } from './takings.js';

function readStaffActions({ db }, orderId) {
  return db
    .selectFrom('changeLog')
    .leftJoin('profiles', 'profiles.id', 'changeLog.actorId')
    .select(['action', 'details', 'displayName as actorName', 'changeLog.createdAt as at'])
    .where('subjectId', '=', orderId)
    .orderBy('seq')
    .execute();
}

/** What the traveller did is not in the staff's log, but the rows themselves tell it. */
function travellerActions(order, bookings) {
  if (order.paidWith !== 'online') return [];
  const cancellations = bookings
    .filter((booking) => booking.cancelledAt && booking.cancelReason === null)
    .map(({ cancelledAt, spotLabel, date, amountCents }) => ({
      action: 'bookings_cancelled',
      at: cancelledAt,
      details: { spotLabels: [spotLabel], dates: [date], amountCents },
    }));
  const booked = {
    action: 'booked_online',
    at: order.createdAt,
    details: { amountCents: order.totalCents },
  };
  return [booked, ...cancellations].map((entry) => ({ ...entry, actorName: order.customerName }));
}

/** A sale with its bookings, how it was paid, and who did what to it. */
export async function readOrderSheet(services, staff, orderId) {
  const order = await services.db
    .selectFrom('orders')
    .innerJoin('establishments as e', 'e.id', 'orders.establishmentId')
    .leftJoin('profiles', 'profiles.id', 'orders.userId')
    .select([
      'orders.id',
      'orders.createdAt',
      'totalCents',
      'paidWith',
      'customerPhone',
      'note',
      'timeZone',
    ])
    .select([customerName.as('customerName'), today(services.clock.now()).as('today')])
    .where('orders.id', '=', orderId)
    .where('e.id', '=', staff.establishmentId)
    .where(sql`status = 'confirmed'`)
    .executeTakeFirst();
  found(order, 'order');

  const bookings = await selectDeskBookings(services, staff.establishmentId)
    .where('orderId', '=', orderId)
    .execute();
  const isGateBusiness =
    order.paidWith !== 'online' || bookings.some(({ date }) => date === order.today);
  if (!isGateBusiness) refuseBelow('manager', staff);

  const history = [
    ...travellerActions(order, bookings),
    ...(await readStaffActions(services, orderId)),
  ];
  history.sort((earlier, later) => earlier.at - later.at);
  return { ...order, dueCents: takingsOf(bookings).unpaidCents, bookings, history };
}
