import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '@battigia/rules';
import { assertHas } from '../support/checks.js';
import { BOOKED, NEITHER, startFaultTable } from '../support/fault-table.js';

const log = [];
const { server, arm, hold } = await startFaultTable({
  logStream: { write: (line) => log.push(line) },
  settings: { LOG_LEVEL: 'debug' },
});
const { gateway } = server;

const visit = (url) => fetch(url, { redirect: 'manual' });

/** The calls that the gateway gets because of `act`, while the clock stands still. */
async function callsCausedBy(act) {
  const before = gateway.calls().length;
  await act();
  await server.settle();
  return gateway.calls().slice(before);
}

for (const fault of ['error', 'slow', 'late', 'doubled', 'reordered', 'early']) {
  test(`webhooks that are ${fault} end in one booking and one charge`, async () => {
    const sale = await hold();
    arm(`webhook ${fault}`, fault === 'reordered' ? 1 : Infinity);
    await sale.enterCard();
    assert.deepEqual(await sale.ending(), BOOKED);
  });
}

for (const fault of ['unsigned', 'wrongly_signed', 'unknown_payment']) {
  test(`a webhook that is ${fault} changes nothing`, async () => {
    const sale = await hold();
    arm(`webhook ${fault}`);

    assert.deepEqual(await callsCausedBy(sale.enterCard), ['create']);
    assertHas(await sale.state(), { booking: 'held', capturedCents: 0 });
    assert.deepEqual(await sale.ending(), BOOKED);
  });
}

for (const fault of ['doubled', 'unknown_type']) {
  test(`a webhook that is ${fault} is accepted, and is only one cue to ask`, async () => {
    const sale = await hold();
    arm('card challenge_abandoned');
    arm(`webhook ${fault}`);
    log.length = 0;

    assert.deepEqual(await callsCausedBy(sale.enterCard), ['create', 'retrieve']);
    const answers = log
      .map((line) => JSON.parse(line))
      .filter(({ req }) => req?.route === '/gateway/webhook');
    assert.deepEqual(new Set(answers.map(({ status }) => status)), new Set([204]));
    assert.deepEqual(await sale.ending(), NEITHER);
  });
}

test('a return that was edited to say "succeeded" confirms nothing', async () => {
  const sale = await hold();
  arm('card edited_return');
  const { nextUrl } = await sale.enterCard();

  assert.deepEqual(await callsCausedBy(() => visit(nextUrl)), ['retrieve']);
  assertHas(await sale.state(), { booking: 'held' });
  assert.deepEqual(await sale.ending(), NEITHER);
});

test('a true return confirms with no pay call, webhook or sweep', async () => {
  const sale = await hold();
  arm('webhook lost', Infinity);
  await visit((await sale.enterCard()).nextUrl);
  await server.settle();
  assert.deepEqual(await sale.state(), BOOKED);
});

test('no key, card page address or return query reaches the log', async () => {
  const sale = await hold();
  log.length = 0;
  for (const fault of [
    'create lost',
    'retrieve slow',
    'retrieve unreachable',
    'capture bad_gateway',
    'webhook wrongly_signed',
  ]) {
    arm(fault);
  }
  const url = await sale.cardPage();
  await sale.enterCard('4000000000003220');
  const { nextUrl } = await gateway.finishChallenge({ url, passed: true });
  // The last two are mistyped returns, which end in the handlers for errors and unknown paths.
  for (const path of ['/return/', '/return/x', '/retrun/']) {
    await visit(nextUrl.replace('/return/', path));
  }
  assert.deepEqual(await sale.ending(), BOOKED);
  arm('refund error');
  await sale.cancel();
  await server.pass(HOUR);

  const query = new URL(nextUrl).searchParams;
  const { GATEWAY_API_KEY, GATEWAY_WEBHOOK_KEY } = gateway.settings;
  const secrets = [
    GATEWAY_API_KEY,
    GATEWAY_WEBHOOK_KEY,
    query.get('payment_id'),
    query.get('signature'),
  ];
  assert.match(log.join(''), /The card gateway failed/);
  assert.deepEqual(
    log.filter((line) => secrets.some((secret) => line.includes(secret))),
    [],
  );
});

// An establishment's name, and what the card page makes of it.
const NAMES = [
  ['<b>x</b>', 'b x b'],
  ['A; B -- C', 'A B - C'],
  [`L'Onda "Blu"`, 'L’Onda Blu'],
  ['Sole & Mare', 'Sole &amp; Mare'],
  ['Lido 🏖️ Più', 'Lido Più'],
  [';--;', '-'],
  ['?!', 'battigia'],
  ['alert(1) onload=x javascript:y %3C', 'alert 1 onload x javascript y 3C'],
  ["Sole' or 1=1", 'Sole’ or 1 1'],
  ['Lido Union Select', 'Lido Union·Select'],
  ['drop; table, insert 🌊 into', 'drop·table, insert·into'],
];

for (const [name, shown] of NAMES) {
  test(`a beach named ${name} can be paid`, async () => {
    const sale = await hold({ name });
    const page = await (await visit(await sale.cardPage())).text();
    assert.equal(page.match(/<title>Card payment · (.*)<\/title>/)[1], shown);

    await sale.enterCard();
    assertHas(await sale.pay(), { status: 200 });
  });
}
