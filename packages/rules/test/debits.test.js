import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatMoney, quickDebits, readDebit } from '../src/index.js';

test('a debit may be the whole balance, and not a cent more', () => {
  assert.deepEqual(readDebit('7,45', 745), { cents: 745 });
  assert.deepEqual(readDebit('7,46', 745), { problem: 'aboveBalance' });
  assert.deepEqual(readDebit('1.250', 745), { problem: 'ambiguous' });
});

test('quick choices differ, end with the balance and read back as themselves', () => {
  const balances = fc.oneof(fc.constantFrom(200, 500, 1000), fc.integer({ min: 1, max: 5e6 }));
  const property = fc.property(balances, fc.constantFrom('en', 'it'), (balance, language) => {
    const choices = quickDebits(balance);
    assert.equal(new Set(choices).size, choices.length);
    assert.equal(choices.at(-1), balance);
    for (const cents of choices) {
      assert.deepEqual(readDebit(formatMoney(cents, language), balance), { cents });
    }
  });
  fc.assert(property, { seed: 745, numRuns: 300 });
});
