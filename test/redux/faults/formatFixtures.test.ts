// Users keep data in these formats for years. Add fixtures for a new format, and never regenerate existing ones.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeServices } from '@/test/fakes/createFakeServices';
import storedValues from '@/test/fixtures/format-1/storage.json';
import { restoreZip } from '@/test/redux/support/backups';
import { launchStore, listReceipts, relaunchStore, type TestApp } from '@/test/redux/support/launchStore';

const RECEIPT_ID = '3f2a9c1e-7b4d-4e8a-9c55-0d1e2f3a4b5c';
const TAG_ID = '8d0c41aa-52e6-4b0f-a3d7-6c9e1f20b784';

function openStoredArchive(): Promise<TestApp> {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(storedValues))
    services.keyValueStorage.values.set(key, JSON.stringify(value));
  services.billing.outcome = 'unreachable';
  return relaunchStore(services);
}

async function openBackup(): Promise<TestApp> {
  const app = await launchStore();
  await restoreZip(app, readFileSync(join(__dirname, '../../fixtures/format-1/backup.zip')));
  return app;
}

test.each([
  ['stored archive', openStoredArchive],
  ['backup', openBackup],
])('reads the records of a format 1 %s', async (_description, openFixture) => {
  const app = await openFixture();

  expect(app.getState().tags).toEqual([{ id: TAG_ID, name: '経費', color: 'green' }]);
  expect(listReceipts(app)).toMatchObject([
    {
      id: RECEIPT_ID,
      storeName: 'みどり青果店',
      transactionDate: '2025-03-04',
      totalMinor: 1280,
      currency: 'JPY',
      memo: 'Lunch, "team"\n2 people',
      tagIds: [TAG_ID],
      imageUri: `images/${RECEIPT_ID}.jpg`,
      thumbUri: `thumbnails/${RECEIPT_ID}.jpg`,
      ocrRaw: 'みどり青果店\n2025年3月4日\nﾄﾏﾄ ¥1,280\n合計 ¥1,280',
      ocrConfidence: 0.92,
      createdAt: '2025-03-04T09:15:00.000Z',
      updatedAt: '2025-03-04T09:20:00.000Z',
      deadlines: [{ receiptId: RECEIPT_ID, kind: 'return', date: '2025-03-18', leadDays: [1, 7] }],
    },
    { storeName: '', transactionDate: null, totalMinor: null, currency: 'USD', tagIds: [], deadlines: [] },
  ]);
});

test('reads the settings and the entitlement of a format 1 stored archive', async () => {
  expect((await openStoredArchive()).getState()).toMatchObject({
    settings: {
      language: 'ja',
      defaultCurrency: 'USD',
      sortKey: 'createdAt',
      lastBackupAt: '2025-03-04T09:25:00.000Z',
    },
    entitlement: { stored: { isPro: true } },
  });
});

test('restores the images of a format 1 backup', async () => {
  expect((await openBackup()).imageStorage.getByteCount(`images/${RECEIPT_ID}.jpg`)).toBe(759);
});
