import { selectChangedReceipts, selectLastFullBackupAt } from '@/redux/selectors/backup';
import { saveBackup } from '@/redux/thunks/createBackup';
import { attachDraft, updateReceipt } from '@/redux/thunks/receipts';
import { setTimeZone } from '@/test/domain/timeZone';
import { buildDeadline, buildReceipt } from '@/test/fakes/builders';
import { changeZip, createBackupBytes, restoreZip } from '@/test/redux/support/backups';
import {
  addDraft,
  buildFields,
  launchTestApp,
  relaunchTestApp,
  submitDraft,
  type TestApp,
} from '@/test/redux/support/launchTestApp';

const RECEIPT = buildReceipt({ deadlines: [buildDeadline({ date: '2026-02-05' })] });

let app: TestApp;

beforeEach(async () => {
  setTimeZone('Asia/Tokyo');
  jest.useFakeTimers({ now: new Date('2026-02-01T03:00:00Z') });
  app = await launchTestApp({ receipts: [RECEIPT, buildReceipt()] });
});

function saveToDirectory(year: number | null = null) {
  return app.dispatch(saveBackup({ year })).unwrap();
}

async function readStoredStatus(): Promise<[lastFullBackupAt: string | null, changedReceiptCount: number]> {
  const state = (await relaunchTestApp(app)).getState();
  return [selectLastFullBackupAt(state), selectChangedReceipts(state).length];
}

test('copies a full backup to the directory, and records it', async () => {
  await saveToDirectory();

  expect([...app.archiver.savedZips.keys()]).toEqual(['Hikae-backup_all_2026-02-01_120000.zip']);
  expect(await readStoredStatus()).toEqual(['2026-02-01T03:00:00.000Z', 0]);
});

test.each(['writable', 'full'] as const)('deletes the temporary ZIP when the directory is %s', async (choice) => {
  app.archiver.directoryChoice = choice;

  await app.dispatch(saveBackup({ year: null }));

  expect(app.archiver.zipsByUri.size).toBe(0);
});

test('reports the saved copy even when the settings cannot be written', async () => {
  app.keyValueStorage.writeError = new Error('EIO');

  expect(await saveToDirectory()).toMatchObject({ receiptCount: 2 });
});

describe('records nothing', () => {
  test('for one year', async () => {
    await saveToDirectory(2025);

    expect([...app.archiver.savedZips.keys()]).toEqual(['Hikae-backup_2025_2026-02-01_120000.zip']);
    expect(await readStoredStatus()).toEqual([null, 2]);
  });

  test('when the picker is cancelled', async () => {
    app.archiver.directoryChoice = 'cancel';

    expect(await saveToDirectory()).toBeNull();
    expect(await readStoredStatus()).toEqual([null, 2]);
  });

  test('when the copy fails', async () => {
    app.archiver.directoryChoice = 'full';

    await expect(saveToDirectory()).rejects.toMatchObject({ code: 'backupNotSaved' });
    expect(await readStoredStatus()).toEqual([null, 2]);
  });

  test('when the ZIP lacks an image', async () => {
    const { createZip } = app.archiver;
    app.archiver.createZip = (fileName, sources, options) => createZip(fileName, sources.slice(0, -1), options);

    await expect(saveToDirectory()).rejects.toMatchObject({ message: expect.stringContaining('is incomplete') });
    expect(await readStoredStatus()).toEqual([null, 2]);
  });

  test('for a backup that is only created, as for the share sheet', async () => {
    await createBackupBytes(app);

    expect(await readStoredStatus()).toEqual([null, 2]);
  });
});

describe('after a full backup', () => {
  beforeEach(async () => {
    await saveToDirectory();
    jest.setSystemTime(new Date('2026-02-10T03:00:00Z'));
  });

  test('a new receipt counts as changed', async () => {
    await submitDraft(app, await addDraft(app));

    expect(await readStoredStatus()).toEqual(['2026-02-01T03:00:00.000Z', 1]);
  });

  test.each(['2026-02-10', '2026-01-10'])('an edit with the clock at %s counts as changed', async (date) => {
    jest.setSystemTime(new Date(date));

    await app.dispatch(updateReceipt({ receiptId: RECEIPT.id, fields: buildFields({ memo: 'edited' }) }));

    expect(await readStoredStatus()).toEqual(['2026-02-01T03:00:00.000Z', 1]);
  });

  test('an older receipt from another backup counts as changed', async () => {
    await restoreZip(app, await createBackupBytes(await launchTestApp({ receipts: [buildReceipt()] })));

    expect(await readStoredStatus()).toEqual(['2026-02-01T03:00:00.000Z', 1]);
  });

  test('a receipt counts as changed when it returns to the backup version but keeps a later page', async () => {
    await app.dispatch(attachDraft({ draftId: await addDraft(app), receiptId: RECEIPT.id, ocrRaw: '' }));
    await app.dispatch(updateReceipt({ receiptId: RECEIPT.id, fields: buildFields({ memo: 'edited' }) }));

    await restoreZip(app, [...app.archiver.savedZips.values()][0], { takesBackupVersions: true });

    expect(await readStoredStatus()).toEqual(['2026-02-01T03:00:00.000Z', 1]);
  });

  test('a deadline that passes does not count as changed', async () => {
    expect(await readStoredStatus()).toEqual(['2026-02-01T03:00:00.000Z', 0]);
  });
});

test.each([
  ['a full backup', null, {}, ['2026-02-01T03:00:00.000Z', 0]],
  ['one year', 2025, {}, [null, 2]],
  ['a backup that lacks an image', null, { [RECEIPT.imageUri!]: null }, [null, 2]],
])('gives a new install its status after the restore of %s', async (_description, year, changedFiles, expected) => {
  const zipBytes = await changeZip(await createBackupBytes(app, year), changedFiles);
  jest.setSystemTime(new Date('2026-02-10T03:00:00Z'));
  app = await launchTestApp();

  await restoreZip(app, zipBytes);

  expect(await readStoredStatus()).toEqual(expected);
});
