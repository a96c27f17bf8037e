import { expect } from '@playwright/test';

import { chooseFiles, downloadFile, getRows, pressButton, test } from './support/app';

test('a backup with a password restores every receipt onto an empty archive', async ({ page }) => {
  await page.goto('/backup?data=7');
  await page.getByRole('switch', { name: 'Protect with a password' }).click();
  await page.getByLabel('Password', { exact: true }).fill('ひかえの鍵');
  await page.getByLabel('Password again').fill('ひかえの鍵');
  await pressButton(page, 'Use this password');
  const backupFile = await downloadFile(page, 'Save to a folder');

  await page.goto('/?data=empty');
  await pressButton(page, 'Restore from a backup');
  await chooseFiles(page, 'Choose a backup file', { ...backupFile, mimeType: 'application/zip' });
  await page.getByLabel('Password', { exact: true }).fill('ひかえの鍵');
  await pressButton(page, 'Open backup');
  await pressButton(page, 'Restore');
  await expect(page.getByRole('heading', { name: 'Backup restored' })).toBeVisible();
  await pressButton(page, 'Done');

  await expect(getRows(page)).toHaveCount(7);
});
