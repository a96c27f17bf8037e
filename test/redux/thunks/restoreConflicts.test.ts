import { getShardKey } from '@/db/keys';
import type { ReceiptFields } from '@/domain/validation';
import { applyRestore } from '@/redux/thunks/applyRestore';
import { saveDeadlines } from '@/redux/thunks/deadlines';
import { updateReceipt } from '@/redux/thunks/receipts';
import { deleteTag, tagReceipts } from '@/redux/thunks/tags';
import { buildPage, buildReceipt, buildTag } from '@/test/fakes/builders';
import { changeZip, createBackupBytes, prepareZip, restoreZip } from '@/test/redux/support/backups';
import {
  addDraft,
  buildFields,
  getReceiptTagNames,
  launchTestApp,
  listReceipts,
  relaunchTestApp,
  submitDraft,
  writePageFiles,
  type TestApp,
} from '@/test/redux/support/launchTestApp';

const TAG = buildTag({ name: '経費' });
const RECEIPT = buildReceipt({ totalMinor: 1000, tagIds: [TAG.id] });
const receiptId = RECEIPT.id;

let app: TestApp;
let zipBytes: Uint8Array;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2025, 2, 10, 12) });
  app = await launchTestApp({ receipts: [RECEIPT], tags: [TAG], isPro: true });
  zipBytes = await createBackupBytes(app);
});

function editReceipt(fields: Partial<ReceiptFields>, fileId?: string): Promise<unknown> {
  const pageChange = fileId === undefined ? undefined : { pages: writePageFiles(app, [buildPage(fileId)]), ocrRaw: '' };
  const request = { receiptId, fields: buildFields({ tagNames: ['経費'], ...fields }), pageChange };
  return app.dispatch(updateReceipt(request)).unwrap();
}

test('keeps the edits and the reminder when the other phone tagged the receipt later', async () => {
  await editReceipt({ totalMinor: 1380, memo: 'Kettle' });
  await app.dispatch(saveDeadlines({ receiptId, entries: [{ kind: 'warranty', date: '2026-03-04', leadDays: [1] }] }));
  jest.setSystemTime(new Date(2025, 2, 11));
  const oldPhone = await launchTestApp({ receipts: [RECEIPT], tags: [TAG] });
  await oldPhone.dispatch(tagReceipts({ receiptIds: [receiptId], tagName: 'Home' }));

  await restoreZip(app, await createBackupBytes(oldPhone));

  expect(listReceipts(app)).toMatchObject([{ totalMinor: 1380, memo: 'Kettle', deadlines: [{ kind: 'warranty' }] }]);
  expect(app.notifier.pendingNotifications).toMatchObject([{ fireAt: new Date(2026, 2, 3, 9) }]);
});

test('keeps an edit that was made with the clock set back', async () => {
  jest.setSystemTime(new Date(2020, 0, 1));
  await editReceipt({ memo: 'edited' });

  await restoreZip(app, zipBytes);

  expect(listReceipts(app)).toMatchObject([{ memo: 'edited' }]);
});

test('lists a changed total with the value on each side', async () => {
  await editReceipt({ totalMinor: 10 });

  expect((await prepareZip(app, zipBytes)).conflicts).toMatchObject([
    { fields: ['total'], localVersion: { totalMinor: 10 }, backupVersion: { totalMinor: 1000 } },
  ]);
});

describe('the backup version', () => {
  test('undoes a change of the total', async () => {
    await editReceipt({ totalMinor: 10 });

    await restoreZip(app, zipBytes, { takesBackupVersions: true });

    expect(listReceipts(await relaunchTestApp(app))).toEqual([RECEIPT]);
  });

  test('undoes the deletion of a tag', async () => {
    await app.dispatch(deleteTag(TAG.id));

    await restoreZip(app, zipBytes, { takesBackupVersions: true });

    expect(getReceiptTagNames(app, receiptId)).toEqual(['経費']);
  });

  test('cancels the reminder of a deadline that it lacks', async () => {
    await app.dispatch(saveDeadlines({ receiptId, entries: [{ kind: 'return', date: '2025-04-01', leadDays: [1] }] }));

    const summary = await restoreZip(app, zipBytes, { takesBackupVersions: true });

    expect([summary.replacedReceiptCount, app.notifier.pendingNotifications]).toEqual([1, []]);
  });

  test('leaves no file of the cropped page that it replaces', async () => {
    const filesBefore = new Map(app.imageStorage.files);
    await editReceipt({}, `${receiptId}_r1`);

    await restoreZip(app, zipBytes, { takesBackupVersions: true });

    expect(app.imageStorage.files).toEqual(filesBefore);
  });

  test('keeps the cropped page when the backup lacks the image', async () => {
    await editReceipt({ totalMinor: 10 }, `${receiptId}_r1`);
    const filesBefore = new Map(app.imageStorage.files);

    await restoreZip(app, await changeZip(zipBytes, { [RECEIPT.imageUri!]: null }), { takesBackupVersions: true });

    expect(listReceipts(app)).toMatchObject([{ totalMinor: 1000, imageUri: `images/${receiptId}_r1.jpg` }]);
    expect(app.imageStorage.files).toEqual(filesBefore);
  });

  test('does not replace a receipt that was edited after the preview', async () => {
    await editReceipt({ memo: 'first' });
    const { backup, conflicts } = await prepareZip(app, zipBytes);
    jest.advanceTimersByTime(1000);
    await editReceipt({ memo: 'second' });

    const { summary } = await app.dispatch(applyRestore({ backup, chosenConflicts: conflicts })).unwrap();

    expect(listReceipts(app)).toMatchObject([{ memo: 'second' }]);
    expect(summary).toMatchObject({ replacedReceiptCount: 0, keptReceiptCount: 1 });
  });
});

test.each([
  ['is still missing', []],
  ['was added again', ['経費']],
])('a receipt gets back a lost tag that %s', async (_description, tagNames) => {
  app.keyValueStorage.values.set('tags', '[{');
  app = await relaunchTestApp(app);
  await submitDraft(app, await addDraft(app), { tagNames });

  const summary = await restoreZip(app, zipBytes);

  expect(summary).toMatchObject({ retaggedReceiptCount: 1, keptReceiptCount: 0 });
  expect(getReceiptTagNames(await relaunchTestApp(app), receiptId)).toEqual(['経費']);
  expect(app.getState().tags).toHaveLength(1);
});

test.each([
  ['is still a draft', false],
  ['was saved again from its draft', true],
])('restores a lost record whose image %s', async (_description, isSavedAgain) => {
  app.keyValueStorage.values.delete(getShardKey(receiptId));
  app = await relaunchTestApp(app);
  if (isSavedAgain) await submitDraft(app, receiptId);

  await restoreZip(app, zipBytes, { takesBackupVersions: isSavedAgain });

  expect(listReceipts(app)).toEqual([RECEIPT]);
  expect(app.getState().drafts).toEqual([]);
});

test('the preview counts the draft of a damaged receipt that the backup replaces', async () => {
  const { values } = app.keyValueStorage;
  values.set(getShardKey(receiptId), values.get(getShardKey(receiptId)).replace('JPY', 'J?Y'));

  const { replacedDraftCount } = await prepareZip(await relaunchTestApp(app), zipBytes);

  expect(replacedDraftCount).toBe(1);
});
