import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { ok, openBeach, sellAtDesk, signIn, subscribe } from '@battigia/dev/scenario.js';
import { LIMITS } from '@battigia/rules';
import sharp from 'sharp';
import { assertHas, assertRefused, times } from '../support/checks.js';
import { startTestServer } from '../support/server.js';
import { cellXml, workbook } from '../support/workbook.js';

const server = await startTestServer();
let beach;

beforeEach(async () => {
  beach = await openBeach(server, { seasonStart: '2027-06-01', seasonEnd: '2027-09-15' });
});

const at = (path) => `/establishments/${beach.id}/${path}`;
const send = (sheet, query = '') => beach.owner.upload(at(`subscriptions/import${query}`), sheet);
const listed = async () => (await ok(beach.owner.get(at('subscriptions?order=spot')))).items;
const briefly = ({ problems }) => problems.map(({ line, code, value }) => [line, code, value]);

const SHEET = `name,email,spot,from,to,number,phone
Niccolò Rè,Nico@Example.com,b 7,01/07/2027,31/08/2027,0042,+39 333 1234567
Anna Neri,,A1,,,,`;

test('a preview writes nothing, and importing twice, even at once, adds nothing', async () => {
  for (const query of ['?dryRun=true', '?dryRun=1']) await ok(send(SHEET, query));
  await assertRefused(send(SHEET, '?dryRun=maybe'), 400, 'bad_request');
  assert.deepEqual(await listed(), []);

  const imports = await times(3, (n) => ok(send(SHEET, ['', '?dryRun=false', '?dryRun=0'][n])));
  assert.deepEqual(imports.map(({ imported }) => imported).sort(), [0, 0, 2]);
  assert.deepEqual(imports.flatMap(briefly), []);

  const [anna, nico, ...others] = await listed();
  assert.deepEqual(others, []);
  assertHas(anna, { spotLabel: 'A1', seasonStart: '2027-06-01', seasonEnd: '2027-09-15' });
  assertHas(nico, { status: 'confirmed', number: '0042', holderPhone: '+39 333 1234567' });

  const account = await signIn(server, { email: 'nico@example.com' });
  assertHas((await ok(account.get('/subscriptions'))).items[0], { id: nico.id });
  const { items } = await ok(beach.owner.get(at('changes')));
  const logged = items.filter(({ action }) => action === 'subscriptions_imported');
  assert.deepEqual(
    logged.map(({ details }) => details),
    [{ count: 2 }],
  );
});

test('each problem names its line and value, and only the sound rows are entered', async () => {
  await subscribe(await signIn(server, { name: 'Carlo Verdi' }), beach, 'A1');
  await ok(sellAtDesk(beach, beach.spot('B1'), ['2027-07-14', '2027-08-14']));
  const outcome = await ok(
    send(`name;spot;from;to;email;phone
Ada;B1;1/7/27;31/7/27;;
Bice;B1;31/7/27;31/8/27;;
Ciro;B1;1/8/27;31/8/27;;

Dino;Z9;;;;
Elio;B2;1/5/27;;;
Fede;B3;;;fede@;
Gino;A1;;;;
;B4;;;;
Ines;B5;31/8/27;1/7/27;;
Leo;B6;31/6/27;giu-27;;
Mara;B7;;;;3,93331E+11
Nino;Rossi;B8;;;;333`),
  );
  assert.deepEqual(briefly(outcome), [
    [3, 'clash_in_sheet', 'B1'],
    [6, 'unknown_spot', 'Z9'],
    [7, 'outside_season', '1/5/27'],
    [8, 'bad_email', 'fede@'],
    [9, 'spot_subscribed', 'A1'],
    [10, 'missing_value', ''],
    [11, 'dates_out_of_order', '1/7/27'],
    [12, 'bad_date', '31/6/27'],
    [12, 'bad_date', 'giu-27'],
    [13, 'rounded_number', '3,93331E+11'],
    [14, 'extra_cells', '333'],
  ]);
  assert.equal(outcome.problems[4].message, 'Line 9: Carlo Verdi has spot A1 on those dates');
  assertHas(outcome.rows[0], { status: 'new', bookedDays: 1 });
  assert.deepEqual(
    (await listed()).map((each) => each.customerName),
    ['Carlo Verdi', 'Ada', 'Ciro'],
  );
});

test('month-first dates are never guessed, and are read once the caller says so', async () => {
  const sheet = 'name,spot,from,to\nAda,A1,6/7/2027,8/31/2027\nBice,A2,6/7/2027,8/9/2027';
  const doubted = await ok(send(sheet));
  assert.equal(doubted.imported, 0);
  assert.deepEqual(briefly(doubted).slice(1, 3), [
    [2, 'month_first_date', '8/31/2027'],
    [3, 'ambiguous_date', '6/7/2027'],
  ]);
  const bySeason = await ok(send(sheet.replace('8/31/2027', '9/1/2027')));
  assert.deepEqual(new Set(bySeason.problems.map(({ code }) => code)), new Set(['ambiguous_date']));
  assert.equal(bySeason.imported, 0);

  const { rows } = await ok(send(sheet, '?dateOrder=month_first'));
  assertHas(rows[1], { status: 'new', seasonStart: '2027-06-07', seasonEnd: '2027-08-09' });
});

