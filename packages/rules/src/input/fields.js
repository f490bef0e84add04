import { z } from 'zod';
import { SIGN_IN_CODE_LENGTH } from '../booking/codes.js';
import { LIMITS } from '../limits.js';

// Each input's rules, declared once for the forms and the server.

/** One line of text as people type it, with stray spaces tidied away. */
export function lineField(maxLength = LIMITS.textLength, { minLength = 1 } = {}) {
  return z
    .string()
    .overwrite((text) => text.normalize().replace(/\s+/g, ' ').trim())
    .min(minLength, 'must not be empty')
    .max(maxLength, `must be at most ${maxLength} characters`)
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), 'must not contain control characters');
}

export const displayNameField = lineField();

export const reasonField = lineField(LIMITS.noteLength);

export const noteField = lineField(LIMITS.noteLength, { minLength: 0 });

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'must be at most 254 characters')
  .check(z.email('must be an e-mail address'));

/** A code pasted from an e-mail may bring spaces or a dash along. */
export const signInCodeField = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `must be ${SIGN_IN_CODE_LENGTH} digits`);

export const dateField = z.iso
  .date({ error: 'must be a real date, written YYYY-MM-DD', abort: true })
  .refine((date) => date >= '2000' && date < '2200', 'must be between the years 2000 and 2199');

export const dayPriceField = z
  .int('must be a whole number of cents')
  .min(LIMITS.minDayPriceCents, 'must be at least €1')
  .max(LIMITS.maxDayPriceCents, 'must be at most €10,000');

/** A field that may be left out or left blank, and is then null. */
export const optional = (field) =>
  z
    .preprocess(
      (value) => (typeof value === 'string' && !value.trim() ? null : value),
      field.nullable(),
    )
    .default(null);

export const phoneField = lineField(LIMITS.phoneLength);

/** The arguments for a `.refine()` that keeps two date fields in order. */
export const isInOrder = (first, last) => [
  (dates) => dates[first] <= dates[last],
  { path: [last], error: 'must not be before the first day', params: { text: 'form.outOfOrder' } },
];

export const deskCustomerField = z.object({
  customerName: displayNameField,
  customerPhone: optional(phoneField),
  note: optional(noteField),
  paidWith: z.enum(['cash', 'card', 'later']),
});
