import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { chooseFiles, downloadFile, getInput, getRows, importFiles, pressButton, test } from './support/app';
import { createPdfFile } from './support/createImage';

// Newest first, as the list shows them.
const SAMPLE_PDFS = [
  {
    fileName: 'ja-online-order.pdf',
    storeName: 'ことり通販株式会社',
    date: 'March 14, 2025',
    total: '¥14,960',
    tax: '¥1,360',
  },
  {
    fileName: 'en-invoice-two-pages.pdf',
    storeName: 'Alder Hosting, Inc.',
    date: 'March 2, 2025',
    total: '$129.60',
    tax: '$9.60',
  },
  {
    fileName: 'zh-fapiao.pdf',
    storeName: '青禾办公用品有限公司',
    date: 'February 11, 2025',
    total: 'CN¥248.60',
    tax: 'CN¥28.60',
  },
];

async function restoreOntoEmptyArchive(page: Page) {
  await page.goto('/backup');
  const backupFile = await downloadFile(page, 'Save to a folder');
  await page.goto('/?data=empty');
  await pressButton(page, 'Restore from a backup');
  await chooseFiles(page, 'Choose a backup file', { ...backupFile, mimeType: 'application/zip' });
  await pressButton(page, 'Restore');
  await expect(page.getByRole('heading', { name: 'Backup restored' })).toBeVisible();
}

test('the sample PDFs keep their values and their originals through a reload and a restore', async ({ page }) => {
  await page.goto('/?plan=pro');
  await importFiles(
    page,
    SAMPLE_PDFS.map(({ fileName }) => `dev/samples/${fileName}`),
  );
  for (const { storeName } of SAMPLE_PDFS) {
    await expect(getInput(page, 'Store')).toHaveValue(storeName);
    await pressButton(page, /^Save/);
  }
  await expect(getRows(page).filter({ visible: true })).toHaveCount(3);

  await restoreOntoEmptyArchive(page);

  await page.goto('/');
  for (const { fileName, storeName, date, total, tax } of SAMPLE_PDFS) {
    await getRows(page).filter({ hasText: storeName }).filter({ hasText: total }).click();
    await expect(page.getByText(date)).toBeVisible();
    await expect(page.getByText(tax, { exact: true })).toBeVisible();
    const sharedFile = await downloadFile(page, /^Share the original/);
    expect(sharedFile.name).toBe(fileName);
    expect(sharedFile.buffer.equals(readFileSync(`dev/samples/${fileName}`))).toBe(true);
    await page.goBack();
  }
});

test('a poster-sized PDF is read after a locked one is refused by name', async ({ page }) => {
  await page.goto('/');

  await importFiles(page, [
    await createPdfFile('statement.pdf', { isLocked: true }),
    await createPdfFile('poster.pdf', { sidePoints: 14_400 }),
  ]);

  await expect(page.getByRole('alertdialog')).toContainText(/statement\.pdf\s*This PDF needs a password\./);
  await pressButton(page, 'OK');
  await expect(getInput(page, 'Total')).toHaveValue('12.50');
});

test('a PDF that the control panel shares opens in Review', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/');
  const app = page.frameLocator('iframe[name=app]');
  await app.getByText('No receipts yet').waitFor();

  await pressButton(page, 'A sample PDF');

  await expect(app.getByRole('textbox', { name: 'Total', exact: true })).toHaveValue('129.60');
});

test('a PDF without embedded text is read by OCR, as on Android', async ({ page }) => {
  await page.goto('/?pdfText=none');

  await importFiles(page, await createPdfFile('scan.pdf'));

  await expect(getInput(page, 'Total')).toHaveValue('12.50');
});
