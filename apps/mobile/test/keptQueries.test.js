import { queryKeys } from '@battigia/api';
import { DAY } from '@battigia/rules';
import { isKept, packQueries } from '../src/session/keptQueries';

const query = (queryKey, { age = 0, ...state } = {}) => ({
  queryKey,
  state: { data: {}, dataUpdatedAt: Date.now() - age, ...state },
});

test.each([
  ['a pass bought months ago', queryKeys.order('o'), { age: 200 * DAY }, true],
  ['favourites', queryKeys.favourites, {}, true],
  ['a day whose refresh failed', queryKeys.day('b', 'd'), { error: { code: 'timeout' } }, true],
  ['a day that is now refused', queryKeys.day('b', 'd'), { error: { code: 'not_found' } }, false],
  ['last month’s guests', queryKeys.day('b', 'd'), { age: 30 * DAY }, false],
  ['a hold', queryKeys.order('o'), { data: { status: 'held' } }, false],
  ['a card page’s address', queryKeys.cardPage('o'), {}, false],
  ['a credit code', queryKeys.lastCreditCode('s'), {}, false],
  ['a credit code’s fate', queryKeys.redeemToken('s', 't'), {}, false],
])('whether the device keeps %s', (_, key, state, expected) => {
  expect(isKept(query(key, state))).toBe(expected);
});

test('when there is no room for all, the oldest plans go and an older pass stays', () => {
  const data = 'x'.repeat(200_000);
  const plans = Array.from({ length: 20 }, (_, age) =>
    query(queryKeys.plan('b', age), { data, age }),
  );
  const packed = packQueries([...plans, query(queryKeys.order('pass'), { age: DAY })]);

  expect(packed.map(({ queryKey }) => queryKey.at(-1))).toEqual(['pass', 0, 1, 2, 3, 4, 5, 6]);
});
