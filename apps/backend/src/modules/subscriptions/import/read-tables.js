import { LIMITS } from '@battigia/rules';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { Refusal } from '../../../refusal.js';
import { TOP_ROWS, findHeader } from './match-columns.js';
import { openWorkbook } from './open-workbook.js';
import { brokenQuotes, emptySheet, notASheet, oldExcelFile, tooManyRows } from './refusals.js';

const ZIP_SIGNATURE = '504b0304';
const OLD_EXCEL_SIGNATURE = 'd0cf11e0';
const SEPARATORS = [';', ',', '\t', '|'];
const MAX_COLUMNS = 100;
const DETECTION = {
  includeEncodings: ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'],
  maxBytes: LIMITS.sheetBytes,
};

// Far more than any field takes, so a cell that is cut is still refused as too long.
const MAX_CELL_LENGTH = 2000;

// With room for titles, totals and empty lines. Subscribers are counted once they are found.
const MAX_ROWS = 2 * LIMITS.sheetRows;
const MAX_LINES = 10 * LIMITS.sheetRows;

// Enough for a full sheet with 30 quoted columns. The parser keeps an error for each stray one.
const MAX_QUOTES = 64 * LIMITS.sheetRows;

/** A cell as text, without the spaces and marks that only a spreadsheet needs. A dash is nothing. */
function textOf(cell) {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#';
  return String(cell ?? '')
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$|^'(?=[\d+=])/, '$1')
    .replace(/^[-–—]+$/, '');
}

function rowsOf(lines) {
  const rows = [];
  for (const [index, line] of lines.entries()) {
    const cells = line.slice(0, MAX_COLUMNS).map(textOf);
    if (cells.some(Boolean)) rows.push({ line: index + 1, cells });
    if (rows.length > MAX_ROWS) throw tooManyRows();
  }
  return rows;
}

/** The separator that reveals the header. Counting them would be misled by a title above it. */
function separatorOf(text) {
  const top = text.slice(0, TOP_ROWS * 1000);
  const merit = (delimiter) => {
    const rows = rowsOf(Papa.parse(top, { delimiter, preview: TOP_ROWS }).data);
    const splitRows = rows.filter(({ cells }) => cells.length > 1).length;
    return (findHeader(rows)?.fieldCount ?? 0) * TOP_ROWS + splitRows;
  };
  return SEPARATORS.toSorted((a, b) => merit(b) - merit(a))[0];
}

function readCsv(bytes) {
  const { encoding } = chardet.detect(bytes, DETECTION);
  const text = iconv.decode(bytes, encoding.replace('-SIG', '')).replace(/\r\n?/g, '\n');
  if (text.includes('\0') || text.split('"', MAX_QUOTES).length === MAX_QUOTES) throw notASheet();

  const { data, errors } = Papa.parse(text, {
    delimiter: separatorOf,
    preview: MAX_LINES + 1,
    fastMode: false,
  });
  if (data.length > MAX_LINES) throw tooManyRows();
  if (errors.length > 0) throw brokenQuotes(errors[0].row + 1);
  return [{ name: '', rows: rowsOf(data) }];
}

async function readXlsx(bytes) {
  const sheets = await openWorkbook(bytes);
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: rowsOf(data ?? []) }));
}

/** The file's sheets that hold anything, each as `{ name, rows: [{ line, cells }] }`. */
export async function readTables(bytes) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_EXCEL_SIGNATURE) throw oldExcelFile();
  try {
    const tables = await (signature === ZIP_SIGNATURE ? readXlsx : readCsv)(bytes);
    const filled = tables.filter(({ rows }) => rows.length > 0);
    if (filled.length === 0) throw emptySheet();
    return filled;
  } catch (error) {
    throw error instanceof Refusal ? error : notASheet();
  }
}
