import { z } from 'zod';

import { AppError } from '@/domain/errors';
import { pickValidFields } from '@/domain/guards';
import { parseReceiptRecords, parseTagRecords } from '@/domain/migration';
import { CURRENT_SCHEMA_VERSION, RECEIPT_FIELDS, type Receipt, type Tag } from '@/domain/records';
import { checkIds } from '@/domain/uniqueIds';

export const MANIFEST_FILE_NAME = 'hikae-backup.json';

const FORMAT_NAME = 'hikae-backup';

export interface BackupRecords {
  tags: Tag[];
  receipts: Receipt[];
}

export interface Manifest extends BackupRecords {
  createdAt: string | null;
  /** True when it holds every receipt that the phone had. Format 1 does not say. */
  isFull: boolean;
  /** Has every other file of the ZIP. It is empty in format 1. */
  md5ByPath: Record<string, string>;
}

/** The properties that every format version keeps. */
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().positive() });
const contentsSchema = z.object({
  createdAt: z.iso.datetime({ precision: 3 }).nullable().catch(null),
  isFull: z.boolean().catch(false),
  md5ByPath: z.record(z.string(), z.string()).catch({}),
  tags: z.array(z.unknown()),
  receipts: z.array(z.unknown()),
});

export function buildManifest(manifest: Manifest): string {
  return JSON.stringify({ format: FORMAT_NAME, formatVersion: CURRENT_SCHEMA_VERSION, ...manifest });
}

function parseJson(manifestText: string): unknown {
  try {
    // `trimStart` also removes the byte-order mark that a Windows editor adds.
    return JSON.parse(manifestText.trimStart());
  } catch {
    throw new AppError('backupDamaged', `${MANIFEST_FILE_NAME} is not valid JSON`);
  }
}

function readFormatVersion(manifest: unknown): number {
  const header = headerSchema.safeParse(manifest);
  if (!header.success) throw new AppError('backupForeign', `${MANIFEST_FILE_NAME} has no valid format header`);

  const { formatVersion } = header.data;
  if (formatVersion > CURRENT_SCHEMA_VERSION) {
    throw new AppError(
      'backupTooNew',
      `formatVersion=${formatVersion} is newer than CURRENT_SCHEMA_VERSION=${CURRENT_SCHEMA_VERSION}`,
    );
  }
  return formatVersion;
}

/** Drops unknown properties, and the notification ids, which belong to the phone that made the backup. */
function sanitizeReceipt(receipt: Receipt): Receipt {
  const deadlines = receipt.deadlines.map((deadline) => ({ ...deadline, receiptId: receipt.id, notificationIds: [] }));
  return { ...(pickValidFields(RECEIPT_FIELDS, receipt) as Receipt), deadlines };
}

/** Leaves out and counts the damaged records. Throws 'backupForeign', 'backupTooNew' or 'backupDamaged'. */
export function parseManifest(manifestText: string): Manifest & { damagedRecordCount: number } {
  const manifest = parseJson(manifestText);
  const formatVersion = readFormatVersion(manifest);
  const { data: contents, error } = contentsSchema.safeParse(manifest);
  if (error) throw new AppError('backupDamaged', `Invalid manifest value at path=${error.issues[0]?.path.join('.')}`);

  const tags = checkIds(parseTagRecords(contents.tags, formatVersion));
  const receipts = checkIds(parseReceiptRecords(contents.receipts, formatVersion));
  return {
    ...contents,
    tags: tags.validRecords.map(({ id, name, color }) => ({ id, name, color })),
    receipts: receipts.validRecords.map(sanitizeReceipt),
    damagedRecordCount: tags.damagedRecords.length + receipts.damagedRecords.length,
  };
}
