import { sql } from 'kysely';

/** Whatever changes a subscription's credit or codes locks its row first, in id order. */
export async function lockLedgers({ db }, subscriptionIds) {
  const { rows } = await sql`
    select id, user_id, establishment_id, status, ledger_cents from subscriptions
    where id = any(${subscriptionIds}::uuid[])
    order by id
    for no key update
  `.execute(db);
  return rows;
}
