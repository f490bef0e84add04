import { sql } from 'kysely';
import { logChange } from '../establishments/change-log.js';
import { enterSubscriptions } from './enter-subscriptions.js';

/** Last season's subscriptions as they would be in this one: a year later, and within its dates. */
export async function listRenewable({ db }, establishmentId) {
  const { rows } = await sql`
    select u.id, u.user_id, u.spot_id, u.number, u.holder_name, u.holder_email, u.holder_phone,
      s.label as spot_label, coalesce(u.holder_name, p.display_name) as customer_name, renewed.*
    from establishments e
    join subscriptions u on u.establishment_id = e.id and u.status = 'confirmed'
    join spots s on s.id = u.spot_id and s.retired_at is null
    left join profiles p on p.id = u.user_id
    cross join lateral (
      select greatest((u.season_start + interval '1 year')::date, e.season_start) as season_start,
        least((u.season_end + interval '1 year')::date, e.season_end) as season_end
    ) renewed
    where e.id = ${establishmentId}
      and u.season_end < e.season_start
      and renewed.season_start <= renewed.season_end
      and (u.holder_name is not null or u.user_id is not null)
      and not exists (
        select from subscriptions later
        where later.establishment_id = e.id and later.status = 'confirmed' and later.spot_id = s.id
          and later.season_start <= renewed.season_end and later.season_end >= renewed.season_start
      )
    order by s.row, s.col, u.season_start
  `.execute(db);
  return rows;
}

export async function renewSubscriptions(tx, staff, subscriptionIds, language) {
  const chosen = new Set(subscriptionIds);
  const renewable = await listRenewable(tx, staff.establishmentId);
  const entries = renewable.filter(({ id }) => chosen.has(id));
  const { length: count } = await enterSubscriptions(tx, staff, entries, language);
  if (count > 0) await logChange(tx, staff, 'subscriptions_renewed', { count });
  return { renewed: count };
}
