import { EMPTY_FILTER } from '@/domain/filter';
import {
  createCsvExport,
  createOriginalPdfExport,
  createPdfExport,
  createReportExport,
  createZipExport,
} from '@/redux/thunks/exportFiles';
import { buildPdfPages, buildReceipt } from '@/test/fakes/builders';
import { launchTestApp } from '@/test/redux/support/launchTestApp';
import { parseCsv } from '@/test/redux/support/readExports';

test('the CSV lists the oldest receipt first', async () => {
  const receipts = ['2025-03-04', '2024-12-31', '2025-03-20'].map((transactionDate) =>
    buildReceipt({ transactionDate }),
  );
  const app = await launchTestApp({ receipts });

  await app.dispatch(createCsvExport(receipts));

  const rows = parseCsv(app.exporter.createdFiles[0]?.bytes);
  expect(rows.map((row) => row[2])).toEqual(['transaction_date', '2024-12-31', '2025-03-04', '2025-03-20']);
});

test.each([
  ['CSV', createCsvExport([])],
  ['ZIP', createZipExport({ receipts: [] })],
  ['report', createReportExport({ receipts: [], filter: EMPTY_FILTER })],
  ['PDF', createPdfExport({ receipts: [] })],
])('a %s of no receipts is refused', async (_format, createFile) => {
  const app = await launchTestApp();

  await expect(app.dispatch(createFile).unwrap()).rejects.toMatchObject({ code: 'nothingToExport' });
});

test('an imported PDF is exported unchanged under its original name', async () => {
  const pages = buildPdfPages(2, '請求書.pdf');
  const pdf = pages[0]!.pdf!;
  const app = await launchTestApp({ receipts: [buildReceipt({ pages })] });
  app.imageStorage.files.set(pdf.pdfUri, Uint8Array.of(1, 2, 3));

  await app.dispatch(createOriginalPdfExport(pdf));

  expect(app.exporter.createdFiles).toMatchObject([{ fileName: '請求書.pdf', bytes: Uint8Array.of(1, 2, 3) }]);
});
