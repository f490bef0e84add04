import { LIMITS, dateField, daysBetween, lineField } from '@battigia/rules';
import { z } from 'zod';

// Pieces that the routes' schemas share.

export const idField = z.guid('must be an id').toLowerCase();

export const id = z.guid();
export const date = z.string().meta({ format: 'date' });
export const instant = z.string().meta({ format: 'date-time' });
export const cents = z.int32();
export const noContent = z.null().describe('Done');

/** The schema of a path whose parameters are all ids. */
export const idParams = (...names) =>
  z.object(Object.fromEntries(names.map((name) => [name, idField])));

/** An array whose length is checked before its items, so that a huge one is refused at once. */
export const listField = (item, max, noun) =>
  z.preprocess(
    (value) => (Array.isArray(value) ? value.slice(0, max + 1) : value),
    z.array(item).max(max, `must have at most ${max} ${noun}`),
  );

/** A query parameter such as `a,b,c`. */
export const commaListField = (item, max, noun) =>
  z
    .string()
    .transform((text) => [...new Set(text.split(','))])
    .pipe(listField(item, max, noun));

export const pageQuery = z.object({
  cursor: idField.optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(LIMITS.pageSize, `must be at most ${LIMITS.pageSize}`)
    .default(LIMITS.defaultPageSize),
});

export const searchedPageQuery = pageQuery.extend({
  q: lineField(LIMITS.textLength, { minLength: 0 }).optional(),
});

export const rangeQuery = (maxDays) =>
  z
    .object({ from: dateField, to: dateField })
    .refine(({ from, to }) => from <= to && daysBetween(from, to) < maxDays, {
      path: ['to'],
      error: `must end a range of 1 to ${maxDays} days`,
    });

/** A list that is short by nature, in the shape of a page. */
export const wholeList = (items) => ({ items, nextCursor: null });

export const pageOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

// As much as any QR code can hold, so that a stranger's is "not valid here" and not malformed.
const MAX_QR_LENGTH = 7089;

export const scanBody = z.object({
  establishmentId: idField,
  code: z.string().max(MAX_QR_LENGTH).describe('The text of a QR code, or a short code'),
});
