import { expect } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import { downloadFile, getRows, pressButton, selectAllRows, test } from './support/app';

test('a customer at a returns counter finds "hair dryer" and shows the receipt full screen', async ({ page }) => {
  await page.goto('/?data=7');

  await page.getByRole('searchbox').fill('hair dryer');
  await expect(getRows(page)).toHaveText([/Hikari Denki/]);
  await getRows(page).click();
  await pressButton(page, 'View full screen');

  await expect(page.getByRole('dialog').getByRole('img', { name: 'Receipt image' })).toBeVisible();
});

test('a word that is only printed on a receipt finds it, with the matching line', async ({ page }) => {
  await page.goto('/?data=7');

  await page.getByRole('searchbox').fill('どらいやー');

  await expect(getRows(page)).toHaveText([/ヘアドライヤー HD-90/]);
});

test("a filer exports this year's business expenses for an accountant", async ({ page }) => {
  await page.clock.setSystemTime(new Date(2025, 2, 15, 12));
  await page.goto('/?data=7');

  await pressButton(page, 'Filters');
  await pressButton(page, 'Period');
  await page.getByRole('radio', { name: 'This year' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Tags');
  await page.getByRole('checkbox', { name: 'Business' }).click();
  await pressButton(page, 'Done');
  await selectAllRows(page);
  const { buffer } = await downloadFile(page, 'CSV');

  expect(parse(buffer, { bom: true, columns: true })).toMatchObject([
    { store: 'Aoba Books', transaction_date: '2025-02-24', total: '4730' },
    { store: 'Cafe Komorebi', transaction_date: '2025-03-12', total: '1580' },
  ]);
});

test('tapping a bar scrolls the list to its month', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2025, 2, 15, 12));
  await page.goto('/?data=10000&plan=pro');

  await page.getByRole('radio', { name: /October 2024/ }).click();

  await expect(page.getByRole('heading', { name: /October 2024/ })).toBeInViewport();
});

test('a scrolled list of 10,000 receipts mounts under 50 rows', async ({ page }) => {
  await page.goto('/?data=10000&plan=pro');
  await getRows(page).first().hover();

  await page.mouse.wheel(0, 20_000);
  await expect(page.getByText('Last 12 months')).not.toBeInViewport();

  expect(await getRows(page).count()).toBeLessThan(50);
});

test('fast typing in a list of 10,000 receipts drops no character', async ({ page }) => {
  await page.goto('/?data=10000&plan=pro');

  await page.getByRole('searchbox').pressSequentially('harbor books paperback 1280');

  await expect(page.getByRole('searchbox')).toHaveValue('harbor books paperback 1280');
});

test('a list of 10,000 receipts mounts under 50 rows while a receipt covers it', async ({ page }) => {
  await page.goto('/?data=10000&plan=pro');

  await getRows(page).first().click();
  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible();

  expect(await getRows(page).count()).toBeLessThan(50);
});
