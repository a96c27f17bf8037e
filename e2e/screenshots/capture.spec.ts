import { defineScene, SECOND_RECEIPT_PATH } from './scene';
import { shareFiles } from '../support/capture';
import { createPdfFile } from '../support/createImage';

const TEXT_FILE = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('not an image') };
const TRUNCATED_PDF = { name: 'order-142.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7\n1 0 obj') };

defineScene('capture-sheet', '/?data=7', ({ pressControl }) => pressControl('tabs.add'));
defineScene('capture-import-sheet', '/?plan=pro', ({ pressControl }) => pressControl('list.import'));
defineScene('capture-denied', '/?data=7&camera=denied', ({ scanReceipt }) => scanReceipt());
defineScene('capture-scanner-error', '/?data=7&camera=unavailable', ({ scanReceipt }) => scanReceipt());

defineScene('capture-photos-denied', '/?photos=denied', async ({ pressControl }) => {
  await pressControl('list.import');
  await pressControl('capture.photos');
});

defineScene('capture-bad-files', '/?data=7', async ({ page, importFiles }) => {
  await importFiles([await createPdfFile('statement.pdf', { isLocked: true }), TRUNCATED_PDF, TEXT_FILE]);
  await page.getByText('notes.txt').waitFor();
});

defineScene('capture-progress', '/?data=7&plan=pro', async ({ page, t, importFiles }) => {
  // The encoding of the seventh page never ends.
  await page.evaluate(() => {
    let pageCount = 0;
    OffscreenCanvas.prototype.convertToBlob = () =>
      new Promise((resolve) => (pageCount += 1) < 7 && resolve(new Blob()));
  });
  await importFiles([await createPdfFile('statement-2025.pdf', { pageCount: 12 }), await createPdfFile('invoice.pdf')]);
  await page.getByText(t('capture.pageProgress', { current: 7, total: 12 })).waitFor();
});

defineScene('capture-long-pdf', '/?data=7', async ({ importFiles, waitForText }) => {
  await importFiles([await createPdfFile('manual.pdf', { pageCount: 500 })]);
  await waitForText('capture.truncatedPdfTitle');
});

defineScene('capture-scan-more', '/', async ({ page, scanReceipt, pressControl, waitForText }) => {
  await scanReceipt();
  await page.getByTestId('totalMinor-outline').waitFor();
  await pressControl('common.save');
  await waitForText('capture.scanMore');
});

defineScene('capture-share-at-limit', '/?data=10', async ({ page, waitForText }) => {
  await shareFiles(page, [await createPdfFile('invoice.pdf')]);
  await waitForText('capture.seePro');
});

defineScene('capture-share-in-form', `${SECOND_RECEIPT_PATH}/edit?data=7`, async ({ page, waitForText }) => {
  await shareFiles(page, [await createPdfFile('invoice.pdf')]);
  await waitForText('capture.keptDraftsDetail');
});

defineScene('capture-share-link', '/?data=7', ({ page }) => shareFiles(page, []));
