import assert from 'node:assert/strict';
import { test } from 'node:test';
import { caller, ok, signIn } from '@battigia/dev/scenario.js';
import { MINUTE } from '@battigia/rules';
import { mobileNumberField } from '../../src/modules/accounts/phone.js';
import { assertHas, assertRefused, countStatuses, times } from '../support/checks.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
const visitor = caller(server);

const textsTo = (phone) => server.inbox.list(`${phone.slice(1)}@sms.battigia.test`);

async function textedCode(phone) {
  await server.settle();
  return textsTo(phone)[0]?.text.match(/\d{6}/)[0];
}

async function link(account, phone) {
  await ok(account.post('/me/phone/code', { phone }));
  return ok(account.put('/me/phone', { phone, code: await textedCode(phone) }));
}

test('a mobile number is accepted as people type it', () => {
  for (const typed of [
    '347 123 4567',
    '+39 347-1234567',
    '0039 347.123.45.67',
    '347/1234567',
    '(+39) 3471234567',
  ]) {
    assert.equal(mobileNumberField.parse(typed), '+393471234567');
  }
  assert.equal(
    mobileNumberField.safeParse('0584 962233').error.issues[0].message,
    'must be a mobile number',
  );
});

test('a verified number receives sign-in codes for its account', async () => {
  const [anna, phone] = [await signIn(server), '+393471234567'];
  assertHas(await link(anna, phone), { phone });

  await ok(visitor.post('/auth/code', { phone }));
  const { profile } = await ok(
    visitor.post('/auth/verify', { phone, code: await textedCode(phone) }),
  );
  assert.equal(profile.id, anna.id);
});

test('an unknown number gets the same reply and no text', async () => {
  assert.equal((await visitor.post('/auth/code', { phone: '+393470000001' })).status, 204);
  assert.equal(await textedCode('+393470000001'), undefined);
});

test('a code adds only the number that it was sent to', async () => {
  const anna = await signIn(server);
  await ok(anna.post('/me/phone/code', { phone: '+393470000002' }));
  const code = await textedCode('+393470000002');
  await assertRefused(anna.put('/me/phone', { phone: '+393470000003', code }), 422, 'code_invalid');
});

test('a number moves to whoever verified it last', async () => {
  const [anna, bruno] = [await signIn(server), await signIn(server)];
  for (const account of [anna, bruno]) await link(account, '+393470000004');
  assertHas(await ok(anna.get('/me')), { phone: null });
});

test('a number gets 5 texts in 15 minutes and 20 in a day, however many accounts ask', async () => {
  const phone = '+393470000005';
  const askAsNewcomer = async () => (await signIn(server)).post('/me/phone/code', { phone });
  for (let quarter = 0; quarter < 4; quarter += 1) {
    assert.deepEqual(countStatuses(await times(7, askAsNewcomer)), { 204: 5, 429: 2 });
    server.advance(15 * MINUTE);
  }

  await assertRefused(askAsNewcomer(), 429, 'too_many_requests');
  await assertRefused(visitor.post('/auth/code', { phone }), 429, 'too_many_requests');
  assert.equal(textsTo(phone).length, 20);
});

test('an account sends 5 texts in 15 minutes, however many numbers it names', async () => {
  const anna = await signIn(server);
  const replies = await times(7, (nth) =>
    anna.post('/me/phone/code', { phone: `+39347000001${nth}` }),
  );
  assert.deepEqual(countStatuses(replies), { 204: 5, 429: 2 });
});

test('the public settings hold no secret', async () => {
  const { appUrl, officeUrl } = server.config;
  assert.deepEqual(await ok(visitor.get('/auth/options')), { smsSignIn: true, appUrl, officeUrl });
});
