import { createStore } from '@/redux/store';
import { createDraft, discardDrafts, mergeDrafts, updateDraft } from '@/redux/thunks/drafts';
import { launchApp } from '@/redux/thunks/lifecycle';
import { buildDraft, buildPage, buildPdfPages, buildReceipt } from '@/test/fakes/builders';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { seedArchive } from '@/test/fakes/seedArchive';
import {
  addDraft,
  launchTestApp,
  listReceipts,
  relaunchTestApp,
  submitDraft,
  writePageFiles,
} from '@/test/redux/support/launchTestApp';

describe('after a relaunch', () => {
  test('drafts are in the order in which they were added', async () => {
    const app = await launchTestApp();
    const [firstPage, secondPage, thirdPage] = [buildPage(), buildPage(), buildPage()];

    for (const page of [thirdPage, firstPage, secondPage]) await addDraft(app, [page]);

    const { drafts } = (await relaunchTestApp(app)).getState();
    expect(drafts.flatMap(({ pages }) => pages)).toEqual([thirdPage, firstPage, secondPage]);
  });

  test('a draft has the values of the last updateDraft call', async () => {
    const app = await launchTestApp();
    const draftId = await addDraft(app);

    await app.dispatch(updateDraft({ draftId, typedValues: { currency: 'USD' } }));
    await app.dispatch(updateDraft({ draftId, typedValues: { amountText: '12,', tagNames: ['経費'] } }));

    expect((await relaunchTestApp(app)).getState().drafts[0].typedValues).toEqual({
      amountText: '12,',
      tagNames: ['経費'],
    });
  });

  test('a draft without pages and typed values is gone', async () => {
    const app = await launchTestApp();

    await app.dispatch(createDraft({ source: 'manual', pages: [] })).unwrap();

    expect((await relaunchTestApp(app)).getState().drafts).toEqual([]);
  });

  test('a draft whose image is missing keeps its typed values', async () => {
    const app = await launchTestApp({ drafts: [buildDraft({ typedValues: { memo: 'Kettle' } }), buildDraft()] });

    app.imageStorage.files.clear();

    expect((await relaunchTestApp(app)).getState().drafts).toMatchObject([
      { pages: [], typedValues: { memo: 'Kettle' } },
    ]);
  });

  test('the first screen has no draft that was saved just before the app stopped', async () => {
    const receipt = buildReceipt();
    const services = createFakeServices();
    await seedArchive(services, { receipts: [receipt], drafts: [buildDraft({ id: receipt.id })] });
    const reduxStore = createStore(services);

    await reduxStore.dispatch(launchApp());

    expect(reduxStore.getState()).toMatchObject({ launch: { status: 'ready' }, drafts: [] });
  });

  test('a file that the app did not name is not a draft', async () => {
    const app = await launchTestApp();

    app.imageStorage.files.set('images/.DS_Store', new Uint8Array(1));

    expect((await relaunchTestApp(app)).getState().drafts).toEqual([]);
  });

  test('the image of a lost receipt is a draft with the id of that receipt', async () => {
    const receipt = buildReceipt();
    const app = await launchTestApp({ receipts: [receipt] });

    app.keyValueStorage.values.clear();

    expect((await relaunchTestApp(app)).getState().drafts).toMatchObject([
      { id: receipt.id, pages: [{ imageUri: receipt.imageUri }] },
    ]);
  });

  test('the pages of a lost PDF are one draft that has the original', async () => {
    const pages = buildPdfPages(2, 'receipt.pdf');
    const app = await launchTestApp({ receipts: [buildReceipt({ pages })] });

    app.keyValueStorage.values.clear();

    expect((await relaunchTestApp(app)).getState().drafts).toMatchObject([{ pages }]);
  });
});

