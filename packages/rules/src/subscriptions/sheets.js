/** What a column of a subscribers' sheet can hold. */
export const SHEET_FIELDS = [
  'name',
  'surname',
  'email',
  'spot',
  'row',
  'from',
  'to',
  'number',
  'phone',
];

/** The two ways to read 06/07/2027. */
export const DATE_ORDERS = ['day_first', 'month_first'];
