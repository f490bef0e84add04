import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '@battigia/rules';
import { translator } from '../../src/locales/index.js';

function blanksOf(texts) {
  if (typeof texts === 'string') return new Set(texts.match(/{{\w+}}/g));
  return Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, blanksOf(text)]));
}

test('every language has the same texts, with the same blanks to fill', () => {
  const [english, ...others] = LANGUAGES.map((language) =>
    blanksOf(translator(language)('mail', { returnObjects: true })),
  );
  assert.deepEqual(english.spot, new Set(['{{label}}']));
  for (const other of others) assert.deepEqual(other, english);
});
