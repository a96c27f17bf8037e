import { applyRestore } from '@/redux/thunks/applyRestore';
import { purchasePro } from '@/redux/thunks/purchase';
import { buildDeadline, buildPage, buildPdfPages, buildReceipt, buildTag } from '@/test/fakes/builders';
import { buildZip, readZip } from '@/test/fakes/zipArchive';
import { createBackupBytes, prepareZip, restoreZip } from '@/test/redux/support/backups';
import {
  copyStorage,
  launchTestApp,
  listReceipts,
  relaunchTestApp,
  type TestApp,
} from '@/test/redux/support/launchTestApp';
import { runWithFault } from '@/test/redux/support/writeFaults';

jest.useFakeTimers({ now: new Date(2025, 2, 10, 12) });

let sourceApp: TestApp;
let zipBytes: Uint8Array;

describe('a backup with pages, a PDF and a typed entry', () => {
  const tag = buildTag({ name: '経費', color: 'pink' });
  const receipts = [
    buildReceipt({ tagIds: [tag.id], pages: [buildPage(), buildPage()] }),
    buildReceipt({ pages: buildPdfPages(2), isRefund: true, taxMinor: 90 }),
    buildReceipt({ pages: [] }),
  ];

  beforeEach(async () => {
    sourceApp = await launchTestApp({ receipts, tags: [tag] });
    zipBytes = await createBackupBytes(sourceApp);
  });

  test.each([
    ['as created', (path: string) => path, {}],
    ['zipped again on macOS', (path: string) => `控え/${path}`, { '__MACOSX/控え/._hikae-backup.json': 'x' }],
    ['with backslash separators', (path: string) => `Backup (1)/${path}`.replaceAll('/', '\\'), {}],
    ['with an unrelated entry that has a backslash', (path: string) => path, { 'notes\\todo.txt': 'x' }],
  ])('restores the records and files %s', async (_description, convertPath, otherFiles) => {
    const app = await launchTestApp();
    const files = Object.entries(await readZip(zipBytes)).map(([path, bytes]) => [convertPath(path), bytes]);

    await restoreZip(app, await buildZip({ ...Object.fromEntries(files), ...otherFiles }));

    const relaunchedApp = await relaunchTestApp(app);
    expect(listReceipts(relaunchedApp)).toEqual(receipts);
    expect(relaunchedApp.getState().tags).toEqual([tag]);
    expect(app.imageStorage.files).toEqual(sourceApp.imageStorage.files);
    expect(app.archiver.stagedFiles.size).toBe(0);
  });

  test('changes nothing when restored twice', async () => {
    const app = await launchTestApp({ tags: [buildTag({ name: '経費' })] });
    await restoreZip(app, zipBytes);
    const storageBefore = copyStorage(app);

    const summary = await restoreZip(app, zipBytes, { takesBackupVersions: true });

    expect(summary.identicalReceiptCount).toBe(3);
    expect(copyStorage(app)).toEqual(storageBefore);
  });
});

describe('on a new install', () => {
  async function restoreDeadline(date: string): Promise<TestApp> {
    const receipts = [buildReceipt({ deadlines: [buildDeadline({ date, leadDays: [1] })] })];
    const app = await launchTestApp();
    app.notifier.permission = 'undetermined';
    await restoreZip(app, await createBackupBytes(await launchTestApp({ receipts, isPro: true })));
    return app;
  }

  test('asks for notification permission and schedules the restored reminders', async () => {
    const { notifier } = await restoreDeadline('2025-03-18');

    expect(notifier.pendingNotifications).toMatchObject([{ fireAt: new Date(2025, 2, 17, 9) }]);
  });

  test('does not ask for a deadline that has passed', async () => {
    const { notifier } = await restoreDeadline('2025-03-08');

    expect(notifier.permission).toBe('undetermined');
  });
});

describe('a backup of 15 receipts on the free tier', () => {
  beforeAll(async () => {
    sourceApp = await launchTestApp({ receipts: Array.from({ length: 15 }, () => buildReceipt()), isPro: true });
    zipBytes = await createBackupBytes(sourceApp);
  });

  test.each([0.2, 0.7, 0.95])('completes on a second run after a kill at %d of its writes', async (fraction) => {
    const runRestore = (app: TestApp, writeIndex: number) =>
      runWithFault(app, { kind: 'stopBefore', writeIndex }, () => restoreZip(app, zipBytes));
    const { writeCount } = await runRestore(await launchTestApp(), Infinity);
    const killedApp = await launchTestApp();
    await runRestore(killedApp, Math.floor(writeCount * fraction));
    const app = await relaunchTestApp(killedApp);

    await restoreZip(app, zipBytes);

    expect(listReceipts(app)).toEqual(listReceipts(sourceApp));
    expect(app.imageStorage.files).toEqual(sourceApp.imageStorage.files);
    expect(app.getState().drafts).toEqual([]);
  });

  test('offers the moved images as drafts when the records cannot be written', async () => {
    const app = await launchTestApp();
    app.keyValueStorage.writeError = new Error('EIO');

    await expect(restoreZip(app, zipBytes)).rejects.toMatchObject({ message: 'EIO' });
    expect(app.getState().drafts).toHaveLength(15);
  });

  test('is refused beside another receipt, and applies after the upgrade without picking again', async () => {
    const app = await launchTestApp({ receipts: [buildReceipt()] });
    const storageBefore = copyStorage(app);
    const request = { backup: (await prepareZip(app, zipBytes)).backup, chosenConflicts: [] };

    await expect(app.dispatch(applyRestore(request)).unwrap()).rejects.toMatchObject({ code: 'receiptLimitReached' });
    expect(copyStorage(app)).toEqual(storageBefore);

    await app.dispatch(purchasePro());
    await app.dispatch(applyRestore(request));
    expect(listReceipts(app)).toHaveLength(16);
  });
});
