import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  formatCountdown,
  formatDate,
  formatMoney,
  formatPrice,
  labelKey,
  pickLanguage,
  rowLetters,
} from '../src/index.js';

test('money follows the language', () => {
  assert.equal(formatMoney(2500, 'en'), '€25.00');
  assert.equal(formatMoney(2500, 'it'), '25,00\u00a0€');
  assert.equal(formatPrice(2500, 'en'), '€25');
  assert.equal(formatPrice(2550, 'it'), '25,50\u00a0€');
});

test('no cent is lost or gained in print', () => {
  const anyAmount = fc.integer({ min: 100, max: 186_000_000 });
  const property = fc.property(anyAmount, fc.constantFrom('en', 'it'), (cents, language) => {
    assert.equal(formatMoney(cents, language).replace(/\D/g, ''), String(cents));
  });
  fc.assert(property, { seed: 815, numRuns: 1000 });
});

test('dates follow the language', () => {
  assert.equal(formatDate('2027-07-14', 'en'), 'Wednesday 14 July');
  assert.equal(formatDate('2027-07-14', 'it'), 'mercoledì 14 luglio');
  assert.equal(formatDate('2027-09-20', 'en', 'short'), 'Mon 20 Sep');
});

test('a countdown reaches 0:00 only when the time is over', () => {
  assert.deepEqual([600_000, 580_001, 1, 0, -5].map(formatCountdown), [
    '10:00',
    '9:41',
    '0:01',
    '0:00',
    '0:00',
  ]);
});

test('labels match whatever their case and spaces', () => {
  assert.equal(labelKey(' b 7'), labelKey('B7'));
});

test('rows are lettered past Z', () => {
  assert.deepEqual([1, 26, 27, 52, 53].map(rowLetters), ['A', 'Z', 'AA', 'AZ', 'BA']);
});

test('the first language that Battigia speaks is chosen', () => {
  assert.equal(pickLanguage(['de-CH', ' IT-ch;q=0.8', 'en']), 'it');
  assert.equal(pickLanguage(['fr']), 'en');
});
