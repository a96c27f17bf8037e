import { expect } from '@playwright/test';

import { pressButton, test } from './support/app';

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
  const title = await page.getByRole('heading', { name: 'Language' }).boundingBox();

  await page.mouse.move(200, title.y);
  await page.mouse.down();
  await page.mouse.move(200, title.y + 150, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByTestId('overlay')).toHaveCount(0);
});