test('last year’s dates move to this season, cut to fit it, once the caller says so', async () => {
  const sheet = `name,spot,from,to
Ada,A1,23/5/2026,20/9/2026
Bice,A2,1/7/26,31/7/26
Ciro,A3,1/5/26,20/5/26
Dora,A4,20/5/27,`;
  const asked = await ok(send(sheet));
  assert.equal(asked.imported, 0);
  assert.deepEqual(briefly(asked)[0], [2, 'earlier_season', '23/5/2026']);

  const moved = await ok(send(sheet, '?moveDates=true'));
  assertHas(moved.rows[0], { status: 'new', seasonStart: '2027-06-01', seasonEnd: '2027-09-15' });
  assertHas(moved.rows[1], { status: 'new', seasonStart: '2027-07-01', seasonEnd: '2027-07-31' });
  assert.deepEqual(briefly(moved), [
    [4, 'outside_season', '20/5/26'],
    [5, 'outside_season', '20/5/27'],
  ]);
});

test('columns that are unclear stop the import until they are matched', async () => {
  await assertRefused(send('Chi;Dove\nAda;A1'), 422, 'missing_column');
  await assertRefused(send('Nome;Posto;Posto\nAda;A1;A2'), 422, 'column_twice');
  await assertRefused(send('Nome;Posto;Entra\nAda;A1;1/7/27'), 422, 'unmatched_dates');
  await assertRefused(send('Nome;Posto;Mese\nAda;A1;Luglio'), 422, 'unmatched_dates');

  const { rows } = await ok(send('Chi;Note;Dove\nAda;A5;A1', '?columns=name,,spot'));
  assert.deepEqual(
    rows.map(({ name, spotLabel }) => [name, spotLabel]),
    [['Ada', 'A1']],
  );
  assertHas(await ok(send('A2;Cliente 1\nA3;Ciro', '?columns=spot,name')), { imported: 2 });
});

test('a workbook with two lists needs its sheet named', async () => {
  const list = (name) => [
    ['Nome', 'Posto'],
    [name, 'A1'],
  ];
  const book = workbook({ Prima: list('Ada'), Dopo: list('Bice') });
  await assertRefused(send(book), 422, 'several_sheets');
  assertHas((await ok(send(book, '?sheet=Dopo'))).rows[0], { name: 'Bice' });
});

test('a formula’s error is not taken for an empty cell', async () => {
  const error = (address) => `<c r="${address}" t="e"><v>#N/A</v></c>`;
  const row = `<row r="2">${error('A2')}${cellXml('A1', 'B2')}${error('C2')}</row>`;
  const outcome = await ok(send(workbook({ A: [['name', 'spot', 'to'], row] })));
  assert.deepEqual(briefly(outcome), [
    [2, 'formula_error', '#N/A'],
    [2, 'bad_date', '#N/A'],
  ]);
});

test('the template is read back in either language', async () => {
  for (const [language, separator] of [
    ['en', ','],
    ['it', ';'],
  ]) {
    const path = at(`subscriptions/import/template.csv?language=${language}`);
    const row = ['Ada', 'ada@example.com', 'A1', '1/7/27', '2/7/27', '12', '333'].join(separator);
    const { rows } = await ok(send((await ok(beach.owner.get(path))) + row, '?dryRun=1'));
    assertHas(rows[0], { status: 'new', seasonEnd: '2027-07-02', number: '12', phone: '333' });
  }
});

test('what is no sheet, or past a limit, is refused by name', async () => {
  const header = ['name', 'spot'];
  const picture = sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } });
  const cases = [
    ['', 422, 'empty_sheet'],
    ['name,spot', 422, 'no_rows'],
    ['Dear Marco\nsee you in June', 422, 'not_a_sheet'],
    [await picture.png().toBuffer(), 422, 'not_a_sheet'],
    [workbook({ A: [header] }).subarray(0, 300), 422, 'not_a_sheet'],
    [workbook({ A: [header, ['a'.repeat(2 ** 20), 'A1']] }), 422, 'not_a_sheet'],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 422, 'old_excel_file'],
    ['name,spot\nAda,A1\n"Bice,A2\nCiro,A3', 422, 'broken_quotes', { line: 3 }],
    ['a'.repeat(LIMITS.sheetBytes + 1), 413, 'too_large'],
    [`name,spot\n${'Ada,A1\n'.repeat(LIMITS.sheetRows + 1)}`, 413, 'too_many_rows'],
    [workbook({ A: [header, ['a'.repeat(21 * 2 ** 20)]] }), 413, 'workbook_too_large'],
    [workbook({ A: [header, `<row>${cellXml(1, 'XFD9000')}</row>`] }), 413, 'workbook_too_large'],
    [workbook({ A: [header, '<row r="900000000"/>'] }), 413, 'workbook_too_large'],
  ];
  for (const [sheet, ...refusal] of cases) await assertRefused(send(sheet), ...refusal);
  assert.deepEqual(await listed(), []);
});
