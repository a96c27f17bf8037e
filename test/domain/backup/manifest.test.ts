import { buildManifest, parseManifest } from '@/domain/backup/manifest';
import { buildDeadline, buildReceipt, buildTag } from '@/test/fakes/builders';

const TAG = buildTag();
const DEADLINE = buildDeadline();
const RECEIPT = buildReceipt({ id: '3f2a9c1e-7b4d-4e8a-9c55-0d1e2f3a4b5c', tagIds: [TAG.id], deadlines: [DEADLINE] });
const RECORDS = { tags: [TAG], receipts: [RECEIPT] };
const DAMAGED_ERROR = expect.objectContaining({ code: 'backupDamaged' });

function buildText(overrides: object): string {
  return JSON.stringify({ format: 'hikae-backup', formatVersion: 1, ...RECORDS, ...overrides });
}

function buildReceiptText(overrides: object): string {
  return buildText({ receipts: [{ ...RECEIPT, ...overrides }] });
}

test.each([
  ['as written', (text: string) => text],
  ['with a byte-order mark', (text: string) => `\uFEFF${text}`],
  ['indented with CRLF', (text: string) => JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')],
])('reads a manifest %s', (_description, convertText) => {
  expect(parseManifest(convertText(buildManifest(RECORDS, new Date(0))))).toEqual(RECORDS);
});

test.each([
  ['image paths that point elsewhere', { imageUri: '../settings', thumbUri: 'images/another.jpg' }],
  ['the notification ids of another phone', { deadlines: [{ ...DEADLINE, notificationIds: ['other'] }] }],
  ['a deadline that names another receipt', { deadlines: [{ ...DEADLINE, receiptId: 'other' }] }],
  ['an unknown property', { isPro: true }],
])('ignores %s', (_description, overrides) => {
  expect(parseManifest(buildReceiptText(overrides))).toEqual(RECORDS);
});

test('replaces an invalid ocrConfidence with 0', () => {
  expect(parseManifest(buildReceiptText({ ocrConfidence: null })).receipts[0]?.ocrConfidence).toBe(0);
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
])('refuses a receipt with %s', (_description, overrides) => {
  expect(() => parseManifest(buildReceiptText(overrides))).toThrow(DAMAGED_ERROR);
});

test.each([
  ['receipt', { receipts: [RECEIPT, buildReceipt({ id: RECEIPT.id })] }],
  ['tag', { tags: [TAG, buildTag({ id: TAG.id })] }],
  ['deadline', { receipts: [RECEIPT, buildReceipt({ deadlines: [DEADLINE] })] }],
])('refuses a duplicate %s id', (_description, overrides) => {
  expect(() => parseManifest(buildText(overrides))).toThrow(DAMAGED_ERROR);
});
