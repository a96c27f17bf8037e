import { format } from 'date-fns';

import { getYearRange } from '@/domain/dates';
import { filterByDateRange } from '@/domain/filter';

import type { BackupRecords } from './manifest';

export const CSV_FILE_NAME = 'receipts.csv';

/** Keeps the receipts whose list date is in `year`, and only their tags. A null `year` keeps everything. */
export function filterRecordsByYear(records: BackupRecords, year: number | null): BackupRecords {
  if (year === null) return records;

  const receipts = filterByDateRange(records.receipts, getYearRange(year));
  const usedTagIds = new Set(receipts.flatMap(({ tagIds }) => tagIds));
  return { receipts, tags: records.tags.filter(({ id }) => usedTagIds.has(id)) };
}

/** The time keeps a second backup of the same day from colliding with the first. */
export function buildBackupFileName(year: number | null, now: Date): string {
  return `Hikae-backup_${year ?? 'all'}_${format(now, 'yyyy-MM-dd_HHmmss')}.zip`;
}
