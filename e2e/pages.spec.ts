import { expect, type Locator, type Page } from '@playwright/test';

import { importFiles, pressButton, test } from './support/app';
import { createJpegFile } from './support/createImage';
import { dragElement, TWO_PAGE_RECEIPT_PATH } from './support/pages';

function getImage(container: Page | Locator) {
  return container.getByRole('img', { name: 'Receipt image' }).first();
}

function pollSize(element: Locator, dimension: 'width' | 'height') {
  return expect.poll(async () => Math.round((await element.boundingBox())[dimension]));
}

async function reviewImage(page: Page, size: { width: number; height: number }) {
  await page.goto('/?language=en&ocr=fail');
  await importFiles(page, await createJpegFile(page, size));
  // A closing overlay still takes the pointer, and `page.mouse` does not wait for it.
  await getImage(page).waitFor();
  await expect(page.getByTestId('overlay')).toHaveCount(0);
}

test('a long receipt is 190 px wide, and scrolls in its panel', async ({ page }) => {
  await reviewImage(page, { width: 400, height: 4000 });
  await pollSize(getImage(page), 'height').toBe(1900);
  const { x, y, width } = await getImage(page).boundingBox();

  await page.mouse.move(x + 50, y + 50);
  await page.mouse.wheel(0, 500);

  expect(width).toBe(190);
  await expect.poll(async () => y - (await getImage(page).boundingBox()).y).toBe(500);
});

test('dragging a corner to half the height crops the stored image to that half', async ({ page }) => {
  await reviewImage(page, { width: 1000, height: 1000 });
  await pressButton(page, 'Crop and rotate');
  await pollSize(getImage(page.getByRole('dialog')), 'height').toBe(314);

  await dragElement(page.getByRole('slider', { name: 'Bottom right corner' }), 0, -157);
  await pressButton(page, 'Done');

  await expect
    .poll(() => getImage(page).evaluate((image: HTMLImageElement) => image.naturalHeight / image.naturalWidth))
    .toBeCloseTo(0.5, 1);
});

test('the panel and the viewer swipe between pages, and a double tap zooms', async ({ page }) => {
  await page.goto(`${TWO_PAGE_RECEIPT_PATH}?data=year&plan=pro&language=en`);
  const viewer = page.getByRole('dialog');

  await page.getByRole('button', { name: 'Page preview' }).hover({ position: { x: 50, y: 50 } });
  await page.mouse.wheel(300, 0);
  await expect(page.getByRole('button', { name: 'Page 2 of 2' })).toBeVisible();

  await pressButton(page, 'View full screen');
  await expect(viewer.getByRole('heading', { name: 'Page 2 of 2' })).toBeFocused();
  await dragElement(viewer, 280, 0);
  await expect(viewer.getByRole('heading', { name: 'Page 1 of 2' })).toBeVisible();

  await viewer.dblclick({ delay: 30 });
  await pollSize(getImage(viewer), 'width').toBe(1170);
});

test('the panel shows a page that was just added', async ({ page }) => {
  await page.goto(`${TWO_PAGE_RECEIPT_PATH}/edit?data=year&plan=pro&language=en`);

  await pressButton(page, 'Add a page');
  await pressButton(page, 'Scan');

  await expect(page.getByRole('button', { name: 'Page 3 of 3' })).toBeVisible();
});
