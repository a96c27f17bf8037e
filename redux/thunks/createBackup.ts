import { buildBackupFileName, buildBackupTextFiles, filterRecordsByYear } from '@/domain/backup/buildBackup';
import { AppError } from '@/domain/errors';
import { listRecordFiles } from '@/domain/pages';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectReceipts } from '@/redux/selectors/receipts';
import type { ProgressListener } from '@/services/archiver';
import type { ExportedFile } from '@/services/exporter';

import { assertFreeSpace, runStorageWrite } from './freeSpace';
import { updateSettings } from './settings';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
// `createZip` copies each file before it compresses it, and a JPEG does not get smaller.
const TEMPORARY_COPY_COUNT = 2;

interface BackupRequest {
  /** The year of the list date, or null for everything. */
  year: number | null;
  onProgress: ProgressListener;
}

/** Writes the backup ZIP. A receipt whose image is missing is included without it. */
export const createBackup = createAppThunk(
  'backup/create',
  async ({ year, onProgress }: BackupRequest, { dispatch, getState, extra }): Promise<ExportedFile> => {
    const records = filterRecordsByYear({ tags: getState().tags, receipts: selectReceipts(getState()) }, year);
    if (records.receipts.length === 0) throw new AppError('nothingToExport', `No receipt matches year=${year}`);

    const now = new Date();
    const textFiles = buildBackupTextFiles(records, now);
    const imageFiles = records.receipts
      .flatMap(listRecordFiles)
      .map((path) => ({ path, byteCount: extra.imageStorage.getByteCount(path) ?? 0 }))
      .filter(({ byteCount }) => byteCount > 0);
    const textByteCount = textFiles.reduce((sum, { text }) => sum + text.length * MAX_UTF8_BYTES_PER_CODE_UNIT, 0);
    const imageByteCount = imageFiles.reduce((sum, { byteCount }) => sum + byteCount, 0);
    await assertFreeSpace(extra.system, (textByteCount + imageByteCount) * TEMPORARY_COPY_COUNT);

    const contents = { textFiles, imagePaths: imageFiles.map(({ path }) => path) };
    const file = await runStorageWrite(extra.system, () =>
      extra.archiver.createZip(buildBackupFileName(year, now), contents, onProgress),
    );
    // The user still gets `file` when the settings cannot be written.
    await dispatch(updateSettings({ lastBackupAt: now.toISOString() }));
    return file;
  },
);
