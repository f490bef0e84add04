const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d{0,2}))?$/;
// Grouped thousands are clear only beside decimals that use the other mark: 1.250,00 or 1,250.00.
const GROUPED_AMOUNT = /^(\d{1,3}(?:\.\d{3})+(?=,)|\d{1,3}(?:,\d{3})+(?=\.))[.,](\d{1,2})$/;
const AMBIGUOUS_AMOUNT = /^\d{1,3}[.,]\d{3}$/;

/**
 * Reads an amount as people type it: `10`, `10,5`, `10.50` or `€ 10`. Gives `{ cents }`, or a
 * `{ problem }`: empty, zero, negative, ambiguous (`1.250`) or unreadable.
 */
export function readAmount(typed) {
  const text = typed.replace(/€|euro?/i, '').trim();
  if (!text) return { problem: 'empty' };
  if (/^[-−]/.test(text)) return { problem: 'negative' };
  if (AMBIGUOUS_AMOUNT.test(text)) return { problem: 'ambiguous' };

  const [, euros, decimals = ''] = PLAIN_AMOUNT.exec(text) ?? GROUPED_AMOUNT.exec(text) ?? [];
  const cents = Number(euros?.replace(/\D/g, '')) * 100 + Number(decimals.padEnd(2, '0'));
  if (!Number.isSafeInteger(cents)) return { problem: 'unreadable' };
  return cents === 0 ? { problem: 'zero' } : { cents };
}
