import { findBackupLayout } from '@/domain/backup/entries';
import { normalizePassword } from '@/domain/backup/password';
import { planRestore, type RestorePlan } from '@/domain/backup/planRestore';
import { countReplacedDrafts } from '@/domain/drafts';
import { getErrorCode } from '@/domain/errors';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectReceipts } from '@/redux/selectors/receipts';
import type { ThunkApi } from '@/redux/types';
import type { Services } from '@/services';
import type { ZipOptions } from '@/services/archiver';

import { changeArchive } from './changeArchive';
import { listStoredPaths } from './files';
import { assertFreeSpace, runStorageWrite } from './freeSpace';
import { stageBackup, type PickedBackup, type StagedBackup } from './stageBackup';
import { suspendAppLock } from './suspendAppLock';

/** What the restore does while every conflict keeps the phone's version. */
export interface PreparedRestore extends Pick<RestorePlan, 'summary' | 'conflicts' | 'tags'> {
  backup: StagedBackup;
  /** The draft of a damaged receipt can have newer values than the backup. */
  replacedDraftCount: number;
}

/** Ignores a failure, since the next launch deletes all temporary files. */
export function deleteStaging({ archiver }: Services): Promise<void> {
  return archiver.deleteStaging().catch(() => undefined);
}

export async function buildRestorePlan(
  { getState, extra }: ThunkApi,
  backup: StagedBackup,
  chosenIds: Set<string>,
): Promise<RestorePlan> {
  const filePaths = await listStoredPaths(extra.imageStorage);
  for (const [path, md5] of backup.brokenLocalFiles) {
    // A file that the app has written again since the check is no longer broken.
    if ((await extra.archiver.inspectStoredFile(path))?.md5 === md5) filePaths.delete(path);
  }
  return planRestore({ tags: getState().tags, receipts: selectReceipts(getState()), filePaths }, backup, chosenIds);
}

/** Deletes the staging directory, after a running `applyRestore` has finished with it. */
export const cancelRestore = createAppThunk('restore/cancel', (_: void, api) =>
  changeArchive(api, () => deleteStaging(api.extra)),
);

/** Opens the picker, and checks the ZIP's paths and size without unpacking it. Resolves to null on cancel. */
export const pickBackup = createAppThunk('restore/pickBackup', async (_: void, api): Promise<PickedBackup | null> => {
  const { archiver, system } = api.extra;
  // An earlier staged backup would count against the free space.
  await api.dispatch(cancelRestore());
  try {
    const zipUri = await runStorageWrite(system, () => suspendAppLock(api, () => archiver.pickZip()));
    if (zipUri === null) return null;

    const entries = await archiver.listEntries(zipUri);
    const layout = findBackupLayout(entries.map(({ entryPath }) => entryPath));
    const unpackedByteCount = entries.reduce((sum, { byteCount }) => sum + byteCount, 0);
    await assertFreeSpace(system, unpackedByteCount);
    return { zipUri, ...layout, isEncrypted: entries.some(({ isEncrypted }) => isEncrypted) };
  } catch (error) {
    await api.dispatch(cancelRestore());
    throw error;
  }
});

/** Unpacks a picked backup and compares it with the archive. After 'backupWrongPassword' it can be called again. */
export const prepareRestore = createAppThunk(
  'restore/prepare',
  async (request: ZipOptions & { pickedBackup: PickedBackup }, api): Promise<PreparedRestore> => {
    const { pickedBackup, onProgress } = request;
    const password = request.password && normalizePassword(request.password);
    try {
      const backup = await stageBackup(api.extra, pickedBackup, { password, onProgress });
      const { summary, conflicts, tags } = await buildRestorePlan(api, backup, new Set());
      const replacedDraftCount = countReplacedDrafts(api.getState().drafts, backup.receipts);
      return { backup, summary, conflicts, tags, replacedDraftCount };
    } catch (error) {
      if (getErrorCode(error) !== 'backupWrongPassword') await api.dispatch(cancelRestore());
      throw error;
    }
  },
);
