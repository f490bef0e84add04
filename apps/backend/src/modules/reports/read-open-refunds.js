import { LIMITS } from '@battigia/rules';
import { sql } from 'kysely';
import { refundStatus } from '../bookings/read-bookings.js';
import { customerName, isOwedAtTill } from '../desk/desk-bookings.js';

const onCards = (establishmentId) => sql`
  select refunds.id, order_id, refunds.amount_cents, refunds.created_at, ${refundStatus} as status,
    deferred, refunds.next_try_at
  from refunds join payments on payments.id = refunds.payment_id
  where refunds.establishment_id = ${establishmentId}
    and (refunds.status = 'failed' or refunds.next_try_at is not null)`;

const atTill = (establishmentId) => sql`
  select order_id, order_id, sum(amount_cents), min(cancelled_at), 'owed', false, null
  from bookings where establishment_id = ${establishmentId} and ${isOwedAtTill}
  group by order_id`;

/** Refunds of any date that have not reached the customer. Those that need someone come first. */
export async function readOpenRefunds({ db }, establishmentId) {
  const { rows } = await sql`
    select refund.*, ${customerName} as customer_name, customer_phone,
      count(*) over () as count, (sum(amount_cents) over ())::bigint as total_cents,
      count(*) filter (where refund.status = 'failed') over () as failed_count,
      count(*) filter (where refund.status = 'owed') over () as owed_count
    from (${onCards(establishmentId)} union all ${atTill(establishmentId)}) refund
    join orders on orders.id = refund.order_id
    left join profiles on profiles.id = orders.user_id
    order by array_position(array['failed', 'owed'], refund.status), refund.created_at, refund.id
    limit ${LIMITS.pageSize}
  `.execute(db);
  const { count = 0, failedCount = 0, owedCount = 0, totalCents = 0 } = rows[0] ?? {};
  return { count, failedCount, owedCount, totalCents, items: rows };
}
