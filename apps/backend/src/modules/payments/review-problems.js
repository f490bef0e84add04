import { inTransaction } from '../../db/database.js';
import { newestFirst } from '../../db/pages.js';
import { cueDesk } from '../../live/cues.js';
import { brokenRule, found } from '../../refusal.js';
import { PROBLEM_REASONS } from './problems.js';
import { sendRefund } from './send-refund.js';
import { settlePayment } from './settle-payment.js';

export async function listProblems({ db }, page) {
  const open = db
    .selectFrom('paymentProblems')
    .innerJoin('payments', 'payments.id', 'paymentProblems.paymentId')
    .innerJoin('establishments', 'establishments.id', 'payments.establishmentId')
    .leftJoin('refunds', 'refunds.id', 'paymentProblems.refundId')
    .select((eb) => [
      'paymentProblems.id',
      'reason',
      'detail',
      'paymentProblems.paymentId',
      'orderId',
      'payments.establishmentId',
      'name as establishmentName',
      eb.fn.coalesce('refunds.amountCents', 'payments.amountCents').as('amountCents'),
      'paymentProblems.createdAt',
    ])
    .where('resolvedAt', 'is', null);

  const { items, nextCursor } = await newestFirst(open, 'paymentProblems', page);
  const explain = (problem) => ({ ...problem, message: PROBLEM_REASONS[problem.reason] });
  return { items: items.map(explain), nextCursor };
}

async function readProblem({ db }, id) {
  const problem = await db
    .selectFrom('paymentProblems')
    .select(['paymentId', 'refundId', 'reason', 'resolvedAt'])
    .where('id', '=', id)
    .executeTakeFirst();
  return found(problem, 'problem');
}

export async function retryProblem(services, id) {
  const { paymentId, refundId, resolvedAt } = await readProblem(services, id);
  if (resolvedAt) return { resolved: true };

  await (refundId ? sendRefund(services, refundId) : settlePayment(services, paymentId));
  return { resolved: Boolean((await readProblem(services, id)).resolvedAt) };
}

async function markRepaid(tx, refundId) {
  const repaid = await tx.db
    .updateTable('refunds')
    .set({ status: 'done', deferred: false, nextTryAt: null })
    .where('id', '=', refundId)
    .where('status', '=', 'failed')
    .returning('establishmentId')
    .executeTakeFirst();
  if (!repaid) {
    throw brokenRule(
      'payment_in_progress',
      'This refund is being tried again. Wait for its outcome.',
    );
  }
  cueDesk(tx, repaid);
}

/** For what the operator has dealt with outside Battigia. A failed refund then counts as repaid. */
export function dismissProblem(services, id) {
  return inTransaction(services, async (tx) => {
    const { reason, refundId, resolvedAt } = await readProblem(tx, id);
    if (resolvedAt) return;
    if (reason === 'refund_failed') await markRepaid(tx, refundId);
    await tx.db
      .updateTable('paymentProblems')
      .set({ resolvedAt: tx.clock.now(), dismissed: true })
      .where('id', '=', id)
      .execute();
  });
}
