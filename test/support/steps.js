import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export const button = (page, name) => page.getByRole('button', { name });

export const heading = (page, name) => page.getByRole('heading', { name });

export const newAddress = () => `${randomUUID().slice(0, 8)}@battigia.test`;

export const newestCode = ({ inbox }, email) => inbox.list(email)[0].subject.match(/\d{6}/)[0];

export async function askForCode(page, email) {
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send me a code').click();
  await expect(heading(page, 'Check your e-mail')).toBeVisible();
}

export async function signInByCode(page, stack, email) {
  await askForCode(page, email);
  await page.keyboard.type(newestCode(stack, email));
}

/** Keeps the page's API calls from the server until the function that it gives is called. */
export async function holdCalls(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => released.then(() => route.continue()),
  );
  return release;
}

/** Fills in a form by its labels, and presses its button. */
export async function answer(page, fields, action = 'Continue') {
  for (const [label, typed] of Object.entries(fields))
    await page.getByLabel(label, { exact: true }).fill(typed);
  await button(page, action).click();
}
