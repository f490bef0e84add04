import { hire, ok, openBeach, subscribe } from '@battigia/dev/scenario.js';
import { REDEEM_TOKEN_DURATION } from '@battigia/rules';
import { qrCode, skipAhead, text } from '../support/booking.js';
import {
  expect,
  expectVerdict,
  loseNextAnswer,
  requestsTo,
  test,
  typeCode,
} from '../support/scanner.js';
import { button, heading } from '../support/steps.js';

const amount = (till) => till.getByLabel('Amount to redeem');
const choose = (till, price) => till.getByRole('button', { name: price, exact: true }).click();
const balanceOf = async (subscription) => (await subscription.credit()).balanceCents;

async function showQr(page, subscription) {
  await page.goto(`subscriptions/${subscription.id}/credit`);
  await button(page, 'Show QR').click();
}

async function tillWithCustomer(openScanner, subscription) {
  const till = await openScanner('redeem');
  const code = await subscription.newCode();
  await typeCode(till, code.shortCode);
  await expect(heading(till, 'Franca Galli')).toBeVisible();
  return { till, code };
}

// Franca Galli starts with €15.00.
test.beforeEach(({ resell }) => resell());

test('Acceptance check 9: redeem credit', async ({
  page,
  stack,
  subscription,
  camera,
  openScanner,
}) => {
  const till = await openScanner('redeem');
  const origins = new Set();
  till.on('request', (request) => origins.add(new URL(request.url()).origin));
  await till.goto('manage');
  await button(till, 'Redeem credit').click();
  await showQr(page, subscription);
  await camera.pointAt(qrCode(page));

  await expect(heading(till, 'Franca Galli')).toBeVisible();
  await expect(text(till, 'Spot B7')).toBeVisible();
  await expect(text(till, '€15.00')).toBeVisible();
  await expect(till.getByText(/^€15\.00 of the balance .* can still be cancelled/)).toBeVisible();
  await choose(till, '€10');
  await expect(till.getByLabel('Left afterwards: €5.00')).toBeVisible();
  await button(till, 'Redeem €10.00').click();

  await expectVerdict(till, 'Redeemed', '€10.00', 'Credit left: €5.00');
  await expect(heading(page, 'Paid with credit')).toBeVisible();
  await expect(text(page, 'Spent at the beach')).toBeVisible();
  const { balanceCents, entries } = await subscription.credit();
  expect(balanceCents).toBe(500);
  expect(entries[0]).toMatchObject({ kind: 'spent', amountCents: 1000 });
  expect([...origins], 'the decoder comes from our own server').toEqual([stack.apiUrl]);
});

test('Acceptance check 10: rejected redemption', async ({
  page,
  subscription,
  camera,
  openScanner,
}) => {
  const till = await openScanner('redeem');
  const debits = requestsTo(till, '/redeem');
  await showQr(page, subscription);
  await camera.pointAt(qrCode(page));
  await choose(till, '€10');
  await button(till, 'Redeem €10.00').click();
  await button(till, 'Next customer').click();

  await button(till, 'Read this code again').click();
  await expectVerdict(till, 'Code not valid here');

  await button(page, 'Done').click();
  await button(page, 'Show QR').click();
  await camera.pointAt(qrCode(page));
  await amount(till).fill('20');
  await button(till, 'Redeem').click();
  await expect(till.getByRole('alert')).toHaveText('That is more than the balance of €5.00.');
  expect(debits).toHaveLength(1);
  expect(await balanceOf(subscription)).toBe(500);
});

