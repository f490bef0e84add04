import { addYears, subscriptionHolderField } from '@battigia/rules';
import { problem } from './problems.js';
import { dateReader, seasonsAgo } from './sheet-dates.js';

const { holderName, holderEmail, holderPhone, number } = subscriptionHolderField.shape;

const FORMULA_ERROR = /^#(N\/[AD]|[A-Z/0]+[!?]|#+)$/;
const EXPONENT = /^(\d)[.,]?(\d*)E\+(\d+)$/i;
const THOUSANDS = /^[1-9]\d{0,2}([ .,'’]\d{3})+$/;

const withoutDecimals = (text) => text.replace(/^(\d+|\d\d?[.,]\d{3})[.,]00?$/, '$1');

function readText(rule, text, code = 'bad_text') {
  if (FORMULA_ERROR.test(text)) return { problem: 'formula_error' };
  const { success, data } = rule.safeParse(text);
  return success && !text.includes('\ufffd') ? { value: data } : { problem: code };
}

/** A phone or subscription number, which a spreadsheet may have formatted as a quantity. */
function readFigures(rule, typed) {
  const text = withoutDecimals(typed.normalize('NFKC'));
  const [, first, rest, exponent] = EXPONENT.exec(text) ?? [];
  if (!exponent) return readText(rule, THOUSANDS.test(text) ? text.replace(/\D/g, '') : text);
  const hasAllDigits = rest.length === Number(exponent);
  return hasAllDigits ? readText(rule, first + rest) : { problem: 'rounded_number' };
}

function readSpot({ spot, row }, findSpot) {
  const value = findSpot({ spot, row }) || findSpot({ spot: withoutDecimals(spot), row });
  return value ? { value } : { problem: spot ? 'unknown_spot' : 'missing_value' };
}

function readDates(row, readDate, { seasonStart, seasonEnd }, moveDates) {
  const season = { seasonStart, seasonEnd };
  const isOutside = (date) => date < seasonStart || date > seasonEnd;

  function read(field, usual) {
    if (!row[field]) return { value: usual };
    const date = readDate(row, field);
    if (date.problem || !isOutside(date.value)) return date;

    const years = seasonsAgo(date.value, season);
    const outside = { ...date, ...season, problem: 'outside_season' };
    if (years === 0) return outside;
    if (!moveDates) return { ...date, problem: 'earlier_season' };

    // As in a renewal: the same day, cut to the season.
    const moved = addYears(date.value, years);
    if (field === 'from' ? moved < usual : moved > usual) return { value: usual };
    return isOutside(moved) ? outside : { value: moved };
  }

  const [from, to] = [read('from', seasonStart), read('to', seasonEnd)];
  const isReversed = !from.problem && !to.problem && to.value < from.value;
  return { from, to: isReversed ? { ...to, problem: 'dates_out_of_order' } : to };
}

/** Each row as a subscription, with null for what cannot be read, and its own `problems`. */
export function understandRows(rows, { establishment, findSpot, dateOrder, moveDates }) {
  const readDate = dateReader(rows, establishment, dateOrder);

  return rows.map(({ line, surplus, ...cells }) => {
    const row = { ...cells, name: `${cells.name} ${cells.surname}`.trim() };
    const read = {
      name: row.name ? readText(holderName, row.name) : { problem: 'missing_value' },
      email: readText(holderEmail, row.email.replace(/^mailto:/i, ''), 'bad_email'),
      spot: readSpot(row, findSpot),
      ...readDates(row, readDate, establishment, moveDates),
      number: readFigures(number, row.number),
      phone: readFigures(holderPhone, row.phone),
    };
    const problems = Object.entries(read)
      .filter(([, outcome]) => outcome.problem)
      .map(([field, { problem: code, ...details }]) =>
        problem(code, { ...details, line, field, value: row[field] }),
      );
    return {
      line,
      name: read.name.value ?? null,
      email: read.email.value ?? null,
      spotId: read.spot.value?.id,
      spotLabel: read.spot.value?.label ?? null,
      seasonStart: read.from.value ?? null,
      seasonEnd: read.to.value ?? null,
      number: read.number.value ?? null,
      phone: read.phone.value ?? null,
      problems: surplus ? [problem('extra_cells', { line, value: surplus })] : problems,
    };
  });
}
