import { mergeTests } from '@playwright/test';
import { test as managerTest } from './manager.js';
import { test as officeTest } from './office.js';
import { button } from './steps.js';

/** The owner's `office`, with the fixtures `today`, `sell` and `change` of another desk. */
export const test = mergeTests(officeTest, managerTest);

export const figure = (page, name) => page.getByRole('group', { name, exact: true });

export const dialog = (page, name) => page.getByRole('dialog', { name });

export const spot = (scope, label) => button(scope, new RegExp(`^${label},`));

export const panel = (page) => page.getByLabel('Spot details');

/** The next write to `path` reaches the server, and its answer never comes back. */
export async function loseAnswer(page, path) {
  let isLost = false;
  await page.route(`**/${path}`, async (route) => {
    if (isLost || route.request().method() === 'GET') return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}
