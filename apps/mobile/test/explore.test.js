import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openApp, pageOf, unreachable } from './support/openApp';

const SEARCH = 'GET /establishments';

const beach = (name, facts) => ({
  id: name,
  name,
  town: 'Viareggio',
  photos: [],
  seasonStart: '2027-05-15',
  seasonEnd: '2027-09-20',
  priceFromCents: 1800,
  freeSpots: 42,
  ...facts,
});

const explore = (search) => openApp({ routes: { [SEARCH]: search } });
const button = (name) => screen.findByRole('button', { name });

test('cards give the price and what is free, or why nothing is', async () => {
  await explore(() =>
    pageOf([
      beach('Ponentino', { photos: ['https://api.battigia.test/photos/1'] }),
      beach('Tamerici', { freeSpots: 3, priceFromCents: 2550 }),
      beach('Pieno', { freeSpots: 0 }),
      beach('Tardivo', { freeSpots: 0, seasonStart: '2027-08-01' }),
      beach('Privato', { freeSpots: 0, priceFromCents: null }),
    ]),
  );

  expect(await button(/Ponentino/)).toHaveTextContent(/42 free.*€18/);
  expect(await button(/Tamerici/)).toHaveTextContent(/3 left.*€25\.50/);
  expect(await button(/Pieno/)).toHaveTextContent(/Nothing free today/);
  expect(await button(/Tardivo/)).toHaveTextContent(/Opens 1 August/);
  expect(await button(/Privato/)).toHaveTextContent(/Not sold online$/);
});

test('typing searches once, and the last results stay until the answer comes', async () => {
  const { user, requests } = await explore(({ params }) =>
    params.q ? new Promise(() => {}) : pageOf([beach('Ponentino')]),
  );
  await button(/Ponentino/);
  await user.type(screen.getByLabelText('Beach or town'), 'rimini');

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.getByText('Ponentino')).toBeOnTheScreen();
  expect(requests(SEARCH).map(({ params }) => [params.q, params.date])).toEqual([
    [undefined, '2027-07-13'],
    ['rimini', '2027-07-13'],
  ]);
});

test('the system’s picker sets the date by the phone’s own calendar', async () => {
  const { user, requests } = await explore(() => pageOf([beach('Ponentino')]));
  await user.press(await button('Free spots today'));
  await user.press(await button(/Pick a date/));

  const picker = screen.UNSAFE_getByType('SystemDatePicker');
  expect(picker.props.minimumDate).toEqual(new Date(2027, 6, 13, 12));
  fireEvent(picker, 'valueChange', {}, new Date(2027, 7, 15, 0, 30));
  if (Platform.OS === 'ios') await user.press(await button('Done'));

  expect(await button('Free spots on Sun 15 Aug')).toBeOnTheScreen();
  expect(requests(SEARCH).at(-1).params.date).toBe('2027-08-15');
});

test('a next page that fails keeps the list and waits for Retry', async () => {
  const search = jest.fn(() => pageOf([beach('Tamerici')]));
  search.mockReturnValueOnce(pageOf([beach('Ponentino')], { nextCursor: 'next' }));
  search.mockImplementationOnce(unreachable);
  const { user, requests } = await explore(search);

  fireEvent(await button(/Ponentino/), 'endReached');
  await user.press(await button('Retry'));

  expect(await button(/Tamerici/)).toBeOnTheScreen();
  expect(await button(/Ponentino/)).toBeOnTheScreen();
  expect(requests(SEARCH).map(({ params }) => params.cursor)).toEqual([null, 'next', 'next']);
});

test('pulling down refreshes, and a failed refresh keeps the list', async () => {
  const search = jest.fn(() => pageOf([beach('Ponentino')]));
  await explore(search);
  const pullDown = () => fireEvent(screen.UNSAFE_getByType('RCTRefreshControl'), 'refresh');
  await screen.findByText('42 free');

  search.mockReturnValueOnce(pageOf([beach('Ponentino', { freeSpots: 41 })]));
  pullDown();
  expect(await screen.findByText('41 free')).toBeOnTheScreen();

  search.mockImplementationOnce(unreachable);
  pullDown();
  expect(await screen.findByText(/can’t reach Battigia/)).toBeOnTheScreen();
  expect(screen.getByText('41 free')).toBeOnTheScreen();
});
