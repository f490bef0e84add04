import { standingOf, stillCancellable, sumCents } from '@battigia/rules';
import { sql } from 'kysely';
import { inTransaction } from '../../db/database.js';
import { brokenRule } from '../../refusal.js';
import { deleteProfile, lockProfile } from '../accounts/profile.js';
import { abandonHold } from '../bookings/end-holds.js';
import { lockOrder } from '../bookings/lock-order.js';
import { forgetCancelReasons } from '../bookings/undo-bookings.js';
import { forgetLoggedReasons } from '../establishments/change-log.js';
import { lockSpots } from '../establishments/lock-spots.js';
import { today } from '../establishments/offers.js';
import { findSolelyOwned, leaveAllStaff } from '../establishments/staff.js';
import { cancelAndRefund } from '../payments/cancel-bookings.js';
import { forgetSubscriber } from '../subscriptions/forget-subscriber.js';
import { selectSubscriptions } from '../subscriptions/read-subscriptions.js';

/** Those that are held, and those still to come by their beach's date. */
async function findOpenBookings({ db, clock }, userId) {
  const { rows } = await sql`
    select b.order_id, b.status, b.amount_cents, b.cancellable_until
    from bookings b join establishments e on e.id = b.establishment_id
    where b.user_id = ${userId}
      and (b.status = 'held' or (b.status = 'confirmed' and b.date >= ${today(clock.now())}))
    order by b.order_id
  `.execute(db);
  return rows;
}

const findSubscriptions = (services, userId) =>
  selectSubscriptions(services).where('userId', '=', userId).execute();

/** What deleting the account would do. */
export async function previewDeletion(services, userId) {
  const bookings = await findOpenBookings(services, userId);
  const refundable = stillCancellable(bookings, services.clock.now());
  const toCome = bookings.filter(({ status }) => status === 'confirmed');
  const subscriptions = await findSubscriptions(services, userId);
  return {
    soleOwnerOf: await findSolelyOwned(services, userId),
    refundedBookings: refundable.length,
    refundCents: sumCents(refundable.map((booking) => booking.amountCents)),
    lostBookings: toCome.length - refundable.length,
    endedSubscriptions: subscriptions.filter(({ status }) =>
      ['pending', 'confirmed'].includes(status),
    ).length,
    forfeitedCreditCents: sumCents(
      subscriptions.map(({ ledgerCents }) => standingOf(ledgerCents).balanceCents),
    ),
  };
}

async function windUpOrder(tx, orderId) {
  await abandonHold(tx, orderId);
  const order = await lockOrder(tx, orderId);
  if (order.status === 'capturing') {
    throw brokenRule('payment_in_progress', 'A payment is being checked. Try again shortly.');
  }
  const refundable = stillCancellable(order.bookings, tx.clock.now());
  if (refundable.length > 0) await cancelAndRefund(tx, order, refundable);
}

/** Bookings and credit stay in the establishments' books, with nothing left to say whose they were. */
export function deleteAccount(services, userId) {
  return inTransaction(services, async (tx) => {
    await lockProfile(tx, userId);
    await leaveAllStaff(tx, userId);

    const subscriptions = await findSubscriptions(tx, userId);
    await lockSpots(
      tx,
      subscriptions.map(({ spotId }) => spotId),
    );
    const orderIds = (await findOpenBookings(tx, userId)).map((booking) => booking.orderId);
    for (const orderId of new Set(orderIds)) await windUpOrder(tx, orderId);
    for (const subscription of subscriptions) await forgetSubscriber(tx, subscription);

    // Staff may have named the guest in their reason for cancelling.
    await forgetLoggedReasons(tx, await forgetCancelReasons(tx, userId));
    await deleteProfile(tx, userId);
  });
}
