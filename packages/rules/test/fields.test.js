import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dateField, displayNameField, emailField, signInCodeField } from '../src/index.js';

const problemOf = (field, value) => field.safeParse(value).error?.issues[0].message;

test('fields take values as people type and paste them', () => {
  assert.equal(emailField.parse('  Anna.Rossi@Example.IT\n'), 'anna.rossi@example.it');
  assert.equal(signInCodeField.parse(' 123 456\n'), '123456');
  assert.equal(displayNameField.parse('  Niccolo\u0300 \t D’Amico '), 'Niccolò D’Amico');
});

test('fields name what is wrong', () => {
  assert.equal(problemOf(emailField, 'anna@'), 'must be an e-mail address');
  assert.equal(problemOf(displayNameField, '   '), 'must not be empty');
  assert.equal(problemOf(displayNameField, 'a'.repeat(121)), 'must be at most 120 characters');
  assert.equal(problemOf(displayNameField, 'a\0b'), 'must not contain control characters');
  assert.equal(problemOf(dateField, '2027-02-30'), 'must be a real date, written YYYY-MM-DD');
  assert.equal(problemOf(dateField, '0000-01-01'), 'must be between the years 2000 and 2199');
});
