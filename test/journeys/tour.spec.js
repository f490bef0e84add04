import { test as base, expect } from '@playwright/test';
import { seriousFindings } from '../support/axe.js';
import { collectComplaints } from '../support/console.js';
import { findCutOff } from '../tour/cut-off.js';
import { withDemo } from '../tour/demo.js';
import { stopsOf } from '../tour/stops.js';
import { openVisitor } from '../tour/visitor.js';

const SMALLEST = { app: { width: 320, height: 568 }, office: { width: 820, height: 1180 } };

const test = base.extend({
  demo: [({ browserName: _ }, use) => withDemo(use), { scope: 'worker', timeout: 120_000 }],
});

test.describe.configure({ mode: 'default', timeout: 400_000 });

for (const [site, viewport] of Object.entries(SMALLEST)) {
  test(`all of the ${site} is accessible, and fits ${viewport.width} wide in Italian`, async ({
    browser,
    demo,
  }) => {
    const stops = stopsOf(demo).filter((stop) => stop.site === site);
    const findings = [];

    for (const person of new Set(stops.map((stop) => stop.person))) {
      // The payer's hold lasts only minutes.
      demo.rewind();
      const setting = { site, person, viewport, language: 'it' };
      const { page, visit } = await openVisitor(browser, demo, setting);
      collectComplaints(page.context(), findings);
      for (const stop of stops.filter((each) => each.person === person)) {
        await test.step(stop.name, () => visit(stop));
        const found = [...(await page.evaluate(findCutOff)), ...(await seriousFindings(page))];
        findings.push(...found.map((finding) => `${stop.name}: ${finding}`));
      }
      await page.close();
    }
    expect(findings).toEqual([]);
  });
}
