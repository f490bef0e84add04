import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import dotenv from 'dotenv';
import { readConfig } from '../src/config.js';

const example = readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8');
const secrets = {
  APP_SECRET: 'x'.repeat(32),
  GATEWAY_API_KEY: 'a',
  GATEWAY_MERCHANT_ID: 'b',
  GATEWAY_WEBHOOK_KEY: 'c',
};
const settings = { ...dotenv.parse(example), ...secrets };

test('the example settings work once their secrets are filled in', () => {
  const config = readConfig({ ...settings, OPERATOR_EMAILS: 'Ada@Example.com, bo@example.com' });
  assert.deepEqual(config.operatorEmails, ['ada@example.com', 'bo@example.com']);
  assert.equal(config.appUrl, 'https://battigia.example/app');
});

test('each missing or wrong setting is named', () => {
  const wrong = { ...settings, APP_SECRET: 'short', GATEWAY_API_KEY: '' };
  assert.throws(
    () => readConfig(wrong),
    /APP_SECRET: must be at least 32 characters\n {2}GATEWAY_API_KEY: is not set/,
  );
});
