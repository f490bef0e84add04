import { inTransaction } from '../../db/database.js';
import { cuePlan } from '../../live/cues.js';
import { brokenRule, found, gatewayUnavailable } from '../../refusal.js';
import { logChange } from './change-log.js';

const PAYOUT_FLAWS = {
  unknown: 'The gateway does not know this payout account',
  no_webhook: 'This payout account has no webhook address at the gateway',
  other_webhook_key: 'This payout account signs its webhooks with a key of its own',
  manual_retry: 'This payout account lets a failed payment be paid later; turn manual retries off',
  no_card_connector: 'This payout account has no active processor for credit and debit cards',
};

async function checkPayoutAccount({ cardProcessor, log }, payoutAccount) {
  const reason = await cardProcessor.findPayoutFlaw(payoutAccount).catch((err) => {
    log.warn({ err }, 'a payout account could not be checked');
    throw gatewayUnavailable();
  });
  if (reason) throw brokenRule('payout_account_unusable', PAYOUT_FLAWS[reason], { reason });
}

/** Lists the establishment and lets it sell online. Payments under way keep their account. */
export async function approveEstablishment(services, userId, { establishmentId, payoutAccount }) {
  await checkPayoutAccount(services, payoutAccount);
  return inTransaction(services, async (tx) => {
    const approved = await tx.db
      .updateTable('establishments')
      .set({ active: true, payoutAccount, approvedAt: tx.clock.now() })
      .where('id', '=', establishmentId)
      .returning(['id', 'active', 'payoutAccount'])
      .executeTakeFirst();
    found(approved, 'establishment');
    await logChange(tx, { userId, establishmentId }, 'establishment_approved', { payoutAccount });
    cuePlan(tx, { establishmentId });
    return approved;
  });
}
