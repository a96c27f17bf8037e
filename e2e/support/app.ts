import { test as baseTest, expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** Fails a test on an uncaught error, and on any request that leaves the preview's own server. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations = [];
    page.on('pageerror', (error) => violations.push(error.message));
    page.on('request', (request) => {
      if (request.url().startsWith('http') && !request.url().startsWith(baseURL)) violations.push(request.url());
    });
    await runTest(page);
    expect(violations).toEqual([]);
  },
});

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function chooseFiles(page: Page, buttonName: string, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

export async function importFiles(page: Page, files) {
  await pressButton(page, 'Add a receipt');
  await chooseFiles(page, 'Files', files);
}

export async function downloadFile(page: Page, buttonName: string) {
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export function getRows(page: Page) {
  return page.getByTestId('receipt-row');
}

export function getInput(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function selectAllRows(page: Page) {
  await getRows(page).first().click({ delay: 1000 });
  await pressButton(page, 'All');
}
