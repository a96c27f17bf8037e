import { expect } from '@playwright/test';

import { defineScene } from './scene';

async function selectTwoRows({ page }) {
  await page.getByTestId('receipt-row').first().click({ delay: 800 });
  await page.getByTestId('receipt-row').nth(1).click();
}

defineScene('list-empty', '/');
defineScene('list-free', '/?data=7');
defineScene('list-pro', '/?data=year&plan=pro');
defineScene('list-lost-pro', '/?data=10&plan=lost');
defineScene('list-awkward', '/?data=awkward&plan=pro');
defineScene('list-corrupt', '/?data=7&storage=corrupt');
defineScene('launch-failure', '/?storage=readFailure');
defineScene('launch-newer-version', '/?data=7&storage=newer');

defineScene('list-scrolled', '/?data=10000&plan=pro', async ({ page }) => {
  await page.getByTestId('receipt-row').first().hover();
  await page.mouse.wheel(0, 20_000);
});

defineScene('list-sorted-by-added', '/?data=7', ({ pressControl }) => pressControl('list.transactionDateSort'));
defineScene('search-printed-text', '/?data=7', ({ fillInput }) => fillInput('list.search', 'けーぶる'));
defineScene('search-no-results', '/?data=7', ({ fillInput }) => fillInput('list.search', 'espresso'));

defineScene('list-saved', '/?data=7', async ({ page, t, scanReceipt, pressControl }) => {
  await scanReceipt();
  await expect(page.getByRole('textbox', { name: t('receipt.total') })).toHaveValue(/280/);
  await pressControl('common.save');
});

defineScene('filter-bar', '/?data=7', ({ pressControl }) => pressControl('filter.title'));

defineScene('filter-store', '/?data=10', async ({ pressControl }) => {
  await pressControl('filter.title');
  await pressControl('filter.store');
});

defineScene('filter-date', '/?data=7', async ({ pressControl }) => {
  await pressControl('filter.title');
  await pressControl('filter.date');
  await pressControl('dates.from');
});

defineScene('filter-amount', '/?data=7', async ({ pressControl, fillInput }) => {
  await pressControl('filter.title');
  await pressControl('filter.amount');
  await fillInput('filter.minAmount', '5000');
  await fillInput('filter.maxAmount', '100');
  await pressControl('common.apply');
});

defineScene('filter-tags', '/?data=awkward', async ({ page, pressControl }) => {
  await pressControl('filter.title');
  await pressControl('filter.tags');
  await page.getByRole('dialog').getByRole('checkbox').first().click();
});

defineScene('filter-many-tags', '/?data=manyTags&plan=pro', async ({ pressControl }) => {
  await pressControl('filter.title');
  await pressControl('filter.tags');
});

defineScene('filter-result', '/?data=10000&plan=pro', async ({ pressControl }) => {
  await pressControl('filter.title');
  await pressControl('filter.date');
  await pressControl('dates.lastYear', 'radio');
  await pressControl('common.done');
});

defineScene('filter-from-report', '/?data=year&plan=pro', async ({ page, pressControl }) => {
  await pressControl('tabs.reports', 'tab');
  await page.getByRole('radio').nth(1).click();
  await pressControl('filter.noTag');
});

defineScene('selection-empty', '/?data=7', ({ pressControl }) => pressControl('selection.start'));

defineScene('selection-tags', '/?data=7', async (actions) => {
  await selectTwoRows(actions);
  await actions.pressControl('selection.tag');
});

defineScene('selection-tagged', '/?data=7', async (actions) => {
  await selectTwoRows(actions);
  await actions.pressControl('selection.tag');
  await actions.fillInput('tags.name', 'Kyoto');
  await actions.pressControl('tags.create');
});

defineScene('selection-export', '/?data=7', async (actions) => {
  await selectTwoRows(actions);
  await actions.pressControl('exportSheet.title');
});

defineScene('selection-delete', '/?data=7', async (actions) => {
  await selectTwoRows(actions);
  await actions.pressControl('common.delete');
});
