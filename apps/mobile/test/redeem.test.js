import { screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { PROFILE, refuse, unreachable } from './support/openApp';
import { holdUp, openScanner, pass } from './support/scanner';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const CODES = {
  franca: 'BATTIGIA:C:K7M4QXTOKEN',
  francaAgain: 'BATTIGIA:C:P2R9TWTOKEN',
  ugo: 'BATTIGIA:C:H5N8ZDTOKEN',
};

const preview = ({ body }) => ({
  tokenId: body.code.slice(11, 17),
  expiresAt: new Date(Date.now() + 30_000).toISOString(),
  balanceCents: 2000,
  cancellableCents: 0,
  ...(body.code === CODES.ugo
    ? { customerName: 'Ugo Berti', spotLabel: 'D5' }
    : { customerName: 'Franca Galli', spotLabel: 'B7' }),
});

const debit = ({ body: { amountCents } }) => ({ amountCents, balanceCents: 2000 - amountCents });
const INQUIRY = 'GET /establishments/maestrale/redeem-tokens/K7M4QX';

const button = (name) => screen.findByRole('button', { name });
const amount = () => screen.getByLabelText('Amount to redeem');
const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});

async function serveFranca(routes) {
  const till = await openScanner('redeem', {
    'POST /redeem/preview': preview,
    'POST /redeem': debit,
    ...routes,
  });
  await holdUp(CODES.franca);
  await till.user.press(await button('€5'));
  return till;
}

test('from scan to done takes two taps, and the next customer none', async () => {
  const { user, requests } = await serveFranca();
  await holdUp(CODES.ugo);
  await user.press(await button('Redeem €5.00'));

  expect(await screen.findByText('Credit left: €15.00')).toBeOnTheScreen();
  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(requests('POST /redeem')).toMatchObject([
    { body: { code: CODES.franca, amountCents: 500 } },
  ]);

  await holdUp(CODES.ugo);
  expect(screen.getByText('Ugo Berti')).toBeOnTheScreen();
  expect(amount()).toHaveDisplayValue('');
});

test('the amount of a code that ran out waits for that customer alone', async () => {
  const { user } = await serveFranca();
  await pass(35_000);
  expect(screen.getByText('The code has run out')).toBeOnTheScreen();

  await holdUp(CODES.ugo);
  expect(amount()).toHaveDisplayValue('');
  await user.press(await button('Cancel'));
  expect(await screen.findByText('€5.00 kept for the new code')).toBeOnTheScreen();

  await holdUp(CODES.francaAgain);
  expect(amount()).toHaveDisplayValue('5.00');
});

test('a balance that has dropped meanwhile is shown, and the code stays usable', async () => {
  const tooLow = refuse(422, 'balance_too_low', { balanceCents: 350 });
  const { user } = await serveFranca({
    'POST /redeem': jest.fn(debit).mockImplementationOnce(tooLow),
  });
  await user.press(await button('Redeem €5.00'));
  expect(await screen.findByText('That is more than the balance of €3.50.')).toBeOnTheScreen();

  await user.press(await button('All €3.50'));
  await user.press(await button('Redeem €3.50'));
  expect(await screen.findByText('Redeemed')).toBeOnTheScreen();
});

test('a debit that lands after it seemed lost turns into the receipt by itself', async () => {
  const inquiry = jest.fn(() => ({ used: false }));
  const { user, requests } = await serveFranca({ 'POST /redeem': unreachable, [INQUIRY]: inquiry });
  await user.press(await button('Redeem €5.00'));
  expect(await screen.findByText('Nothing was taken')).toBeOnTheScreen();

  inquiry.mockReturnValue({
    used: true,
    redeemedBy: PROFILE.id,
    amountCents: 500,
    balanceCents: 1500,
  });
  await pass(3000);
  expect(await screen.findByText('Credit left: €15.00')).toBeOnTheScreen();
  expect(requests('POST /redeem')).toHaveLength(1);
});

test('trying again after a lost debit repeats its key', async () => {
  const { user, requests } = await serveFranca({
    'POST /redeem': jest.fn(debit).mockImplementationOnce(unreachable),
    [INQUIRY]: () => ({ used: false }),
  });
  await user.press(await button('Redeem €5.00'));
  await screen.findByText('Nothing was taken');
  await user.press(await button('Redeem €5.00'));

  expect(await screen.findByText('Redeemed')).toBeOnTheScreen();
  const [first, second] = requests('POST /redeem').map(({ headers }) => headers['Idempotency-Key']);
  expect(first).toBeTruthy();
  expect(second).toBe(first);
});
