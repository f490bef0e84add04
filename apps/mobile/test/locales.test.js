import * as en from '../src/locales/en';
import * as italian from '../src/locales/it';

const keysOf = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? prefix + key : keysOf(text, `${prefix}${key}.`),
  );

test('every text exists in both languages', () => {
  expect(keysOf(italian).sort()).toEqual(keysOf(en).sort());
});
