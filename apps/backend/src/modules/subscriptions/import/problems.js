// What can be wrong with a sheet or one of its rows. Pages translate each by its code.
const MESSAGES = {
  missing_column: ({ field }) => `No column was found for the ${field}`,
  column_twice: ({ field }) => `More than one column could be the ${field}`,
  unmatched_dates: ({ value }) =>
    `The column with "${value}" holds dates. Head it "from" or "to", or leave it out`,
  several_sheets: ({ value }) => `The workbook has several lists (${value}). Name the sheet`,
  no_rows: () => 'There are no rows beneath the header',

  extra_cells: ({ value }) => `"${value}" lies beyond the last column. A separator may be astray`,
  missing_value: ({ field }) => `The ${field} is missing`,
  bad_text: ({ field, value }) =>
    `The ${field} "${value}" is too long or has unreadable characters`,
  formula_error: ({ field, value }) => `The ${field} is the spreadsheet’s error ${value}`,
  bad_email: ({ value }) => `"${value}" is not an e-mail address`,
  rounded_number: ({ value }) => `"${value}" has lost digits. Format the column as text`,
  unknown_spot: ({ value }) => `This beach has no spot "${value}"`,
  bad_date: ({ value }) => `"${value}" is not a date. Write its day, month and year`,
  month_first_date: ({ value }) => `"${value}" has the month first. Write the day first`,
  ambiguous_date: ({ value }) =>
    `"${value}" is ambiguous, as this sheet seems to put the month first. Write the day first`,
  date_in_other_zone: ({ value }) =>
    `"${value}" is another day by the beach’s clocks. Write the date without a time`,
  dates_out_of_order: ({ value }) => `The last day, "${value}", is before the first`,
  outside_season: ({ value, seasonStart, seasonEnd }) =>
    `"${value}" is outside the season, which runs from ${seasonStart} to ${seasonEnd}`,
  earlier_season: ({ value }) => `"${value}" is in an earlier season`,
  clash_in_sheet: ({ value, otherLine }) => `Line ${otherLine} has spot ${value} on those dates`,
  spot_subscribed: ({ value, otherName }) => `${otherName} has spot ${value} on those dates`,
};

const MAX_VALUE_SHOWN = 80;

export const PROBLEM_CODES = Object.keys(MESSAGES);

/** A problem without a `line` concerns the whole sheet, and stops the import. */
export function problem(code, { line = null, field = null, value = '', ...others } = {}) {
  const details = { line, field, value: value.slice(0, MAX_VALUE_SHOWN), ...others };
  const message = MESSAGES[code](details);
  return { code, message: line ? `Line ${line}: ${message}` : message, ...details };
}
