import { expect } from '@playwright/test';

import { chooseFiles, downloadFile, getRows, pressButton, test } from './support/app';

test('a backup restores every receipt onto an empty archive', async ({ page }) => {
  await page.goto('/backup?data=7');
  const backupFile = await downloadFile(page, 'Create backup');

  await page.goto('/backup?data=empty');
  await chooseFiles(page, 'Restore from a backup', { ...backupFile, mimeType: 'application/zip' });
  await pressButton(page, 'Restore');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await page.goto('/');

  await expect(getRows(page)).toHaveCount(7);
});
