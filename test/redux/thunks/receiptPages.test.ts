import { listPages } from '@/domain/pages';
import { discardPages } from '@/redux/thunks/files';
import { attachDraft, deleteReceipts, updateReceipt } from '@/redux/thunks/receipts';
import { buildDraft, buildPage, buildPdfPages, buildReceipt } from '@/test/fakes/builders';
import {
  buildFields,
  launchTestApp,
  listReceipts,
  relaunchTestApp,
  submitDraft,
  writePageFiles,
} from '@/test/redux/support/launchTestApp';

const FIRST_PAGE = buildPage('first');
const SECOND_PAGE = buildPage('second');
const RECEIPT = buildReceipt({ pages: [FIRST_PAGE], ocrRaw: 'TOTAL' });

test('saveDraft gives the receipt every page of the draft', async () => {
  const draft = buildDraft({ pages: [...buildPdfPages(2), buildPage()] });
  const app = await launchTestApp({ drafts: [draft] });

  await submitDraft(app, draft.id);

  expect(listReceipts(await relaunchTestApp(app)).map(listPages)).toEqual([draft.pages]);
});

test('saveDraft stores an entry without pages with null paths', async () => {
  const draft = buildDraft({ source: 'manual', pages: [], typedValues: { amountText: '490' } });
  const app = await launchTestApp({ drafts: [draft] });

  await submitDraft(app, draft.id);

  expect(listReceipts(await relaunchTestApp(app))).toMatchObject([{ imageUri: null, thumbUri: null }]);
});

test.each([
  ['adding', [FIRST_PAGE, SECOND_PAGE], ['images/first.jpg', 'images/second.jpg', 'thumbnails/first.jpg']],
  ['reordering', [SECOND_PAGE, FIRST_PAGE], ['images/first.jpg', 'images/second.jpg', 'thumbnails/second.jpg']],
  ['replacing', [SECOND_PAGE], ['images/second.jpg', 'thumbnails/second.jpg']],
  ['removing', [], []],
])('%s pages with updateReceipt leaves exactly their files', async (_description, pages, expectedPaths) => {
  const app = await launchTestApp({ receipts: [RECEIPT] });
  const pageChange = { pages: writePageFiles(app, pages), ocrRaw: '' };

  await app.dispatch(updateReceipt({ receiptId: RECEIPT.id, fields: buildFields(), pageChange })).unwrap();

  expect([...app.imageStorage.files.keys()].sort()).toEqual(expectedPaths);
});

test('discardPages deletes only the pages that no record has', async () => {
  const app = await launchTestApp({ receipts: [RECEIPT] });

  await app.dispatch(discardPages([FIRST_PAGE, ...writePageFiles(app, [SECOND_PAGE])]));

  expect([...app.imageStorage.files.keys()].sort()).toEqual(['images/first.jpg', 'thumbnails/first.jpg']);
});

describe('attachDraft', () => {
  const draft = buildDraft({ pages: [SECOND_PAGE] });
  const request = { draftId: draft.id, receiptId: RECEIPT.id, ocrRaw: '发票' };

  test('appends the pages and the text, and changes no other value', async () => {
    const app = await launchTestApp({ receipts: [RECEIPT], drafts: [draft] });

    await app.dispatch(attachDraft(request));

    expect(listReceipts(app)).toEqual([
      { ...RECEIPT, furtherPages: [SECOND_PAGE], ocrRaw: 'TOTAL\n发票', updatedAt: expect.any(String) },
    ]);
  });

  test('removes the draft', async () => {
    const app = await launchTestApp({ receipts: [RECEIPT], drafts: [draft] });

    await app.dispatch(attachDraft(request));

    expect(app.getState().drafts).toEqual([]);
  });

  test('gives an entry without pages a thumbnail', async () => {
    const app = await launchTestApp({ receipts: [buildReceipt({ id: RECEIPT.id, pages: [] })], drafts: [draft] });

    await app.dispatch(attachDraft(request));

    expect(app.imageStorage.files.has('thumbnails/second.jpg')).toBe(true);
  });
});

describe('deleteReceipts', () => {
  test('deletes every page and original PDF', async () => {
    const receipt = buildReceipt({ pages: [FIRST_PAGE, ...buildPdfPages(2)] });
    const app = await launchTestApp({ receipts: [receipt] });

    await app.dispatch(deleteReceipts([receipt.id]));

    expect(app.imageStorage.files.size).toBe(0);
  });

  test('keeps a file that another receipt also has', async () => {
    const receipt = buildReceipt({ pages: [SECOND_PAGE, FIRST_PAGE] });
    const app = await launchTestApp({ receipts: [RECEIPT, receipt] });

    await app.dispatch(deleteReceipts([receipt.id]));

    expect([...app.imageStorage.files.keys()].sort()).toEqual(['images/first.jpg', 'thumbnails/first.jpg']);
  });
});
