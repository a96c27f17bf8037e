import { buildImageBytes } from '@/test/fakes/fakeImageStorage';
import { installFixture, launchFixture, restoreFixture } from '@/test/redux/support/fixtures';
import { listReceipts, relaunchTestApp } from '@/test/redux/support/launchTestApp';

const TYPED_ID = '04034d5e-0267-4602-880c-e87cf1280503';
const REFUND_ID = '94db6c63-854b-40bd-a528-c8ad8343cb29';
const SCAN_ID = 'c141da53-be9a-47be-8ada-9b349d41de34';
const DRAFT_ID = 'b417993a-f5ad-49f6-a093-99e0c5e8e133';
const TAG_ID = '7128c268-e7c9-4b48-8bee-2051bb5e8a06';
const PDF = { pdfUri: `pdfs/${REFUND_ID}.pdf`, fileName: 'Credit note 12.pdf', pageCount: 2 };

test.each([
  ['stored archive', launchFixture],
  ['backup', restoreFixture],
])('reads the records of a format 2 %s', async (_description, openFixture) => {
  const app = await openFixture(2);

  expect(app.getState().tags).toEqual([{ id: TAG_ID, name: '経費', color: 'purple' }]);
  expect(listReceipts(app)).toMatchObject([
    { id: TYPED_ID, storeName: 'Bus', totalMinor: 220, imageUri: null, thumbUri: null, furtherPages: [] },
    {
      id: REFUND_ID,
      totalMinor: 12960,
      taxMinor: 960,
      currency: 'USD',
      isRefund: true,
      imageUri: `images/${REFUND_ID}_p01.jpg`,
      pdf: { ...PDF, pageIndex: 0 },
      furtherPages: [{ imageUri: `images/${REFUND_ID}_p02.jpg`, pdf: { ...PDF, pageIndex: 1 } }],
    },
    {
      id: SCAN_ID,
      storeName: 'みどり青果店',
      transactionDate: '2025-03-04',
      totalMinor: 1280,
      taxMinor: 94,
      isRefund: false,
      registrationNumber: 'T1234567890123',
      memo: 'Lunch, "team"\n2 people',
      tagIds: [TAG_ID],
      imageUri: `images/${SCAN_ID}_rff1dc77b4527.jpg`,
      thumbUri: `thumbnails/${SCAN_ID}_rff1dc77b4527.jpg`,
      furtherPages: [{ imageUri: 'images/d75ae76b-da8e-419e-b064-db102f04626f.jpg', pdf: null }],
      ocrRaw: 'みどり青果\n2025年3月4日\n合計 ¥1,280',
      createdAt: '2025-03-04T09:22:00.000Z',
      storeNameUpdatedAt: '2025-03-04T09:23:00.000Z',
      updatedAt: '2025-03-04T09:24:00.000Z',
      deadlines: [{ kind: 'return', date: '2025-03-18', leadDays: [1, 7] }],
    },
  ]);
});

test('reads the settings and the entitlement of a format 2 stored archive', async () => {
  expect((await launchFixture(2)).getState()).toMatchObject({
    settings: { isAppLockEnabled: true, lastBackupAt: '2025-03-04T09:32:00.000Z', isLastBackupConfirmed: true },
    entitlement: { stored: { isPro: true } },
    damage: { reports: [] },
  });
});

test('reads a format 2 draft', async () => {
  const services = await installFixture(2);
  services.imageStorage.files.set(`images/${DRAFT_ID}.jpg`, buildImageBytes('draft'));

  expect((await relaunchTestApp(services)).getState().drafts).toMatchObject([
    {
      id: DRAFT_ID,
      source: 'photos',
      pages: [{ imageUri: `images/${DRAFT_ID}.jpg`, pdf: null }],
      typedValues: { storeName: 'さくら書店', amountText: '12,', tagNames: ['本'] },
    },
  ]);
});

test('restores the four pages, the two thumbnails and the PDF of a format 2 backup unchanged', async () => {
  const { files } = (await restoreFixture(2)).imageStorage;

  expect(files.size).toBe(7);
  expect(files).toEqual((await installFixture(2)).imageStorage.files);
});
