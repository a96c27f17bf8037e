import { buildExportFileName, sanitizePdfFileName } from '@/domain/export/fileName';
import { buildReceipt } from '@/test/fakes/builders';

test.each([
  [{ storeName: 'みどり青果店', totalMinor: 1280 }, '2025-03-04_みどり青果店_1280JPY.pdf'],
  [{ storeName: '髙島屋 <A&B>' }, '2025-03-04_髙島屋-A-B_1000JPY.pdf'],
  [{ storeName: '../a/b\\c:d*?"|#%\n' }, '2025-03-04_a-b-c-d_1000JPY.pdf'],
  [{ storeName: 'ｽｰﾊﾟｰ' }, '2025-03-04_スーパー_1000JPY.pdf'],
  [{ storeName: 'Joe’s Cafe', currency: 'USD' }, '2025-03-04_Joes-Cafe_10.00USD.pdf'],
  [{ isRefund: true }, '2025-03-04_Corner-Market_-1000JPY.pdf'],
  [{ storeName: '🧾', totalMinor: null }, '2025-03-04.pdf'],
])('names the receipt %j', (fields, expectedName) => {
  expect(buildExportFileName([buildReceipt(fields)], 'pdf')).toBe(expectedName);
});

test('keeps the longest name within the 255-byte limit', () => {
  const receipt = buildReceipt({ storeName: '𠮷'.repeat(100), totalMinor: 999_999_999, currency: 'USD' });

  expect(Buffer.byteLength(buildExportFileName([receipt], 'pdf'))).toBe(189);
});

test.each([
  [['2025-12-31', '2025-01-05', '2025-06-01'], 'Hikae_2025-01-05_2025-12-31.csv'],
  [['2025-01-05', '2025-01-05'], 'Hikae_2025-01-05.csv'],
])('names receipts dated %j by their span', (dates, expectedName) => {
  const receipts = dates.map((transactionDate) => buildReceipt({ transactionDate }));

  expect(buildExportFileName(receipts, 'csv')).toBe(expectedName);
});

test.each([
  ['請求書 (3月).pdf', '請求書 (3月).pdf'],
  ['INVOICE.PDF', 'INVOICE.pdf'],
  ['download', 'download.pdf'],
  ['../a:b?.pdf', '_a_b_.pdf'],
  ['.pdf', 'Hikae.pdf'],
  [`${'領'.repeat(200)}.pdf`, `${'領'.repeat(80)}.pdf`],
])('shares the imported PDF %j as %j', (fileName, expectedName) => {
  expect(sanitizePdfFileName(fileName)).toBe(expectedName);
});
