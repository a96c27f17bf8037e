import { getListDate } from '@/domain/dates';
import { formatPlainAmount } from '@/domain/money';
import type { Receipt } from '@/domain/records';
import { normalizeUnicode, truncateText } from '@/domain/text';
import { getSignedTotalMinor } from '@/domain/totals';

// 40 characters of up to 4 bytes keep the whole name under the 255-byte limit of phone file systems.
const MAX_WORDS_CHARACTER_COUNT = 40;
// A UTF-16 code unit takes at most 3 bytes.
const MAX_ORIGINAL_NAME_LENGTH = 80;
const MIN_ROW_NUMBER_DIGIT_COUNT = 3;
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|\p{Cc}\p{Cf}]/gu;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

interface NumberedFileOptions {
  rowNumber: number;
  rowCount: number;
  includesCurrency: boolean;
  /** Among the files of the receipt. */
  fileIndex: number;
  /** Gives the extension. */
  storedPath: string;
}

/** Keeps only letters and digits, which are safe in every file system and in a file URI. */
function sanitizeWords(text: string): string {
  const words = normalizeUnicode(text).replace(/['’]/g, '').match(WORD_PATTERN) ?? [];
  return [...words.join('-')].slice(0, MAX_WORDS_CHARACTER_COUNT).join('');
}

function joinParts(parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join('_');
}

function formatTotal(receipt: Receipt, unit: string): string {
  const totalMinor = getSignedTotalMinor(receipt);
  return totalMinor === null ? '' : formatPlainAmount({ totalMinor, currency: receipt.currency }) + unit;
}

function formatRowNumber(rowNumber: number, rowCount: number): string {
  return String(rowNumber).padStart(Math.max(MIN_ROW_NUMBER_DIGIT_COUNT, String(rowCount).length), '0');
}

function describeReceipt(receipt: Receipt): string[] {
  return [getListDate(receipt), sanitizeWords(receipt.storeName), formatTotal(receipt, receipt.currency)];
}

function describeDateSpan(receipts: Receipt[]): (string | undefined)[] {
  const dates = receipts.map(getListDate).sort();
  return ['Hikae', ...new Set([dates[0], dates.at(-1)])];
}

/** Names one receipt by its date, store and total, and several receipts by their first and last dates. */
export function buildExportFileName(receipts: Receipt[], extension: 'csv' | 'pdf' | 'zip', title = ''): string {
  const parts = receipts.length === 1 ? receipts.flatMap(describeReceipt) : describeDateSpan(receipts);
  return `${joinParts([...parts, sanitizeWords(title)])}.${extension}`;
}

export function buildNumberedFileName(receipt: Receipt, options: NumberedFileOptions): string {
  const { rowNumber, rowCount, includesCurrency, fileIndex, storedPath } = options;
  const baseName = joinParts([
    formatRowNumber(rowNumber, rowCount),
    receipt.transactionDate?.replaceAll('-', ''),
    sanitizeWords(receipt.storeName),
    formatTotal(receipt, includesCurrency ? receipt.currency : ''),
    fileIndex > 0 ? `p${fileIndex + 1}` : '',
  ]);
  return baseName + storedPath.slice(storedPath.lastIndexOf('.'));
}

/** The number 0 sorts the file before the numbered files. */
export function buildZipCsvFileName(title: string, rowCount: number): string {
  return `${formatRowNumber(0, rowCount)}_${sanitizeWords(title)}.csv`;
}

/** Returns the name that a PDF was imported with, made valid as a visible file with the extension "pdf". */
export function sanitizePdfFileName(fileName: string): string {
  const baseName = fileName
    .replace(/\.pdf$/i, '')
    .replace(RESERVED_CHARACTER_PATTERN, '_')
    .replace(/^[.\s]+/, '');
  return `${truncateText(baseName, MAX_ORIGINAL_NAME_LENGTH) || 'Hikae'}.pdf`;
}
