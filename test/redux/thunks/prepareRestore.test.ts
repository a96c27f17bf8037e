import { strToU8, unzipSync, zipSync, type Zippable } from 'fflate';

import { applyRestore, cancelRestore, prepareRestore } from '@/redux/thunks/restoreBackup';
import { buildReceipt, buildTag } from '@/test/fakes/builders';
import { createBackupBytes, ignoreProgress, prepareZip } from '@/test/redux/support/backups';
import { copyStorage, launchStore, listReceipts, type TestApp } from '@/test/redux/support/launchStore';

let zipBytes: Uint8Array;
let app: TestApp;

beforeEach(async () => {
  zipBytes = await createBackupBytes(
    await launchStore({ receipts: [buildReceipt(), buildReceipt()], tags: [buildTag()] }),
  );
  app = await launchStore({ receipts: [buildReceipt()] });
  app.system.freeByteCount = 1_000_000;
});

function addEntries(entries: Zippable): Uint8Array {
  return zipSync({ ...unzipSync(zipBytes), ...entries });
}

test('says what the backup adds, and changes nothing yet', async () => {
  const storageBefore = copyStorage(app);

  const { summary } = await prepareZip(app, zipBytes);

  expect(summary).toMatchObject({ addedReceiptCount: 2, addedTagCount: 1 });
  expect(copyStorage(app)).toEqual(storageBefore);
});

test('resolves to null when the picker is cancelled', async () => {
  expect(await app.dispatch(prepareRestore({ onProgress: ignoreProgress })).unwrap()).toBeNull();
});

test('cancelRestore deletes the staged files', async () => {
  await prepareZip(app, zipBytes);

  await app.dispatch(cancelRestore());

  expect(app.archiver.stagedFiles.size).toBe(0);
});

test('cancelRestore lets a running restore finish', async () => {
  const { backup } = await prepareZip(app, zipBytes);

  await Promise.all([
    app.dispatch(applyRestore({ backup, onProgress: ignoreProgress })),
    app.dispatch(cancelRestore()),
  ]);

  expect(listReceipts(app)).toHaveLength(3);
});

test.each([
  ['a truncated ZIP', 'backupDamaged', () => zipBytes.slice(0, -40)],
  ['a file that is not a ZIP', 'backupDamaged', () => strToU8('id,store')],
  ['a truncated manifest', 'backupDamaged', () => addEntries({ 'hikae-backup.json': strToU8('{"format":') })],
  ['a ZIP from another app', 'backupForeign', () => zipSync({ 'notes.txt': strToU8('text') })],
  [
    'a newer format',
    'backupTooNew',
    () => addEntries({ 'hikae-backup.json': strToU8('{"format":"hikae-backup","formatVersion":2}') }),
  ],
])('%s is refused with %s and leaves the storage unchanged', async (_description, code, buildZip) => {
  const storageBefore = copyStorage(app);

  await expect(prepareZip(app, buildZip())).rejects.toMatchObject({ code });
  expect(copyStorage(app)).toEqual(storageBefore);
  expect(app.archiver.stagedFiles.size).toBe(0);
});

test.each([
  ['an entry outside the directory', 'backupUnsafePath', { '../outside.jpg': strToU8('text') }],
  ['contents larger than the free space', 'insufficientSpace', { 'zeros.bin': new Uint8Array(1_000_000) }],
])('a ZIP with %s is refused with %s before it is unpacked', async (_description, code, entries) => {
  const extractToStaging = jest.spyOn(app.archiver, 'extractToStaging');

  await expect(prepareZip(app, addEntries(entries))).rejects.toMatchObject({ code });
  expect(extractToStaging).not.toHaveBeenCalled();
});
