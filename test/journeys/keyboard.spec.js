import { PAYING_CARD, dayFromNow } from '@battigia/dev/scenario.js';
import { cardNumber, cardPage, expectPass, payButton, umbrella } from '../support/booking.js';
import { expect, test } from '../support/fixtures.js';
import { button } from '../support/steps.js';

const MOST_TABS = 60;

const hasFocus = (control) =>
  control.evaluate((element) => document.hasFocus() && element === document.activeElement);

async function tabTo(page, control) {
  for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus(control)); tabs += 1) {
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function choose(page, control, key = 'Enter') {
  await expect(control).toBeEnabled();
  await tabTo(page, control);
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await page.keyboard.press(key);
}

test('a whole booking can be made by keyboard', async ({ page, beach }) => {
  await page.goto('.');
  await tabTo(page, page.getByRole('searchbox'));
  await page.keyboard.insertText(beach.name);
  await expect(page.locator('[aria-live]', { hasText: /^1 result$/ })).toBeAttached();

  await choose(page, button(page, new RegExp(`^${beach.name}`)));
  await expect(umbrella(page, 'A2')).toHaveAccessibleName('A2, €25, Free');
  await choose(page, umbrella(page, 'A2'), 'Space');
  await choose(page, payButton(page));

  await expect(payButton(cardPage(page))).toBeEnabled();
  const card = [
    [cardNumber(page), PAYING_CARD],
    [cardPage(page).getByLabel('Expiry'), '1245'],
    [cardPage(page).getByLabel('Security code'), '123'],
  ];
  for (const [field, typed] of card) {
    await tabTo(page, field);
    await page.keyboard.type(typed);
  }
  await page.keyboard.press('Enter');
  await expectPass(page);
});

test('a sheet keeps the focus, and Escape gives it back', async ({ page, beach, stack }) => {
  await page.goto(
    `beach/${beach.id}/book?spots=${beach.spot('A1').id}&dates=${dayFromNow(stack, 2)}`,
  );
  const opener = button(page, 'Add days');
  await choose(page, opener);

  const sheet = page.getByRole('dialog');
  await choose(page, sheet.getByRole('checkbox', { checked: true }), 'Space');
  await expect(sheet.getByRole('checkbox', { checked: true })).toHaveCount(0);

  await tabTo(page, button(sheet, 'Close'));
  await page.keyboard.press('Shift+Tab');
  await expect(sheet.locator(':focus')).toHaveCount(1);

  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(opener).toBeFocused();
});