test('expired, foreign, unknown and strangers’ codes are refused, and the next scan works', async ({
  stack,
  subscriber,
  subscription,
  camera,
  openScanner,
}) => {
  const expired = await subscription.newCode();
  skipAhead(stack, REDEEM_TOKEN_DURATION);
  const foreign = await (await subscribe(subscriber, await openBeach(stack), 'A1')).newCode();
  const till = await openScanner('redeem');
  const previews = requestsTo(till, '/redeem/preview');

  for (const code of [expired.shortCode, foreign.shortCode, 'zzz zzz']) {
    await typeCode(till, code);
    await expectVerdict(till, 'Code not valid here');
    await button(till, 'Next customer').click();
  }
  await camera.pointAtCode('WIFI:S:Bagno;T:WPA;P:a secret;;');
  await expectVerdict(till, 'Code not valid here');
  expect(previews).toHaveLength(3);

  await camera.pointAtCode((await subscription.newCode()).qr);
  await expect(heading(till, 'Franca Galli')).toBeVisible();
});

test('each bad amount has its own message, and 7,45 is 745 cents', async ({
  subscription,
  openScanner,
}) => {
  const { till } = await tillWithCustomer(openScanner, subscription);
  const debits = requestsTo(till, '/redeem');
  const problems = [
    ['', /Type an amount/],
    ['0', /more than zero/],
    ['-3', /negative/],
    ['1.250', /Thousands or cents/],
    ['ten', /isn’t an amount/],
    ['15,01', /more than the balance of €15\.00/],
  ];
  for (const [typed, message] of problems) {
    await amount(till).fill(typed);
    await button(till, 'Redeem').click();
    await expect(till.getByRole('alert')).toHaveText(message);
  }
  expect(debits).toEqual([]);

  await amount(till).fill('7,45');
  await button(till, 'Redeem €7.45').click();
  await expectVerdict(till, 'Redeemed', '€7.45');
  expect(await balanceOf(subscription)).toBe(755);
});

test('a code that runs out keeps the amount for that customer’s new one', async ({
  stack,
  subscription,
  camera,
  openScanner,
}) => {
  const { till } = await tillWithCustomer(openScanner, subscription);
  await amount(till).fill('7,45');
  await subscription.newCode();
  await button(till, 'Redeem €7.45').click();
  await expectVerdict(till, 'Code not valid here', 'the amount is kept');

  await camera.pointAtCode((await subscription.newCode()).qr);
  await expect(amount(till)).toHaveValue('7,45');
  skipAhead(stack, REDEEM_TOKEN_DURATION);
  await till.clock.setSystemTime(Date.now() + REDEEM_TOKEN_DURATION);
  await expect(text(till, 'The code has run out')).toBeVisible();

  await camera.pointAtCode((await subscription.newCode()).qr);
  await button(till, 'Redeem €7.45').click();
  await expectVerdict(till, 'Redeemed');
  expect(await balanceOf(subscription)).toBe(755);
});

test('a debit whose answer is lost is found by reading, and is not sent again', async ({
  subscription,
  openScanner,
}) => {
  const { till } = await tillWithCustomer(openScanner, subscription);
  const debits = requestsTo(till, '/redeem');
  await loseNextAnswer(till, '/redeem');
  await till.route('**/redeem-tokens/*', (route) => route.abort());
  await choose(till, '€10');
  await button(till, 'Redeem €10.00').click();
  await expectVerdict(till, 'Checking what happened');
  await expect(text(till, 'Still no answer')).toBeVisible();

  await till.unroute('**/redeem-tokens/*');
  await expectVerdict(till, 'Redeemed', '€10.00', 'Credit left: €5.00');
  expect(debits).toHaveLength(1);
  expect(await balanceOf(subscription)).toBe(500);
});

test('a debit that never arrived is not mistaken for a colleague’s', async ({
  stack,
  beach,
  subscription,
  openScanner,
}) => {
  const { till, code } = await tillWithCustomer(openScanner, subscription);
  await till.route('**/redeem', (route) => route.abort());
  await choose(till, '€10');
  await button(till, 'Redeem €10.00').click();
  await expect(till.getByRole('alert')).toContainText('Nothing was taken');

  const colleague = await hire(stack, beach, 'staff');
  await ok(
    colleague.post('/redeem', { establishmentId: beach.id, code: code.qr, amountCents: 1000 }),
  );
  await expectVerdict(till, 'Code not valid here', 'Nothing was taken here');
});
