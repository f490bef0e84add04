import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { book, dayFromNow, ok, openBeach, signIn, subscribe } from '@battigia/dev/scenario.js';
import { DAY, MINUTE } from '@battigia/rules';
import { clearOut } from '../../src/clear-out.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
let beach, anna, phone;

async function registerPhone(account, token = randomUUID()) {
  await ok(account.put('/me/push-token', { token, platform: 'ios' }));
  return token;
}

async function pushedTo(token) {
  await server.settle();
  return server.push.collect(token);
}

const titlesOn = async (token) => (await pushedTo(token)).map(({ title }) => title);
const inboxOf = (account) => ok(account.get('/notifications'));

async function storedToken({ id }) {
  const profile = server.db.selectFrom('profiles').select('pushToken').where('id', '=', id);
  return (await profile.executeTakeFirst()).pushToken;
}

beforeEach(async () => {
  server.push.setDown(false);
  [beach, anna] = await Promise.all([openBeach(server), signIn(server)]);
  phone = await registerPhone(anna);
});

test('a confirmation, a resale and a new booking are each pushed once, in the reader’s language', async () => {
  const subscription = await subscribe(anna, beach, 'B7');
  assert.deepEqual(await titlesOn(phone), ['Subscription confirmed']);

  await ok(beach.owner.patch('/me', { language: 'it' }));
  const ownersPhone = await registerPhone(beach.owner);
  const dates = [dayFromNow(server, 3), dayFromNow(server, 4)];
  await ok(subscription.release(dates));
  const order = await book(server, await signIn(server), beach.spot('B7'), dates);

  assert.deepEqual(await titlesOn(phone), ['You earned €25.00']);
  const [{ title, data }, ...others] = await pushedTo(ownersPhone);
  assert.match(title, /^Nuova prenotazione/);
  assert.deepEqual(
    [data.type, data.orderId, data.dates],
    ['booking_received', order.id, [dates[0]]],
  );
  assert.deepEqual(others, []);

  server.advance(10 * MINUTE);
  assert.deepEqual(await titlesOn(phone), []);
});

test('with notifications turned off, only the inbox gets them', async () => {
  const profile = await ok(anna.patch('/me', { notificationsEnabled: false }));
  await subscribe(anna, beach, 'B7');

  assert.equal(profile.notificationsEnabled, false);
  assert.deepEqual(await titlesOn(phone), []);
  assert.equal((await inboxOf(anna)).unread, 1);
});

test('a phone that changes hands stops getting the first account’s pushes', async () => {
  const luca = await signIn(server);
  await registerPhone(luca, phone);
  await subscribe(anna, beach, 'B7');

  assert.deepEqual(await titlesOn(phone), []);
  assert.deepEqual([await storedToken(anna), await storedToken(luca)], [null, phone]);
});

test('signing out removes the token, and signing out of another device does not', async () => {
  const laptop = await signIn(server, { email: anna.email });
  await ok(laptop.delete('/me/session'));
  assert.equal(await storedToken(anna), phone);

  await ok(anna.delete('/me/session'));
  assert.equal(await storedToken(anna), null);
});

test('a phone whose sign-in has lapsed gets no more pushes', async () => {
  server.advance(91 * DAY);
  await clearOut(server);
  const laptop = await signIn(server, { email: anna.email });
  await subscribe(laptop, await openBeach(server), 'B7');

  assert.deepEqual(await titlesOn(phone), []);
});

test('a push outlasts an outage of the relay, but not one of a day', async () => {
  for (const [label, outage, expected] of [
    ['B7', 30 * MINUTE, ['Subscription confirmed']],
    ['B8', DAY, []],
  ]) {
    server.push.setDown(true);
    await subscribe(anna, beach, label);
    assert.deepEqual(await titlesOn(phone), []);

    server.advance(outage);
    server.push.setDown(false);
    assert.deepEqual(await titlesOn(phone), expected);
  }
});

test('a dead token is forgotten', async () => {
  server.push.retire(phone);
  await subscribe(anna, beach, 'B7');
  await server.settle();
  assert.equal(await storedToken(anna), null);
});

test('reading one notification leaves the others unread, and it is no longer pushed', async () => {
  await subscribe(anna, beach, 'B7');
  await subscribe(anna, beach, 'B8');
  const [newer, older] = (await inboxOf(anna)).items;

  await ok(anna.post(`/notifications/${newer.id}/read`));
  await ok(beach.owner.post(`/notifications/${older.id}/read`));

  assert.equal((await inboxOf(anna)).unread, 1);
  const pushedIds = (await pushedTo(phone)).map(({ data }) => data.id);
  assert.deepEqual(pushedIds, [older.id]);
});

test('what is no device token is refused, and the stored one stays', async () => {
  for (const token of ['', 'two words here', '../../3/device', 'x'.repeat(5000)]) {
    const { status } = await anna.put('/me/push-token', { token, platform: 'ios' });
    assert.equal(status, 400);
  }
  assert.equal(await storedToken(anna), phone);
});
