import { applyRestore } from '@/redux/thunks/applyRestore';
import { cancelRestore, pickBackup, prepareRestore } from '@/redux/thunks/prepareRestore';
import { buildReceipt, buildTag } from '@/test/fakes/builders';
import { buildZip } from '@/test/fakes/zipArchive';
import { changeZip, createBackupBytes, prepareZip } from '@/test/redux/support/backups';
import { copyStorage, launchTestApp, listReceipts, type TestApp } from '@/test/redux/support/launchTestApp';

let sourceApp: TestApp;
let zipBytes: Uint8Array;
let app: TestApp;

beforeEach(async () => {
  sourceApp = await launchTestApp({ receipts: [buildReceipt(), buildReceipt()], tags: [buildTag()] });
  zipBytes = await createBackupBytes(sourceApp);
  app = await launchTestApp({ receipts: [buildReceipt()] });
  app.system.freeByteCount = 100_000;
});

test('says what the backup adds, and changes nothing yet', async () => {
  const storageBefore = copyStorage(app);

  const { summary } = await prepareZip(app, zipBytes);

  expect(summary).toMatchObject({ addedReceiptCount: 2, addedTagCount: 1 });
  expect(copyStorage(app)).toEqual(storageBefore);
});

test('pickBackup resolves to null when the picker is cancelled', async () => {
  expect(await app.dispatch(pickBackup()).unwrap()).toBeNull();
});

test('purgeable space counts as free', async () => {
  Object.assign(app.system, { freeByteCount: 10, purgeableByteCount: 100_000 });

  expect((await prepareZip(app, zipBytes)).summary.addedReceiptCount).toBe(2);
});

test('cancelRestore deletes the staged files', async () => {
  await prepareZip(app, zipBytes);

  await app.dispatch(cancelRestore());

  expect(app.archiver.stagedFiles.size).toBe(0);
});

test('cancelRestore lets a running restore finish', async () => {
  const { backup } = await prepareZip(app, zipBytes);

  await Promise.all([app.dispatch(applyRestore({ backup, chosenConflicts: [] })), app.dispatch(cancelRestore())]);

  expect(listReceipts(app)).toHaveLength(3);
});

test('a wrong password can be tried again without picking again', async () => {
  app.archiver.pickedZipBytes = await createBackupBytes(sourceApp, null, 'secret');
  const pickedBackup = (await app.dispatch(pickBackup()).unwrap())!;
  const submitPassword = (password: string) => app.dispatch(prepareRestore({ pickedBackup, password })).unwrap();

  await expect(submitPassword('Secret')).rejects.toMatchObject({ code: 'backupWrongPassword' });
  await expect(submitPassword('secret')).resolves.toMatchObject({ summary: { addedReceiptCount: 2 } });
});

test.each([
  ['かぎ', 'かき\u3099'],
  ['かき\u3099', 'かぎ'],
])('the password %j opens as %j', async (password, typedPassword) => {
  const { summary } = await prepareZip(app, await createBackupBytes(sourceApp, null, password), typedPassword);

  expect(summary.addedReceiptCount).toBe(2);
});

test.each([
  ['a truncated ZIP', 'backupDamaged', async () => zipBytes.slice(0, -40)],
  ['a file that is not a ZIP', 'backupDamaged', async () => new TextEncoder().encode('id,store')],
  ['a truncated manifest', 'backupDamaged', () => changeZip(zipBytes, { 'hikae-backup.json': '{"format":' })],
  ['a ZIP from another app', 'backupForeign', () => buildZip({ 'notes.txt': 'text' })],
  ['a ZIP with two backups', 'backupMultiple', () => changeZip(zipBytes, { 'old/hikae-backup.json': '{}' })],
  [
    'a newer format',
    'backupTooNew',
    () => buildZip({ 'hikae-backup.json': '{"format":"hikae-backup","formatVersion":3}' }),
  ],
])('%s is refused with %s and leaves the storage unchanged', async (_description, code, getZipBytes) => {
  const storageBefore = copyStorage(app);

  await expect(prepareZip(app, await getZipBytes())).rejects.toMatchObject({ code });
  expect(copyStorage(app)).toEqual(storageBefore);
  expect(app.archiver.stagedFiles.size).toBe(0);
});

test.each([
  ['an entry outside the directory', 'backupUnsafePath', { '../outside.jpg': 'text' }],
  ['contents larger than the free space', 'insufficientSpace', { 'zeros.bin': new Uint8Array(100_000) }],
])('pickBackup refuses a ZIP with %s with %s', async (_description, code, addedFiles) => {
  app.archiver.pickedZipBytes = await changeZip(zipBytes, addedFiles);

  await expect(app.dispatch(pickBackup()).unwrap()).rejects.toMatchObject({ code });
});
