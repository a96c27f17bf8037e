import type { Page } from '@playwright/test';

import { defineScene } from './scene';
import { chooseFiles, downloadFile } from '../support/app';

/** Replaces one text in each stored value between two launches, when no write of the app can undo it. */
async function damageValues(page: Page, textsByKey: Record<string, string>) {
  await page.addInitScript(async (entries) => {
    const awaitRequest = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open('hikae-values'));
    const values = database.transaction('values', 'readwrite').objectStore('values');
    for (const [key, text] of entries) values.put((await awaitRequest(values.get(key))).replace(text, '?'), key);
  }, Object.entries(textsByKey));
  await page.reload();
}

defineScene('damage-receipt', '/?data=7&plan=pro', async ({ page, waitForText }) => {
  await damageValues(page, { 'receipts.02': 'totalMinor' });
  await waitForText('damage.title');
});

defineScene('damage-several', '/?data=7&plan=pro', async ({ page, waitForText }) => {
  await damageValues(page, { 'receipts.01': '"memo"', 'receipts.02': 'currency', tags: 'color', settings: 'sortKey' });
  await waitForText('damage.title');
});

defineScene('damage-restore', '/backup?data=7&plan=pro', async ({ page, t, pressControl, waitForText }) => {
  const backupFile = await downloadFile(page, t('backup.save'));
  await damageValues(page, { 'receipts.02': 'totalMinor' });
  await pressControl('restore.open');
  await chooseFiles(page, t('restore.chooseFile'), { ...backupFile, mimeType: 'application/zip' });
  await waitForText('restore.addedReceiptCount');
});

defineScene('damage-copies', '/privacy?data=7&storage=corrupt', ({ page, t }) =>
  page.getByRole('button', { name: t('damage.deleteCopies', { count: 1 }) }).scrollIntoViewIfNeeded(),
);

defineScene('damage-copies-confirmation', '/privacy?data=7&storage=corrupt', ({ page, t }) =>
  page.getByRole('button', { name: t('damage.deleteCopies', { count: 1 }) }).click(),
);
