import { PAYING_CARD } from '@battigia/dev/scenario.js';
import { after, formatDate } from '@battigia/rules';
import { expect } from '@playwright/test';
import { button, heading } from './steps.js';

export const NO_MONEY = { capturedCents: 0, refundedCents: 0, authorisedCents: 0 };

export const longDate = (date) => formatDate(date, 'en');

// Screens that lie under the present one stay in the page, hidden.
export const text = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

export const umbrella = (page, label) => button(page, new RegExp(`^${label},`));
export const payButton = (page) => button(page, /^Pay €/);
export const qrCode = (page) => page.getByRole('img', { name: /^QR code/ });
export const cardPage = (page) => page.frameLocator('iframe[title="Card payment"]');
export const cardNumber = (page) => cardPage(page).getByLabel('Card number');

export function skipAhead({ clock }, milliseconds) {
  clock.set(after(clock.now(), milliseconds));
}

export async function openSummary(page, beach, label, date) {
  await page.goto(`beach/${beach.id}?date=${date}`);
  await umbrella(page, label).click();
  await expect(payButton(page)).toBeEnabled();
}

export async function openCardPage(page) {
  await payButton(page).click();
  await expect(cardNumber(page)).toBeVisible();
}

/** Resolves once the card page has sent the whole window on. */
export async function enterCard(page, number = PAYING_CARD) {
  const form = cardPage(page);
  await expect(payButton(form)).toBeEnabled();
  await cardNumber(page).fill(number);
  await form.getByLabel('Expiry').fill('12/45');
  await form.getByLabel('Security code').fill('123');
  await Promise.all([page.waitForEvent('load'), payButton(form).click()]);
}

export async function expectPass(page) {
  await expect(heading(page, 'Your spot is waiting')).toBeVisible();
  await expect(qrCode(page)).toBeVisible();
}

/** Every order that a traveller has made, those that the history leaves out too. */
export async function orderStatuses({ db }, traveller) {
  const own = db.selectFrom('orders').select('status').where('userId', '=', traveller.id);
  const orders = await own.orderBy('createdAt').execute();
  return orders.map((order) => order.status);
}
