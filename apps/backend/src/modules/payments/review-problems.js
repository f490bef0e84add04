import { newestFirst } from '../../db/pages.js';
import { found } from '../../refusal.js';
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
    .select(['paymentId', 'refundId', 'resolvedAt'])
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

/** For what the operator has dealt with outside Battigia. A failed refund is not tried again. */
export async function dismissProblem(services, id) {
  const { db, clock } = services;
  const { refundId } = await readProblem(services, id);
  await db
    .updateTable('refunds')
    .set({ nextTryAt: null })
    .where('id', '=', refundId)
    .where('status', '=', 'failed')
    .execute();
  await db
    .updateTable('paymentProblems')
    .set({ resolvedAt: clock.now() })
    .where('id', '=', id)
    .execute();
}
