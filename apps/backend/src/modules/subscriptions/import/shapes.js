import { DATE_ORDERS, LIMITS, SHEET_FIELDS } from '@battigia/rules';
import { z } from 'zod';
import { date } from '../../../http/shapes.js';
import { PROBLEM_CODES } from './problems.js';

const field = z.enum(SHEET_FIELDS).nullable();
const text = z.string().nullable();

export const importQuery = z.object({
  dryRun: z.stringbool().default(false).describe('True to preview, writing nothing'),
  sheet: z.string().max(LIMITS.textLength).optional().describe('Which of a workbook’s sheets'),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  moveDates: z
    .stringbool()
    .optional()
    .describe('True to move an earlier season’s dates to this one'),
  columns: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.enum([...SHEET_FIELDS, ''])))
    .optional()
    .describe('The field of each column from the left, such as `name,,spot`'),
});

const row = z.object({
  line: z.int32(),
  status: z.enum(['new', 'present', 'problem']),
  name: text,
  email: text,
  spotLabel: text,
  seasonStart: date.nullable(),
  seasonEnd: date.nullable(),
  number: text,
  phone: text,
  bookedDays: z.int32().describe('Days already sold to guests, whose bookings stand'),
});

const problem = z.object({
  code: z.enum(PROBLEM_CODES),
  message: z.string(),
  line: z.int32().nullable().describe('Null when it stops the whole sheet'),
  field,
  value: z.string(),
  otherLine: z.int32().optional(),
  otherName: z.string().optional(),
  seasonStart: date.optional(),
  seasonEnd: date.optional(),
});

export const importOutcome = z.object({
  rows: z.array(row),
  problems: z.array(problem),
  imported: z.int32(),
  columns: z.array(z.object({ heading: z.string(), sample: z.string(), field })),
  skippedLines: z.array(z.int32()).describe('Repeated headers and totals'),
  sheet: z.string(),
  sheets: z.array(z.string()),
});
