import { LIMITS, SHEET_FIELDS, readDate } from '@battigia/rules';
import { found } from '../../../refusal.js';
import { TOP_ROWS, findHeader, matchColumns } from './match-columns.js';
import { problem } from './problems.js';
import { notASheet, tooManyRows } from './refusals.js';

const TOTALS =
  /^(sub|grand )?tot(al[eis]?)?(\W+(abbona|client|ombrell|post|fila|righe|general|compless|subscri|spot|row).*|[\s\d.:=]*)$/i;
const DATE_IN_FIGURES = /\b\d\d?[/.-]\d\d?[/.-](20)?\d\d\b|\b20\d\d-\d\d-\d\d|^\d\d?\/\d\d?\b/;

const namesMonth = (text) =>
  /\p{L}{3}/u.test(text) && [text, `1 ${text}`].some((date) => readDate(date, '2000'));

const filledCount = ({ cells }) => cells.filter(Boolean).length;

/** With no heading that is known, the first full row is the header, unless it is a subscriber's. */
function unknownHeader(rows, findSpot) {
  const [fullest] = rows.slice(0, TOP_ROWS).sort((a, b) => filledCount(b) - filledCount(a));
  if (filledCount(fullest) < 2 && !matchColumns(fullest.cells).some(Boolean)) throw notASheet();
  const firstSubscriber = rows.find(({ cells }) => cells.some((spot) => findSpot({ spot })));
  return firstSubscriber?.line <= fullest.line ? { line: 0, cells: [] } : fullest;
}

function columnsOf(header, body, chosenFields) {
  const width = Math.max(header.cells.length, ...body.map(({ cells }) => cells.length));
  const headings = Array.from({ length: width }, (_, index) => header.cells[index] ?? '');
  const fields = chosenFields ?? matchColumns(headings);
  const shown = (text = '') => text.slice(0, LIMITS.textLength);
  return headings.map((heading, index) => ({
    heading: shown(heading),
    sample: shown(body.find(({ cells }) => cells[index])?.cells[index]),
    field: fields[index] || null,
  }));
}

function columnProblems(columns, { isChosen }) {
  const count = (field) => columns.filter((column) => column.field === field).length;
  const missing = [count('name') + count('surname') === 0 && 'name', count('spot') === 0 && 'spot'];
  // Without this, a heading that is not understood would give everyone the whole season.
  const mayLoseDates = !isChosen && (count('from') === 0 || count('to') === 0);
  const dated = columns.find(
    ({ field, sample }) => !field && (DATE_IN_FIGURES.test(sample) || namesMonth(sample)),
  );
  return [
    ...missing.filter(Boolean).map((field) => problem('missing_column', { field })),
    ...SHEET_FIELDS.filter((field) => count(field) > 1).map((field) =>
      problem('column_twice', { field }),
    ),
    ...(mayLoseDates && dated ? [problem('unmatched_dates', { value: dated.sample })] : []),
  ];
}

function chooseTable(tables, wanted) {
  if (wanted)
    return {
      table: found(
        tables.find(({ name }) => name === wanted),
        'sheet',
      ),
    };

  const isList = ({ rows }) => matchColumns(findHeader(rows)?.cells ?? []).includes('spot');
  const lists = tables.filter(isList);
  const value = lists.map(({ name }) => name).join(', ');
  return {
    table: lists[0] ?? tables[0],
    doubt: lists.length > 1 && problem('several_sheets', { value }),
  };
}

/**
 * Finds the subscribers among a file's tables, and the field that each column holds. A row is
 * `{ line, surplus }` and the text of each field. The choice may name the `sheet` and `columns`.
 */
export function findList(tables, choice, findSpot) {
  const { table, doubt } = chooseTable(tables, choice.sheet);
  const header = findHeader(table.rows) ?? unknownHeader(table.rows, findSpot);

  // A printout repeats its title and header on each page.
  const wording = ({ cells }) => cells.join('').toLowerCase();
  const top = new Set(table.rows.filter(({ line }) => line <= header.line).map(wording));
  const isTotals = ({ cells }) => TOTALS.test(cells.find(Boolean)) && !cells.join().includes('@');
  const isSkipped = (row) => top.has(wording(row)) || isTotals(row);
  const beneath = table.rows.filter(({ line }) => line > header.line);
  const body = beneath.filter((row) => !isSkipped(row));
  if (body.length > LIMITS.sheetRows) throw tooManyRows();

  const columns = columnsOf(header, body, choice.columns);
  const problems = [
    doubt,
    ...columnProblems(columns, { isChosen: Boolean(choice.columns) }),
    body.length === 0 && problem('no_rows'),
  ].filter(Boolean);

  const places = SHEET_FIELDS.map((field) => [field, columns.findIndex((c) => c.field === field)]);
  const byField = ({ line, cells }) => ({
    line,
    surplus: header.line > 0 && cells.slice(header.cells.length).find(Boolean),
    ...Object.fromEntries(places.map(([field, index]) => [field, cells[index] ?? ''])),
  });
  return {
    sheet: table.name,
    sheets: tables.map(({ name }) => name),
    columns,
    skippedLines: beneath.filter(isSkipped).map(({ line }) => line),
    rows: problems.length > 0 ? [] : body.map(byField),
    problems,
  };
}
