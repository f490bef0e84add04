import { readAmount } from '../input/typed-amount.js';

const USUAL_DEBITS = [200, 500, 1000];

/** What a subscriber earns when their day is resold, rounded half up. */
export function creditFor(amountCents, percent) {
  return Math.floor((amountCents * percent + 50) / 100);
}

/** A reversal can take the ledger below zero. The balance is then 0, and the rest is owed. */
export function standingOf(ledgerCents) {
  return { balanceCents: Math.max(0, ledgerCents), owedCents: Math.max(0, -ledgerCents) };
}

/** As `readAmount`, with one more problem: `aboveBalance`. */
export function readDebit(typed, balanceCents) {
  const amount = readAmount(typed);
  return amount.cents > balanceCents ? { problem: 'aboveBalance' } : amount;
}

/** The amounts that a till offers with one tap. The last is the whole balance. */
export function quickDebits(balanceCents) {
  return [...USUAL_DEBITS.filter((cents) => cents < balanceCents), balanceCents];
}
