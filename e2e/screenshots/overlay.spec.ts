import { defineScene, SECOND_RECEIPT_PATH } from './scene';

defineScene('toast-on-tab', `${SECOND_RECEIPT_PATH}?data=7`, async ({ pressControl, waitForText }) => {
  await pressControl('common.delete');
  await waitForText('deletion.singleTitle');
  await pressControl('common.delete');
});

defineScene('toast-over-sheet', '/settings?data=7&storage=full', async ({ page, pressControl }) => {
  await pressControl('settings.language');
  await page.getByRole('radio', { checked: false }).last().click();
  await pressControl('settings.defaultCurrency');
});
