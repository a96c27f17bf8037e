import { getListDate } from '@/domain/dates';
import { formatPlainAmount } from '@/domain/money';
import type { Receipt } from '@/domain/records';
import { normalizeUnicode, truncateText } from '@/domain/text';

// 40 characters of up to 4 bytes keep the whole name under the 255-byte limit of phone file systems.
const MAX_STORE_NAME_CHARACTER_COUNT = 40;
// A UTF-16 code unit takes at most 3 bytes.
const MAX_ORIGINAL_NAME_LENGTH = 80;
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|\p{Cc}\p{Cf}]/gu;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Keeps only letters and digits, which are safe in every file system and in a file URI. */
function sanitizeStoreName(storeName: string): string {
  const words = normalizeUnicode(storeName).replace(/['’]/g, '').match(WORD_PATTERN) ?? [];
  return [...words.join('-')].slice(0, MAX_STORE_NAME_CHARACTER_COUNT).join('');
}

function describeReceipt(receipt: Receipt): string[] {
  const { storeName, totalMinor, currency } = receipt;
  const amount = totalMinor === null ? '' : formatPlainAmount({ totalMinor, currency }) + currency;
  return [getListDate(receipt), sanitizeStoreName(storeName), amount];
}

function describeDateSpan(receipts: Receipt[]): (string | undefined)[] {
  const dates = receipts.map(getListDate).sort();
  return ['Hikae', ...new Set([dates[0], dates.at(-1)])];
}

/** Names one receipt by its date, store and total, and several receipts by their first and last dates. */
export function buildExportFileName(receipts: Receipt[], extension: 'csv' | 'pdf'): string {
  const parts = receipts.length === 1 ? receipts.flatMap(describeReceipt) : describeDateSpan(receipts);
  return `${parts.filter(Boolean).join('_')}.${extension}`;
}

/** Returns the name that a PDF was imported with, made valid as a visible file with the extension "pdf". */
export function sanitizePdfFileName(fileName: string): string {
  const baseName = fileName
    .replace(/\.pdf$/i, '')
    .replace(RESERVED_CHARACTER_PATTERN, '_')
    .replace(/^[.\s]+/, '');
  return `${truncateText(baseName, MAX_ORIGINAL_NAME_LENGTH) || 'Hikae'}.pdf`;
}
