import { defineScene, FIRST_RECEIPT_PATH, SECOND_RECEIPT_PATH } from './scene';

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

defineScene('review-reading', '/?data=7&ocr=slow', async ({ scanReceipt, waitForText }) => {
  await scanReceipt();
  await waitForText('review.reading');
});

defineScene('review-read-failed', '/?ocr=fail', async ({ scanReceipt, waitForText }) => {
  await scanReceipt();
  await waitForText('review.readFailed');
});

defineScene('review-uncertain', '/', async ({ page, importFiles, waitForText }) => {
  await importFiles([await renderUncertainReceipt(page)]);
  await waitForText('review.banner');
});

defineReviewScene('review-filled', '/');
defineReviewScene('review-batch', '/?data=7&plan=pro&scanCount=6');
defineReviewScene('review-close', '/', ({ pressControl }) => pressControl('common.close'));
defineReviewScene('review-discard', '/', ({ pressControl }) => pressControl('common.discard'));
defineReviewScene('review-date', '/', ({ pressControl }) => pressControl('receipt.date'));
defineReviewScene('review-currency', '/', ({ pressControl }) => pressControl('receipt.currency'));
defineReviewScene('review-tags', '/?data=7', ({ pressControl }) => pressControl('tags.add'));

defineReviewScene('review-second-of-batch', '/?plan=pro&scanCount=3', async ({ pressControl, waitForText }) => {
  await pressControl('review.saveAndNext');
  await waitForText('review.previousSaved');
});

defineReviewScene('review-duplicate', '/', async ({ importFiles, pressControl, waitForText }) => {
  await pressControl('common.save');
  await importFiles(['dev/samples/ja-grocery.jpg']);
  await waitForText('review.duplicate');
});

defineReviewScene('review-refund', '/', async ({ fillInput }) => {
  await fillInput('receipt.store', 'セブン-イレブン 千代田二番町店');
  await fillInput('receipt.total', '-2980');
  await fillInput('receipt.memo', 'Returned the hair dryer.\nPaid back in cash.');
});

defineScene('edit-invalid-tax', `${SECOND_RECEIPT_PATH}/edit?data=7`, async ({ fillInput, pressControl }) => {
  await fillInput('receipt.total', '50');
  await pressControl('common.save');
});

defineScene('review-currency-conflict', '/?ocr=slow', async ({ importFiles, fillInput, waitForText }) => {
  await importFiles(['dev/samples/en-hardware.jpg']);
  await fillInput('receipt.total', '5200');
  await waitForText('review.banner');
});

defineReviewScene('review-uncertain-tax', '/', async ({ page, t, pressControl }) => {
  await pressControl('receipt.currency');
  await page.getByRole('radio', { name: 'CNY' }).click();
  await page.getByLabel(t('receipt.memo'), { exact: true }).scrollIntoViewIfNeeded();
});

defineScene('review-pdf', '/?data=7', async ({ importFiles, waitForText }) => {
  await importFiles(['dev/samples/ja-online-order.pdf']);
  await waitForText('review.pdfBanner');
});

defineScene('review-manual', '/?data=7', async ({ pressControl }) => {
  await pressControl('tabs.add');
  await pressControl('capture.manual');
  await pressControl('reviewFields.more');
});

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
defineScene(
  'edit-storage-full',
  `${SECOND_RECEIPT_PATH}/edit?data=7&storage=full`,
  async ({ fillInput, pressControl }) => {
    await fillInput('receipt.memo', 'Ink');
    await pressControl('common.save');
  },
);
