import { sql } from 'kysely';
import { containsWords } from '../../db/words.js';
import { hasItsSpot, today } from '../establishments/offers.js';
import { pageOfSubscriptions, presentStatus, selectSubscriptions } from './read-subscriptions.js';

const rivals = sql`(
  select coalesce(json_agg(rival order by rival."seasonStart"), '[]')
  from (
    select u.id, coalesce(u.holder_name, p.display_name) as "customerName",
      u.season_start as "seasonStart", u.season_end as "seasonEnd"
    from subscriptions u left join profiles p on p.id = u.user_id
    where subscriptions.status = 'pending'
      and u.establishment_id = e.id and u.status = 'confirmed' and u.spot_id = subscriptions.spot_id
      and u.season_start <= subscriptions.season_end and u.season_end >= subscriptions.season_start
  ) rival
)`;

const bookedDates = (now) => sql`(
  select coalesce(json_agg(b.date order by b.date), '[]')
  from bookings b
  where subscriptions.status = 'pending' and b.spot_id = subscriptions.spot_id and ${hasItsSpot(now)}
    and b.date between greatest(subscriptions.season_start, ${today(now)}) and subscriptions.season_end
)`;

/** In the order of the plan, from the sea, after the subscription whose id is `cursor`. */
function bySpotAfter(query, cursor) {
  const place = sql`spots.row, spots.col, subscriptions.season_start, subscriptions.seq`;
  const isLater = sql`(${place}) > (
    select ${place} from subscriptions join spots on spots.id = subscriptions.spot_id
    where subscriptions.id = ${cursor}
  )`;
  return query.$if(Boolean(cursor), (all) => all.where(isLater)).orderBy(place);
}

/** An establishment's subscriptions. Each pending one comes with what it would clash with. */
export function listForStaff(services, establishmentId, { status, q, order, ...page }) {
  const now = services.clock.now();
  const query = selectSubscriptions(services)
    .select([rivals.as('rivals'), bookedDates(now).as('bookedDates')])
    .where('subscriptions.establishmentId', '=', establishmentId)
    .$if(Boolean(status), (all) => all.where(presentStatus(now), '=', status))
    .$if(Boolean(q), (all) =>
      all.where(
        containsWords(
          sql`coalesce(holder_name, display_name), label, number, holder_email, holder_phone`,
          q,
        ),
      ),
    );
  return order === 'spot'
    ? pageOfSubscriptions(services, bySpotAfter(query, page.cursor), { limit: page.limit })
    : pageOfSubscriptions(services, query, page);
}

export async function countByStatus({ db, clock }, establishmentId) {
  const { rows } = await sql`
    select ${presentStatus(clock.now())} as status, count(*)
    from subscriptions join establishments e on e.id = subscriptions.establishment_id
    where e.id = ${establishmentId}
    group by 1
  `.execute(db);
  const counts = Object.fromEntries(rows.map(({ status, count }) => [status, count]));
  return { pending: 0, confirmed: 0, rejected: 0, ended: 0, ...counts };
}