describe('updateDraft', () => {
  const draft = buildDraft();

  test('deletes the file of a replaced page', async () => {
    const app = await launchTestApp({ drafts: [draft] });
    const pages = writePageFiles(app, [buildPage()]);

    await app.dispatch(updateDraft({ draftId: draft.id, pages }));

    expect([...app.imageStorage.files.keys()]).toEqual([pages[0].imageUri]);
  });

  test('keeps the old page and deletes the new one when the write fails', async () => {
    const app = await launchTestApp({ drafts: [draft] });
    app.keyValueStorage.writeError = new Error('EIO');

    await app.dispatch(updateDraft({ draftId: draft.id, pages: writePageFiles(app, [buildPage()]) }));

    expect([...app.imageStorage.files.keys()]).toEqual([draft.pages[0].imageUri]);
  });

  test('keeps a PDF while one of its pages remains', async () => {
    const pages = buildPdfPages(2);
    const app = await launchTestApp({ drafts: [{ ...draft, pages }] });

    await app.dispatch(updateDraft({ draftId: draft.id, pages: [pages[1]] }));

    expect([...app.imageStorage.files.keys()]).toEqual([pages[1].pdf.pdfUri, pages[1].imageUri]);
  });

  test('rejects a 21st page with pageLimitExceeded', async () => {
    const app = await launchTestApp({ drafts: [draft] });

    const result = app.dispatch(updateDraft({ draftId: draft.id, pages: [...draft.pages, ...buildPdfPages(20)] }));

    await expect(result.unwrap()).rejects.toMatchObject({ code: 'pageLimitExceeded' });
  });

  test('stores only the first 4,000 characters of a pasted text', async () => {
    const app = await launchTestApp({ drafts: [draft] });

    await app.dispatch(updateDraft({ draftId: draft.id, typedValues: { memo: 'x'.repeat(3_000_000) } }));

    expect(app.getState().drafts[0].typedValues.memo).toHaveLength(4000);
  });
});

test('mergeDrafts appends the pages of the source draft and removes it', async () => {
  const [draft, sourceDraft] = [buildDraft(), buildDraft()];
  const app = await launchTestApp({ drafts: [draft, sourceDraft] });

  await app.dispatch(mergeDrafts({ draftId: draft.id, sourceDraftId: sourceDraft.id }));

  expect((await relaunchTestApp(app)).getState().drafts).toEqual([
    { ...draft, pages: [...draft.pages, ...sourceDraft.pages] },
  ]);
});

test('discardDrafts deletes every file of only the given drafts', async () => {
  const [discardedDraft, keptDraft] = [buildDraft({ pages: buildPdfPages(2) }), buildDraft()];
  const app = await launchTestApp({ drafts: [discardedDraft, keptDraft] });

  await app.dispatch(discardDrafts([discardedDraft.id]));

  expect(app.getState().drafts).toEqual([keptDraft]);
  expect([...app.imageStorage.files.keys()]).toEqual([keptDraft.pages[0].imageUri]);
});

test('discardDrafts deletes the thumbnail of a lost receipt', async () => {
  const receipt = buildReceipt();
  const previousApp = await launchTestApp({ receipts: [receipt] });
  previousApp.keyValueStorage.values.clear();
  const app = await relaunchTestApp(previousApp);

  await app.dispatch(discardDrafts([receipt.id]));

  expect([...app.imageStorage.files.keys()]).toEqual([]);
});

test('a draft whose image is broken can be saved', async () => {
  const draft = buildDraft();
  const app = await launchTestApp({ drafts: [draft] });
  app.imageStorage.undecodableUris.add(app.imageStorage.resolveUri(draft.pages[0].imageUri));

  await submitDraft(app, draft.id);

  expect(listReceipts(app)).toMatchObject([{ imageUri: draft.pages[0].imageUri }]);
});

test.each([
  ['discardDrafts', (draftId: string) => discardDrafts([draftId])],
  ['updateDraft', (draftId: string) => updateDraft({ draftId, pages: [] })],
])('%s during a save keeps the image of the receipt', async (_name, changeDraft) => {
  const app = await launchTestApp();
  const draftId = await addDraft(app);

  await Promise.all([submitDraft(app, draftId), app.dispatch(changeDraft(draftId))]);

  expect(app.imageStorage.files.has(`images/${draftId}.jpg`)).toBe(true);
});
