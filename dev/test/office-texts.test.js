import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { PROBLEM_REASONS } from '@battigia/backend/src/modules/payments/problems.js';

const LOCALES = 'apps/backoffice/src/locales';
const MODULES = 'apps/backend/src/modules';

const at = (path) => new URL(`../../${path}`, import.meta.url);
const read = (path) => readFileSync(at(path), 'utf8');

const keysOf = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? prefix + key : keysOf(text, `${prefix}${key}.`),
  );
const keysIn = (path) => keysOf(JSON.parse(read(path))).sort();

test('every text of the back office exists in both languages', () => {
  for (const file of readdirSync(at(`${LOCALES}/en`))) {
    assert.deepEqual(keysIn(`${LOCALES}/it/${file}`), keysIn(`${LOCALES}/en/${file}`));
  }
  for (const folder of ['packages/app-kit/src/texts', 'packages/app-kit/src/desk']) {
    assert.deepEqual(keysIn(`${folder}/it.json`), keysIn(`${folder}/en.json`));
  }
});

test('every action that the server logs by name has a sentence', () => {
  const source = readdirSync(at(MODULES), { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => read(`${MODULES}/${file}`))
    .join('');
  const actions = source
    .match(/await logChange\([^;]+;/g)
    .join('')
    .match(/(?<=')[a-z]+_[a-z_]+(?=')/g);
  const keys = keysIn(`${LOCALES}/en/changes.json`);

  assert.ok(actions.includes('role_removed'));
  assert.deepEqual(
    actions.filter((action) => !keys.some((key) => key.startsWith(`actions.${action}`))),
    [],
  );
});

test('every payment problem comes with advice', () => {
  const keys = keysIn(`${LOCALES}/en/paymentProblems.json`);
  assert.deepEqual(
    Object.keys(PROBLEM_REASONS).filter((reason) => !keys.includes(`reasons.${reason}.advice`)),
    [],
  );
});
