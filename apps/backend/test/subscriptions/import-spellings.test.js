import assert from 'node:assert/strict';
import { test } from 'node:test';
import { grid, ok, openBeach } from '@battigia/dev/scenario.js';
import iconv from 'iconv-lite';
import { assertHas } from '../support/checks.js';
import { startTestServer } from '../support/server.js';
import { workbook } from '../support/workbook.js';

const server = await startTestServer();
const spots = grid().map((spot) => (spot.row === 3 ? { ...spot, label: `00${spot.col}` } : spot));
const beach = await openBeach(server, {
  spots,
  seasonStart: '2027-05-01',
  seasonEnd: '2027-09-30',
});

const preview = (sheet) =>
  ok(beach.owner.upload(`/establishments/${beach.id}/subscriptions/import?dryRun=true`, sheet));

const NICO = {
  name: 'Niccolò D’Angelo',
  spotLabel: 'B7',
  seasonStart: '2027-06-01',
  seasonEnd: '2027-09-15',
};
const HEADER = 'Nome;Ombrellone;Dal;Al';
const ROW = 'Niccolò D’Angelo;B7;01/06/2027;15/09/2027';
const PLAIN = `${HEADER}\r\n${ROW}\r\n`;

async function assertReadsNico(sheet) {
  const { rows, problems } = await preview(sheet);
  assert.deepEqual(problems, [], String(sheet));
  assert.equal(rows.length, 1);
  assertHas(rows[0], NICO);
}

test('any usual separator and encoding', async () => {
  for (const separator of ';,\t|') await assertReadsNico(PLAIN.replaceAll(';', separator));
  await assertReadsNico(`sep=;\n${PLAIN}`);
  await assertReadsNico(PLAIN.replaceAll('\n', ''));
  for (const encoding of ['utf8', 'utf16le', 'utf16be', 'win1252']) {
    for (const addBOM of [true, false])
      await assertReadsNico(iconv.encode(PLAIN, encoding, { addBOM }));
  }
});

test('a title, empty rows and columns, stray spaces, a repeated header and totals', async () => {
  const lines = [
    'Abbonati 2027, Bagno Sole, Viareggio',
    '',
    `;${HEADER};`,
    ';;;;',
    `; ${ROW.replaceAll(';', '\u00a0; ')};`,
    `;${HEADER};`,
    ';Totale abbonati:;1',
  ];
  await assertReadsNico(lines.join('\n'));
  assertHas(await preview(lines.join('\n')), { skippedLines: [6, 7] });
});

test('people whose names begin like a total are subscribers', async () => {
  const { rows } = await preview('Nome;Posto\nTotò;001\nSomma Luigi;002\nTotal Sport;003');
  assert.deepEqual(
    rows.map(({ status }) => status),
    ['new', 'new', 'new'],
  );
});

test('headings in either language, in any order and case', async () => {
  const headers = [
    'NAME;SPOT;FROM;TO',
    'Full name *;Umbrella no.;Start date;End date',
    'name;spotLabel;season_start;season_end',
    'Cognome e nome;N° ombrellone;Data di inizio;Data fine (gg/mm/aaaa)',
    'Nome del cliente;Postazione;Inizio abbonamento;Scadenza',
    'Nominativo;Posto;Da;A',
  ];
  for (const header of headers) await assertReadsNico(`${header}\n${ROW}`);
  await assertReadsNico(
    'Al;Cognome;Fila;Posto;Note;Nome;Dal\n15/9/27;D’Angelo;B;7;x;Niccolò;1/6/27',
  );

  const { columns } = await preview(
    'N.;Cliente;Indirizzo e-mail;Omb.;N. tessera;Numero di telefono',
  );
  assert.deepEqual(
    columns.map(({ field }) => field),
    [null, 'name', 'email', 'spot', 'number', 'phone'],
  );
});

test('day-first dates in any spelling', async () => {
  const spellings = `1/6/27|01.06.2027|1-6-2027|1 / 6 / 2027|01 06 2027|1/6|010627|1 giugno 2027|1° giugno
    |primo giugno 2027|martedì 1 giugno 2027|1-giu|01-GIU-27|1 Jun 2027|June 1, 2027|Jun 1st
    |Tuesday, June 1, 2027|1st of June 2027|2027-06-01|2027/6/1|20270601|2027-06-01T00:00:00.000Z
    |2027-06-01 09:30|01/06/2027 00.00.00|1/6/2027 9:30 AM|1 giugno 2027 ore 9.30|46539`;
  for (const date of spellings.split(/\s*\|/))
    await assertReadsNico(PLAIN.replace('01/06/2027', date));

  const { problems } = await preview(PLAIN.replace('01/06/2027', '2027-05-31T22:00:00Z'));
  assertHas(problems[0], { code: 'date_in_other_zone', line: 2 });
});

test('a workbook’s real dates and numeric cells, behind a cover sheet', async () => {
  const { rows, problems } = await preview(
    workbook({
      Copertina: [['Bagno Sole']],
      Abbonati: [
        ['Stagione', 2027],
        [],
        [null, 'Nome', 'Posto', 'Dal', 'Numero', 'Cellulare'],
        [null, 'Ada', 7, new Date('2027-06-01'), 42, 393331234567],
        '<row r="1048576"><c r="XFD1048576" s="1"/></row>',
      ],
    }),
  );
  assert.deepEqual(problems, []);
  assertHas(rows[0], {
    line: 4,
    spotLabel: '007',
    seasonStart: '2027-06-01',
    number: '42',
    phone: '393331234567',
  });
});

test('numbers that a spreadsheet formatted as quantities', async () => {
  const spellings = ['1413', '1.413', '1 413', '1,413.00', '1,413E+03'];
  const { rows } = await preview(['Nome;Posto;Numero', ...spellings].join('\nAda;A1;'));
  assert.deepEqual(
    rows.map(({ number }) => number),
    spellings.map(() => '1413'),
  );
});
