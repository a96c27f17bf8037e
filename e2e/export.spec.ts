import { expect } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

import { downloadFile, pressButton, test } from './support/app';

test('the ZIP from Reports holds its two CSV files and every file that the list names', async ({ page }) => {
  await page.goto('/reports?data=year&plan=pro&language=ja');
  await pressButton(page, '書き出す');
  await page.getByRole('dialog').waitFor();

  const entries = unzipSync((await downloadFile(page, '書き出す')).buffer);

  const rows = parse<Record<string, string>>(Buffer.from(entries['000_明細.csv']), { bom: true, columns: true });
  const fileNames = rows.flatMap((row) => row['ファイル名'].split(';').filter(Boolean));
  expect(fileNames).not.toEqual([]);
  expect(Object.keys(entries).sort()).toEqual(['000_タグ別の合計.csv', '000_明細.csv', ...fileNames]);
});
