import { LIMITS, dayPriceField, optional } from '@battigia/rules';
import { clamp } from '@mantine/hooks';
import { amountText, typedAmount } from '../../ui';

export const typedPriceField = optional(typedAmount(dayPriceField));

export const priceText = (cents) => (cents ? amountText(cents) : '');

/** The base price that all of a row's spots share, or null if they differ. */
export const soleCents = (row) => (row.lowestCents === row.highestCents ? row.lowestCents : null);

/** What is `typed` for a row, a step dearer or cheaper. A row with no one price is left alone. */
export function stepPrice(typed, row, stepCents) {
  const cents = typed.trim() ? typedPriceField.safeParse(typed).data : soleCents(row);
  if (!cents) return typed;
  return amountText(clamp(cents + stepCents, LIMITS.minDayPriceCents, LIMITS.maxDayPriceCents));
}
