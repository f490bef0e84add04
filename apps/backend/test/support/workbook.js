import { DAY, rowLetters } from '@battigia/rules';
import { strToU8, zipSync } from 'fflate';

const EXCEL_DAYS_BEFORE_1970 = 25569;
const RELATION = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export function cellXml(value, address) {
  if (value === null) return '';
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  if (value instanceof Date) {
    return `<c r="${address}" s="1"><v>${value / DAY + EXCEL_DAYS_BEFORE_1970}</v></c>`;
  }
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function rowXml(cells, index) {
  if (typeof cells === 'string') return cells;
  const written = cells.map((value, col) => cellXml(value, rowLetters(col + 1) + (index + 1)));
  return `<row r="${index + 1}">${written.join('')}</row>`;
}

/** An xlsx file of `{ sheetName: rows }`. A row is its cells, or else its XML. */
export function workbook(sheets) {
  const each = (write) => Object.keys(sheets).map(write).join('');
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATION}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="rId${n}"/>`)}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${each((_, n) => `<Relationship Id="rId${n}" Type="${RELATION}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
    ],
    [
      'xl/styles.xml',
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ],
    ...Object.values(sheets).map((rows, n) => [
      `xl/worksheets/sheet${n}.xml`,
      `<worksheet><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`,
    ]),
  ];
  return Buffer.from(zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)]))));
}
