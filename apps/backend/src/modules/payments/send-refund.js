import { DAY, HOUR, MINUTE, after, hasPassed } from '@battigia/rules';
import { inTransaction } from '../../db/database.js';
import { cueDesk, cueOrder } from '../../live/cues.js';
import { backOff, nextTry } from '../../retry-pace.js';
import { notifyOwners } from '../notifications/notify.js';
import { beginRefund } from './begin-refund.js';
import { CardProcessorError } from './card-processor.js';
import { clearProblems, raiseProblem } from './problems.js';

// A refused refund is tried again after each of these, and then left to the operator.
const PAUSES_AFTER_REFUSAL = [HOUR, DAY];
const PATIENCE = 3 * DAY;
const LONGEST_PAUSE = 30 * MINUTE;

const PROBLEMS_ENDED_BY = {
  done: ['refund_failed', 'refund_unsettled'],
  failed: ['refund_unsettled'],
};

function readRefund({ db }, id) {
  return db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .innerJoin('orders', 'orders.id', 'payments.orderId')
    .selectAll('refunds')
    .select(['orderId', 'userId'])
    .where('refunds.id', '=', id)
    .executeTakeFirstOrThrow();
}

async function askGateway({ cardProcessor, log }, { gatewayId: id, paymentId, amountCents }) {
  try {
    const known = await cardProcessor.findRefund(id);
    return known ?? (await cardProcessor.refund({ id, paymentId, amountCents }));
  } catch (err) {
    if (!(err instanceof CardProcessorError)) throw err;
    log.warn({ err }, 'the gateway could not be asked about a refund');
    return {
      state: err.isFinal ? 'failed' : 'unknown',
      detail: err.code,
      isThrottled: err.isThrottled,
    };
  }
}

/** The refund's new columns, and the problem that it now has, if any. */
function outcomeOf(refund, answer, now) {
  if (answer.state === 'done') return { status: 'done', nextTryAt: null };
  if (answer.state === 'failed') {
    const pause = PAUSES_AFTER_REFUSAL[refund.attempts - 1];
    return {
      status: 'failed',
      nextTryAt: pause ? after(now, pause) : null,
      problem: 'refund_failed',
    };
  }

  const isStuck = answer.state === 'in_review' || hasPassed(after(refund.sentAt, PATIENCE), now);
  const problem = isStuck ? 'refund_unsettled' : undefined;
  if (answer.state === 'unknown') {
    const pace = {
      misses: refund.misses,
      isThrottled: answer.isThrottled,
      longestPause: LONGEST_PAUSE,
    };
    return { misses: refund.misses + 1, nextTryAt: backOff(now, pace), problem };
  }
  const nextTryAt = nextTry(now, { since: refund.sentAt, longestPause: LONGEST_PAUSE });
  return { status: 'accepted', nextTryAt, problem };
}

async function tellOutcome(tx, refund, status) {
  cueOrder(tx, refund);
  cueDesk(tx, refund);
  if (status === 'failed' && refund.attempts === 1) {
    const { establishmentId, orderId, amountCents } = refund;
    await notifyOwners(tx, 'refund_failed', { establishmentId, orderId, amountCents });
  }
}

async function recordAnswer(tx, refund, answer) {
  const { problem, ...columns } = outcomeOf(refund, answer, tx.clock.now());
  const recorded = await tx.db
    .updateTable('refunds')
    .set({ misses: 0, ...columns })
    .where('id', '=', refund.id)
    // An answer about an attempt that another server has closed is stale.
    .where('gatewayId', '=', refund.gatewayId)
    .where('status', 'in', ['sending', 'accepted'])
    .returning('status')
    .executeTakeFirst();
  if (!recorded) return;

  const about = { refundId: refund.id, detail: answer.detail };
  if (problem) await raiseProblem(tx, refund.paymentId, problem, about);
  const ended = PROBLEMS_ENDED_BY[recorded.status];
  if (!ended) return;
  await clearProblems(tx, refund.paymentId, ended, about);
  await tellOutcome(tx, refund, recorded.status);
}

/** Takes a refund one step towards done. A pending one is only asked about, never sent again. */
export async function sendRefund(services, id) {
  const owed = await readRefund(services, id);
  if (['queued', 'failed'].includes(owed.status)) await beginRefund(services, owed);

  const refund = await readRefund(services, id);
  if (!['sending', 'accepted'].includes(refund.status)) return;

  const answer = await askGateway(services, refund);
  await inTransaction(services, (tx) => recordAnswer(tx, refund, answer));
}
