import { expect, type Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import { downloadFile, getInput, getRows, pressButton, selectAllRows, test } from './support/app';

async function expectOneScreenOfRows(page: Page) {
  await expect.poll(() => getRows(page).count()).toBeGreaterThan(3);
  expect(await getRows(page).count()).toBeLessThan(50);
}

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
  await pressButton(page, 'Export');
  await expect(page.getByRole('radio', { checked: true })).toContainText('CSV');
  const { buffer } = await downloadFile(page, 'Export');

  expect(parse(buffer, { bom: true, columns: true })).toMatchObject([
    { store: 'Aoba Books', transaction_date: '2025-02-24', total: '4730' },
    { store: 'Cafe Komorebi', transaction_date: '2025-03-12', total: '1580' },
  ]);
});

test('after Save, the list shows a receipt that belongs far down and that the search would hide', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2026, 2, 15, 12));
  await page.goto('/?data=10000&plan=pro');
  await page.getByRole('searchbox').fill('no such store');
  await pressButton(page, 'Add a receipt');
  await pressButton(page, /^Scan/);
  await expect(getInput(page, 'Total')).toHaveValue(/^1,?280$/);
  await getInput(page, 'Store').fill('Lakeside Grocers');

  await pressButton(page, 'Save');

  await expect(getRows(page).filter({ hasText: 'Lakeside Grocers' })).toBeInViewport({ ratio: 1 });
});

test('a scrolled list of 10,000 receipts mounts under 50 rows', async ({ page }) => {
  await page.goto('/?data=10000&plan=pro');
  await expect(page.getByText(/^Spent in/)).toBeInViewport();
  await getRows(page).first().hover();

  await page.mouse.wheel(0, 20_000);
  await expect(page.getByText(/^Spent in/)).not.toBeInViewport();

  await expectOneScreenOfRows(page);
});

test('fast typing in a list of 10,000 receipts drops no character', async ({ page }) => {
  await page.goto('/?data=10000&plan=pro');

  await page.getByRole('searchbox').pressSequentially('harbor books paperback 1280');

  await expect(page.getByRole('searchbox')).toHaveValue('harbor books paperback 1280');
});

test('the search field keeps a Japanese composition while its results change', async ({ page }) => {
  await page.goto('/?data=7');
  await page.getByRole('searchbox').click();
  const session = await page.context().newCDPSession(page);

  for (const text of ['k', 'け', 'けー', 'けーb', 'けーぶ', 'けーぶr', 'けーぶる']) {
    await session.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
  }
  await session.send('Input.insertText', { text: 'ケーブル' });

  await expect(page.getByRole('searchbox')).toHaveValue('ケーブル');
});

test('a list of 10,000 receipts mounts under 50 rows while a receipt covers it', async ({ page }) => {
  await page.goto('/?data=10000&plan=pro');

  await getRows(page).first().click();
  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible();

  await expectOneScreenOfRows(page);
});
