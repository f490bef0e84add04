import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { caller, ok, signIn } from '@battigia/dev/scenario.js';
import { DAY, MINUTE } from '@battigia/rules';
import { networkOf } from '../../src/modules/accounts/asking-limits.js';
import { assertHas, assertRefused, countStatuses, times } from '../support/checks.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
const visitor = caller(server);
let email;

beforeEach(() => (email = `${randomUUID()}@example.com`));

const ask = (address = email) => visitor.post('/auth/code', { email: address });
const verify = (code, address = email) => visitor.post('/auth/verify', { email: address, code });
const wrong = (code) => (code === '000000' ? '000001' : '000000');

async function receiveCode(address) {
  assert.equal((await ask(address)).status, 204);
  return server.inbox.list(email)[0].text.match(/\b\d{6}\b/)[0];
}

test('the first sign-in creates a profile, which asks for a name', async () => {
  const { token, profile } = await ok(verify(await receiveCode()));
  assertHas(profile, { email, needsName: true, roles: [], isOperator: false });

  const named = await ok(caller(server, token).patch('/me', { displayName: ' Anna  Rossi ' }));
  assertHas(named, { id: profile.id, displayName: 'Anna Rossi', needsName: false });
});

test('an address is the same account whatever its case and spaces', async () => {
  const first = await ok(verify(await receiveCode()));
  const typed = ` ${email.toUpperCase()} `;
  const second = await ok(verify(await receiveCode(typed), typed));
  assert.equal(second.profile.id, first.profile.id);
});

test('a code works once', async () => {
  const code = await receiveCode();
  assert.deepEqual(countStatuses(await times(4, () => verify(code))), { 200: 1, 422: 3 });
});

test('a code lasts ten minutes', async () => {
  const inTime = await receiveCode();
  server.advance(10 * MINUTE - 1);
  await ok(verify(inTime));

  const late = await receiveCode();
  server.advance(10 * MINUTE);
  await assertRefused(verify(late), 422, 'code_invalid');
});

test('only the newest code works', async () => {
  const [older, newer] = [await receiveCode(), await receiveCode()];
  await assertRefused(verify(older), 422, 'code_invalid');
  await ok(verify(newer));
});

test('a code allows five guesses', async () => {
  const first = await receiveCode();
  await times(4, () => verify(wrong(first)));
  await ok(verify(first));

  const second = await receiveCode();
  await times(5, () => verify(wrong(second)));
  await assertRefused(verify(second), 422, 'code_invalid');
});

test('an address gets 5 codes in 15 minutes and 20 in a day', async () => {
  for (let quarter = 0; quarter < 4; quarter += 1) {
    assert.deepEqual(countStatuses(await times(7, () => ask())), { 204: 5, 429: 2 });
    server.advance(15 * MINUTE);
  }
  await assertRefused(ask(), 429, 'too_many_requests', { retryAfterSeconds: 23 * 3600 });
});

test('a network gets 300 codes in 15 minutes, from whichever of its IPv6 addresses', async (t) => {
  t.mock.method(server.app.services.mail, 'send', async () => true);
  const askFrom = async (remoteAddress) => {
    const body = { email: `${randomUUID()}@example.com` };
    const reply = await server.app.inject({
      method: 'POST',
      url: '/auth/code',
      remoteAddress,
      body,
    });
    return reply.statusCode;
  };
  for (let nth = 1; nth <= 300; nth += 1)
    assert.equal(await askFrom(`2001:db8:0:1:${nth}::1`), 204);

  assert.equal(await askFrom('2001:db8:0:1::ffff'), 429);
  assert.equal(await askFrom('2001:db8:0:2::1'), 204);
});

test('IPv4 callers stay apart on a server that listens on IPv6', () => {
  assert.deepEqual(
    ['192.0.2.1', '::ffff:192.0.2.1', '::ffff:192.0.2.2', 'fe80::1%eth0'].map(networkOf),
    ['192.0.2.1', '192.0.2.1', '192.0.2.2', 'fe80::'],
  );
});

test('when mail is down the caller is told, and the earlier code still works', async (t) => {
  const code = await receiveCode();
  server.inbox.setDown(true);
  t.after(() => server.inbox.setDown(false));

  await assertRefused(ask(), 503, 'mail_unavailable');
  await ok(verify(code));
});

test('a sign-in lasts 90 days from its last use', async () => {
  const anna = await signIn(server);
  for (const days of [89, 89]) {
    server.advance(days * DAY);
    await ok(anna.get('/me'));
  }
  server.advance(90 * DAY);
  await assertRefused(anna.get('/me'), 401, 'signed_out');
});

test('signing out ends that sign-in and no other', async () => {
  const [phone, laptop] = [await signIn(server, { email }), await signIn(server, { email })];
  assert.equal((await phone.delete('/me/session')).status, 204);
  await assertRefused(phone.get('/me'), 401, 'signed_out');
  await ok(laptop.get('/me'));
});

test('a code that was guessed at counts against the limits, though its e-mail failed', async (t) => {
  t.mock.method(server.app.services.mail, 'send', async ({ text }) => {
    await verify(wrong(text.match(/\b\d{6}\b/)[0]));
    throw new Error('SMTP failed');
  });
  for (let asked = 0; asked < 5; asked += 1) await assertRefused(ask(), 503, 'mail_unavailable');

  await assertRefused(ask(), 429, 'too_many_requests');
});

test('codes sent while the clock was wrongly ahead lock nobody out', async () => {
  server.advance(30 * DAY);
  await times(5, () => ask());
  server.advance(-30 * DAY);

  await ok(verify(await receiveCode()));
});
