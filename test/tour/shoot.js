// npm run screens -- [--only <pattern>] [--width 320] [--language it] [--text 2] [--out <folder>]
import { parseArgs } from 'node:util';
import { LANGUAGES } from '@battigia/rules';
import { chromium } from '@playwright/test';
import { launchOptions } from '../support/chromium.js';
import { findCutOff } from './cut-off.js';
import { withDemo } from './demo.js';
import { collectMails } from './mails.js';
import { STATES } from './states.js';
import { stopsOf } from './stops.js';
import { openVisitor } from './visitor.js';

const HEIGHTS = { 320: 568, 390: 844, 820: 1180, 1280: 800 };
const WIDTHS = { app: [320, 390, 1280], office: [390, 820, 1280], mail: [390, 1280] };

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    width: { type: 'string', multiple: true, default: Object.keys(HEIGHTS) },
    language: { type: 'string', multiple: true, default: [...LANGUAGES] },
    text: { type: 'string', default: '1' },
    out: { type: 'string', default: 'screens' },
  },
});

const isWanted = (site, name, { width }) =>
  WIDTHS[site].includes(width) && new RegExp(options.only).test(`${site}-${name}`);

async function shoot(page, { site, name, language, viewport }, prepare) {
  const path = `${options.out}/${language}-${viewport.width}/${site}-${name}.png`;
  try {
    await prepare();
    const cutOff = await page.evaluate(findCutOff);
    console.log(path, cutOff.length > 0 ? `cuts off: ${cutOff.join(' | ')}` : '');
  } catch (error) {
    console.error(path, `was not reached: ${error.message}`);
    process.exitCode = 1;
  }
  await page.screenshot({ path, fullPage: true });
}

async function shootStops(browser, demo, device) {
  let walk;
  for (const stop of stopsOf(demo)) {
    const setting = { ...stop, ...device };
    if (isWanted(stop.site, stop.name, device.viewport)) {
      if (walk?.site !== stop.site || walk.person !== stop.person) {
        await walk?.page.close();
        // The payer's hold lasts only minutes.
        demo.rewind();
        walk = { ...stop, ...(await openVisitor(browser, demo, setting)) };
      }
      await shoot(walk.page, setting, () => walk.visit(stop));
    }
    await shootStates(browser, demo, setting);
  }
  await walk?.page.close();
}

async function shootStates(browser, demo, { states = [], ...stop }) {
  for (const state of states) {
    const name = `${stop.name}-${state}`;
    if (!isWanted(stop.site, name, stop.viewport)) continue;
    const { person = stop.person, show } = STATES[state];
    const visitor = await openVisitor(browser, demo, { ...stop, person });
    await shoot(visitor.page, { ...stop, name }, () => show(visitor, stop));
    await visitor.page.unrouteAll({ behavior: 'ignoreErrors' });
    await visitor.page.close();
  }
}

async function shootMails(browser, demo, { language, viewport }) {
  const page = await browser.newPage({ viewport });
  for (const [name, html] of Object.entries(await collectMails(demo, language))) {
    if (!isWanted('mail', name, viewport)) continue;
    await shoot(page, { site: 'mail', name, language, viewport }, () => page.setContent(html));
  }
  await page.close();
}

const devices = options.language.flatMap((language) =>
  options.width.map((width) => {
    if (!HEIGHTS[width]) throw new Error(`--width is one of ${Object.keys(HEIGHTS).join(', ')}.`);
    const viewport = { width: Number(width), height: HEIGHTS[width] };
    return { language, viewport, textScale: Number(options.text) };
  }),
);

await withDemo(async (demo) => {
  const args = [...launchOptions.args, '--use-fake-device-for-media-stream'];
  const browser = await chromium.launch({ ...launchOptions, args });
  try {
    for (const device of devices) {
      await shootStops(browser, demo, device);
      await shootMails(browser, demo, device);
    }
  } finally {
    await browser.close();
  }
});
