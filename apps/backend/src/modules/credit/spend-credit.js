import { standingOf } from '@battigia/rules';
import { cueSubscription } from '../../live/cues.js';
import { brokenRule } from '../../refusal.js';
import { logChange } from '../establishments/change-log.js';

/** Debits a subscription that the caller has locked. */
export async function spendCredit(tx, staff, subscription, amountCents) {
  const { balanceCents } = standingOf(subscription.ledgerCents);
  if (amountCents > balanceCents) {
    throw brokenRule('balance_too_low', 'The amount is more than the balance', { balanceCents });
  }

  const entry = await tx.db
    .insertInto('creditEntries')
    .values({
      subscriptionId: subscription.id,
      establishmentId: staff.establishmentId,
      kind: 'spent',
      amountCents,
      redeemedBy: staff.userId,
      createdAt: tx.clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  await logChange(tx, staff, 'credit_redeemed', { subjectId: subscription.id, amountCents });
  cueSubscription(tx, subscription);
  return { entryId: entry.id, amountCents, balanceCents: balanceCents - amountCents };
}
