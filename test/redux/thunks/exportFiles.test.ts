import { parse } from 'csv-parse/sync';

import { createCsvExport, createPdfExport } from '@/redux/thunks/exportFiles';
import { buildReceipt, buildTag } from '@/test/fakes/builders';
import { launchStore } from '@/test/redux/support/launchStore';
import { buildReceipts } from '@/test/support/records';

test('the CSV lists the oldest receipt first', async () => {
  const receipts = ['2025-03-04', '2024-12-31', '2025-03-20'].map((transactionDate) =>
    buildReceipt({ transactionDate }),
  );
  const app = await launchStore({ receipts });

  await app.dispatch(createCsvExport(receipts));

  const rows = parse(Buffer.from(app.exporter.createdFiles[0]!.bytes), { bom: true });
  expect(rows.map((row) => row[2])).toEqual(['transaction_date', '2024-12-31', '2025-03-04', '2025-03-20']);
});

test('a CSV of no receipts is refused', async () => {
  const app = await launchStore();

  await expect(app.dispatch(createCsvExport([])).unwrap()).rejects.toMatchObject({ code: 'nothingToExport' });
});

test.each(['2025年3月4日(火)', '¥1,280', '経費', 'data:image/jpeg;base64,/9'])(
  'a Japanese PDF has %s',
  async (text) => {
    const tag = buildTag({ name: '経費' });
    const receipts = [buildReceipt({ totalMinor: 1280, tagIds: [tag.id] })];
    const app = await launchStore({ receipts, tags: [tag], settings: { language: 'ja' } });

    await app.dispatch(createPdfExport({ receipts }));

    expect(app.exporter.createdFiles[0]?.text).toContain(text);
  },
);

test('a PDF reports progress for each receipt, with or without its image', async () => {
  const app = await launchStore();
  const onProgress = jest.fn();

  await app.dispatch(createPdfExport({ receipts: [buildReceipt(), buildReceipt()], onProgress })).unwrap();

  expect(onProgress.mock.calls).toEqual([
    [1, 2],
    [2, 2],
  ]);
});

test.each([
  [0, 'nothingToExport'],
  [31, 'pdfLimitExceeded'],
])('a PDF of %i receipts is refused with %s', async (receiptCount, code) => {
  const app = await launchStore();
  const receipts = buildReceipts(receiptCount);

  await expect(app.dispatch(createPdfExport({ receipts })).unwrap()).rejects.toMatchObject({ code });
});
