import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { Worker } from 'node:worker_threads';
import { MEGABYTE, SECOND } from '@battigia/rules';
import yauzl from 'yauzl';
import { notASheet, workbookTooLarge } from './refusals.js';

// The reader unpacks a whole workbook and fills every gap between its cells, so a small file could
// take all the memory. It is handed only parts that were found within these bounds.
const MAX_MEGABYTES = 20;
const MAX_PARTS = 1000;
const MAX_CELLS = 2_000_000;
const MAX_READING_TIME = 30 * SECOND;

// Beyond Excel's own limit for a cell, even with every character escaped.
const ENDLESS_CELL = /<[^<]{250000}/;
const ROW_OR_CELL = /<(?:[^\s<>:]+:)?(?:c|row)\s[^<]*/g;
const ADDRESS = /\br\s*=\s*["']([^"']*)/g;

const columnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** How many cells the reader would make of a worksheet. A row that is only styled costs one. */
function cellsSpanned(xml) {
  const last = { row: 0, filledRow: 0, filledColumn: 0 };
  for (const [tag] of xml.matchAll(ROW_OR_CELL)) {
    for (const [, address] of tag.matchAll(ADDRESS)) {
      const [, letters, row] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
      if (!row) throw notASheet();
      last.row = Math.max(last.row, row);
      if (!letters || /^[^>]*\/>/.test(tag)) continue;
      last.filledRow = last.row;
      last.filledColumn = Math.max(last.filledColumn, columnNumber(letters));
    }
  }
  return last.row + last.filledRow * last.filledColumn;
}

async function* boundedParts(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  if (zip.entryCount > MAX_PARTS) throw notASheet();

  const total = { bytes: 0, cells: 0 };
  for await (const entry of zip.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    total.bytes += entry.uncompressedSize;
    if (total.bytes > MAX_MEGABYTES * MEGABYTE) throw workbookTooLarge(`${MAX_MEGABYTES} MB`);

    // The stream fails as soon as it runs past the size that the entry declared.
    const xml = await text(await zip.openReadStreamPromise(entry));
    if (ENDLESS_CELL.test(xml)) throw notASheet();
    total.cells += cellsSpanned(xml);
    if (total.cells > MAX_CELLS) throw workbookTooLarge(`${MAX_CELLS.toLocaleString('en')} cells`);
    yield [entry.fileName, xml];
  }
}

/** Each sheet of an xlsx file, as `{ sheet, data }`. */
export async function openWorkbook(bytes) {
  const parts = {};
  for await (const [name, xml] of boundedParts(bytes)) {
    // The reader takes an error such as #N/A for an empty cell, and an empty date is the season's.
    parts[name] = Buffer.from(xml.replaceAll(' t="e"', ' t="str"'));
  }

  // In a thread of its own, a workbook that is slow to read holds up nobody and can be stopped.
  const worker = new Worker(new URL('workbook-worker.js', import.meta.url), { workerData: parts });
  const reading = once(worker, 'message', { signal: AbortSignal.timeout(MAX_READING_TIME) });
  const [sheets] = await reading.finally(() => worker.terminate());
  return sheets;
}
