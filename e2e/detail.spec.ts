import { expect } from '@playwright/test';

import { pressButton, test } from './support/app';

test('a toast lies between the scrolling content and the buttons', async ({ page }) => {
  await page.goto('/receipt/02000000-0000-4000-8000-000000000000?data=7&storage=full&language=en');
  await pressButton(page, 'Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  const lastLine = page.getByText(/^Added /);

  await page.getByTestId('toast').hover();
  await lastLine.evaluate((element) => element.scrollIntoView({ block: 'end' }));

  const content = await lastLine.boundingBox();
  const toast = await page.getByTestId('toast').boundingBox();
  const button = await page.getByRole('button', { name: 'Share PDF' }).boundingBox();
  expect(content.y + content.height).toBeLessThan(toast.y);
  expect(toast.y + toast.height).toBeLessThan(button.y);
});
