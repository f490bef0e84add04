import { seriousFindings } from './axe.js';
import { test as base, expect } from './fixtures.js';

export { expect };

const DESKTOP = { viewport: { width: 1280, height: 800 }, reducedMotion: 'reduce' };

export const test = base.extend({
  /** Opens `path`, such as `${beach.id}/staff`, as `account`, or signed out without one. */
  async openOffice({ openDevice, stack }, use) {
    await use(async (account, path = '.', options) => {
      const baseURL = `${stack.apiUrl}/office/`;
      const page = await openDevice(account, { ...DESKTOP, baseURL, ...options });
      await page.goto(path);
      return page;
    });
  },

  /** The desk of the beach's owner. `office.goto('staff')` opens that page of the beach. */
  async office({ openDevice, stack, beach }, use) {
    const baseURL = `${stack.apiUrl}/office/${beach.id}/`;
    await use(await openDevice(beach.owner, { ...DESKTOP, baseURL }));
  },
});

/** axe finds nothing serious or critical in what the page shows now. */
export async function expectAccessible(page) {
  expect(await seriousFindings(page)).toEqual([]);
}
