import { sharedTexts, textsOf } from '@battigia/dev/sources.js';
import { expect } from '@playwright/test';
import { signedInAs } from '../support/fixtures.js';

const APP_OF_SITE = { app: 'mobile', office: 'backoffice' };
const LOCALES = { en: 'en-GB', it: 'it-IT' };

function watchRequests(page) {
  const underWay = new Set();
  page.on('request', (request) => underWay.add(request));
  page.on('requestfinished', (request) => underWay.delete(request));
  page.on('requestfailed', (request) => underWay.delete(request));
  return underWay;
}

async function isStill() {
  await document.fonts.ready;
  await new Promise(requestAnimationFrame);
  await new Promise(requestIdleCallback);
  const willEnd = ({ effect }) => effect.getTiming().iterations !== Infinity;
  return !document.getAnimations().some((each) => each.playState === 'running' && willEnd(each));
}

/** One person's browser. The phone app is loaded once, and `visit(stop)` moves within it. */
export async function openVisitor(browser, demo, { site, person, language, viewport, textScale }) {
  const { apiUrl } = demo.stack;
  const account = demo.people[person];
  const texts = { ...sharedTexts(language), ...textsOf(APP_OF_SITE[site], language) };
  const page = await browser.newPage({
    viewport,
    locale: LOCALES[language],
    timezoneId: 'Europe/Rome',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    storageState: account && signedInAs(account, apiUrl),
  });
  page.setDefaultTimeout(20_000);
  const requests = watchRequests(page);

  if (textScale) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  }

  const shown = (locator) => locator.filter({ visible: true });
  const spinners = shown(page.locator(`[aria-label="${texts['common.loading']}"]`));

  async function settle() {
    await shown(page.locator('button')).first().waitFor();
    const isSettled = async () =>
      (await page.evaluate(isStill)) && (await spinners.count()) === 0 && requests.size === 0;
    await expect.poll(isSettled, { intervals: [50], timeout: 20_000 }).toBe(true);
  }

  async function press(control, role = 'button') {
    // A plan draws only the spots that are near the view.
    const sea = shown(page.getByText(texts['plan.sea'], { exact: true }));
    if (control instanceof RegExp && (await sea.count())) await sea.scrollIntoViewIfNeeded();
    await page
      .getByRole(role, { name: texts[control] ?? control })
      .first()
      .click();
    await settle();
  }

  async function send(field, typed) {
    await page.getByRole('textbox', { name: texts[field] }).fill(typed);
    await Promise.all([page.waitForEvent('response'), page.keyboard.press('Enter')]);
    await settle();
  }

  async function typeCode({ shortCode }) {
    await press('scanner.typed.title');
    await send('scanner.typed.label', shortCode);
  }

  async function scrollDown(key) {
    const words = shown(page.getByText(texts[key], { exact: true })).first();
    await words.evaluate((element) => element.scrollIntoView());
    await settle();
  }

  async function upload(sheet) {
    const file = { name: 'abbonati.csv', mimeType: 'text/csv', buffer: Buffer.from(sheet) };
    await page.locator('input[type=file]').setInputFiles(file);
    await page.getByRole('table').first().waitFor();
    await settle();
  }

  async function moveTo(url) {
    if (site === 'office' || page.url() === 'about:blank') return page.goto(url);
    await page.keyboard.press('Escape');
    await page.evaluate((to) => {
      history.pushState(null, '', to);
      dispatchEvent(new PopStateEvent('popstate'));
    }, url);
  }

  async function visit({ name, path, press: controls = [], sheet, code, answer, scrollTo }) {
    const url = new URL(`${apiUrl}/${site}/${path}`);
    // At the same address, a screen would stay as the last stop left it.
    url.searchParams.set('stop', name);
    await moveTo(url.href);
    await settle();
    for (const control of controls) await press(...[control].flat());
    if (sheet) await upload(sheet);
    if (code) await typeCode(await demo.codes[code]());
    if (answer) await send(...answer);
    if (scrollTo) await scrollDown(scrollTo);
  }

  return { page, visit, settle };
}
