import { book, checkOut, dayFromNow, ok, openBeach, sellAtDesk } from '@battigia/dev/scenario.js';
import { DAY, MINUTE } from '@battigia/rules';
import { longDate, qrCode, skipAhead, text } from '../support/booking.js';
import {
  expect,
  expectVerdict,
  loseNextAnswer,
  requestsTo,
  test,
  typeCode,
} from '../support/scanner.js';
import { button, heading } from '../support/steps.js';

const bookToday = (stack, traveller, beach, ...labels) =>
  book(stack, traveller, labels.map(beach.spot), dayFromNow(stack, 0));

async function statusesOf(traveller, order) {
  const { bookings } = await ok(traveller.get(`/orders/${order.id}`));
  return bookings.map((booking) => booking.status);
}

test('the gate scans the traveller’s own pass, which turns to checked in', async ({
  stack,
  beach,
  traveller,
  camera,
  openDevice,
  openScanner,
}) => {
  const order = await bookToday(stack, traveller, beach, 'A3');
  const phone = await openDevice(traveller);
  const fetched = [];
  phone.context().on('request', (request) => fetched.push(request.url()));
  await phone.goto(`bookings/${order.id}`);
  const gate = await openScanner('check-in');

  await camera.pointAt(qrCode(phone));
  await expectVerdict(gate, /Checked inA3Anna Rossi/);
  await expect(text(phone, 'Checked in')).toBeVisible();
  expect(fetched.join(), 'a traveller never loads the decoder').not.toContain('.wasm');
});

test('each refusal has its own words, and the next scan works with no tap', async ({
  stack,
  beach,
  traveller,
  subscription,
  camera,
  openScanner,
}) => {
  const [yesterdays] = (await bookToday(stack, traveller, beach, 'A1')).bookings;
  skipAhead(stack, DAY);
  const [good] = (await bookToday(stack, traveller, beach, 'A2')).bookings;
  const [foreign] = (await bookToday(stack, traveller, await openBeach(stack), 'A1')).bookings;
  const [cancelled] = (await book(stack, traveller, beach.spot('A3'), dayFromNow(stack, 5)))
    .bookings;
  await ok(traveller.post(`/bookings/${cancelled.id}/cancel`));
  const [unpaid] = (await checkOut(traveller, beach.spot('A4'), dayFromNow(stack, 0))).bookings;
  const gate = await openScanner('check-in');

  const scans = [
    [(await subscription.newCode()).qr, 'This is a credit code'],
    [foreign.qr, 'Code not valid here'],
    [cancelled.qr, 'Cancelled', 'Spot A3'],
    ['https://example.com/menu', 'Code not valid here'],
    [unpaid.qr, 'Not paid', 'Spot A4'],
    [yesterdays.qr, 'Another day', longDate(yesterdays.date)],
    [good.qr, /Checked inA2/],
  ];
  for (const [code, ...words] of scans) {
    await camera.pointAtCode(code);
    await expectVerdict(gate, ...words);
  }
  await button(gate, 'Read this code again').click();
  await expectVerdict(gate, 'Already checked in', /today at 10:0\d/);
});

test('a family comes in with one more tap, and after Undo the code in view stays unread', async ({
  stack,
  beach,
  traveller,
  camera,
  openScanner,
}) => {
  const order = await bookToday(stack, traveller, beach, 'A1', 'A2', 'A3');
  const gate = await openScanner('check-in');
  const checkIns = requestsTo(gate, '/check-ins');
  await camera.pointAtCode(order.bookings[0].qr);
  await button(gate, 'Check in A2, A3 too').click();
  await expectVerdict(gate, 'A1, A2, A3');
  expect(await statusesOf(traveller, order)).toEqual(Array(3).fill('checked_in'));

  await button(gate, 'Undo check-in').click();
  await expectVerdict(gate, 'Check-in undone');
  await expect(button(gate, 'Read this code again')).toBeVisible();
  expect(await statusesOf(traveller, order)).toEqual(Array(3).fill('confirmed'));
  expect(checkIns).toHaveLength(1);
});

test('a lost answer does not make a repeat of a guest, who still has to pay', async ({
  stack,
  beach,
  openScanner,
}) => {
  const dates = [dayFromNow(stack, 0), dayFromNow(stack, 1)];
  const sale = await ok(sellAtDesk(beach, beach.spot('C2'), dates, { paidWith: 'later' }));
  const gate = await openScanner('check-in');
  await loseNextAnswer(gate, '/check-ins');
  await typeCode(gate, sale.bookings[0].shortCode);
  await expectVerdict(gate, 'No answer');

  await button(gate, 'Retry').click();
  await expectVerdict(gate, /Checked inC2Luca Neri/);
  await expect(text(gate, '€60.00 to pay')).toBeVisible();
  await button(gate, 'Take cash').click();
  await button(gate, 'Yes, it’s paid').click();
  await expect(text(gate, '€60.00 to pay')).toBeHidden();
  const sheet = await ok(beach.owner.get(`/establishments/${beach.id}/orders/${sale.orderId}`));
  expect(sheet).toMatchObject({ paidWith: 'cash', dueCents: 0 });
});

test('with the camera denied a code is typed, and a credit code leads straight to redeem', async ({
  subscription,
  resell,
  openScanner,
}) => {
  await resell();
  const gate = await openScanner('check-in', { permissions: [] });
  await expect(heading(gate, 'The camera is off')).toBeVisible();

  await typeCode(gate, 'abc');
  await expect(gate.getByRole('alert')).toContainText('A code has 6 letters and digits');
  await gate.getByLabel('Short code').fill((await subscription.newCode()).shortCode.toLowerCase());
  await button(gate, 'Check in').click();
  await button(gate, 'Redeem this credit').click();
  await expect(heading(gate, 'Franca Galli')).toBeVisible();
});

test('the scanner says why it stops: offline, and after 30 wrong codes', async ({
  stack,
  beach,
  traveller,
  camera,
  openScanner,
}) => {
  const [booking] = (await bookToday(stack, traveller, beach, 'A1')).bookings;
  const gate = await openScanner('check-in');
  await expect(text(gate, 'Point at the guest’s QR code')).toBeVisible();
  await gate.context().setOffline(true);
  await expect(heading(gate, 'You’re offline')).toBeVisible();
  await expect(button(gate, 'Type the code')).toBeDisabled();

  const guess = () => beach.owner.post('/check-ins', { establishmentId: beach.id, code: 'ZZZZZZ' });
  await Promise.all(Array.from({ length: 30 }, guess));
  await camera.pointAtCode(booking.qr);
  await gate.context().setOffline(false);
  await expectVerdict(gate, 'Scanning is paused', 'wait a minute');

  skipAhead(stack, MINUTE);
  await button(gate, 'Next guest').click();
  await button(gate, 'Read this code again').click();
  await expectVerdict(gate, /Checked inA1/);
});
