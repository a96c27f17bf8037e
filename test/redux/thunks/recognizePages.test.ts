import type { OcrLine } from '@/domain/parser/types';
import type { RecognitionResult } from '@/domain/recognition';
import { updateReceipt } from '@/redux/thunks/receipts';
import { recognizePages, refreshReceiptText } from '@/redux/thunks/recognizePages';
import { buildLines } from '@/test/domain/parser/receiptFixtures';
import { buildPage, buildPdfPages, buildReceipt, buildTag } from '@/test/fakes/builders';
import { buildFields, launchTestApp, listReceipts, type TestApp } from '@/test/redux/support/launchTestApp';

const HEADER_LINES = buildLines(['Alder Hosting', '2025-03-02']);
const TOTAL_LINES = buildLines(['TOTAL|$129.60']);

function runRecognition(app: TestApp, pages = [buildPage()]): Promise<RecognitionResult> {
  return app.dispatch(recognizePages(pages)).unwrap();
}

/** Answers the next requests with one of `linesByRequest` each, on an image 1,000 px square. */
function queueOcrResults(app: TestApp, ...linesByRequest: OcrLine[][]): void {
  const recognizeText = jest.spyOn(app.recognizer, 'recognizeText');
  for (const lines of linesByRequest)
    recognizeText.mockResolvedValueOnce({ imageWidth: 1000, imageHeight: 1000, lines });
}

afterEach(() => jest.useRealTimers());

test('returns the rows in printed order and their mean confidence', async () => {
  const app = await launchTestApp();
  app.recognizer.lines = buildLines(['Corner Market', { text: 'TOTAL 5.00', confidence: 0.5 }]).reverse();

  expect(await runRecognition(app)).toMatchObject({
    recognition: { ocrRaw: 'Corner Market\nTOTAL 5.00', ocrConfidence: 0.75 },
  });
});

test('fills in the name of a known store, and offers its tags', async () => {
  const tag = buildTag({ name: '経費' });
  const receipt = buildReceipt({ ocrRaw: 'TEL 03-1234-5678', storeName: 'Corrected', tagIds: [tag.id] });
  const app = await launchTestApp({ receipts: [receipt], tags: [tag] });
  app.recognizer.lines = buildLines(['TEL 03-1234-5678']);

  expect(await runRecognition(app)).toMatchObject({
    recognition: { storeName: { value: 'Corrected', isConfident: true }, knownTagNames: ['経費'] },
  });
});

describe('scripts', () => {
  test.each([
    ['en', 'japanese'],
    ['ja', 'japanese'],
    ['zh-Hans', 'chinese'],
  ] as const)('in %s, an English receipt is read in the %s script only', async (language, script) => {
    const app = await launchTestApp({ settings: { language } });
    app.recognizer.lines = TOTAL_LINES;

    await runRecognition(app);

    expect(app.recognizer.requests).toMatchObject([{ script }]);
  });

  test.each([
    ['the second script when only it has a total line', 'ありがとう', '合计 88.00', '合计 88.00'],
    ['the first script when neither has a total line', 'ありがとう', '谢谢', 'ありがとう'],
  ])('uses %s', async (_description, japaneseText, chineseText, expectedText) => {
    const app = await launchTestApp();
    app.recognizer.linesByScript = { japanese: buildLines([japaneseText]), chinese: buildLines([chineseText]) };

    expect(await runRecognition(app)).toMatchObject({ recognition: { ocrRaw: expectedText } });
  });

  test('reads a Japanese receipt again in Japanese, although the Chinese script found its total', async () => {
    const app = await launchTestApp({ settings: { language: 'zh-Hans', defaultCurrency: 'CNY' } });
    const chineseRows = ['青果店', 'TEL 03-1234-5678', '登录番号 T8000000000001', '消费税 8%|¥94', '合计|¥1,280'];
    app.recognizer.linesByScript.chinese = buildLines(chineseRows);

    expect(await runRecognition(app)).toMatchObject({
      recognition: { storeName: { value: 'みどり青果店' }, currency: 'JPY' },
    });
  });
});

describe('failures', () => {
  test('uses the second script when the first rejects', async () => {
    const app = await launchTestApp();
    jest.spyOn(app.recognizer, 'recognizeText').mockRejectedValueOnce(new Error('Model failed to load'));

    expect(await runRecognition(app)).toMatchObject({ recognition: { totalMinor: { value: 1280 } } });
  });

  test.each([
    ['failed', 'rejects', { error: new Error('Model failed to load') }],
    ['noText', 'finds no text', { lines: [] }],
  ])('reports %s when the recognizer %s', async (status, _description, recognizerState) => {
    const app = await launchTestApp();
    Object.assign(app.recognizer, recognizerState);

    expect(await runRecognition(app)).toEqual({ status });
  });

  test('reports failed after 30 seconds without an answer', async () => {
    const app = await launchTestApp();
    app.recognizer.recognizeText = () => new Promise(() => undefined);
    jest.useFakeTimers();

    const result = runRecognition(app);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await result).toEqual({ status: 'failed' });
  });

  test('reads a page again after a failure', async () => {
    const app = await launchTestApp();
    const pages = [buildPage()];
    app.recognizer.error = new Error('Model failed to load');
    await runRecognition(app, pages);
    app.recognizer.error = null;

    expect(await runRecognition(app, pages)).toMatchObject({ status: 'recognized' });
  });
});

