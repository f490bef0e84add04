import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { creditFor, formatMoney, qrText, readAmount, readCode } from '../src/index.js';

const seeded = { seed: 815, numRuns: 1000 };
const anyAmount = fc.integer({ min: 1, max: 200_000_000 });

test('amounts are read as people type them', () => {
  const typed = {
    10: 1000,
    '10,5': 1050,
    '10.50': 1050,
    '€ 10': 1000,
    '7,45 €': 745,
    ',5': 50,
    '3 euro': 300,
  };
  for (const [text, cents] of Object.entries(typed)) assert.deepEqual(readAmount(text), { cents });
});

test('an amount that cannot be used says why', () => {
  const typed = {
    ' ': 'empty',
    '0,00': 'zero',
    '-5': 'negative',
    '1.250': 'ambiguous',
    '1,250': 'ambiguous',
    '1e3': 'unreadable',
    '1 0': 'unreadable',
    '1.2.3': 'unreadable',
  };
  for (const [text, problem] of Object.entries(typed))
    assert.deepEqual(readAmount(text), { problem });
});

test('any printed amount reads back to the cent', () => {
  const property = fc.property(anyAmount, fc.constantFrom('en', 'it'), (cents, language) => {
    assert.deepEqual(readAmount(formatMoney(cents, language)), { cents });
  });
  fc.assert(property, seeded);
});

test('credit is rounded half up', () => {
  assert.equal(creditFor(2501, 50), 1251);
  const property = fc.property(anyAmount, fc.nat(100), (cents, percent) => {
    const hundredthsOver = creditFor(cents, percent) * 100 - cents * percent;
    assert.ok(hundredthsOver > -50 && hundredthsOver <= 50);
  });
  fc.assert(property, seeded);
});

test('a QR text reads back as its kind and code, and a stranger’s as nothing', () => {
  const code = { shortCode: 'K7M4QX', qrToken: 'ABCDEFGH23456789' };
  assert.deepEqual(readCode(qrText('credit', code)), { kind: 'credit', ...code });
  assert.deepEqual(readCode('k7m 4qx'), { kind: 'short', shortCode: 'K7M4QX' });
  assert.deepEqual(['BATTIGIA:B:K7M4QX', '8001234567890', 'https://a.it'].map(readCode), [
    null,
    null,
    null,
  ]);
});
