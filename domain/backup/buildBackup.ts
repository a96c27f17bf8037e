import { getCalendarDate, getYearRange } from '@/domain/dates';
import { buildCsv } from '@/domain/export/buildCsv';
import { sortForExport } from '@/domain/export/sortForExport';
import { filterByDateRange } from '@/domain/filter';

import { buildManifest, MANIFEST_FILE_NAME, type BackupRecords } from './manifest';

const CSV_FILE_NAME = 'receipts.csv';

/** Keeps the receipts whose list date is in `year`, and only their tags. A null `year` keeps everything. */
export function filterRecordsByYear(records: BackupRecords, year: number | null): BackupRecords {
  if (year === null) return records;

  const receipts = filterByDateRange(records.receipts, getYearRange(year));
  const usedTagIds = new Set(receipts.flatMap(({ tagIds }) => tagIds));
  return { receipts, tags: records.tags.filter(({ id }) => usedTagIds.has(id)) };
}

export function buildBackupTextFiles(records: BackupRecords, now: Date): { fileName: string; text: string }[] {
  const { tags } = records;
  const receipts = sortForExport(records.receipts);
  return [
    { fileName: MANIFEST_FILE_NAME, text: buildManifest({ tags, receipts }, now) },
    { fileName: CSV_FILE_NAME, text: buildCsv(receipts, tags) },
  ];
}

export function buildBackupFileName(year: number | null, now: Date): string {
  return `Hikae-backup_${year ?? 'all'}_${getCalendarDate(now)}.zip`;
}
