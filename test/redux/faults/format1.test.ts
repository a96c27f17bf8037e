import { updateReceipt } from '@/redux/thunks/receipts';
import { buildImageBytes } from '@/test/fakes/fakeImageStorage';
import { installFixture, launchFixture, restoreFixture } from '@/test/redux/support/fixtures';
import {
  buildFields,
  copyStorage,
  listReceipts,
  relaunchTestApp,
  submitDraft,
  type TestApp,
} from '@/test/redux/support/launchTestApp';

const RECEIPT_ID = '3f2a9c1e-7b4d-4e8a-9c55-0d1e2f3a4b5c';
const TAG_ID = '8d0c41aa-52e6-4b0f-a3d7-6c9e1f20b784';
const DRAFT_ID = '3f9d7b52-6e01-4c3a-8b47-d2a5f0c1e986';
const DRAFT_IMAGE_URI = `images/${DRAFT_ID}.jpg`;

// The fixture's reminders are still ahead, so the launch has no deadline state to update.
jest.useFakeTimers({ now: new Date(2025, 2, 5, 12) });

test.each([
  ['stored archive', launchFixture],
  ['backup', restoreFixture],
])('reads the records of a format 1 %s', async (_description, openFixture) => {
  const app = await openFixture(1);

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
  expect((await launchFixture(1)).getState()).toMatchObject({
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
  expect((await restoreFixture(1)).imageStorage.getByteCount(`images/${RECEIPT_ID}.jpg`)).toBe(759);
});

describe('a format 1 draft, which is an image without a record', () => {
  let app: TestApp;
  let storageBeforeLaunch: Map<string, unknown>;

  beforeEach(async () => {
    const services = await installFixture(1);
    services.imageStorage.files.set(DRAFT_IMAGE_URI, buildImageBytes('draft'));
    storageBeforeLaunch = copyStorage(services);
    app = await relaunchTestApp(services);
  });

  test('opens with its image', () => {
    expect(app.getState().drafts).toMatchObject([{ id: DRAFT_ID, pages: [{ imageUri: DRAFT_IMAGE_URI, pdf: null }] }]);
  });

  test('opens in a launch that rewrites no value and no file', () => {
    expect(copyStorage(app)).toEqual(storageBeforeLaunch);
  });

  test('is saved beside the format 1 receipt of its shard', async () => {
    await submitDraft(app, DRAFT_ID);

    expect(listReceipts(await relaunchTestApp(app))).toMatchObject([
      { id: RECEIPT_ID, totalMinor: 1280 },
      { id: DRAFT_ID, imageUri: DRAFT_IMAGE_URI },
      { currency: 'USD' },
    ]);
  });
});

test('the first change raises the schemaVersion of the settings, which stops an app of format 1', async () => {
  const app = await launchFixture(1);

  await app.dispatch(updateReceipt({ receiptId: RECEIPT_ID, fields: buildFields() })).unwrap();

  expect(JSON.parse(app.keyValueStorage.values.get('settings'))).toMatchObject({ schemaVersion: 2, language: 'ja' });
});

test.each([
  ['first', /^./],
  ['last', /.$/],
])('a format 1 shard whose %s character is damaged keeps its receipt', async (_description, pattern) => {
  const services = await installFixture(1);
  const { values } = services.keyValueStorage;

  values.set('receipts.3f', values.get('receipts.3f').replace(pattern, '?'));

  expect(listReceipts(await relaunchTestApp(services))).toMatchObject([{ id: RECEIPT_ID }, { currency: 'USD' }]);
});
