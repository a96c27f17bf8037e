import { expect } from '@playwright/test';

import { getInput, getRows, importFiles, pressButton, test } from './support/app';
import { createJpegFile } from './support/createImage';

function getStoredImageSize(page) {
  return page
    .getByRole('img', { name: 'Receipt image' })
    .evaluate((image) => ({ width: image.naturalWidth, height: image.naturalHeight }));
}

test('Add, Scan and Save store a receipt that survives a reload', async ({ page }) => {
  await page.goto('/');

  await pressButton(page, 'Add a receipt');
  await pressButton(page, 'Scan');
  await pressButton(page, 'Save');
  await expect(getRows(page)).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading', { name: /March 2025/ })).toContainText('¥1,280');
  await expect(getRows(page)).toContainText(['みどり青果店']);
});

test('an image chosen through Files is read by real OCR and survives a reload', async ({ page }) => {
  await page.goto('/');

  await importFiles(page, 'dev/samples/en-hardware.jpg');
  await expect(getInput(page, 'Total')).toHaveValue('34.90');
  await pressButton(page, 'Save');
  await expect(getRows(page)).toBeVisible();
  await page.reload();

  await expect(getRows(page)).toContainText(['$34.90']);
});

for (const { source, expected } of [
  { source: { width: 8000, height: 6000 }, expected: { width: 2133, height: 1600 } },
  { source: { width: 800, height: 8000 }, expected: { width: 800, height: 8000 } },
]) {
  test(`a ${source.width} × ${source.height} image is stored at ${expected.width} × ${expected.height}`, async ({
    page,
  }) => {
    await page.goto('/?ocr=fail');

    await importFiles(page, await createJpegFile(page, source));

    await expect.poll(() => getStoredImageSize(page)).toEqual(expected);
  });
}

test('a batch that a restart interrupts is offered as drafts', async ({ page }) => {
  await page.goto('/?plan=pro&scanCount=3');
  await pressButton(page, 'Scan');
  await pressButton(page, 'Save and next');
  await expect(page.getByText('2 of 3')).toBeVisible();

  await page.goto('/');
  await pressButton(page, /2 drafts are not saved yet/);

  await expect(page.getByText('1 of 2')).toBeVisible();
});

test('a sheet closes when it is dragged down', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Add a receipt');
  const sheetTitle = page.getByRole('heading', { name: 'Add a receipt' });

  await sheetTitle.hover();
  await page.mouse.down();
  await page.mouse.move(100, 800, { steps: 10 });
  await page.mouse.up();

  await expect(sheetTitle).toBeHidden();
});
