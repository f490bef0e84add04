import { text } from '../support/booking.js';
import { expect, openManage, row, test } from '../support/manager.js';
import { button } from '../support/steps.js';

const LONG_NAME = 'Maria Antonietta Della Rovere';

/** Runs in the page. Resolves to how far below its place the next sheet is first drawn. */
function firstOffsetOfSheet() {
  const offset = new Promise((resolve) => {
    new MutationObserver(() => {
      const sheet = document.querySelector('[aria-modal] [style*=translateY]');
      if (sheet) resolve(new DOMMatrix(sheet.style.transform).f);
    }).observe(document.body, { childList: true, subtree: true });
  });
  return { offset };
}

for (const [reducedMotion, rises] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with motion set to ${reducedMotion}, a sheet ${rises ? 'rises' : 'just appears'}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.goto('.');
    const watch = await page.evaluateHandle(firstOffsetOfSheet);
    await button(page, 'Free spots today').click();

    expect((await watch.evaluate(({ offset }) => offset)) > 0).toBe(rises);
  });
}

test('a screen reader is told what a search found, and why a tap did nothing', async ({
  page,
  beach,
  sell,
}) => {
  const announced = (words) => page.locator('[aria-live=polite]', { hasText: words });
  await sell('A1', 'Luca Neri');
  await page.goto('.?q=xyzzyq');
  await expect(announced('No results')).toBeAttached();
  await page.getByRole('searchbox').fill(beach.name);
  await expect(announced('1 result')).toBeAttached();

  await button(page, /a day$/).click();
  await button(page, 'A1, €25, Taken').click();
  await expect(announced('A1 is taken')).toBeVisible();
});

test('in 200% text on a small phone, Manage shows whole names and covers none', async ({
  openDevice,
  beach,
  sell,
}) => {
  const [first, ...others] = beach.spots.map((spot) => spot.label);
  for (const label of others) await sell(label, LONG_NAME);
  const page = await openDevice(beach.owner, { viewport: { width: 320, height: 568 } });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await openManage(page);

  const name = text(row(page, 'A2'), LONG_NAME);
  await name.evaluate((element) => element.scrollIntoView());
  expect(await name.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  await expect(name).toHaveCSS('font-size', '30px');
  await expect(name).toBeInViewport({ ratio: 0.95 });
  await expect(text(page, '● Live')).toHaveCSS('font-size', '15.6px');
  await expect(button(page, 'Sell a spot')).not.toBeInViewport();

  await sell(first, 'Elena Serra');
  await button(page, /^1 new/).click();
  await expect(row(page, first)).toBeInViewport();
  // Its text size would go on to the next journey.
  await page.close();
});
