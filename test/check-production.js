import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { openDatabase } from '@battigia/backend/src/db/database.js';
import { startProcess } from '@battigia/backend/test/support/process.js';
import { createSettableClock } from '@battigia/dev/clock.js';
import { createScratchDatabase } from '@battigia/dev/databases.js';
import { book, caller, moneyOf, ok, openBeach } from '@battigia/dev/scenario.js';
import { startStandIns } from '@battigia/dev/stand-ins.js';

// Run it after `npm run build`. It follows docs/operations.md.

const SHIPPED = [
  'package.json',
  'package-lock.json',
  'packages',
  'apps/backend',
  'apps/mobile/dist',
  'apps/backoffice/dist',
];
const INSTALL = ['ci', '--omit=dev', '--workspace', '@battigia/backend', '--prefer-offline'];

async function installCopy() {
  const folder = await mkdtemp(join(tmpdir(), 'battigia-'));
  const filter = (path) => path.includes('/dist/') || basename(path) !== 'node_modules';
  for (const path of SHIPPED) {
    await cp(new URL(`../${path}`, import.meta.url), join(folder, path), {
      recursive: true,
      filter,
    });
  }
  execFileSync('npm', INSTALL, { cwd: folder });
  return folder;
}

async function signInByMail(site, email) {
  await ok(caller(site).post('/auth/code', { email }));
  const [code] = site.inbox.list(email)[0].subject.match(/\d{6}/);
  return caller(site, (await ok(caller(site).post('/auth/verify', { email, code }))).token);
}

test('a copy without dev/ serves both front ends and sells a spot', async (t) => {
  const folder = await installCopy();
  const database = await createScratchDatabase();
  const { settings, stop, ...standIns } = await startStandIns();
  const db = openDatabase({ databaseUrl: database.url });
  t.after(() =>
    Promise.all([db.destroy().then(database.drop), stop(), rm(folder, { recursive: true })]),
  );

  const env = { ...settings, DATABASE_URL: database.url, PUBLIC_URL: 'https://battigia.example' };
  const { apiUrl } = await startProcess(t, env, folder);
  standIns.gateway.sendWebhooksTo(`${apiUrl}/gateway/webhook`);
  const config = { operatorEmails: [settings.OPERATOR_EMAILS] };
  const site = { ...standIns, apiUrl, db, config, clock: createSettableClock() };

  for (const path of ['/app/bookings', '/office/join']) {
    const page = await caller(site).get(path);
    assert.match(page.headers.get('content-security-policy'), /script-src 'self'/);
    assert.equal(page.headers.get('cache-control'), 'no-cache');
    const script = await caller(site).get(page.body.match(/<script[^>]* src="([^"]+)"/)[1]);
    assert.match(`${script.status} ${script.headers.get('cache-control')}`, /^200 .*immutable/);
    // Only a file that the build compressed has a length that is known beforehand.
    assert.ok(script.headers.has('content-encoding') && script.headers.has('content-length'));
  }

  const beach = await openBeach(site);
  await book(site, await signInByMail(site, 'anna@example.com'), beach.spot('C4'), beach.seasonEnd);
  assert.equal(moneyOf(site, beach).capturedCents, 2500);
});
