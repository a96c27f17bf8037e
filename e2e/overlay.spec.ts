import { expect } from '@playwright/test';

import { pressButton, test } from './support/app';
import { dragElement } from './support/pages';

test.beforeEach(async ({ page }) => {
  await page.goto('/settings?language=en');
  await pressButton(page, /^Language/);
  await expect(page.getByRole('heading', { name: 'Language' })).toBeFocused();
});

test('a tap outside closes a sheet', async ({ page }) => {
  await page.mouse.click(100, 100);

  await expect(page.getByTestId('overlay')).toHaveCount(0);
});

test('a drag closes a sheet', async ({ page }) => {
  await dragElement(page.getByRole('heading', { name: 'Language' }), 0, 150);

  await expect(page.getByTestId('overlay')).toHaveCount(0);
});

test('a drag that starts on an option closes the sheet without choosing it', async ({ page }) => {
  await dragElement(page.getByRole('radio', { name: '日本語' }), 0, 90);

  await expect(page.getByTestId('overlay')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
