/**
 * Where a debit stands, from the `attempt` to send it and, once an answer was lost, from what the
 * server `found` when asked about the code:
 * - `open`: nothing is taken, and the code may still be used;
 * - `sending`, and `checking` while a lost answer leaves it unknown;
 * - `done`;
 * - `void`: nothing is taken here, and the code is spent or gone.
 */
export function debitStage({ attempt, isInDoubt, found, userId }) {
  if (attempt.isPending) return 'sending';
  if (attempt.isSuccess) return 'done';
  if (isInDoubt && !found) return 'checking';
  if (found?.used) return found.redeemedBy === userId ? 'done' : 'void';
  return found?.isGone || attempt.error?.code === 'code_not_valid' ? 'void' : 'open';
}

/** The debit's stage, except that `open` becomes `empty` with no credit, or `ranOut` on expiry. */
export function saleStage(stage, { balanceCents, hasRunOut }) {
  if (stage !== 'open') return stage;
  if (balanceCents === 0) return 'empty';
  return hasRunOut ? 'ranOut' : 'open';
}
