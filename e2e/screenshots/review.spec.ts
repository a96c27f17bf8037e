import { defineScene, FIRST_RECEIPT_PATH, SECOND_RECEIPT_PATH } from './scene';

const TEXT_FILE = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') };

/** Returns a receipt with no date and no total label, which the parser cannot be confident of. */
async function renderUncertainReceipt(page) {
  const receiptPage = await page.context().newPage();
  await receiptPage.setContent(`<pre style="width: 300px; padding: 24px; font: 20px/1.6 monospace; background: white; color: black">
     Corner Bakery

Sourdough loaf    $8.50
Almond tart      $12.00
Filter coffee     $3.75
</pre>`);
  const buffer = await receiptPage.locator('pre').screenshot();
  await receiptPage.close();
  return { name: 'bakery.png', mimeType: 'image/png', buffer };
}

function defineReviewScene(name, url, arrange?: Parameters<typeof defineScene>[2]) {
  defineScene(name, url, async (actions) => {
    await actions.scanReceipt();
    await actions.waitForText('review.banner');
    await arrange?.(actions);
  });
}

defineScene('capture-sheet', '/?data=7', ({ pressControl }) => pressControl('tabs.add'));
defineScene('capture-denied', '/?data=7&camera=denied', ({ scanReceipt }) => scanReceipt());
defineScene('capture-scanner-error', '/?data=7&camera=unavailable', ({ scanReceipt }) => scanReceipt());
defineScene('capture-photos-denied', '/?photos=denied', async ({ pressControl }) => {
  await pressControl('list.import');
  await pressControl('capture.photos');
});
defineScene('capture-bad-file', '/?data=7', ({ importFiles }) => importFiles([TEXT_FILE]));

defineScene('review-reading', '/?data=7&ocr=slow', async ({ scanReceipt, waitForText }) => {
  await scanReceipt();
  await waitForText('review.reading');
});

defineScene('review-unreadable', '/?ocr=fail', async ({ scanReceipt, waitForText }) => {
  await scanReceipt();
  await waitForText('review.unreadable');
});

defineScene('review-uncertain', '/', async ({ page, importFiles, waitForText }) => {
  await importFiles([await renderUncertainReceipt(page)]);
  await waitForText('review.banner');
});

defineReviewScene('review-filled', '/');
defineReviewScene('review-batch', '/?data=7&plan=pro&scanCount=6');
defineReviewScene('review-close', '/', ({ pressControl }) => pressControl('common.close'));
defineReviewScene('review-date', '/', ({ pressControl }) => pressControl('receipt.date'));
defineReviewScene('review-currency', '/', ({ pressControl }) => pressControl('receipt.currency'));
defineReviewScene('review-tags', '/?data=7', ({ pressControl }) => pressControl('tags.add'));
defineReviewScene('review-full-screen', '/', ({ pressControl }) => pressControl('receipt.enlarge'));

defineReviewScene('review-invalid', '/', async ({ fillInput, pressControl }) => {
  await fillInput('receipt.store', 'x'.repeat(101));
  await fillInput('receipt.total', '12.50');
  await pressControl('common.save');
});

defineReviewScene('review-without-amount', '/', async ({ fillInput, pressControl }) => {
  await fillInput('receipt.total', '');
  await pressControl('common.save');
});

defineScene('edit-awkward', `${FIRST_RECEIPT_PATH}/edit?data=awkward`);
defineScene('edit-storage-full', `${SECOND_RECEIPT_PATH}/edit?data=7&storage=full`, ({ pressControl }) =>
  pressControl('common.save'),
);

defineScene('detail-free', `${SECOND_RECEIPT_PATH}?data=7`);
defineScene('detail-pro', `${SECOND_RECEIPT_PATH}?data=7&plan=pro`);
defineScene('detail-awkward', `${FIRST_RECEIPT_PATH}?data=awkward&plan=lost`);
defineScene('detail-empty-fields', `${SECOND_RECEIPT_PATH}?data=awkward`);
defineScene('detail-missing-image', '/receipt/03000000-0000-4000-8000-000000000000?data=awkward');
defineScene('detail-deleted', FIRST_RECEIPT_PATH);
defineScene('detail-delete', `${SECOND_RECEIPT_PATH}?data=7&plan=pro`, ({ pressControl }) =>
  pressControl('common.delete'),
);
