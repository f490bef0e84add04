export const CURRENCY = 'EUR';

export function sumCents(amounts) {
  return amounts.reduce((sum, cents) => sum + cents, 0);
}
