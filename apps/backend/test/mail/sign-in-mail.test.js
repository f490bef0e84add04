import assert from 'node:assert/strict';
import { test } from 'node:test';
import { caller, ok } from '@battigia/dev/scenario.js';
import { startTestServer } from '../support/server.js';
import { assertSays, newestMail } from './reading.js';

const server = await startTestServer();

const WORDING = {
  en: ['is your Battigia code', 'It works once, for 10 minutes.'],
  it: ['è il tuo codice Battigia', 'Vale una sola volta, per 10 minuti.'],
};

for (const [language, [subject, lifetime]] of Object.entries(WORDING)) {
  test(`the sign-in e-mail holds the code and no other six digits (${language})`, async () => {
    const email = `${language}@battigia.test`;
    await ok(caller(server).post('/auth/code', { email }, { 'accept-language': language }));
    const mail = await newestMail(server, { email });
    const [code, ...others] = mail.text.match(/\d{6}/g);

    assert.deepEqual(others, []);
    assert.equal(mail.subject, `${code} ${subject}`);
    assertSays(mail, `${code} ${lifetime}`);
    await ok(caller(server).post('/auth/verify', { email, code }));
  });
}
