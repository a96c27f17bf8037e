import { expect } from '@playwright/test';

import { getInput, getRows, pressButton, test } from './support/app';

test.describe('a scanned receipt', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await pressButton(page, 'Add a receipt');
    await pressButton(page, /^Scan/);
    await expect(getInput(page, 'Total')).toHaveValue('1280');
  });

  test('a backspace deletes one digit of the total', async ({ page }) => {
    await getInput(page, 'Total').click();
    await page.keyboard.press('End');
    await page.keyboard.press('Backspace');
    await pressButton(page, 'Save');

    await expect(getRows(page)).toContainText('¥128');
  });

  test('a long store name is visible whole', async ({ page }) => {
    const storeInput = getInput(page, 'Store');

    await storeInput.fill('セブン-イレブン 千代田二番町店');

    const overflow = await storeInput.evaluate((input) => [
      input.scrollWidth - input.clientWidth,
      input.scrollHeight - input.clientHeight,
    ]);
    expect(overflow).toEqual([0, 0]);
  });
});

test('"Save and next" is still disabled 400 ms after a tap with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install();
  await page.goto('/?plan=pro&scanCount=3');
  await pressButton(page, 'Add a receipt');
  await pressButton(page, /^Scan/);
  await expect(getInput(page, 'Total')).toHaveValue('1280');
  const saveButton = page.getByRole('button', { name: /^Save/ });
  await page.clock.pauseAt(Date.now() + 60_000);

  await saveButton.click();
  await expect(async () => {
    await page.clock.runFor(20);
    expect(await page.getByText('2 of 3').isVisible()).toBe(true);
  }).toPass();
  await page.clock.runFor(400);

  await expect(saveButton).toHaveAccessibleName('Saved');
  await expect(saveButton).toBeDisabled();
  await page.clock.resume();
  await expect(saveButton).toBeEnabled();
});
