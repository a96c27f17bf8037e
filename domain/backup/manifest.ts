import { z } from 'zod';

import { AppError } from '@/domain/errors';
import type { Receipt, Tag } from '@/domain/records';

import { recordsSchema } from './recordsSchema';

export const MANIFEST_FILE_NAME = 'hikae-backup.json';

const FORMAT_NAME = 'hikae-backup';
const CURRENT_FORMAT_VERSION = 1;

export interface BackupRecords {
  tags: Tag[];
  receipts: Receipt[];
}

/** The properties that every format version keeps. */
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().positive() });

export function buildManifest({ tags, receipts }: BackupRecords, now: Date): string {
  const header = { format: FORMAT_NAME, formatVersion: CURRENT_FORMAT_VERSION, createdAt: now.toISOString() };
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
  if (formatVersion > CURRENT_FORMAT_VERSION) {
    throw new AppError(
      'backupTooNew',
      `formatVersion=${formatVersion} is newer than CURRENT_FORMAT_VERSION=${CURRENT_FORMAT_VERSION}`,
    );
  }

  const records = recordsSchema.safeParse(manifest);
  if (!records.success) {
    throw new AppError('backupDamaged', `Invalid manifest value at path=${records.error.issues[0]?.path.join('.')}`);
  }
  return records.data;
}
