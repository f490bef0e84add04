import { sql } from 'kysely';

/** Writes the log entries that staff would have left for the demo's desk sales and check-ins. */
export async function logStaffWork(db) {
  await sql`
    insert into change_log (establishment_id, actor_id, action, subject_id, created_at, details)
    select o.establishment_id, coalesce(o.sold_by, (
        select user_id from manager_roles m where m.establishment_id = o.establishment_id
        order by role desc limit 1
      )),
      deed.action, o.id, deed.at, jsonb_build_object(
        'spotLabels', jsonb_agg(distinct s.label), 'dates', jsonb_agg(distinct b.date),
        'amountCents', sum(b.amount_cents), 'paidWith', o.paid_with
      )
    from orders o
    join bookings b on b.order_id = o.id
    join spots s on s.id = b.spot_id
    cross join lateral (
      select 'desk_sale', o.created_at where o.paid_with <> 'online'
      union all
      select 'checked_in', b.checked_in_at where b.status = 'checked_in'
    ) as deed(action, at)
    where not exists (
      select from change_log logged
      where logged.subject_id = o.id and logged.action = deed.action and logged.created_at >= deed.at
    )
    group by o.id, deed.action, deed.at
    order by deed.at
  `.execute(db);
}
