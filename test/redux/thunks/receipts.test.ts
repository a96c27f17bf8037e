import { deleteReceipts, updateReceipt } from '@/redux/thunks/receipts';
import { buildReceipt, buildTag } from '@/test/fakes/builders';
import {
  addDraft,
  buildFields,
  getReceiptTagNames,
  launchTestApp,
  listReceipts,
  relaunchTestApp,
  submitDraft,
} from '@/test/redux/support/launchTestApp';
import { buildReceipts } from '@/test/support/records';

const NOW = '2025-04-01T03:00:00.000Z';

jest.useFakeTimers({ now: new Date(NOW) });

describe('saveDraft', () => {
  test('stores a receipt that a relaunch reads', async () => {
    const app = await launchTestApp();
    const id = await addDraft(app);

    await submitDraft(app, id, { memo: 'Lunch' });

    expect(listReceipts(await relaunchTestApp(app))).toEqual([
      buildReceipt({ id, memo: 'Lunch', ocrRaw: '合計', ocrConfidence: 0.9, createdAt: NOW }),
    ]);
  });

  test('writes a thumbnail 200 px wide', async () => {
    const app = await launchTestApp();
    const draftId = await addDraft(app);

    await submitDraft(app, draftId);

    expect(app.imageStorage.writes.at(-1)).toMatchObject({ path: `thumbnails/${draftId}.jpg`, width: 200 });
  });

  test('removes only the saved draft from the drafts', async () => {
    const app = await launchTestApp();
    const otherDraftId = await addDraft(app);

    await submitDraft(app, await addDraft(app));

    expect(app.getState().drafts).toMatchObject([{ id: otherDraftId }]);
  });

  test('reuses a tag regardless of case and creates the others', async () => {
    const app = await launchTestApp({ tags: [buildTag({ name: 'Travel' })] });
    const draftId = await addDraft(app);

    await submitDraft(app, draftId, { tagNames: ['TRAVEL', '経費'] });

    expect(getReceiptTagNames(await relaunchTestApp(app), draftId)).toEqual(['Travel', '経費']);
  });

  test('saves once when called twice', async () => {
    const app = await launchTestApp();
    const draftId = await addDraft(app);

    await Promise.all([submitDraft(app, draftId, { memo: 'first' }), submitDraft(app, draftId, { memo: 'second' })]);

    expect(listReceipts(app)).toMatchObject([{ memo: 'first' }]);
  });

  test.each([
    [false, { status: 'rejected', reason: { code: 'receiptLimitReached' } }, 1],
    [true, { status: 'fulfilled' }, 0],
  ])(
    'with isPro=%s, an eleventh receipt saved with the tenth is %j',
    async (isPro, expectedResult, expectedDraftCount) => {
      const app = await launchTestApp({ isPro, receipts: buildReceipts(9) });
      const draftIds = [await addDraft(app), await addDraft(app)];

      const results = await Promise.allSettled(draftIds.map((draftId) => submitDraft(app, draftId)));

      expect(results).toMatchObject([{ status: 'fulfilled' }, expectedResult]);
      expect(app.getState().drafts).toHaveLength(expectedDraftCount);
    },
  );
});

describe('updateReceipt', () => {
  const receipt = buildReceipt({ ocrRaw: '合計 ¥1,280' });
  const request = { receiptId: receipt.id, fields: buildFields({ totalMinor: 1380 }) };

  test('changes only the fields and updatedAt', async () => {
    const app = await launchTestApp({ receipts: [receipt] });

    await app.dispatch(updateReceipt(request));

    expect(listReceipts(await relaunchTestApp(app))).toEqual([{ ...receipt, totalMinor: 1380, updatedAt: NOW }]);
  });

  test('keeps updatedAt when nothing changed', async () => {
    const app = await launchTestApp({ receipts: [receipt] });

    await app.dispatch(updateReceipt({ ...request, fields: buildFields() })).unwrap();

    expect(listReceipts(app)).toEqual([receipt]);
  });

  test('sets storeNameUpdatedAt when the store name changes', async () => {
    const app = await launchTestApp({ receipts: [receipt] });

    await app.dispatch(updateReceipt({ ...request, fields: buildFields({ storeName: 'Maple Hardware' }) }));

    expect(listReceipts(app)).toMatchObject([{ storeNameUpdatedAt: NOW }]);
  });

  test('works past the free limit', async () => {
    const app = await launchTestApp({ receipts: [receipt, ...buildReceipts(12)] });

    await app.dispatch(updateReceipt(request));

    expect(listReceipts(app)).toContainEqual(expect.objectContaining({ totalMinor: 1380 }));
  });

  test('does not re-create a receipt that is being deleted', async () => {
    const app = await launchTestApp({ receipts: [receipt] });

    void app.dispatch(deleteReceipts([receipt.id]));

    await expect(app.dispatch(updateReceipt(request)).unwrap()).rejects.toMatchObject({ code: 'receiptNotFound' });
  });

  test('keeps both of two concurrent edits in one shard', async () => {
    const receipts = [receipt, buildReceipt({ id: receipt.id.replace('-0000-', '-ffff-') })];
    const app = await launchTestApp({ receipts });

    await Promise.all(receipts.map(({ id }) => app.dispatch(updateReceipt({ ...request, receiptId: id }))));

    expect(listReceipts(await relaunchTestApp(app))).toMatchObject([{ totalMinor: 1380 }, { totalMinor: 1380 }]);
  });
});

describe('deleteReceipts', () => {
  const [deletedReceipt, keptReceipt] = [buildReceipt(), buildReceipt()];

  test('removes the record, the image and the thumbnail', async () => {
    const app = await launchTestApp({ receipts: [deletedReceipt, keptReceipt] });

    await app.dispatch(deleteReceipts([deletedReceipt.id]));

    expect(listReceipts(await relaunchTestApp(app))).toEqual([keptReceipt]);
    expect([...app.imageStorage.files.keys()]).toEqual([keptReceipt.thumbUri, keptReceipt.imageUri]);
  });

  test('an image that cannot be deleted becomes a draft', async () => {
    const app = await launchTestApp({ receipts: [deletedReceipt] });
    jest.spyOn(app.imageStorage, 'deleteFile').mockRejectedValue(new Error('EBUSY'));

    await app.dispatch(deleteReceipts([deletedReceipt.id])).unwrap();

    expect(app.getState().drafts).toMatchObject([{ id: deletedReceipt.id }]);
  });
});
