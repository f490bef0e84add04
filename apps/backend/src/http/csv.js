import { Readable } from 'node:stream';
import { LANGUAGES, pickLanguage } from '@battigia/rules';
import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';
import { translator } from '../locales/index.js';

// Excel splits a line and reads a number by the rules of its own language.
const DIALECTS = {
  en: { delimiter: ',', decimalMark: '.' },
  it: { delimiter: ';', decimalMark: ',' },
};

export const csvQuery = z.object({
  language: z
    .enum(LANGUAGES)
    .optional()
    .describe('The language of the Excel that will open it; by default, Accept-Language'),
});

export const csvLanguageOf = ({ query, headers }) =>
  query.language ?? pickLanguage((headers['accept-language'] ?? '').split(','));

async function* csvChunks({ language, columns, batches }) {
  const t = translator(language);
  const { delimiter, decimalMark } = DIALECTS[language];
  const options = {
    columns: columns.map((key) => ({ key, header: t(`sheets.columns.${key}`) })),
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    // The other language's Excel would start a new cell, and perhaps a formula, at these.
    quoted_match: /[,;](?!\d\d$)/,
    cast: { number: (cents) => (cents / 100).toFixed(2).replace('.', decimalMark) },
  };
  yield stringify([], { ...options, bom: true, header: true });
  for await (const rows of batches) yield stringify(rows, options);
}

/**
 * Streams the sheet's `batches` of rows, no faster than the caller reads them. Its `name` and
 * `columns` are keys of the sheets' texts. Every number in a row is an amount in cents.
 */
export function sendCsv(reply, sheet) {
  const fileName = translator(sheet.language)(`sheets.files.${sheet.name}`, sheet.range);
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}.csv"`)
    .send(Readable.from(csvChunks(sheet), { objectMode: false }));
}
