/** What a subscriber earns when their day is resold, rounded half up. */
export function creditFor(amountCents, percent) {
  return Math.floor((amountCents * percent + 50) / 100);
}

/** A reversal can take the ledger below zero. The balance is then 0, and the rest is owed. */
export function standingOf(ledgerCents) {
  return { balanceCents: Math.max(0, ledgerCents), owedCents: Math.max(0, -ledgerCents) };
}
