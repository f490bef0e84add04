import { sql } from 'kysely';
import { cueDesk, cueOrder } from '../../live/cues.js';

export async function setArrived(tx, bookings, hasArrived) {
  await sql`
    update bookings
    set status = ${hasArrived ? 'checked_in' : 'confirmed'},
      checked_in_at = ${hasArrived ? tx.clock.now() : null}
    where id = any(${bookings.map((booking) => booking.id)}::uuid[])
  `.execute(tx.db);

  for (const booking of bookings) {
    cueDesk(tx, booking);
    cueOrder(tx, booking);
  }
}
