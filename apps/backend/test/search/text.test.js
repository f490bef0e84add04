import assert from 'node:assert/strict';
import { test } from 'node:test';
import { grid, ok, openBeach, signIn } from '@battigia/dev/scenario.js';
import fc from 'fast-check';
import { assertRefused } from '../support/checks.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
const anna = await signIn(server);

const open = (name, town, changes) =>
  openBeach(server, { name, town, owner: anna, spots: grid({ rows: 1, cols: 1 }), ...changes });
const ask = (query) => anna.get(`/establishments?${new URLSearchParams(query)}`);
const namesFor = async (q) => (await ok(ask({ q }))).items.map((item) => item.name);

await Promise.all([
  open('Sabbia d’Oro', 'Montesilvano'),
  open('Bagno Laura', 'Pisa'),
  open('Bagno Maria', 'Viareggio'),
  open('Bagno Maria', 'Viareggio'),
  open('Bagno Mario', 'Viareggio'),
  open('Bagno Marianna', 'Viareggio'),
  open('Bagno Anna Maria', 'Viareggio'),
  open('Bagno Eden', 'Santa Maria al Bagno'),
  open('Bagno 12', 'Rimini'),
  open('Bagno 120', 'Rimini'),
  open('Bagno 130', 'Rimini'),
  open('"Èlite" 100%', 'Cefalù'),
  open('mareblu', 'San Remo'),
  open('Bagno Nascosto', 'Pisa', { approved: false }),
]);

const FORGIVEN = {
  'any word order': ['Bagno Laura', 'laura pisa', 'pisa laura bagno', 'pisa'],
  'case and accents': ['"Èlite" 100%', 'ELITE', 'cefalu', 'élite CEFALÚ', "cefalu'"],
  'any apostrophe or none': [
    'Sabbia d’Oro',
    "sabbia d'oro",
    'd’oro',
    'sabbia doro',
    'sabbia d oro',
    'oro',
  ],
  'an unfinished word': ['Sabbia d’Oro', 'sabb', 'sabbia d', 'montes sab'],
  'a typo': ['Sabbia d’Oro', 'sabbua', 'sabia', 'sabbbia', 'asbbia', 'sabbia dorro'],
  'a typo in a short word': ['Bagno Laura', 'psia', 'piza', 'psa', 'pissa'],
  'a typo in a little word among others': [
    'Bagno Eden',
    'santa el bagno',
    'santa all bagno',
    'santa l bagno',
  ],
  'a typo in an unfinished word': ['Sabbia d’Oro', 'motnesil', 'mntesi'],
  'a space too many or too few': ['mareblu', 'mare blu', 'sanremo'],
};

for (const [kind, [name, ...texts]] of Object.entries(FORGIVEN)) {
  test(`search forgives ${kind}`, async () => {
    for (const text of texts) assert.deepEqual(await namesFor(text), [name], text);
  });
}

test('every word has to match, with one typo at most and none in a number', async () => {
  assert.deepEqual(await namesFor('laura rimini'), []);
  assert.deepEqual(await namesFor('sobbua'), []);
  assert.deepEqual(await namesFor('bagno 120'), ['Bagno 120']);
  assert.deepEqual(await namesFor('bagno 12'), ['Bagno 12', 'Bagno 120']);
});

test('the best match is first: name, longer name, town, unfinished word, typo', async () => {
  assert.deepEqual(await namesFor('maria bagno'), [
    'Bagno Maria',
    'Bagno Maria',
    'Bagno Anna Maria',
    'Bagno Eden',
    'Bagno Marianna',
    'Bagno Mario',
  ]);
});

test('without text, approved beaches are listed by name, whatever its case or accents', async () => {
  const names = await namesFor(' ');
  assert.deepEqual(names.slice(-4), ['Bagno Mario', '"Èlite" 100%', 'mareblu', 'Sabbia d’Oro']);
  assert.equal(names.length, 13);
});

test('signs that mean something to a database are plain text', async () => {
  const texts = [
    '%',
    '_',
    '____',
    "'",
    '"',
    '\\',
    '?!…',
    ':*',
    'laura|maria',
    "'; drop table spots --",
    '🏖️',
  ];
  for (const text of [...texts, 'x'.repeat(120), 'qzx '.repeat(30), 'Ⅷ'.repeat(120)]) {
    assert.deepEqual(await namesFor(text), [], text);
  }
  assert.deepEqual(await namesFor('100%'), ['"Èlite" 100%']);
  await assertRefused(ask({ q: 'x'.repeat(121) }), 400, 'bad_request');
});

test('no text makes the search fail', async () => {
  const anyText = fc.string({ unit: 'grapheme', maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(anyText, async (q) => assert.equal((await ask({ q })).status, 200)),
    { seed: 7, numRuns: 60 },
  );
});

test('pages add up to the whole list, with no gap or repeat', async () => {
  for (const query of [{}, { q: 'maria' }, { q: 'bagno', date: '2027-07-14' }]) {
    const paged = [];
    let cursor;
    do {
      const page = await ok(ask({ ...query, limit: 1, ...(cursor && { cursor }) }));
      paged.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    assert.deepEqual(paged, (await ok(ask(query))).items);
  }
});

test('a cursor that no page gave is refused, and a blank one is left out', async () => {
  const encode = (place) => Buffer.from(JSON.stringify(place)).toString('base64url');
  const places = [null, [0, 0, 'a', 'b'], [0, 0, 'a\0', anna.id], [1e30, 0, 'a', anna.id]];
  for (const cursor of ['nonsense', anna.id, ...places.map(encode)]) {
    await assertRefused(ask({ q: 'bagno', cursor }), 400, 'bad_request');
  }
  assert.deepEqual(await ok(ask({ q: 'bagno', cursor: '' })), await ok(ask({ q: 'bagno' })));
});

test('the search follows a change made in the database', async () => {
  const { id } = await open('Lido Vecchio', 'Ostuni');
  const change = (columns) =>
    server.db.updateTable('establishments').set(columns).where('id', '=', id).execute();

  await change({ name: 'Lido Nuovo', town: 'Otranto' });
  assert.deepEqual(await namesFor('nuovo otranto'), ['Lido Nuovo']);
  assert.deepEqual(await namesFor('vecchio'), []);

  await change({ active: false });
  assert.deepEqual(await namesFor('nuovo'), []);
});
