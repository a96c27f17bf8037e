import { expect, type Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

import { getInput, getRows, importFiles, pressButton, selectAllRows, test } from './support/app';
import { createJpegFile } from './support/createImage';

// WebKit lays A4 out 744 px wide where Chromium uses 794 px, which is the same as this print scale.
const WEBKIT_PRINT_SCALE = 794 / 744;

/** Returns a new page with the HTML that the app handed to the printer. */
async function openPrintedHtml(page: Page) {
  const printFrame = page.frameLocator('#print-frame');
  await printFrame.locator('section').first().waitFor({ state: 'attached' });
  const html = await printFrame.locator('html').evaluate((element) => element.outerHTML);

  const printPage = await page.context().newPage();
  await printPage.setViewportSize({ width: 744, height: 1052 });
  await printPage.setContent(`<!DOCTYPE html>${html}`);
  return printPage;
}

async function countPdfPages(printPage: Page, scale = 1) {
  const pdf = await printPage.pdf({ format: 'A4', scale, path: test.info().outputPath('receipt.pdf') });
  return (await PDFDocument.load(pdf)).getPageCount();
}

async function printReceipt(page: Page, { storeName = 'Store', memo = '', imageSize = { width: 800, height: 8000 } }) {
  await page.goto('/?ocr=fail');
  await importFiles(page, await createJpegFile(page, imageSize));
  await getInput(page, 'Store').fill(storeName);
  await getInput(page, 'Total').fill('1280');
  await getInput(page, 'Memo').fill(memo);
  await pressButton(page, 'Today');
  await pressButton(page, 'Save');
  await getRows(page).click();
  await pressButton(page, 'Share PDF');
  return openPrintedHtml(page);
}

for (const [description, memo, scale] of [
  ['1,000 characters at the scale of iOS', '領'.repeat(1000), WEBKIT_PRINT_SCALE],
  ['500 lines', '領\n'.repeat(500), 1],
] as const) {
  test(`an 800 × 8000 image with a memo of ${description} prints on one page`, async ({ page }) => {
    const printPage = await printReceipt(page, { memo });

    expect(await countPdfPages(printPage, scale)).toBe(1);
  });
}

test('a store name with markup characters prints as typed', async ({ page }) => {
  const printPage = await printReceipt(page, { storeName: '髙島屋 <A&B>' });

  await expect(printPage.getByRole('heading')).toHaveText('髙島屋 <A&B>');
});

test('the longest store name and memo, with 12 tags, print without being cut off', async ({ page }) => {
  await page.goto('/?data=awkward');
  await getRows(page).first().click();
  await pressButton(page, 'Share PDF');

  const printPage = await openPrintedHtml(page);

  await expect(printPage.getByRole('definition').last()).toBeInViewport({ ratio: 1 });
});

test('a selection of seven receipts prints on seven pages', async ({ page }) => {
  await page.goto('/?data=7');
  await selectAllRows(page);
  await pressButton(page, 'PDF');

  expect(await countPdfPages(await openPrintedHtml(page))).toBe(7);
});

test('an A4 invoice prints at over 70% of the page width', async ({ page }) => {
  const printPage = await printReceipt(page, { imageSize: { width: 1240, height: 1754 } });

  const { height } = (await printPage.locator('img').boundingBox())!;

  expect((height * 1240) / 1754).toBeGreaterThan(0.7 * 744);
});

test('no page of a report overflows at the scale of iOS', async ({ page }) => {
  await page.goto('/settings?data=year&plan=pro');
  await pressButton(page, /^Export CSV/);
  await page.getByRole('radio', { name: 'PDF report' }).click();
  await pressButton(page, 'Export');

  const printPage = await openPrintedHtml(page);

  expect(await countPdfPages(printPage, WEBKIT_PRINT_SCALE)).toBe(await printPage.locator('section').count());
});
