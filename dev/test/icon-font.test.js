import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { ASSETS, glyphsInUse, iconsAskedFor } from '../icon-font/icons.js';

const shipped = JSON.parse(readFileSync(new URL('icons.json', ASSETS)));
const leftOut = (names) => names.filter((name) => !(name in shipped));

test('the icon font holds every icon that the app names', () => {
  const missing = leftOut(Object.keys(glyphsInUse()));
  assert.deepEqual(missing, [], `Run "npm run icon-font" to add ${missing}.`);
});

test('the app asks for no icon that does not exist', () => {
  assert.deepEqual(leftOut(iconsAskedFor()), []);
});
