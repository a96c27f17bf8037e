import { test, type Page } from '@playwright/test';

import { getTranslator } from '../../locales/i18n';
import { chooseFiles } from '../support/app';

// Covers the longest transition and the decoding of images.
const TRANSITION_MILLISECONDS = 700;

export const FIRST_RECEIPT_PATH = '/receipt/01000000-0000-4000-8000-000000000000';
export const SECOND_RECEIPT_PATH = '/receipt/02000000-0000-4000-8000-000000000000';

function createActions(page: Page, language) {
  const t = getTranslator(language);

  async function pressControl(key, role = 'button') {
    await page
      .getByRole(role, { name: t(key) })
      .last()
      .click();
  }

  async function scanReceipt() {
    await pressControl('tabs.add');
    await pressControl('capture.scan');
  }

  async function importFiles(files) {
    await pressControl('tabs.add');
    await chooseFiles(page, t('capture.files'), files);
  }

  async function waitForText(key) {
    await page.getByText(t(key)).last().waitFor();
  }

  async function fillInput(key, text) {
    await page.getByLabel(t(key), { exact: true }).last().fill(text);
  }

  return { page, t, pressControl, scanReceipt, importFiles, waitForText, fillInput };
}

/** Opens `url`, runs `arrange`, and writes screenshots/<project>/<name>.png. */
export function defineScene(name, url, arrange?: (actions: ReturnType<typeof createActions>) => Promise<unknown>) {
  test(name, async ({ page, baseURL, viewport }, { project }) => {
    const sceneUrl = new URL(url, baseURL);
    sceneUrl.searchParams.set('language', project.metadata.language);
    if (viewport.height > 800) sceneUrl.searchParams.set('insets', 'phone');

    await page.goto(sceneUrl.href);
    await page.getByRole('heading').first().waitFor();
    await arrange?.(createActions(page, project.metadata.language));
    await page.waitForTimeout(TRANSITION_MILLISECONDS);
    await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
  });
}
