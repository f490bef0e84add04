import { inTransaction } from '../../db/database.js';
import { readPayment, updatePayment } from './payment-rows.js';
import { raiseProblem } from './problems.js';
import { settlePayment } from './settle-payment.js';

/** False for a repeated event, or one about a payment that is not ours. */
async function noteEvent(tx, { id, paymentId, disputeStage }) {
  if (!paymentId || !(await readPayment(tx, paymentId))) return false;

  const now = tx.clock.now();
  const isNew = await tx.db
    .insertInto('gatewayEvents')
    .values({ id, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isNew) return false;

  if (disputeStage) await raiseProblem(tx, paymentId, 'dispute', { detail: disputeStage });
  await updatePayment(tx, paymentId, { nextTryAt: now });
  await tx.db
    .updateTable('refunds')
    .set({ nextTryAt: now })
    .where('paymentId', '=', paymentId)
    .where('status', '=', 'accepted')
    .execute();
  return true;
}

/** An event is only a cue to ask the gateway, so late and reordered ones do no harm. */
export async function receiveEvent(services, event) {
  const isNews = await inTransaction(services, (tx) => noteEvent(tx, event));
  if (isNews) services.detach(() => settlePayment(services, event.paymentId));
}
