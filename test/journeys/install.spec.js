import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startStack } from '@battigia/dev/stack.js';
import { expect, test } from '../support/fixtures.js';

const INSTALLED = { serviceWorkers: 'allow' };

async function edit(file, pattern, replacement) {
  await writeFile(file, (await readFile(file, 'utf8')).replace(pattern, replacement));
}

test('the browser finds the app fit for the home screen', async ({ openDevice, baseURL }) => {
  const page = await openDevice(null, INSTALLED);
  await page.goto('bookings');
  const scope = await page.evaluate(async () => (await navigator.serviceWorker.ready).scope);
  const browser = await page.context().newCDPSession(page);
  const { manifest, errors } = await browser.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  expect([scope, manifest.scope, manifest.startUrl]).toEqual([baseURL, baseURL, baseURL]);
  expect(manifest.icons.map(({ sizes }) => sizes)).toContain('512x512');
  for (const { url } of manifest.icons) await expect(await page.request.get(url)).toBeOK();
});

test('a new build downloads during one visit and takes over once the app is closed', async ({
  openDevice,
  stack,
}) => {
  const { databaseUrl, webAppDir } = stack.config;
  const folder = test.info().outputPath('app');
  await cp(webAppDir, folder, { recursive: true });
  const site = await startStack({ databaseUrl, sweep: false, settings: { WEB_APP_DIR: folder } });
  const page = await openDevice(null, INSTALLED);
  const isWaiting = async () =>
    Boolean((await navigator.serviceWorker.getRegistration('/app/')).waiting);

  try {
    await page.goto(`${site.apiUrl}/app/`);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await edit(join(folder, 'index.html'), '<body>', '<body id="new-build">');
    await edit(join(folder, 'sw.js'), /"index.html",revision:"/, '$&new');

    await page.reload();
    await expect.poll(() => page.evaluate(isWaiting)).toBe(true);
    await expect(page.locator('#new-build')).toHaveCount(0);

    await page.goto(`${site.apiUrl}/health`);
    await expect.poll(() => page.evaluate(isWaiting)).toBe(false);
    await page.goto(`${site.apiUrl}/app/`);
    await expect(page.locator('#new-build').getByLabel('E-mail address')).toBeVisible();
  } finally {
    await page.context().close();
    await site.stop();
  }
});
