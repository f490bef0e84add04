import { LIMITS } from '@battigia/rules';
import { sql } from 'kysely';
import { refundStatus } from '../bookings/read-bookings.js';
import { customerName } from '../desk/desk-bookings.js';

/** Card refunds of any date that have not reached the customer: the failed, then the oldest. */
export async function readOpenRefunds({ db }, establishmentId) {
  const { rows } = await sql`
    select refunds.id, refunds.amount_cents, refunds.created_at, refunds.deferred, refunds.next_try_at,
      ${refundStatus} as status, ${customerName} as customer_name, orders.id as order_id,
      count(*) over () as count, sum(refunds.amount_cents) over () as total_cents,
      count(*) filter (where refunds.status = 'failed') over () as failed_count
    from refunds
    join payments on payments.id = refunds.payment_id
    join orders on orders.id = payments.order_id
    left join profiles on profiles.id = orders.user_id
    where refunds.establishment_id = ${establishmentId}
      and (refunds.status = 'failed' or refunds.next_try_at is not null)
    order by refunds.status = 'failed' desc, refunds.created_at, refunds.id
    limit ${LIMITS.pageSize}
  `.execute(db);
  const { count = 0, failedCount = 0, totalCents = 0 } = rows[0] ?? {};
  return { count, failedCount, totalCents, items: rows };
}
