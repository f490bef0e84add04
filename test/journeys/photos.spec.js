import { readFile } from 'node:fs/promises';
import { ok } from '@battigia/dev/scenario.js';
import { expect, test } from '../support/fixtures.js';
import { button } from '../support/steps.js';

const PHOTOS = 3;

const pager = (page) => page.getByRole('group', { name: /^Photo \d/ });

async function expectPhoto(page, number) {
  await expect(pager(page)).toHaveAccessibleName(`Photo ${number} of ${PHOTOS}`);
  const photosPassed = () => pager(page).evaluate((view) => view.scrollLeft / view.clientWidth);
  await expect.poll(photosPassed).toBe(number - 1);
}

test.beforeEach(async ({ beach }) => {
  const picture = await readFile(new URL('../../apps/mobile/web/icon-192.png', import.meta.url));
  for (let added = 0; added < PHOTOS; added += 1) {
    await ok(beach.owner.upload(`/establishments/${beach.id}/photos`, picture));
  }
});

test('a finger swipes to the next photo', async ({ openDevice, traveller, beach }) => {
  const page = await openDevice(traveller, { hasTouch: true });
  await page.goto(`beach/${beach.id}`);
  await expect(button(page, /^A1,/)).toBeVisible();

  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: 350, y: 90 });
  for (const x of [300, 200, 100, 50]) await touch('touchMove', { x, y: 90 });
  await touch('touchEnd');

  await expectPhoto(page, 2);
});

test('a mouse turns the photos by their arrows, round and round', async ({ page, beach }) => {
  await page.goto(`beach/${beach.id}`);
  await expect(button(page, /^A1,/)).toBeVisible();

  for (const [arrow, number] of [
    ['Next', 2],
    ['Next', 3],
    ['Next', 1],
    ['Previous', 3],
  ]) {
    await button(page, `${arrow} photo`).click();
    await expectPhoto(page, number);
  }
});
