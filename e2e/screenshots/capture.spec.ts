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

async function startHangingImport({ page, t, importFiles }) {
  // The encoding of the eighth page never ends.
  await page.evaluate(() => {
    const { convertToBlob } = OffscreenCanvas.prototype;
    let pageCount = 0;
    OffscreenCanvas.prototype.convertToBlob = function (options) {
      return (pageCount += 1) < 8 ? convertToBlob.call(this, options) : new Promise(() => {});
    };
  });
  await importFiles([await createPdfFile('invoice.pdf'), await createPdfFile('statement-2025.pdf', { pageCount: 12 })]);
  await page.getByText(t('capture.pageProgress', { current: 7, total: 12 })).waitFor();
}

defineScene('capture-progress', '/?data=7&plan=pro', startHangingImport);

defineScene('capture-stopped', '/?data=7&plan=pro', async (actions) => {
  await startHangingImport(actions);
  await actions.pressControl('capture.stop');
  await actions.waitForText('capture.stopped');
});

defineScene('capture-after-purchase', '/?data=10', async ({ page, pressControl, waitForText }) => {
  await pressControl('tabs.add');
  await page.getByRole('button', { name: /980/ }).click();
  await waitForText('capture.scanHint');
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

defineScene('capture-share-past-limit', '/?data=7', async ({ page }) => {
  await shareFiles(page, await Promise.all(['march.pdf', 'april.pdf', 'may.pdf'].map((name) => createPdfFile(name))));
  await page.getByText('may.pdf').waitFor();
});

defineScene('capture-share-link', '/?data=7', ({ page }) => shareFiles(page, []));
