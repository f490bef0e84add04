import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PROBLEM_REASONS } from '@battigia/backend/src/modules/payments/problems.js';
import { sourceOf, textsOf } from '../sources.js';

const keys = Object.keys(textsOf('backoffice', 'en'));

test('every action that the server logs by name has a sentence', () => {
  const actions = sourceOf('apps/backend/src/modules/**/*.js')
    .match(/await logChange\([^;]+;/g)
    .join('')
    .match(/(?<=')[a-z]+_[a-z_]+(?=')/g);

  assert.ok(actions.includes('role_removed'));
  assert.deepEqual(
    actions.filter((action) => !keys.some((key) => key.startsWith(`changes.actions.${action}`))),
    [],
  );
});

test('every payment problem comes with advice', () => {
  assert.deepEqual(
    Object.keys(PROBLEM_REASONS).filter(
      (reason) => !keys.includes(`paymentProblems.reasons.${reason}.advice`),
    ),
    [],
  );
});
