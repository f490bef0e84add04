import { isDeepStrictEqual } from 'node:util';

const MOST_KEPT = 4;
const EVENTS = ['console', 'dialog', 'request', 'response', 'weberror', 'websocket'];

// Playwright cannot take a fake clock, a start-up script or a routed WebSocket out of a context again.
const hasOwnBuiltIns = () =>
  [setTimeout, requestIdleCallback, WebSocket].every((builtIn) =>
    String(builtIn).includes('[native code]'),
  );

async function forgetHistory(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}

/**
 * Lends pages, each in a browser context of its own. Fetching and compiling the app costs more
 * than most journeys do, so a page that comes back is wiped of all but its caches, and lent again.
 */
export function createDevices(browser, origin) {
  const restingPage = `${origin}/health`;
  const kept = [];

  async function create(options) {
    const page = await (await browser.newContext(options)).newPage();
    await page.goto(restingPage);
    return { page, options };
  }

  async function wipe({ page, options }) {
    const context = page.context();
    for (const each of [page, context]) {
      for (const event of EVENTS) each.removeAllListeners(event);
      await each.unrouteAll({ behavior: 'ignoreErrors' });
    }
    await context.setOffline(false);
    await page.goto(restingPage);
    await Promise.all([
      forgetHistory(page),
      page.evaluate(() => [localStorage, sessionStorage].forEach((storage) => storage.clear())),
      page.emulateMedia({ media: null, reducedMotion: null }),
      page.mouse.move(0, 0),
      context.clearPermissions(),
    ]);
    if (options.permissions) await context.grantPermissions(options.permissions);
  }

  return {
    async lend(options) {
      const index = kept.findLastIndex((device) => isDeepStrictEqual(device.options, options));
      return index < 0 ? create(options) : kept.splice(index, 1)[0];
    },

    async takeBack(device) {
      const { page, options } = device;
      const context = page.context();
      const isOneTab = context.pages().length === 1 && !page.isClosed();
      if (options.serviceWorkers || !isOneTab) return context.close();

      await wipe(device);
      if (!(await page.evaluate(hasOwnBuiltIns))) return context.close();
      kept.push(device);
      if (kept.length > MOST_KEPT) await kept.shift().page.context().close();
    },
  };
}
