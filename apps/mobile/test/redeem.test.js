import { SECOND } from '@battigia/rules';
import { screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { asUsual, refuse, unreachable } from './support/openApp';
import { holdUp, openScanner, pass } from './support/scanner';

const button = (name) => screen.findByRole('button', { name });
const amount = () => screen.getByLabelText('Amount to redeem');
const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});

function subscriber(server, displayName, spotLabel) {
  const caller = server.signIn({ displayName });
  const subscriptionId = server.earnCredit(caller, spotLabel);
  return {
    newCode: () => caller('POST /redeem-tokens', { subscriptionId }).qr,
    balance: () => caller(`GET /credit/${subscriptionId}`).balanceCents,
  };
}

/** Franca has €20 and Ugo €10. Her code has been scanned, and €5 chosen. */
async function serveFranca(routes) {
  const till = await openScanner('redeem', routes);
  const franca = subscriber(till.server, 'Franca Galli', 'B7');
  const ugo = subscriber(till.server, 'Ugo Berti', 'D5');
  const code = franca.newCode();
  await holdUp(code);
  await till.user.press(await button('€5'));
  return { ...till, franca, ugo, code };
}

test('from scan to done takes two taps, and the next customer none', async () => {
  const { user, franca, ugo } = await serveFranca();
  const ugosCode = ugo.newCode();
  await holdUp(ugosCode);
  await user.press(await button('Redeem €5.00'));

  expect(await screen.findByText('Credit left: €15.00')).toBeOnTheScreen();
  expect(vibrate).toHaveBeenCalledTimes(1);
  expect([franca.balance(), ugo.balance()]).toEqual([1500, 1000]);

  await holdUp(ugosCode);
  expect(screen.getByText('Ugo Berti')).toBeOnTheScreen();
  expect(amount()).toHaveDisplayValue('');
});

test('a code that another till has used meanwhile takes nothing more', async () => {
  const { user, server, franca, code } = await serveFranca();
  const colleague = server.signIn({ role: 'staff' });
  colleague('POST /redeem', { establishmentId: 'ponentino', code, amountCents: 200 });
  await user.press(await button('Redeem €5.00'));

  expect(await screen.findByText('Code not valid here')).toBeOnTheScreen();
  expect(franca.balance()).toBe(1800);
});

test('the amount of a code that ran out waits for that customer alone', async () => {
  const { user, franca, ugo } = await serveFranca();
  jest.setSystemTime(Date.now() + 115 * SECOND);
  await pass(10 * SECOND);
  expect(screen.getByText('The code has run out')).toBeOnTheScreen();

  await holdUp(ugo.newCode());
  expect(amount()).toHaveDisplayValue('');
  await user.press(await button('Cancel'));
  expect(await screen.findByText('€5.00 kept for the new code')).toBeOnTheScreen();

  await holdUp(franca.newCode());
  expect(amount()).toHaveDisplayValue('5.00');
});

test('a balance that has dropped meanwhile is shown, and the code stays usable', async () => {
  const tooLow = refuse(422, 'balance_too_low', { balanceCents: 350 });
  const { user } = await serveFranca({
    'POST /redeem': jest.fn(asUsual).mockImplementationOnce(tooLow),
  });
  await user.press(await button('Redeem €5.00'));
  expect(await screen.findByText('That is more than the balance of €3.50.')).toBeOnTheScreen();

  await user.press(await button('All €3.50'));
  await user.press(await button('Redeem €3.50'));
  expect(await screen.findByText('Redeemed')).toBeOnTheScreen();
});

test('a debit that lands after it seemed lost turns into the receipt by itself', async () => {
  const { user, server, requests } = await serveFranca({ 'POST /redeem': unreachable });
  await user.press(await button('Redeem €5.00'));
  expect(await screen.findByText('Nothing was taken')).toBeOnTheScreen();

  server.me('POST /redeem', requests('POST /redeem')[0].body);
  await pass(3000);
  expect(await screen.findByText('Credit left: €15.00')).toBeOnTheScreen();
  expect(requests('POST /redeem')).toHaveLength(1);
});

test('trying again after a lost debit repeats its key', async () => {
  const { user, requests } = await serveFranca({
    'POST /redeem': jest.fn(asUsual).mockImplementationOnce(unreachable),
  });
  await user.press(await button('Redeem €5.00'));
  await screen.findByText('Nothing was taken');
  await user.press(await button('Redeem €5.00'));

  expect(await screen.findByText('Redeemed')).toBeOnTheScreen();
  const [first, second] = requests('POST /redeem').map(({ headers }) => headers['Idempotency-Key']);
  expect(first).toBeTruthy();
  expect(second).toBe(first);
});
