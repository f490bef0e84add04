import { LIMITS } from '@battigia/rules';
import { Refusal, brokenRule } from '../../../refusal.js';

export const notASheet = () =>
  brokenRule('not_a_sheet', 'This file is not a sheet. Send a CSV or an .xlsx file.');

export const oldExcelFile = () =>
  brokenRule(
    'old_excel_file',
    'This is an old .xls file, or one with a password. Save it as .xlsx or CSV, without one.',
  );

export const emptySheet = () => brokenRule('empty_sheet', 'This sheet is empty');

export const brokenQuotes = (line) =>
  brokenRule('broken_quotes', `Line ${line} has a quotation mark that is not closed`, { line });

export const tooManyRows = () =>
  new Refusal(
    413,
    'too_many_rows',
    `A sheet must have at most ${LIMITS.sheetRows.toLocaleString('en')} rows`,
  );

export const workbookTooLarge = (limit) =>
  new Refusal(413, 'workbook_too_large', `Once unpacked, a workbook must be at most ${limit}`);
