import { strFromU8, unzipSync } from 'fflate';

import { FAKE_PURCHASE_TOKEN } from '@/dev/fakeBilling';
import { setTimeZone } from '@/test/domain/timeZone';
import { buildReceipt, buildTag } from '@/test/fakes/builders';
import { createBackupBytes } from '@/test/redux/support/backups';
import { launchStore, relaunchStore } from '@/test/redux/support/launchStore';

const RECEIPT = buildReceipt();

beforeEach(() => {
  setTimeZone('Asia/Tokyo');
  jest.useFakeTimers({ now: new Date('2026-02-01T03:00:00Z') });
});

test('holds the manifest, the CSV and the files that exist', async () => {
  const receiptWithoutImage = buildReceipt();
  const app = await launchStore({ receipts: [RECEIPT, receiptWithoutImage] });
  app.imageStorage.files.delete(receiptWithoutImage.imageUri);

  const entries = unzipSync(await createBackupBytes(app));

  expect(new Set(Object.keys(entries))).toEqual(
    new Set(['hikae-backup.json', 'receipts.csv', RECEIPT.imageUri, RECEIPT.thumbUri, receiptWithoutImage.thumbUri]),
  );
});

test('holds no entitlement', async () => {
  const entries = unzipSync(await createBackupBytes(await launchStore({ receipts: [RECEIPT], isPro: true })));

  expect(strFromU8(entries['hikae-backup.json']!)).not.toMatch(new RegExp(`isPro|${FAKE_PURCHASE_TOKEN}`));
});

test('a year holds the receipts of its list dates, and only their tags', async () => {
  const [usedTag, otherTag] = [buildTag(), buildTag()];
  const receipts = [
    buildReceipt({ memo: 'last day', transactionDate: '2025-12-31', tagIds: [usedTag.id] }),
    buildReceipt({ memo: 'added on the first day', transactionDate: null, createdAt: '2024-12-31T15:00:00.000Z' }),
    buildReceipt({ transactionDate: '2024-12-31', tagIds: [otherTag.id] }),
  ];
  const app = await launchStore({ receipts, tags: [usedTag, otherTag] });

  const entries = unzipSync(await createBackupBytes(app, 2025));

  expect(JSON.parse(strFromU8(entries['hikae-backup.json']!))).toMatchObject({
    tags: [usedTag],
    receipts: [{ memo: 'added on the first day' }, { memo: 'last day' }],
  });
});

test.each([
  [null, 'Hikae-backup_all_2026-02-01.zip'],
  [2025, 'Hikae-backup_2025_2026-02-01.zip'],
])('with year=%s the file is %s', async (year, fileName) => {
  const app = await launchStore({ receipts: [RECEIPT] });

  await createBackupBytes(app, year);

  expect(app.exporter.createdFiles).toMatchObject([{ fileName }]);
});

test('stores lastBackupAt', async () => {
  const app = await launchStore({ receipts: [RECEIPT] });

  await createBackupBytes(app);

  expect((await relaunchStore(app)).getState().settings.lastBackupAt).toBe('2026-02-01T03:00:00.000Z');
});

test('returns the file even when lastBackupAt cannot be stored', async () => {
  const app = await launchStore({ receipts: [RECEIPT] });
  app.keyValueStorage.writeError = new Error('EIO');

  expect(Object.keys(unzipSync(await createBackupBytes(app)))).toHaveLength(4);
});

test.each([
  ['a year without receipts', 2020, 5_000_000, 'nothingToExport'],
  ['space for only one copy of the images', null, 1_500_000, 'insufficientSpace'],
])('%s is refused before anything is written', async (_description, year, freeByteCount, code) => {
  const app = await launchStore({ receipts: [RECEIPT] });
  app.imageStorage.files.set(RECEIPT.imageUri, new Uint8Array(1_000_000));
  app.system.freeByteCount = freeByteCount;

  await expect(createBackupBytes(app, year)).rejects.toMatchObject({ code });
  expect(app.exporter.createdFiles).toEqual([]);
  expect(app.getState().settings.lastBackupAt).toBeNull();
});
