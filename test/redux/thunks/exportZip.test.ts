import { createZipExport } from '@/redux/thunks/exportFiles';
import { buildPage, buildPdfPages, buildReceipt, buildTag } from '@/test/fakes/builders';
import { launchTestApp } from '@/test/redux/support/launchTestApp';
import { exportZip, parseCsv } from '@/test/redux/support/readExports';

function listNamedFiles(entries: Record<string, Uint8Array>): string[] {
  const [, ...rows] = parseCsv(entries['000_List-of-receipts.csv']);
  return rows.flatMap((row) => row.at(-1)!.split(';').filter(Boolean));
}

test('the list has translated headers, a row number, the tax, the registration number and the file name', async () => {
  const tag = buildTag({ name: '消耗品費' });
  const receipt = buildReceipt({
    storeName: 'さくらマート',
    transactionDate: '2026-03-12',
    totalMinor: 1640,
    taxMinor: 149,
    registrationNumber: 'T1234567890123',
    tagIds: [tag.id],
    memo: '=1+1',
  });

  const entries = await exportZip(
    await launchTestApp({ receipts: [receipt], tags: [tag], settings: { language: 'ja' } }),
  );

  expect(Buffer.from(entries['000_明細.csv']!).toString()).toBe(
    '\uFEFF番号,取引日,店名・支払先,金額,通貨,うち消費税,登録番号,タグ,メモ,ファイル名\r\n' +
      "1,2026-03-12,さくらマート,1640,JPY,149,T1234567890123,消耗品費,'=1+1,001_20260312_さくらマート_1640.jpg\r\n",
  );
});

test('the ZIP holds its two CSV files and exactly the files that the list names', async () => {
  const receipts = [
    buildReceipt({
      transactionDate: '2025-01-01',
      storeName: 'CON: <a/b\\c>|"d"*?.',
      pages: [buildPage(), buildPage()],
    }),
    buildReceipt({ transactionDate: '2025-01-02', storeName: 'ﾄﾞﾗｯｸﾞ𠮷田', pages: [buildPage(), ...buildPdfPages(3)] }),
    buildReceipt({ transactionDate: '2025-01-03', pages: [] }),
    buildReceipt({ transactionDate: '2025-01-04', totalMinor: 4212, currency: 'USD', isRefund: true }),
    buildReceipt({ transactionDate: null, storeName: '', totalMinor: null }),
  ];
  const expectedFileNames = [
    '001_20250101_CON-a-b-c-d_1000.jpg',
    '001_20250101_CON-a-b-c-d_1000_p2.jpg',
    '002_20250102_ドラッグ𠮷田_1000.jpg',
    '002_20250102_ドラッグ𠮷田_1000_p2.pdf',
    '004_20250104_Corner-Market_-42.12USD.jpg',
    '005.jpg',
  ];

  const entries = await exportZip(await launchTestApp({ receipts }));

  expect(listNamedFiles(entries)).toEqual(expectedFileNames);
  expect(Object.keys(entries).sort()).toEqual([
    '000_List-of-receipts.csv',
    '000_Totals-by-tag.csv',
    ...expectedFileNames,
  ]);
});

test('an original PDF is included unchanged', async () => {
  const pages = buildPdfPages(2);
  const app = await launchTestApp({ receipts: [buildReceipt({ pages })] });
  app.imageStorage.files.set(pages[0]!.pdf!.pdfUri, Uint8Array.of(1, 2, 3));

  expect((await exportZip(app))['001_20250304_Corner-Market_1000.pdf']).toEqual(Uint8Array.of(1, 2, 3));
});

test('the pages replace an original PDF that is missing', async () => {
  const pages = buildPdfPages(2);
  const app = await launchTestApp({ receipts: [buildReceipt({ pages })] });
  app.imageStorage.files.delete(pages[0]!.pdf!.pdfUri);

  expect(listNamedFiles(await exportZip(app))).toEqual([
    '001_20250304_Corner-Market_1000.jpg',
    '001_20250304_Corner-Market_1000_p2.jpg',
  ]);
});

describe('with a missing image', () => {
  const receipts = [buildReceipt(), buildReceipt({ pages: [] })];

  test('the list names no file', async () => {
    const app = await launchTestApp({ receipts });
    app.imageStorage.files.clear();

    expect(listNamedFiles(await exportZip(app))).toEqual([]);
  });

  test('the result counts it', async () => {
    const app = await launchTestApp();

    await expect(app.dispatch(createZipExport({ receipts })).unwrap()).resolves.toMatchObject({ missingFileCount: 1 });
  });
});

test('the numbers get a fourth digit at 1,000 receipts, so that the files sort in order', async () => {
  const laterReceipts = Array.from({ length: 999 }, () => buildReceipt({ pages: [] }));
  const receipts = [buildReceipt({ transactionDate: '2025-01-01' }), ...laterReceipts];

  const entries = await exportZip(await launchTestApp({ receipts }));

  expect(Object.keys(entries).sort()).toEqual([
    '0000_List-of-receipts.csv',
    '0000_Totals-by-tag.csv',
    '0001_20250101_Corner-Market_1000.jpg',
  ]);
});

test('the second CSV totals each tag in each currency', async () => {
  const tags = [buildTag({ id: 'work', name: 'Work' }), buildTag({ id: 'trip', name: 'Trip' })];
  const receipts = [
    buildReceipt({ tagIds: ['work', 'trip'], taxMinor: 90 }),
    buildReceipt({ tagIds: ['work'], totalMinor: 300, isRefund: true }),
    buildReceipt({ totalMinor: 1250, currency: 'USD' }),
  ];

  const entries = await exportZip(await launchTestApp({ receipts, tags }));

  expect(parseCsv(entries['000_Totals-by-tag.csv'])).toEqual([
    ['Tag', 'Receipts', 'Total', 'Currency', 'Tax included'],
    ['Trip', '1', '1000', 'JPY', '90'],
    ['Work', '2', '700', 'JPY', '90'],
    ['All receipts (each counted once)', '2', '700', 'JPY', '90'],
    ['No tag', '1', '12.50', 'USD', ''],
    ['All receipts (each counted once)', '1', '12.50', 'USD', ''],
  ]);
});

test('reports progress up to 1', async () => {
  const receipts = [buildReceipt()];
  const app = await launchTestApp({ receipts });
  const onProgress = jest.fn();

  await app.dispatch(createZipExport({ receipts, onProgress }));

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('is refused without free space for two copies of the files', async () => {
  const receipt = buildReceipt();
  const app = await launchTestApp({ receipts: [receipt] });
  app.imageStorage.files.set(receipt.imageUri!, new Uint8Array(600_000));
  app.system.freeByteCount = 1_000_000;

  await expect(exportZip(app)).rejects.toMatchObject({ code: 'insufficientSpace' });
});

test('two ZIPs are written in turn, since the phone stages both in one directory', async () => {
  const app = await launchTestApp({ receipts: [buildReceipt()] });
  const { createZip } = app.archiver;
  const events: string[] = [];
  app.archiver.createZip = (...zipArguments) => {
    events.push('start');
    return createZip(...zipArguments).finally(() => events.push('end'));
  };

  await Promise.all([exportZip(app), exportZip(app)]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
