import { anyId } from '../../db/any-id.js';
import { cueDesk } from '../../live/cues.js';
import { brokenRule } from '../../refusal.js';
import { aboutBookings, pickBookings } from '../bookings/lock-order.js';
import { markHandedBack } from '../bookings/undo-bookings.js';
import { logChange } from '../establishments/change-log.js';
import { isOwedAtTill } from './desk-bookings.js';
import { lockOwnOrder } from './lock-own-order.js';

/** Records that the refund of these bookings has left the till, in cash or on the card reader. */
export async function handBack(tx, staff, orderId, { bookingIds, paidWith }) {
  const bookings = pickBookings(await lockOwnOrder(tx, staff, orderId), bookingIds);
  const refunds = await tx.db
    .selectFrom('bookings')
    .select(['handedBackWith', isOwedAtTill.as('isOwed')])
    .where('id', '=', anyId(bookingIds))
    .execute();
  if (refunds.every(({ handedBackWith }) => handedBackWith === paidWith)) return;
  if (!refunds.every(({ isOwed }) => isOwed)) {
    throw brokenRule('nothing_owed', 'This money is not owed at the till');
  }

  await markHandedBack(tx, bookingIds, paidWith);
  await logChange(tx, staff, 'refund_handed_back', {
    subjectId: orderId,
    paidWith,
    ...aboutBookings(bookings),
  });
  cueDesk(tx, staff);
}
