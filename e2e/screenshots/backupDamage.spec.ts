import type { Page } from '@playwright/test';

import { defineScene } from './scene';

/** Replaces the first occurrence of a text in each stored value, and launches again. */
async function damageValues(page: Page, textsByKey: Record<string, string>) {
  await page.evaluate(async (entries) => {
    const awaitRequest = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open('hikae-values'));
    const transaction = database.transaction('values', 'readwrite');
    const values = transaction.objectStore('values');
    for (const [key, text] of entries) values.put((await awaitRequest(values.get(key))).replace(text, '?'), key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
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

defineScene('damage-copies', '/privacy?data=7&storage=corrupt', ({ page, t }) =>
  page.getByRole('button', { name: t('damage.deleteCopies', { count: 1 }) }).scrollIntoViewIfNeeded(),
);

defineScene('damage-copies-confirmation', '/privacy?data=7&storage=corrupt', ({ page, t }) =>
  page.getByRole('button', { name: t('damage.deleteCopies', { count: 1 }) }).click(),
);
