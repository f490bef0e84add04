const STILL_ANSWERED = /^\/(app\/|office\/|me$|health$)/;
const FAILURE = { code: 'server_error', message: 'The tour broke it' };
const A4_WITHIN_MARGINS = { width: 710, height: 1032 };

/** How a new visitor comes to see a stop in each of its states. */
export const STATES = {
  empty: { person: 'newcomer', show: ({ visit }, stop) => visit(stop) },
  failed: {
    async show({ page, visit }, stop) {
      await page.route(
        ({ pathname }) => !STILL_ANSWERED.test(pathname),
        async (route) =>
          route.fulfill({ response: await route.fetch(), status: 500, json: FAILURE }),
      );
      await visit(stop);
    },
  },
  offline: {
    async show({ page, visit, settle }, stop) {
      await visit(stop);
      await page.context().setOffline(true);
      await page.waitForFunction(() => !navigator.onLine);
      await settle();
    },
  },
  filming: {
    async show({ page, visit }, stop) {
      await page.context().grantPermissions(['camera']);
      await visit(stop);
      await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
    },
  },
  printed: {
    async show({ page, visit }, stop) {
      await visit(stop);
      await page.setViewportSize(A4_WITHIN_MARGINS);
      await page.emulateMedia({ media: 'print' });
      await page.evaluate(() => dispatchEvent(new Event('beforeprint')));
    },
  },
};
