import { strToU8, unzipSync, zipSync } from 'fflate';

import { getShardKey } from '@/db/keys';
import { purchasePro } from '@/redux/thunks/purchase';
import { updateReceipt } from '@/redux/thunks/receipts';
import { applyRestore } from '@/redux/thunks/restoreBackup';
import { buildDeadline, buildReceipt, buildTag } from '@/test/fakes/builders';
import { createBackupBytes, ignoreProgress, prepareZip, restoreZip } from '@/test/redux/support/backups';
import {
  buildFields,
  copyStorage,
  getReceiptTagNames,
  launchStore,
  listReceipts,
  relaunchStore,
  submitDraft,
  type TestApp,
} from '@/test/redux/support/launchStore';
import { runWithFault } from '@/test/redux/support/writeFaults';
import { buildReceipts } from '@/test/support/records';

jest.useFakeTimers({ now: new Date(2025, 2, 10, 12) });

let sourceApp: TestApp;
let zipBytes: Uint8Array;

describe('a backup of one receipt', () => {
  const tag = buildTag({ name: '経費' });
  const receipt = buildReceipt({ memo: 'original', tagIds: [tag.id] });

  beforeEach(async () => {
    sourceApp = await launchStore({ receipts: [receipt], tags: [tag] });
    zipBytes = await createBackupBytes(sourceApp);
  });

  test.each([
    ['as created', () => zipBytes],
    [
      'zipped again on macOS',
      () =>
        zipSync({
          控え: unzipSync(zipBytes),
          '控え/.DS_Store': strToU8('x'),
          '__MACOSX/控え/._hikae-backup.json': strToU8('x'),
        }),
    ],
    [
      'zipped again on Windows',
      () => zipSync({ 'Backup (1)': { ...unzipSync(zipBytes), 'images/Thumbs.db': strToU8('x') } }),
    ],
  ])('restores the records and files %s', async (_description, buildZip) => {
    const app = await launchStore();

    await restoreZip(app, buildZip());

    const relaunchedApp = await relaunchStore(app);
    expect(listReceipts(relaunchedApp)).toEqual([receipt]);
    expect(relaunchedApp.getState().tags).toEqual([tag]);
    expect(app.imageStorage.files).toEqual(sourceApp.imageStorage.files);
    expect(app.archiver.stagedFiles.size).toBe(0);
  });

  test('changes nothing when restored twice', async () => {
    const app = await launchStore({ tags: [buildTag({ name: '経費' })] });
    await restoreZip(app, zipBytes);
    const storageBefore = copyStorage(app);

    await restoreZip(app, zipBytes);

    expect(copyStorage(app)).toEqual(storageBefore);
  });

  test('keeps an edit that was made after the preview', async () => {
    const app = await launchStore({ receipts: [{ ...receipt, updatedAt: '2025-03-01T00:00:00.000Z' }] });
    const { backup } = await prepareZip(app, zipBytes);
    await app.dispatch(updateReceipt({ receiptId: receipt.id, fields: buildFields({ memo: 'edited' }) }));

    await app.dispatch(applyRestore({ backup, onProgress: ignoreProgress })).unwrap();

    expect(listReceipts(app)).toMatchObject([{ memo: 'edited' }]);
  });

  test.each([
    ['missing', {}],
    ['empty', { [receipt.imageUri]: new Uint8Array() }],
  ])('restores the record when its image is %s in the backup', async (_description, imageEntry) => {
    const app = await launchStore();
    const entries = unzipSync(zipBytes, { filter: ({ name }) => name !== receipt.imageUri });

    await restoreZip(app, zipSync({ ...entries, ...imageEntry }));

    expect(listReceipts(app)).toEqual([receipt]);
    expect([...app.imageStorage.files.keys()]).toEqual([receipt.thumbUri]);
  });

  test('recovers an image that is missing on the phone', async () => {
    const storageBefore = copyStorage(sourceApp);
    sourceApp.imageStorage.files.delete(receipt.imageUri);

    expect(await restoreZip(sourceApp, zipBytes)).toMatchObject({ unchangedReceiptCount: 1, recoveredImageCount: 1 });
    expect(copyStorage(sourceApp)).toEqual(storageBefore);
  });

  test('recovers tags whose stored value was corrupt', async () => {
    sourceApp.keyValueStorage.values.set('tags', '[{');
    const app = await relaunchStore(sourceApp);

    await restoreZip(app, zipBytes);

    expect(getReceiptTagNames(app, receipt.id)).toEqual(['経費']);
  });

  test.each([
    ['is still a draft', false],
    ['was saved again from its draft', true],
  ])('restores a lost record whose image %s', async (_description, isSavedAgain) => {
    sourceApp.keyValueStorage.values.delete(getShardKey(receipt.id));
    const app = await relaunchStore(sourceApp);
    if (isSavedAgain) await submitDraft(app, receipt.id);

    await restoreZip(app, zipBytes);

    expect(listReceipts(app)).toEqual([receipt]);
    expect(app.getState().drafts).toEqual([]);
  });
});

test('schedules the restored reminders', async () => {
  const receipts = [buildReceipt({ deadlines: [buildDeadline({ date: '2025-03-18', leadDays: [1] })] })];
  const app = await launchStore({ isPro: true });

  await restoreZip(app, await createBackupBytes(await launchStore({ receipts, isPro: true })));

  expect(app.notifier.pendingNotifications).toMatchObject([{ fireAt: new Date(2025, 2, 17, 9) }]);
});

describe('a backup of 15 receipts on the free tier', () => {
  beforeEach(async () => {
    sourceApp = await launchStore({ receipts: buildReceipts(15), isPro: true });
    zipBytes = await createBackupBytes(sourceApp);
  });

  test.each([
    ['while it moved images', 9, 0],
    ['after it wrote 12 receipts', 42, 12],
  ])(
    'completes on a second run when the app was killed %s',
    async (_description, writeIndex, unchangedReceiptCount) => {
      const killedApp = await launchStore();
      await runWithFault(killedApp, { kind: 'stopBefore', writeIndex }, () => restoreZip(killedApp, zipBytes));
      const app = await relaunchStore(killedApp);

      expect(await restoreZip(app, zipBytes)).toMatchObject({ unchangedReceiptCount });
      expect(listReceipts(app)).toEqual(listReceipts(sourceApp));
      expect(app.imageStorage.files).toEqual(sourceApp.imageStorage.files);
    },
  );

  test('offers the moved images as drafts after a failure', async () => {
    const app = await launchStore();

    await runWithFault(app, { kind: 'failOnce', writeIndex: 6 }, () => restoreZip(app, zipBytes));

    expect(app.getState().drafts).toHaveLength(3);
  });

  test('is refused beside another receipt, and applies after the upgrade without picking again', async () => {
    const app = await launchStore({ receipts: [buildReceipt()] });
    const storageBefore = copyStorage(app);
    const request = { backup: (await prepareZip(app, zipBytes)).backup, onProgress: ignoreProgress };

    await expect(app.dispatch(applyRestore(request)).unwrap()).rejects.toMatchObject({ code: 'receiptLimitReached' });
    expect(copyStorage(app)).toEqual(storageBefore);

    await app.dispatch(purchasePro());
    await app.dispatch(applyRestore(request));
    expect(listReceipts(app)).toHaveLength(16);
  });
});
