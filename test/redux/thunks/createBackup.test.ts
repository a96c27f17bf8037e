import { createHash } from 'node:crypto';

import { FAKE_PURCHASE_TOKEN } from '@/dev/fakeBilling';
import { createBackup } from '@/redux/thunks/createBackup';
import { estimateBackup } from '@/redux/thunks/estimateBackup';
import { setTimeZone } from '@/test/domain/timeZone';
import { buildDraft, buildPage, buildPdfPages, buildReceipt, buildTag } from '@/test/fakes/builders';
import { readZip } from '@/test/fakes/zipArchive';
import { createBackupBytes, readManifest } from '@/test/redux/support/backups';
import { launchTestApp } from '@/test/redux/support/launchTestApp';

const RECEIPT = buildReceipt({ pages: [buildPage('a')] });

beforeEach(() => {
  setTimeZone('Asia/Tokyo');
  jest.useFakeTimers({ now: new Date('2026-02-01T03:00:00Z') });
});

test('holds the manifest, the CSV and every page, and no draft', async () => {
  const receipts = [buildReceipt({ pages: [buildPage('a'), buildPage('b')] })];

  const files = await readZip(await createBackupBytes(await launchTestApp({ receipts, drafts: [buildDraft()] })));

  expect(Object.keys(files)).toEqual([
    'hikae-backup.json',
    'receipts.csv',
    'thumbnails/a.jpg',
    'images/a.jpg',
    'images/b.jpg',
  ]);
});

test('has the hash of every other file in its manifest', async () => {
  const zipBytes = await createBackupBytes(
    await launchTestApp({ receipts: [buildReceipt({ pages: buildPdfPages(2) })] }),
  );

  const expectedHashes = Object.entries(await readZip(zipBytes))
    .filter(([path]) => path !== 'hikae-backup.json')
    .map(([path, bytes]) => [path, createHash('md5').update(bytes).digest('hex')]);

  expect(expectedHashes).toHaveLength(5);
  expect((await readManifest(zipBytes)).md5ByPath).toEqual(Object.fromEntries(expectedHashes));
});

test.each([
  ['missing', undefined],
  ['empty', new Uint8Array()],
  ['not a JPEG', new Uint8Array(100)],
])('leaves out and counts an image that is %s', async (_description, bytes) => {
  const app = await launchTestApp({ receipts: [RECEIPT] });
  app.imageStorage.files.delete('images/a.jpg');
  if (bytes) app.imageStorage.files.set('images/a.jpg', bytes);

  const backup = await app.dispatch(createBackup({ year: null })).unwrap();

  expect(backup).toMatchObject({ receiptCount: 1, missingImageCount: 1 });
  expect(Object.keys(await readZip(app.exporter.createdFiles[0]!.bytes))).not.toContain('images/a.jpg');
});

test('holds no entitlement', async () => {
  const manifest = await readManifest(
    await createBackupBytes(await launchTestApp({ receipts: [RECEIPT], isPro: true })),
  );

  expect(JSON.stringify(manifest)).not.toMatch(new RegExp(`isPro|${FAKE_PURCHASE_TOKEN}`));
});

test('a year holds the receipts of its list dates, and only their tags', async () => {
  const [usedTag, otherTag] = [buildTag(), buildTag()];
  const receipts = [
    buildReceipt({ memo: 'last day', transactionDate: '2025-12-31', tagIds: [usedTag.id] }),
    buildReceipt({ memo: 'added on the first day', transactionDate: null, createdAt: '2024-12-31T15:00:00.000Z' }),
    buildReceipt({ transactionDate: '2024-12-31', tagIds: [otherTag.id] }),
  ];
  const app = await launchTestApp({ receipts, tags: [usedTag, otherTag] });

  expect(await readManifest(await createBackupBytes(app, 2025))).toMatchObject({
    isFull: false,
    tags: [usedTag],
    receipts: [{ memo: 'added on the first day' }, { memo: 'last day' }],
  });
});

describe('with an image of 1 MB', () => {
  async function launchWithFreeSpace(freeByteCount: number, purgeableByteCount = 0) {
    const app = await launchTestApp({ receipts: [RECEIPT] });
    const bytes = new Uint8Array(1_000_000);
    bytes.set([0xff, 0xd8]);
    bytes.set([0xff, 0xd9], bytes.length - 2);
    app.imageStorage.files.set('images/a.jpg', bytes);
    Object.assign(app.system, { freeByteCount, purgeableByteCount });
    return app;
  }

  test.each([
    ['a year without receipts', 2020, 5_000_000, 'nothingToExport'],
    ['space for only one copy', null, 1_500_000, 'insufficientSpace'],
  ])('%s is refused before anything is written', async (_description, year, freeByteCount, code) => {
    const app = await launchWithFreeSpace(freeByteCount);

    await expect(createBackupBytes(app, year)).rejects.toMatchObject({ code });
    expect(app.exporter.createdFiles).toEqual([]);
  });

  test('purgeable space counts as free', async () => {
    const app = await launchWithFreeSpace(100_000, 2_000_000);

    await createBackupBytes(app);

    expect(app.exporter.createdFiles).toHaveLength(1);
  });
});

test('estimateBackup extrapolates the size and counts the missing images', async () => {
  const receipts = Array.from({ length: 300 }, () => buildReceipt());
  const app = await launchTestApp({ receipts });
  const bytes = new Uint8Array(1_000_000);
  for (const { imageUri } of receipts) app.imageStorage.files.set(imageUri!, bytes);
  app.imageStorage.files.delete(receipts[1]!.imageUri!);
  app.imageStorage.files.delete(receipts[2]!.thumbUri!);

  const { byteCount, missingImageCount } = await app.dispatch(estimateBackup(receipts)).unwrap();

  expect([Math.round(byteCount / 1_000_000), missingImageCount]).toEqual([300, 1]);
});
