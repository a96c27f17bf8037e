import type { Receipt } from '@/domain/records';
import { createPdfExport } from '@/redux/thunks/exportFiles';
import { buildPage, buildReceipt, buildTag } from '@/test/fakes/builders';
import { launchTestApp } from '@/test/redux/support/launchTestApp';
import { exportReceiptHtml, listElements } from '@/test/redux/support/readExports';

const IMAGE_DATA_PATTERN = /data:image\/jpeg;base64,/g;

function buildReceiptsWithPages(receiptCount: number, pageCount: number): Receipt[] {
  return Array.from({ length: receiptCount }, () =>
    buildReceipt({ pages: Array.from({ length: pageCount }, () => buildPage()) }),
  );
}

async function printReceipt(fields: Parameters<typeof buildReceipt>[0]): Promise<string> {
  return exportReceiptHtml(await launchTestApp({ receipts: [buildReceipt(fields)] }));
}

function getFields(html: string): Record<string, string | undefined> {
  const values = listElements(html, 'dd');
  return Object.fromEntries(listElements(html, 'dt').map((label, index) => [label, values[index]]));
}

describe('fields', () => {
  test('prints a refund with its tax and registration number in the language of the app', async () => {
    const tag = buildTag({ name: '経費' });
    const receipt = buildReceipt({
      totalMinor: 2980,
      isRefund: true,
      taxMinor: 270,
      registrationNumber: 'T1234567890123',
      tagIds: [tag.id],
      memo: '返品',
      createdAt: new Date(2025, 2, 5, 9, 30).toISOString(),
    });
    const app = await launchTestApp({ receipts: [receipt], tags: [tag], settings: { language: 'ja' } });

    expect(getFields(await exportReceiptHtml(app))).toEqual({
      '返金 (JPY)': '−¥2,980',
      取引日: '2025年3月4日(火)',
      うち消費税: '−¥270',
      登録番号: 'T1234567890123',
      追加日時: '2025年3月5日 09:30',
      タグ: '経費',
      メモ: '返品',
    });
  });

  test('omits the label of an empty value', async () => {
    expect(listElements(await printReceipt({}), 'dt')).toEqual(['Total (JPY)', 'Date', 'Added']);
  });

  test('escapes the store name on each page, the tag and the memo', async () => {
    const tag = buildTag({ name: '<A&B>' });
    const receipt = buildReceipt({
      storeName: '<A&B>',
      memo: '<A&B>',
      tagIds: [tag.id],
      pages: [buildPage(), buildPage()],
    });

    const html = await exportReceiptHtml(await launchTestApp({ receipts: [receipt], tags: [tag] }));

    expect(html.match(/&lt;A&amp;B&gt;/g)).toHaveLength(4);
    expect(html).not.toContain('<A&B>');
  });

  test('declares the language, which selects the Han glyph forms', async () => {
    const app = await launchTestApp({ receipts: [buildReceipt()], settings: { language: 'zh-Hans' } });

    expect(await exportReceiptHtml(app)).toMatch(/^<!DOCTYPE html>\n<html lang="zh-Hans">/);
  });

  test.each([
    [400, 1, 14],
    [1000, 1, 11],
    [1000, 0, 13],
  ])('sets a memo of %i characters with %i images in %i px', async (characterCount, pageCount, expectedFontSize) => {
    const html = await printReceipt({ memo: 'あ'.repeat(characterCount), pages: [buildPage()].slice(0, pageCount) });

    expect(html).toContain(`font-size: ${expectedFontSize}px">あ`);
  });

  test.each([
    [12, '\n'],
    [500, ' '],
  ])('separates the %i lines of a memo with %j', async (lineCount, expectedSeparator) => {
    const lines = Array(lineCount).fill('a');

    expect(getFields(await printReceipt({ memo: lines.join('\n') })).Memo).toBe(lines.join(expectedSeparator));
  });

  test('an entry without a receipt claims no scan and no missing image', async () => {
    const [page] = listElements(await printReceipt({ pages: [] }), 'section');

    expect(page).toContain('Entry without a receipt');
    expect(page).toContain('gives no advice');
    expect(page).not.toMatch(/scan|recognition|missing|<figure/i);
  });
});

describe('images', () => {
  test('prints each page in order, with the disclaimer and its number', async () => {
    const pages = [buildPage(), buildPage()];
    const app = await launchTestApp({ receipts: [buildReceipt({ pages })] });
    app.imageStorage.files.set(pages[0]!.imageUri, Buffer.from('one')).set(pages[1]!.imageUri, Buffer.from('two'));

    expect(listElements(await exportReceiptHtml(app), 'section')).toEqual([
      expect.stringMatching(/¥1,000.*base64,b25l".*gives no advice.*1 \/ 2/s),
      expect.stringMatching(/base64,dHdv".*gives no advice.*2 \/ 2/s),
    ]);
  });

  test('prints a placeholder for a missing or damaged image', async () => {
    const pages = [buildPage(), buildPage()];
    const app = await launchTestApp({ receipts: [buildReceipt({ pages })] });
    app.imageStorage.files.delete(pages[0]!.imageUri);
    app.imageStorage.undecodableUris.add(app.imageStorage.resolveUri(pages[1]!.imageUri));

    expect(listElements(await exportReceiptHtml(app), 'figure')).toEqual([
      'The image is missing',
      'The image is missing',
    ]);
  });

  test('cuts an 800 × 8000 image into three columns of one embedded copy', async () => {
    const app = await launchTestApp({ receipts: [buildReceipt()] });
    app.imageStorage.sourceSize = { width: 800, height: 8000 };

    const html = await exportReceiptHtml(app);

    expect(html.match(/<use /g)).toHaveLength(3);
    expect(html.match(IMAGE_DATA_PATTERN)).toHaveLength(1);
  });

  test.each([
    [30, 1],
    [1, 20],
    [5, 20],
  ])('%i receipts of %i images of 1 MB are not printed blank on Android', async (receiptCount, pageCount) => {
    const app = await launchTestApp({ receipts: buildReceiptsWithPages(receiptCount, pageCount) });
    app.imageStorage.sourceSize = { width: 1600, height: 2500 };
    app.imageStorage.jpegBytesPerPixel = 0.25;

    expect((await exportReceiptHtml(app)).match(IMAGE_DATA_PATTERN)).toHaveLength(receiptCount * pageCount);
  });

  test('does not scale an image that fits the budget', async () => {
    const app = await launchTestApp({ receipts: [buildReceipt()] });
    app.imageStorage.sourceSize = { width: 1500, height: 2000 };
    app.imageStorage.jpegBytesPerPixel = 0.5;

    expect(/base64,([^"]*)/.exec(await exportReceiptHtml(app))?.[1]?.length).toBe(2_000_000);
  });
});

test('reports progress for each receipt', async () => {
  const app = await launchTestApp();
  const onProgress = jest.fn();

  await app.dispatch(createPdfExport({ receipts: buildReceiptsWithPages(2, 3), onProgress })).unwrap();

  expect(onProgress.mock.calls).toEqual([
    [1, 2],
    [2, 2],
  ]);
});

test.each([
  [31, 1],
  [6, 17],
])('%i receipts of %i pages are refused', async (receiptCount, pageCount) => {
  const app = await launchTestApp({ receipts: buildReceiptsWithPages(receiptCount, pageCount) });

  await expect(exportReceiptHtml(app)).rejects.toMatchObject({ code: 'pdfLimitExceeded' });
});
