import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { book, ok, openBeach, signIn } from '@battigia/dev/scenario.js';
import { LIMITS } from '@battigia/rules';
import { listBeaches } from '../support/coast.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();

const save = (user, { id }) => user.put(`/favourites/${id}`);
const namesOf = async (user) =>
  (await ok(user.get('/favourites?limit=100'))).items.map(({ name }) => name);

test('favourites are the search’s cards, by name, with today’s free spots', async () => {
  const anna = await signIn(server);
  const zagara = await openBeach(server, { name: 'Zagara' });
  await ok(save(anna, zagara));
  await ok(save(anna, await openBeach(server, { name: 'Àncora', seasonStart: '2027-08-01' })));
  await book(server, anna, zagara.spot('A1'), '2027-07-10');

  const { items, nextCursor } = await ok(anna.get('/favourites'));
  assert.deepEqual(
    items.map(({ name, freeSpots }) => `${name} ${freeSpots}`),
    ['Àncora 0', 'Zagara 23'],
  );
  assert.equal(nextCursor, null);
  const { matchGrade, ...card } = (await ok(anna.get('/establishments?q=zagara'))).items[0];
  assert.deepEqual(items[1], card);

  const first = await ok(anna.get('/favourites?limit=1'));
  const second = await ok(anna.get(`/favourites?limit=1&cursor=${first.nextCursor}`));
  assert.deepEqual([...first.items, ...second.items, second.nextCursor], [...items, null]);
});

test('saving and removing are safe to repeat, and touch only the caller’s list', async () => {
  const [anna, luca, beach] = await Promise.all([
    signIn(server),
    signIn(server),
    openBeach(server),
  ]);
  const saves = await Promise.all([anna, anna, luca].map((user) => save(user, beach)));
  assert.deepEqual(
    saves.map(({ status }) => status),
    [204, 204, 204],
  );
  assert.deepEqual(await namesOf(anna), [beach.name]);

  assert.equal((await anna.delete(`/favourites/${beach.id}`)).status, 204);
  assert.equal((await anna.delete(`/favourites/${beach.id}`)).status, 204);
  assert.deepEqual(await namesOf(anna), []);
  assert.deepEqual(await namesOf(luca), [beach.name]);
});

test('only listed establishments are saved or shown', async () => {
  const [anna, beach] = await Promise.all([signIn(server), openBeach(server)]);
  assert.equal((await save(anna, { id: randomUUID() })).status, 404);
  assert.equal((await save(anna, await openBeach(server, { approved: false }))).status, 404);

  const setListed = (active) =>
    server.db.updateTable('establishments').set({ active }).where('id', '=', beach.id).execute();
  await ok(save(anna, beach));
  await setListed(false);
  assert.deepEqual(await namesOf(anna), []);
  await setListed(true);
  assert.deepEqual(await namesOf(anna), [beach.name]);
});

test('saves that arrive together stop at the limit', async () => {
  const anna = await signIn(server);
  const beaches = await listBeaches(server, Array(LIMITS.favourites + 4).fill({}));
  const row = ({ id }) => ({ userId: anna.id, establishmentId: id, createdAt: server.clock.now() });
  await server.db.insertInto('favourites').values(beaches.slice(5).map(row)).execute();

  const answers = await Promise.all(beaches.slice(0, 5).map((beach) => save(anna, beach)));
  assert.equal(answers.filter(({ body }) => body.code === 'too_many_favourites').length, 4);
  assert.equal((await namesOf(anna)).length, LIMITS.favourites);
  await ok(save(anna, beaches.at(-1)));
});
