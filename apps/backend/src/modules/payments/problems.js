export const PROBLEM_REASONS = {
  unsettled: 'The gateway has given no final answer for over an hour',
  unexpected_status: 'The gateway reports a status that needs a person',
  funds_may_be_reserved: 'The processor refused a capture or void; the card may still be blocked',
  wrong_capture: 'Another amount was captured than was ordered, and is being refunded',
  payout_account_unusable: 'The gateway refuses payments to this payout account',
  dispute: 'The cardholder disputes the payment',
  refund_failed: 'A refund was refused, and the money is still owed',
  refund_unsettled: 'A refund is under review or has been pending for days',
};

function findDismissed(db, { paymentId, refundId, reason, detail }) {
  return db
    .selectFrom('paymentProblems')
    .select('id')
    .where((eb) => eb.and({ paymentId, refundId, reason }))
    .where('dismissed', 'is', true)
    .$if(Boolean(detail), (query) => query.where('detail', '=', detail))
    .executeTakeFirst();
}

/**
 * Keeps a problem for the operator. Raising one that is still open only updates its detail, and
 * one that was dismissed comes back only with a new detail.
 */
export async function raiseProblem(
  { db, clock },
  paymentId,
  reason,
  { refundId, detail = null } = {},
) {
  const problem = { paymentId, refundId, reason, detail };
  if (await findDismissed(db, problem)) return;

  await db
    .insertInto('paymentProblems')
    .values({ ...problem, createdAt: clock.now() })
    .onConflict((conflict) =>
      conflict
        .columns(['paymentId', 'refundId', 'reason'])
        .where('resolvedAt', 'is', null)
        .doUpdateSet({ detail }),
    )
    .execute();
}

export async function clearProblems({ db, clock }, paymentId, reasons, { refundId = null } = {}) {
  await db
    .updateTable('paymentProblems')
    .set({ resolvedAt: clock.now() })
    .where('paymentId', '=', paymentId)
    .where('refundId', 'is not distinct from', refundId)
    .where('reason', 'in', reasons)
    .where('resolvedAt', 'is', null)
    .execute();
}
