import { expect } from '@playwright/test';

import { getRows, pressButton, test } from './support/app';

test('a user with ten receipts buys Pro, saves a batch and gets a reminder in Upcoming', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2025, 2, 15, 12));
  await page.goto('/?data=10&scanCount=2');

  await pressButton(page, 'Add a receipt');
  await expect(page.getByText('You have used all 10 free receipts.')).toBeVisible();
  await pressButton(page, 'Buy for ¥980');

  await pressButton(page, 'Scan');
  await pressButton(page, 'Save and next');
  await pressButton(page, 'Save');

  await getRows(page).filter({ hasText: 'Cafe Komorebi' }).first().click();
  await pressButton(page, /^Return/);
  await page.getByRole('switch', { name: 'Return deadline' }).click();
  await pressButton(page, 'Sunday, March 23, 2025');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Upcoming' }).click();

  await expect(page.getByRole('button', { name: /Sat, Mar 22 Cafe Komorebi · return by Mar 23/ })).toBeVisible();
});
