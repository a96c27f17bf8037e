import { buildManifest, parseManifest } from '@/domain/backup/manifest';
import { buildDeadline, buildReceipt, buildTag } from '@/test/fakes/builders';

const TAG = buildTag();
const DEADLINE = buildDeadline();
const RECEIPT = buildReceipt({ id: '3f2a9c1e-7b4d-4e8a-9c55-0d1e2f3a4b5c', tagIds: [TAG.id], deadlines: [DEADLINE] });
const OTHER_RECEIPT = buildReceipt();
const MANIFEST = {
  createdAt: '2025-03-09T00:00:00.000Z',
  isFull: true,
  tags: [TAG],
  receipts: [RECEIPT],
  md5ByPath: { 'receipts.csv': '900150983cd24fb0d6963f7d28e17f72' },
};

function buildText(overrides: object): string {
  return JSON.stringify({ format: 'hikae-backup', formatVersion: 2, ...MANIFEST, ...overrides });
}

function buildReceiptText(overrides: object): string {
  return buildText({ receipts: [{ ...RECEIPT, ...overrides }, OTHER_RECEIPT] });
}

test.each([
  ['as written', (text: string) => text],
  ['with a byte-order mark', (text: string) => `\uFEFF${text}`],
  ['indented with CRLF', (text: string) => JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')],
])('reads a manifest %s', (_description, convertText) => {
  expect(parseManifest(convertText(buildManifest(MANIFEST)))).toEqual({ ...MANIFEST, damagedRecordCount: 0 });
});

test.each([
  ['the notification ids of another phone', { deadlines: [{ ...DEADLINE, notificationIds: ['other'] }] }],
  ['a deadline that names another receipt', { deadlines: [{ ...DEADLINE, receiptId: 'other' }] }],
  ['an unknown property', { isPro: true }],
])('ignores %s', (_description, overrides) => {
  expect(parseManifest(buildReceiptText(overrides)).receipts).toEqual([RECEIPT, OTHER_RECEIPT]);
});

test('reads format 1, which has no hashes and an unchecked ocrConfidence', () => {
  const receipts = [{ ...RECEIPT, ocrConfidence: null, furtherPages: undefined }];

  const manifest = parseManifest(buildText({ formatVersion: 1, isFull: undefined, md5ByPath: undefined, receipts }));

  expect(manifest).toEqual({ ...MANIFEST, isFull: false, md5ByPath: {}, damagedRecordCount: 0 });
});

test.each([
  ['{"format":"hikae-backup","formatVer', 'backupDamaged'],
  ['{"format":"hikae-backup","formatVersion":1}', 'backupDamaged'],
  ['{"format":"hikae-backup","formatVersion":3}', 'backupTooNew'],
  ['{"format":"other","formatVersion":3}', 'backupForeign'],
  ['null', 'backupForeign'],
])('refuses %s with %s', (text, code) => {
  expect(() => parseManifest(text)).toThrow(expect.objectContaining({ code }));
});

test.each([
  ['an id that is a path', { id: '../../settings' }],
  ['an image path that points elsewhere', { imageUri: '../settings' }],
  ['no updatedAt', { updatedAt: undefined }],
  ['an upper-case id', { id: RECEIPT.id.toUpperCase() }],
  ['a store name that is too long', { storeName: 'a'.repeat(101) }],
  ['a date that does not exist', { transactionDate: '2025-02-30' }],
  ['a fractional total', { totalMinor: 12.5 }],
  ['a negative total', { totalMinor: -1 }],
  ['a currency symbol', { currency: '¥' }],
  ['no memo', { memo: undefined }],
  ['a timestamp with an offset', { updatedAt: '2025-03-04T21:00:00.000+09:00' }],
  ['an unknown notice', { deadlines: [buildDeadline({ leadDays: [3] })] }],
  ['two deadlines of one kind', { deadlines: [buildDeadline(), buildDeadline()] }],
])('leaves out and counts a receipt with %s', (_description, overrides) => {
  expect(parseManifest(buildReceiptText(overrides))).toMatchObject({
    receipts: [OTHER_RECEIPT],
    damagedRecordCount: 1,
  });
});

test.each([
  ['receipt', { receipts: [RECEIPT, buildReceipt({ id: RECEIPT.id })] }],
  ['tag', { tags: [TAG, buildTag({ id: TAG.id })] }],
])('keeps the first record of a duplicate %s id', (_description, overrides) => {
  expect(parseManifest(buildText(overrides))).toEqual({ ...MANIFEST, damagedRecordCount: 1 });
});

test('keeps two receipts whose deadlines have the same id, as the launch does', () => {
  const receipts = [RECEIPT, buildReceipt({ deadlines: [DEADLINE] })];

  expect(parseManifest(buildText({ receipts }))).toMatchObject({ receipts, damagedRecordCount: 0 });
});
