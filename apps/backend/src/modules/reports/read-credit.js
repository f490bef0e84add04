import { sql } from 'kysely';

/** Credit is earned on the day that was resold, and spent on the day that the till took it. */
export const creditDate = sql`coalesce(b.date, (c.created_at at time zone e.time_zone)::date)`;

/** Ledger entries `c`, with what `creditDate` needs. */
export const creditEntries = sql`
  credit_entries c
  join establishments e on e.id = c.establishment_id
  left join bookings b on b.id = c.booking_id`;

export async function readCreditByDay({ db }, establishmentId, { from, to }) {
  const { rows } = await sql`
    select ${creditDate} as date,
      coalesce(sum(c.amount_cents) filter (where c.kind = 'earned'), 0) as earned_cents,
      coalesce(sum(c.amount_cents) filter (where c.kind = 'spent'), 0) as spent_cents
    from ${creditEntries}
    where c.establishment_id = ${establishmentId} and ${creditDate} between ${from} and ${to}
    group by 1
  `.execute(db);
  return rows;
}

/** Where all the ledgers stand now. Credit is forfeited when its account is deleted. */
export async function readCreditStanding({ db }, establishmentId) {
  const hasHolder = sql`(user_id is not null or holder_name is not null)`;
  const total = (condition) => sql`coalesce(sum(abs(ledger_cents)) filter (where ${condition}), 0)`;
  const { rows } = await sql`
    select ${total(sql`ledger_cents > 0 and ${hasHolder}`)} as outstanding_cents,
      ${total(sql`ledger_cents > 0 and not ${hasHolder}`)} as forfeited_cents,
      ${total(sql`ledger_cents < 0`)} as owed_cents
    from subscriptions where establishment_id = ${establishmentId}
  `.execute(db);
  return rows[0];
}
