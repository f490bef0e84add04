import { hasPassed, readCode, standingOf } from '@battigia/rules';
import { sql } from 'kysely';
import { codeNotValid } from '../accounts/scan-limit.js';
import { today } from '../establishments/offers.js';
import { lockLedgers } from './lock-ledgers.js';
import { findToken } from './redeem-tokens.js';
import { spendCredit } from './spend-credit.js';

async function usableToken(services, { establishmentId }, text) {
  const code = readCode(text);
  const token = code && (await findToken(services, establishmentId, code));
  if (!token || token.used || hasPassed(token.expiresAt, services.clock.now())) {
    throw codeNotValid();
  }
  return token;
}

/** Whose credit a code stands for. It changes nothing. */
export async function previewRedeem(services, staff, code) {
  const token = await usableToken(services, staff, code);
  const now = services.clock.now();
  const { rows } = await sql`
    select coalesce(u.holder_name, p.display_name) as customer_name, s.label as spot_label,
      u.ledger_cents, (
        select coalesce(sum(c.amount_cents), 0)
        from released_days r
        join bookings b on b.subscription_day_id = r.id
        join credit_entries c on c.booking_id = b.id and c.booking_moves = b.moves
        where r.subscription_id = u.id and r.date > ${today(now)}
          and b.status = 'confirmed' and b.cancellable_until > ${now}
      ) as cancellable_cents
    from subscriptions u
    join establishments e on e.id = u.establishment_id
    join spots s on s.id = u.spot_id
    left join profiles p on p.id = u.user_id
    where u.id = ${token.subscriptionId}
  `.execute(services.db);

  const [customer] = rows;
  const { balanceCents } = standingOf(customer.ledgerCents);
  const cancellableCents = Math.min(customer.cancellableCents, balanceCents);
  return {
    ...customer,
    balanceCents,
    cancellableCents,
    tokenId: token.id,
    expiresAt: token.expiresAt,
  };
}

/** Writes the debit and uses the token up. A refused amount leaves the token usable. */
export async function redeem(tx, staff, { code, amountCents }) {
  const { subscriptionId } = await usableToken(tx, staff, code);
  const [subscription] = await lockLedgers(tx, [subscriptionId]);
  // Another till may have used the token while this one waited for the lock.
  const token = await usableToken(tx, staff, code);

  const debit = await spendCredit(tx, staff, subscription, amountCents);
  await tx.db
    .updateTable('redeemTokens')
    .set({ used: true, creditEntryId: debit.entryId })
    .where('id', '=', token.id)
    .execute();
  return debit;
}