describe('several pages', () => {
  test('locates each field on its own page', async () => {
    const app = await launchTestApp();
    const pages = [buildPage(), buildPage()];
    queueOcrResults(app, HEADER_LINES, TOTAL_LINES);

    expect(await runRecognition(app, pages)).toMatchObject({
      recognition: {
        transactionDate: { value: '2025-03-02', region: { imageUri: pages[0]!.imageUri } },
        totalMinor: { value: 12_960, region: { imageUri: pages[1]!.imageUri } },
      },
    });
  });

  test('measures a box from the top of its page, in the units of imageSize', async () => {
    const app = await launchTestApp();
    const corners = [
      { x: 50, y: 100 },
      { x: 250, y: 100 },
      { x: 250, y: 120 },
      { x: 50, y: 120 },
    ];
    const lines = [{ text: 'TOTAL $129.60', confidence: 1, cornerPoints: corners } as OcrLine];
    queueOcrResults(app, HEADER_LINES);
    jest.mocked(app.recognizer.recognizeText).mockResolvedValueOnce({ imageWidth: 500, imageHeight: 800, lines });

    expect(await runRecognition(app, [buildPage(), buildPage()])).toMatchObject({
      recognition: {
        totalMinor: { region: { imageSize: { width: 1000, height: 1600 }, box: { y: 200, height: 40 } } },
      },
    });
  });

  test('reads only the new page after one is added', async () => {
    const app = await launchTestApp();
    const firstPage = buildPage();
    await runRecognition(app, [firstPage]);

    await runRecognition(app, [firstPage, buildPage()]);

    expect(app.recognizer.requests).toHaveLength(2);
  });
});

describe('a PDF', () => {
  test('is read from its embedded lines, without OCR', async () => {
    const app = await launchTestApp();
    app.pdfRenderer.linesByPage = [HEADER_LINES, TOTAL_LINES];

    expect(await runRecognition(app, buildPdfPages(2))).toMatchObject({
      recognition: { totalMinor: { value: 12_960 } },
    });
    expect(app.recognizer.requests).toEqual([]);
  });

  test.each([
    ['the platform gives no embedded text', null],
    ['its page has no embedded text', [[]]],
    ['its embedded text has no total', [buildLines(['Scanned by Office Copier'])]],
  ])('goes through OCR when %s', async (_description, linesByPage) => {
    const app = await launchTestApp();
    app.pdfRenderer.linesByPage = linesByPage;

    expect(await runRecognition(app, buildPdfPages(1))).toMatchObject({ recognition: { totalMinor: { value: 1280 } } });
  });

  test('goes through OCR after its page was cropped', async () => {
    const app = await launchTestApp();
    app.pdfRenderer.linesByPage = [TOTAL_LINES];
    const pages = buildPdfPages(1).map((page) => ({ ...page, pdf: { ...page.pdf!, pageIndex: null } }));

    expect(await runRecognition(app, pages)).toMatchObject({ recognition: { totalMinor: { value: 1280 } } });
  });

  test('has only its first three pages read, and a photo after it too', async () => {
    const app = await launchTestApp();
    app.pdfRenderer.linesByPage = ['One', 'Two', 'Three', 'Four'].map((text) => buildLines([text]));
    app.recognizer.lines = TOTAL_LINES;

    expect(await runRecognition(app, [...buildPdfPages(4), buildPage('photo')])).toMatchObject({
      recognition: {
        ocrRaw: 'One\nTwo\nThree\nTOTAL $129.60',
        totalMinor: { region: { imageUri: 'images/photo.jpg' } },
      },
    });
  });
});

describe('refreshReceiptText', () => {
  const receipt = buildReceipt({ pages: [buildPage(), buildPage()], ocrRaw: 'Old text' });

  test('stores the text of every page, and changes nothing else', async () => {
    const app = await launchTestApp({ receipts: [receipt] });
    queueOcrResults(app, TOTAL_LINES, buildLines(['Warranty card']));

    await app.dispatch(refreshReceiptText(receipt.id));

    expect(listReceipts(app)).toEqual([{ ...receipt, ocrRaw: 'TOTAL $129.60\nWarranty card', ocrConfidence: 1 }]);
  });

  test('keeps the stored text when the recognizer rejects', async () => {
    const app = await launchTestApp({ receipts: [receipt] });
    app.recognizer.error = new Error('Model failed to load');

    await app.dispatch(refreshReceiptText(receipt.id));

    expect(listReceipts(app)).toEqual([receipt]);
  });

  test('drops the text of pages that were removed while they were read', async () => {
    const app = await launchTestApp({ receipts: [receipt] });
    jest.spyOn(app.recognizer, 'recognizeText').mockImplementationOnce(async () => {
      await app.dispatch(
        updateReceipt({ receiptId: receipt.id, fields: buildFields(), pageChange: { pages: [], ocrRaw: '' } }),
      );
      return { imageWidth: 1000, imageHeight: 1000, lines: TOTAL_LINES };
    });

    await app.dispatch(refreshReceiptText(receipt.id));

    expect(listReceipts(app)).toMatchObject([{ ocrRaw: '' }]);
  });
});
