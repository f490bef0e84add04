import { inTransaction } from '../../db/database.js';
import { lockSpots } from '../establishments/lock-spots.js';

/** If the hold still stands, stops its clock: the spots are now safe to take money for. */
export function beginCapture(services, orderId) {
  return inTransaction(services, async (tx) => {
    const { db, clock } = tx;
    const held = await db
      .selectFrom('bookings')
      .select('spotId')
      .where('orderId', '=', orderId)
      .execute();
    const spotIds = held.map((booking) => booking.spotId);
    await lockSpots(tx, spotIds);

    const now = clock.now();
    const standing = await db
      .updateTable('orders')
      .set({ status: 'capturing', statusChangedAt: now })
      .where('id', '=', orderId)
      .where('status', '=', 'held')
      .where('expiresAt', '>', now)
      .returning('id')
      .executeTakeFirst();
    if (!standing) return;

    await db
      .updateTable('bookings')
      .set({ heldUntil: null })
      .where('orderId', '=', orderId)
      .execute();
  });
}
