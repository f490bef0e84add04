import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { test } from 'node:test';
import { MINUTE, after } from '@battigia/rules';
import { PAYING_CARD, caller, checkOut, dayFromNow, ok, openBeach, signIn } from '../scenario.js';
import { startTestStack } from './stack-setup.js';

const APP_URL = 'http://localhost:8081';

const stack = await startTestStack({ settings: { APP_URL } });
const desk = caller({ apiUrl: stack.deskUrl });
const visitor = caller(stack);
const beach = await openBeach(stack);

const openCardPage = async (label) =>
  checkOut(await signIn(stack), beach.spot(label), dayFromNow(stack, 3));

test('the inbox lists the mail of one address, newest first', async () => {
  for (const email of ['ada@battigia.test', 'ugo@battigia.test', 'ada@battigia.test']) {
    await ok(visitor.post('/auth/code', { email }));
  }
  const messages = await ok(desk.get('/mail?to=Ada@battigia.test'));

  assert.deepEqual(
    messages.map(({ to }) => to),
    ['ada@battigia.test', 'ada@battigia.test'],
  );
  const [code] = messages[0].text.match(/\d{6}/);
  await ok(visitor.post('/auth/verify', { email: 'ada@battigia.test', code }));
});

test('a preview is sandboxed and shows inline pictures, and attachments download', async () => {
  await stack.app.services.mail.send({
    to: 'pia@battigia.test',
    html: '<img src="cid:pass">',
    attachments: [
      { filename: 'pass.png', cid: 'pass', content: 'picture' },
      { filename: 'note.txt', content: 'See you at nine' },
    ],
  });
  const [{ id, attachments }] = await ok(desk.get('/mail?to=pia@battigia.test'));
  const preview = await desk.get(`/mail/${id}/preview`);

  assert.match(preview.headers.get('content-security-policy'), /^sandbox .*default-src 'none'/);
  assert.ok(preview.body.includes(`src="data:image/png;base64,${btoa('picture')}"`));
  assert.equal(await ok(desk.get(attachments[1].url)), 'See you at nine');
});

test('a login opens the app signed in, however often it is asked for', async () => {
  const asks = Array.from({ length: 7 }, () => ok(desk.post('/logins', { role: 'operator' })));
  const { token, url } = (await Promise.all(asks)).at(-1);
  const { email, isOperator } = await ok(caller(stack, token).get('/me'));

  assert.equal(url, `${APP_URL}/#token=${token}`);
  assert.deepEqual([email, isOperator], ['operator@battigia.test', true]);
});

test('a card entered at the desk pays the establishment’s payout account', async () => {
  const { url, pay } = await openCardPage('A1');
  await ok(desk.post('/gateway/card', { url, number: PAYING_CARD }));
  assert.deepEqual(await ok(pay()), { status: 'confirmed' });

  const [{ payoutAccount, status, capturedCents }] = await ok(desk.get('/gateway/payments'));
  assert.deepEqual(
    [payoutAccount, status, capturedCents],
    [beach.payoutAccount, 'succeeded', 2500],
  );
  assert.deepEqual((await ok(desk.get('/overview'))).payouts, [
    {
      payoutAccount,
      establishmentName: beach.name,
      capturedCents: 2500,
      refundedCents: 0,
      balanceCents: 2500,
      sinceStartCents: 2500,
    },
  ]);
});

test('a fault strikes as often as it was told to', async () => {
  const askGateway = async () => {
    const headers = { 'api-key': stack.config.gatewayApiKey };
    return (await fetch(`${stack.gateway.url}/payments/pay_unknown`, { headers })).status;
  };
  await stack.gateway.idle();
  await stack.app.jobs.drain();
  await ok(desk.post('/gateway/faults', { operation: 'retrieve', fault: 'error', times: 2 }));

  assert.deepEqual([await askGateway(), await askGateway(), await askGateway()], [500, 500, 404]);
});

test('moving the clock ten minutes on ends a hold', async () => {
  const { pay } = await openCardPage('A2');
  await ok(desk.post('/clock', { now: after(stack.clock.now(), 10 * MINUTE) }));

  assert.equal((await pay()).body.code, 'hold_expired');
});

test('the clock takes an offset, and reads a time without one as Italian time', async () => {
  for (const now of ['2031-07-13T10:00', '2031-07-13T03:00:00-05:00']) {
    assert.match((await ok(desk.post('/clock', { now }))).now, /^2031-07-13T08:00/);
  }
});

test('bad input is refused with the name of the field', async () => {
  const mistakes = [
    ['/clock', { now: 'tomorrow' }, 'now'],
    ['/clock', { now: '2031-02-30T10:00:00Z' }, 'now'],
    ['/logins', { role: 'lifeguard' }, 'role'],
    ['/gateway/card', { url: 'nowhere', number: PAYING_CARD }, 'url'],
    ['/gateway/card', { url: stack.gateway.url, number: 'mine' }, 'number'],
    ['/gateway/faults', { operation: 'swim', fault: 'slow' }, 'operation'],
    ['/gateway/faults', { operation: 'capture', fault: 'sunburn' }, 'fault'],
    ['/gateway/faults', { operation: 'capture', fault: 'slow', times: 0 }, 'times'],
  ];
  for (const [path, mistake, field] of mistakes) {
    const { status, body } = await desk.post(path, mistake);
    assert.deepEqual([status, body.code], [400, 'bad_request']);
    assert.ok(body.message.startsWith(`body/${field} `), body.message);
  }
});

test('no web page but its own and the dev app may call it', async () => {
  const signInFrom = (origin) => desk.post('/logins', { role: 'manager' }, { origin });

  assert.equal((await signInFrom(APP_URL)).headers.get('access-control-allow-origin'), APP_URL);
  assert.equal((await signInFrom(stack.deskUrl)).status, 200);
  for (const origin of ['http://localhost:9999', 'https://elsewhere.test', 'null']) {
    assert.equal((await signInFrom(origin)).status, 403);
  }

  const underOtherName = get(`${stack.deskUrl}/mail`, { headers: { host: 'elsewhere.test' } });
  const [response] = await once(underOtherName, 'response');
  assert.equal(response.resume().statusCode, 403);
});
