import { defineScene } from './scene';

const SAMPLE_YEAR_URL = '/reports?data=year&plan=pro';
const MANY_TAGS_URL = '/reports?data=manyTags&plan=pro';

async function showLastYear({ page, t, pressControl }) {
  await page.getByRole('radio', { name: t('reports.year'), exact: true }).click();
  await pressControl('dates.previousYear');
}

defineScene('reports-empty', '/reports');
defineScene('reports-month', SAMPLE_YEAR_URL);
defineScene('reports-stores', SAMPLE_YEAR_URL, ({ pressControl }) => pressControl('reports.stores', 'radio'));
defineScene('reports-year', SAMPLE_YEAR_URL, showLastYear);
defineScene('reports-empty-period', '/reports?data=awkward', ({ page }) =>
  page.getByRole('radio', { name: /¥0$/ }).last().click(),
);
defineScene('reports-one-receipt', '/reports?data=1');
defineScene('reports-many-tags', MANY_TAGS_URL, async ({ page }) => {
  await page.getByTestId('breakdown-row').first().hover();
  await page.mouse.wheel(0, 400);
});
defineScene('reports-negative-month', MANY_TAGS_URL, ({ page }) => page.getByRole('radio', { name: /−/ }).click());
defineScene('reports-awkward', '/reports?data=awkward');
defineScene('reports-awkward-rows', '/reports?data=awkward', ({ page }) =>
  page.getByTestId('breakdown-row').last().scrollIntoViewIfNeeded(),
);
defineScene('reports-currencies', '/reports?data=awkward', ({ pressControl }) => pressControl('reports.currency'));

defineScene('export-year', SAMPLE_YEAR_URL, async (actions) => {
  await showLastYear(actions);
  await actions.pressControl('exportSheet.title');
});
defineScene('export-awkward', '/settings?data=awkward', ({ pressControl }) =>
  pressControl('exportSheet.settingsLabel'),
);
defineScene('export-empty', '/settings', ({ pressControl }) => pressControl('exportSheet.settingsLabel'));
defineScene('export-period', '/reports?data=7', async ({ pressControl }) => {
  for (const key of ['exportSheet.title', 'filter.date', 'dates.from']) await pressControl(key);
});

defineScene('export-progress', SAMPLE_YEAR_URL, async ({ page, pressControl }) => {
  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => {});
  });
  for (const key of ['exportSheet.title', 'exportSheet.export']) await pressControl(key);
});
defineScene('export-no-space', `${SAMPLE_YEAR_URL}&storage=full`, async ({ pressControl }) => {
  for (const key of ['exportSheet.title', 'exportSheet.export']) await pressControl(key);
});
