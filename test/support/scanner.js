import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createCamera } from './camera.js';
import { button } from './steps.js';
import { test as base, expect } from './subscriber.js';

export { expect };

export const test = base.extend({
  camera: [
    async ({ browserName: _ }, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'battigia-camera-'));
      await use(await createCamera(join(folder, 'camera.y4m')));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ launchOptions, camera }, use) =>
      use({ ...launchOptions, args: [...launchOptions.args, ...camera.args] }),
    { scope: 'worker' },
  ],

  /** Gives the phone of the beach's owner, with the scanner open in that mode. */
  async openScanner({ openDevice, beach, camera }, use) {
    await camera.pointAway();
    await use(async (mode, options) => {
      const phone = await openDevice(beach.owner, { permissions: ['camera'], ...options });
      await phone.goto(`manage/${beach.id}/scan/${mode}`);
      return phone;
    });
  },
});

const verdict = (phone) => phone.getByRole('alert').filter({ has: phone.getByRole('heading') });

export async function expectVerdict(phone, ...words) {
  for (const each of words) await expect(verdict(phone)).toContainText(each);
}

export async function typeCode(phone, code) {
  await button(phone, 'Type the code').click();
  await phone.getByLabel('Short code').fill(code);
  await phone.keyboard.press('Enter');
}

/** A list that grows by each request the phone makes to `path`. */
export function requestsTo(phone, path) {
  const requests = [];
  phone.on('request', (request) => {
    if (new URL(request.url()).pathname === path) requests.push(request);
  });
  return requests;
}

/** The server gets the next request to `path` and acts on it, but its answer never arrives. */
export function loseNextAnswer(phone, path) {
  const lose = (route) => route.fetch().then(() => route.abort());
  return phone.route(`**${path}`, lose, { times: 1 });
}
