import { buildBackupFileName, CSV_FILE_NAME } from '@/domain/backup/buildBackup';
import { countImages, isUsableFile } from '@/domain/backup/fileChecks';
import { buildManifest, MANIFEST_FILE_NAME } from '@/domain/backup/manifest';
import { normalizePassword } from '@/domain/backup/password';
import { buildBackupSettings, type BackupSettings } from '@/domain/backup/status';
import { AppError } from '@/domain/errors';
import { buildCsv } from '@/domain/export/buildCsv';
import { sortForExport } from '@/domain/export/sortForExport';
import { listRecordFiles } from '@/domain/pages';
import { isReceipt } from '@/domain/records';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectBackupRecords } from '@/redux/selectors/backup';
import type { Archiver, ProgressListener, ZipOptions } from '@/services/archiver';
import type { ExportedFile } from '@/services/exporter';

import { scaleProgress } from './backupProgress';
import { updateSettings } from './settings';
import { suspendAppLock } from './suspendAppLock';
import { writeZip } from './writeZipArchive';

const HASHING_PROGRESS_END = 0.3;
const CREATION_PROGRESS_END = 0.9;

interface BackupRequest extends ZipOptions {
  /** The year of the list date, or null for everything. */
  year: number | null;
}

export interface CreatedBackup extends ExportedFile {
  receiptCount: number;
  /** Pages and PDFs that were left out, because they are missing or broken on the phone. */
  missingImageCount: number;
  /** To be stored once a copy exists outside the app. Null unless the backup is full. */
  settings: BackupSettings | null;
}

interface HashedFile {
  entryPath: string;
  storedPath: string;
  byteCount: number;
  md5: string;
}

async function hashUsableFiles(
  archiver: Archiver,
  paths: string[],
  onProgress: ProgressListener,
): Promise<HashedFile[]> {
  const hashedFiles: HashedFile[] = [];
  for (const [index, path] of paths.entries()) {
    onProgress(index / paths.length);
    const file = await archiver.inspectStoredFile(path);
    if (!isUsableFile(path, file)) continue;
    hashedFiles.push({ entryPath: path, storedPath: path, byteCount: file.byteCount, md5: file.md5 });
  }
  return hashedFiles;
}

async function assertZipHasFiles(archiver: Archiver, zipUri: string, files: HashedFile[]): Promise<void> {
  const entries = await archiver.listEntries(zipUri).catch(() => []);
  const byteCounts = new Map(entries.map(({ entryPath, byteCount }) => [entryPath, byteCount]));
  const hasFiles = files.every(({ entryPath, byteCount }) => byteCounts.get(entryPath) === byteCount);
  if (!hasFiles || !byteCounts.has(MANIFEST_FILE_NAME)) throw new Error(`The ZIP at zipUri=${zipUri} is incomplete`);
}

/** Writes the backup as a temporary file, and records nothing. */
export const createBackup = createAppThunk(
  'backup/create',
  async ({ year, password, onProgress }: BackupRequest, { getState, extra }): Promise<CreatedBackup> => {
    const now = new Date();
    const createdAt = now.toISOString();
    const { tags, receipts: selectedReceipts } = selectBackupRecords(getState(), year);
    const receipts = sortForExport(selectedReceipts.filter(isReceipt));
    if (receipts.length === 0) throw new AppError('nothingToExport', `No receipt matches year=${year}`);
    const isFull = year === null && receipts.length === selectedReceipts.length;

    const paths = [...new Set(receipts.flatMap(listRecordFiles))];
    const files = await hashUsableFiles(extra.archiver, paths, scaleProgress(onProgress, 0, HASHING_PROGRESS_END));
    const csvText = buildCsv(receipts, tags);
    const md5ByPath = Object.fromEntries(files.map(({ entryPath, md5 }) => [entryPath, md5]));
    md5ByPath[CSV_FILE_NAME] = await extra.archiver.hashText(csvText);
    const sources = [
      { entryPath: MANIFEST_FILE_NAME, text: buildManifest({ createdAt, isFull, tags, receipts, md5ByPath }) },
      { entryPath: CSV_FILE_NAME, text: csvText },
      ...files,
    ];
    const zipFile = await writeZip(extra, buildBackupFileName(year, now), sources, {
      password: password && normalizePassword(password),
      onProgress: scaleProgress(onProgress, HASHING_PROGRESS_END, 1),
    });
    await assertZipHasFiles(extra.archiver, zipFile.uri, files);

    return {
      ...zipFile,
      receiptCount: receipts.length,
      missingImageCount: countImages(paths.filter((path) => !(path in md5ByPath))),
      settings: isFull ? buildBackupSettings(receipts, createdAt) : null,
    };
  },
);

/** Copies a new backup to a directory that the user picks, and then records a full one. Resolves to null on cancel. */
export const saveBackup = createAppThunk('backup/save', async (request: BackupRequest, api) => {
  const { archiver } = api.extra;
  const directoryUri = await suspendAppLock(api, () => archiver.pickDirectory());
  if (directoryUri === null) return null;

  const onProgress = scaleProgress(request.onProgress, 0, CREATION_PROGRESS_END);
  const backup = await api.dispatch(createBackup({ ...request, onProgress })).unwrap();
  try {
    await archiver.copyToDirectory(backup, directoryUri);
  } finally {
    await archiver.deleteZip(backup.uri);
  }
  // The copy is saved even when the settings cannot be written.
  if (backup.settings) await api.dispatch(updateSettings(backup.settings));
  return backup;
});
