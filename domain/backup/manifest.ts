import { z } from 'zod';

import { AppError } from '@/domain/errors';
import { parseReceiptRecords, parseTagRecords } from '@/domain/migration';
import { CURRENT_SCHEMA_VERSION, type Receipt, type Tag } from '@/domain/records';

export const MANIFEST_FILE_NAME = 'hikae-backup.json';

const FORMAT_NAME = 'hikae-backup';

export interface BackupRecords {
  tags: Tag[];
  receipts: Receipt[];
}

/** The properties that every format version keeps. */
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().positive() });
const recordsSchema = z.object({ tags: z.array(z.unknown()), receipts: z.array(z.unknown()) });

export function buildManifest({ tags, receipts }: BackupRecords, now: Date): string {
  const header = { format: FORMAT_NAME, formatVersion: CURRENT_SCHEMA_VERSION, createdAt: now.toISOString() };
  return JSON.stringify({ ...header, tags, receipts });
}

function parseJson(manifestText: string): unknown {
  try {
    // `trimStart` also removes the byte-order mark that a Windows editor adds.
    return JSON.parse(manifestText.trimStart());
  } catch {
    throw new AppError('backupDamaged', `${MANIFEST_FILE_NAME} is not valid JSON`);
  }
}

/** Throws 'backupForeign', 'backupTooNew' or 'backupDamaged' unless every record is valid. */
export function parseManifest(manifestText: string): BackupRecords {
  const manifest = parseJson(manifestText);
  const header = headerSchema.safeParse(manifest);
  if (!header.success) throw new AppError('backupForeign', `${MANIFEST_FILE_NAME} has no valid format header`);

  const { formatVersion } = header.data;
  if (formatVersion > CURRENT_SCHEMA_VERSION) {
    throw new AppError(
      'backupTooNew',
      `formatVersion=${formatVersion} is newer than CURRENT_SCHEMA_VERSION=${CURRENT_SCHEMA_VERSION}`,
    );
  }

  const records = recordsSchema.safeParse(manifest);
  if (!records.success) {
    throw new AppError('backupDamaged', `Invalid manifest value at path=${records.error.issues[0]?.path.join('.')}`);
  }
  const tags = parseTagRecords(records.data.tags, formatVersion);
  const receipts = parseReceiptRecords(records.data.receipts, formatVersion);
  const damagedRecordCount = tags.damagedRecords.length + receipts.damagedRecords.length;
  if (damagedRecordCount > 0) throw new AppError('backupDamaged', `damagedRecordCount=${damagedRecordCount}`);
  return { tags: tags.validRecords, receipts: receipts.validRecords };
}
