import { recognizeDraft, type Recognition } from '@/redux/thunks/recognizeDraft';
import { buildLines } from '@/test/domain/parser/receiptFixtures';
import { buildReceipt, buildTag } from '@/test/fakes/builders';
import { addDraft, launchStore, type TestApp } from '@/test/redux/support/launchStore';

async function recognizeNewDraft(app: TestApp): Promise<Recognition | null> {
  return app.dispatch(recognizeDraft(await addDraft(app))).unwrap();
}

test('parses the recognized lines', async () => {
  const recognition = await recognizeNewDraft(await launchStore());

  expect(recognition?.parsed).toMatchObject({ totalMinor: { value: 1280 }, currency: 'JPY' });
});

test('returns the rows in printed order and their mean confidence', async () => {
  const app = await launchStore();
  app.recognizer.lines = buildLines(['Corner Market', { text: 'TOTAL 5.00', confidence: 0.5 }]).reverse();

  expect(await recognizeNewDraft(app)).toMatchObject({ ocrRaw: 'Corner Market\nTOTAL 5.00', ocrConfidence: 0.75 });
});

test.each([
  ['en', 'japanese'],
  ['ja', 'japanese'],
  ['zh-Hans', 'chinese'],
] as const)('in %s, a total line in the %s script needs no second pass', async (language, script) => {
  const app = await launchStore({ settings: { language } });

  await recognizeNewDraft(app);

  expect(app.recognizer.requests).toMatchObject([{ script }]);
});

test.each([
  ['the second script when only it has a total line', 'ありがとう', '合计 88.00', '合计 88.00'],
  ['the first script when neither has a total line', 'ありがとう', '谢谢', 'ありがとう'],
])('uses %s', async (_description, japaneseText, chineseText, expectedText) => {
  const app = await launchStore();
  app.recognizer.linesByScript = { japanese: buildLines([japaneseText]), chinese: buildLines([chineseText]) };

  expect((await recognizeNewDraft(app))?.ocrRaw).toBe(expectedText);
});

test('uses the second script when the first fails', async () => {
  const app = await launchStore();
  jest.spyOn(app.recognizer, 'recognizeText').mockRejectedValueOnce(new Error('Model failed to load'));

  expect((await recognizeNewDraft(app))?.parsed.totalMinor?.value).toBe(1280);
});

test.each([
  ['fails', { error: new Error('Model failed to load') }],
  ['finds no text', { lines: [] }],
])('resolves to null when recognition %s', async (_description, recognizerState) => {
  const app = await launchStore();
  Object.assign(app.recognizer, recognizerState);

  expect(await recognizeNewDraft(app)).toBeNull();
});

test('offers the name and tags of the most recently edited receipt of the same shop', async () => {
  const tag = buildTag({ name: '経費' });
  const ocrRaw = 'TEL 03-1234-5678';
  const receipts = [
    buildReceipt({ ocrRaw, storeName: 'Misread', updatedAt: '2025-03-05T00:00:00.000Z' }),
    buildReceipt({ ocrRaw, storeName: 'Corrected', updatedAt: '2025-03-07T00:00:00.000Z', tagIds: [tag.id] }),
    buildReceipt({ ocrRaw, storeName: 'Misread', updatedAt: '2025-03-06T00:00:00.000Z' }),
  ];
  const app = await launchStore({ receipts, tags: [tag] });
  app.recognizer.lines = buildLines([ocrRaw]);

  expect((await recognizeNewDraft(app))?.knownShop).toEqual({ storeName: 'Corrected', tagNames: ['経費'] });
});
