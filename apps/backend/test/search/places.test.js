import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { ok, signIn } from '@battigia/dev/scenario.js';
import { ITALY, areaAround, distanceKm } from '@battigia/rules';
import { listBeaches } from '../support/coast.js';
import { startTestServer } from '../support/server.js';

const date = '2027-07-14';
const near = '43.86,10.24';
const VIAREGGIO = { lat: 43.86, lng: 10.24 };
const RIMINI = { town: 'Rimini', lat: 44.06, lng: 12.58 };

const server = await startTestServer();
const anna = await signIn(server);

beforeEach(() => server.db.updateTable('establishments').set({ active: false }).execute());

const ask = (path, query) => anna.get(`${path}?${new URLSearchParams(query)}`);
const search = (query) => ok(ask('/establishments', query));
const map = (query) => ok(ask('/map', { ...ITALY, ...query }));
const names = (beaches) => beaches.map(({ name }) => name);
const many = (length, make) =>
  Array.from({ length }, (_, n) => ({ name: `Bagno ${100 + n}`, ...make(n) }));

async function everyPage(query) {
  const { items, nextCursor: cursor } = await search({ limit: 4, ...query });
  return cursor ? [...items, ...(await everyPage({ ...query, cursor }))] : items;
}

test('pages run outwards with no gap or repeat, by name where distances tie', async () => {
  const scatter = (n) => ({ lat: 43 + ((n * 7) % 9) / 5, lng: 9 + ((n * 5) % 9) / 3 });
  const beaches = await listBeaches(server, many(27, scatter));
  const expected = beaches.toSorted((a, b) => distanceKm(VIAREGGIO, a) - distanceKm(VIAREGGIO, b));

  for (const query of [{ near }, { near, date }, { near, q: 'bagno' }]) {
    assert.deepEqual(names(await everyPage(query)), names(expected));
  }
});

test('a better match comes before a nearer one, and equal matches by distance', async () => {
  await listBeaches(server, [
    { name: 'Bagno Sirene' },
    { name: 'Lido Sirena', ...RIMINI },
    { name: 'Grande Bagno della Sirena', lat: 43.9 },
  ]);
  const { items } = await search({ near, q: 'sirena' });
  assert.deepEqual(names(items), ['Grande Bagno della Sirena', 'Lido Sirena', 'Bagno Sirene']);
  assert.ok(
    items[0].matchGrade === items[1].matchGrade && items[1].matchGrade < items[2].matchGrade,
  );
});

test('list, map and next free date want all of the amenities', async () => {
  await listBeaches(server, [
    { name: 'Both', amenities: ['bar', 'wifi', 'dogs'] },
    { name: 'Bar', amenities: ['bar'] },
    { name: 'Pool', amenities: ['pool'], seasonStart: '2027-08-01' },
  ]);
  assert.deepEqual(names((await search({ amenities: 'dogs,bar' })).items), ['Both']);
  assert.deepEqual(names((await search({ amenities: 'bar', near })).items), ['Bar', 'Both']);
  assert.deepEqual(names((await map({ amenities: 'dogs,bar' })).pins), ['Both']);
  assert.equal((await search({ amenities: 'pool', date })).nextFreeDate, '2027-08-01');
});

test('pins follow the area, the text and the date', async () => {
  await listBeaches(server, [
    { name: 'Free' },
    { name: 'Full', isFull: true },
    { name: 'Late', seasonStart: '2027-08-01' },
    { name: 'Unlisted', active: false },
    { name: 'Far', ...RIMINI },
  ]);
  const pinned = async (query) => names((await map(query)).pins).sort();
  assert.deepEqual(await pinned(areaAround([VIAREGGIO], 0.1)), ['Free', 'Full', 'Late']);
  assert.deepEqual(await pinned({ date }), ['Far', 'Free']);

  const { pins, groups } = await map({ q: 'rimini', date });
  assert.deepEqual([names(pins), pins[0].priceFromCents, groups], [['Far'], 2000, []]);
});

test('a wide view groups the crowded coast, and a group’s area opens into pins', async () => {
  const crowd = many(70, (n) => ({ lat: 43.8 + n / 1000, isFull: n === 0 }));
  await listBeaches(server, [
    ...crowd,
    { name: 'Alone', ...RIMINI },
    { seasonStart: '2027-08-01' },
  ]);

  const { pins, groups } = await map({ date });
  assert.deepEqual(names(pins), ['Alone']);
  assert.deepEqual(
    groups.map(({ count, south, north }) => [count, south, north]),
    [[70, 43.8, crowd.at(-1).lat]],
  );

  const closer = await map({ date, ...areaAround([{ lat: 43.8, lng: 10.24 }], 0.0095) });
  assert.deepEqual([closer.pins.length, closer.groups], [9, []]);
});

test('at street level, beaches at the very same place are pins however many they are', async () => {
  await listBeaches(
    server,
    many(70, () => VIAREGGIO),
  );
  const { pins, groups } = await map(areaAround([VIAREGGIO], 0.002));
  assert.deepEqual([pins.length, groups], [70, []]);
});

test('a malformed position, area or amenity is refused', async () => {
  const requests = [
    ...['', '43', '43,', '91,10', 'a,b', '1,2,3'].map((text) => [
      '/establishments',
      { near: text },
    ]),
    ['/establishments', { amenities: 'bar,helipad' }],
    ['/map', {}],
    ...[{ north: 1 }, { east: 1 }, { west: -181 }, { south: '' }].map((edge) => [
      '/map',
      { ...ITALY, ...edge },
    ]),
  ];
  for (const [path, query] of requests) {
    assert.equal((await ask(path, query)).status, 400, JSON.stringify(query));
  }
});
