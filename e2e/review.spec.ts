import { expect } from '@playwright/test';

import { getInput, getRows, pressButton, test } from './support/app';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Add a receipt');
  await pressButton(page, /^Scan/);
  await expect(getInput(page, 'Total')).toHaveValue('1280');
});

test('a backspace deletes one digit of the total', async ({ page }) => {
  await getInput(page, 'Total').click();
  await page.keyboard.press('End');
  await page.keyboard.press('Backspace');
  await pressButton(page, 'Save');

  await expect(getRows(page)).toContainText('¥128');
});

test('a long store name is visible whole', async ({ page }) => {
  const storeInput = getInput(page, 'Store');

  await storeInput.fill('セブン-イレブン 千代田二番町店');

  const overflow = await storeInput.evaluate((input) => [
    input.scrollWidth - input.clientWidth,
    input.scrollHeight - input.clientHeight,
  ]);
  expect(overflow).toEqual([0, 0]);
});
