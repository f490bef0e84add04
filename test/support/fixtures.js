import { createScratchDatabase } from '@battigia/dev/databases.js';
import { caller, openBeach, signIn } from '@battigia/dev/scenario.js';
import { startStack } from '@battigia/dev/stack.js';
import { test as base, expect } from '@playwright/test';
import { collectComplaints } from './console.js';
import { createDevices } from './devices.js';
import { startAfresh, windDown } from './fresh-start.js';

export { expect };

export const settings = {
  WEB_APP_DIR: process.env.WEB_APP_DIR,
  OFFICE_DIR: process.env.OFFICE_DIR,
};

const storedToken = ({ token }) => ({ name: 'battigia.token', value: token });
const store = ({ name, value }) => localStorage.setItem(name, value);

export function signedInAs(account, origin) {
  return { cookies: [], origins: [{ origin, localStorage: [storedToken(account)] }] };
}

export const test = base.extend({
  /** The real server with the production web export, on a database of this worker's own. */
  workerStack: [
    async ({ browserName: _ }, use) => {
      const database = await createScratchDatabase();
      try {
        const stack = await startStack({ databaseUrl: database.url, settings, sweep: false });
        await use(stack);
        await stack.stop();
      } finally {
        await database.drop();
      }
    },
    { scope: 'worker' },
  ],

  devices: [
    ({ browser, workerStack }, use) => use(createDevices(browser, workerStack.apiUrl)),
    { scope: 'worker' },
  ],

  async stack({ workerStack: stack }, use) {
    await startAfresh(stack);
    await use(stack);
    await windDown(stack);
  },

  /** So `page.goto('bookings')` opens that link of the app, and `page.goto('.')` its start. */
  baseURL: ({ stack }, use) => use(`${stack.apiUrl}/app/`),

  desk: ({ stack }, use) => use(caller({ apiUrl: stack.deskUrl })),
  beach: async ({ stack }, use) => use(await openBeach(stack)),
  traveller: async ({ stack }, use) => use(await signIn(stack)),

  /** Gives the page of another phone: signed in as `account`, or signed out without one. */
  async openDevice({ devices, stack: _ }, use, testInfo) {
    const lent = [];
    const complaints = [];
    await use(async (account, options = {}) => {
      const device = await devices.lend(options);
      lent.push(device);
      collectComplaints(device.page.context(), complaints);
      if (account) await device.page.evaluate(store, storedToken(account));
      return device.page;
    });
    // After a failure the worker ends, and its report should show the pages as they were.
    if (testInfo.status === 'passed') await Promise.all(lent.map(devices.takeBack));
    expect(complaints, 'errors and warnings in the browser console').toEqual([]);
  },

  /** The phone of `traveller`, signed in. */
  page: async ({ openDevice, traveller }, use) => use(await openDevice(traveller)),
});
