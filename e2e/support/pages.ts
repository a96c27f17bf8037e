import type { Locator } from '@playwright/test';

/** In `data=year`. */
export const TWO_PAGE_RECEIPT_PATH = '/receipt/04000000-0000-4000-8000-000000000000';

/** Drags from the centre of `element`. */
export async function dragElement(element: Locator, distanceX: number, distanceY: number) {
  const { mouse } = element.page();
  await element.hover();
  const { x, y, width, height } = await element.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + distanceX, y + height / 2 + distanceY, { steps: 20 });
  await mouse.up();
}
