import { sql } from 'kysely';

// Whether a spot can be booked on a date, and at what price, is decided here and nowhere else.
// Each fragment expects the establishment in scope as `e`. A date is a value or an expression.

export const today = (now) => sql`(${now}::timestamptz at time zone e.time_zone)::date`;

export const inSeason = (date) => sql`(${date}::date between e.season_start and e.season_end)`;

export const dayState = (date, now) => sql`
  case
    when ${date}::date < ${today(now)} then 'past'
    when not ${inSeason(date)} then 'out_of_season'
    when exists (
      select from closures c where c.establishment_id = e.id and c.date = ${date}::date
    ) then 'closed'
    else 'open'
  end`;

/** Whether booking `b` has its spot. An overdue hold does not, even before it is marked expired. */
export const hasItsSpot = (now) => sql`(
  b.status in ('held', 'confirmed', 'checked_in')
  and (b.held_until is null or b.held_until > ${now})
)`;

const periodPrices = (date) => sql`(
  select p.row_prices_cents
  from price_periods p
  where p.establishment_id = e.id
    and ${date}::date between p.starts_on and p.ends_on
    and (not p.weekends_only or extract(isodow from ${date}::date) >= 6)
  order by p.weekends_only desc
  limit 1
)`;

const blocks = (date) => sql`
  select from spot_blocks k
  where k.establishment_id = e.id and ${date}::date between k.starts_on and k.ends_on`;

const obstacle = (date, now) => sql`
  case
    when exists (
      select from bookings b
      where b.establishment_id = e.id and b.date = ${date}::date and b.spot_id = s.id
        and ${hasItsSpot(now)}
    ) then 'booked'
    when day.has_blocks and exists (${blocks(date)} and k.spot_id = s.id) then 'blocked'
    when exists (
      select from subscriptions u
      where u.establishment_id = e.id and u.status = 'confirmed' and u.spot_id = s.id
        and ${date}::date between u.season_start and u.season_end
        and u.id not in (
          select r.subscription_id from released_days r
          where r.establishment_id = e.id and r.date = ${date}::date and r.status = 'released'
        )
    ) then 'season'
  end`;

/**
 * A subquery of the only dates from `first` to `last` that can be the first with a free spot:
 * `first` itself, and each on which a closure or one of the obstacles above has just ended.
 */
export const openings = (first, last) => sql`(
  select distinct date
  from (
    select ${first} as date
    union all
    select c.date + 1 from closures c where c.establishment_id = e.id
    union all
    select b.date + 1 from bookings b where b.establishment_id = e.id and b.date >= ${first}
    union all
    select k.ends_on + 1 from spot_blocks k where k.establishment_id = e.id
    union all
    select unnest(u.season_end + 1 || array(
      select r.date from released_days r where r.subscription_id = u.id and r.status = 'released'
    ))
    from subscriptions u
    where u.establishment_id = e.id and u.status = 'confirmed'
  ) ended
  where date between ${first} and ${last}
  order by date
)`;

/**
 * A lateral subquery with a row for each of the establishment's spots. The desk may sell a spot
 * when `day_state` is open and it has no `obstacle`; a traveller may book it when `state` is free.
 */
export const offers = (date, now) => sql`(
  select spot.*,
    case
      when spot.obstacle is not null then 'taken'
      when not (spot.sold_online and e.active) then 'not_online'
      when spot.day_state <> 'open' then 'taken'
      else 'free'
    end as state
  from (
    select s.id, s.label, s.row, s.col, s.loungers, s.sold_online, day.state as day_state,
      coalesce(day.prices[s.row], s.day_price_cents) as price_cents,
      ${obstacle(date, now)} as obstacle
    -- "offset 0" has the day worked out once, and not again for every spot.
    from (
      select ${dayState(date, now)} as state, ${periodPrices(date)} as prices,
        exists (${blocks(date)}) as has_blocks
      offset 0
    ) day
    join spots s on s.establishment_id = e.id and s.retired_at is null
  ) spot
)`;

/**
 * `offers` for a statement that reads every spot. "offset 0" has the day's bookings read together
 * and once, and not spot by spot for each use of a column.
 */
export const allOffers = (date, now) => sql`(select * from ${offers(date, now)} offer offset 0)`;

/** Whether the desk may sell offer `o`. */
export const freeAtDesk = sql`(o.day_state = 'open' and o.obstacle is null)`;

/** The state of offer `o` for a traveller, or for the desk. */
export const stateFor = ({ atDesk }) =>
  atDesk ? sql`case when ${freeAtDesk} then 'free' else 'taken' end` : sql`o.state`;
