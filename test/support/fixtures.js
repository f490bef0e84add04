import { createScratchDatabase } from '@battigia/dev/databases.js';
import { caller, dayFromNow, openBeach, signIn } from '@battigia/dev/scenario.js';
import { startStack } from '@battigia/dev/stack.js';
import { DEFAULT_TIME_ZONE, instantAt } from '@battigia/rules';
import { test as base, expect } from '@playwright/test';
import { collectComplaints } from './console.js';

export { expect };

const settings = { WEB_APP_DIR: process.env.WEB_APP_DIR, OFFICE_DIR: process.env.OFFICE_DIR };
const STARTING_HOUR = 10;

function signedInAs({ token }, origin) {
  const localStorage = [{ name: 'battigia.token', value: token }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = base.extend({
  /** The real server with the production web export, on a database of this worker's own. */
  workerStack: [
    async ({ browserName: _ }, use) => {
      const database = await createScratchDatabase();
      try {
        const stack = await startStack({ databaseUrl: database.url, settings });
        await use(stack);
        await stack.stop();
      } finally {
        await database.drop();
      }
    },
    { scope: 'worker' },
  ],

  /** Each test starts on a new morning, so none meets midnight or a deadline by chance. */
  async stack({ workerStack: stack }, use) {
    stack.clock.set(instantAt(dayFromNow(stack, 1), STARTING_HOUR, DEFAULT_TIME_ZONE));
    await use(stack);
    stack.gateway.clearFaults();
    stack.inbox.setDown(false);
  },

  /** So `page.goto('bookings')` opens that link of the app, and `page.goto('.')` its start. */
  baseURL: ({ stack }, use) => use(`${stack.apiUrl}/app/`),

  desk: ({ stack }, use) => use(caller({ apiUrl: stack.deskUrl })),
  beach: async ({ stack }, use) => use(await openBeach(stack)),
  traveller: async ({ stack }, use) => use(await signIn(stack)),

  /** Gives the page of another phone: signed in as `account`, or signed out without one. */
  async openDevice({ browser, stack }, use) {
    const contexts = [];
    const complaints = [];
    await use(async (account, options) => {
      const storageState = account ? signedInAs(account, stack.apiUrl) : undefined;
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      collectComplaints(context, complaints);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints, 'errors and warnings in the browser console').toEqual([]);
  },

  /** The phone of `traveller`, signed in. */
  page: async ({ openDevice, traveller }, use) => use(await openDevice(traveller)),
});
