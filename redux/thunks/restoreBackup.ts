import { assertSafeEntryPaths, findRootPrefix } from '@/domain/backup/entries';
import { MANIFEST_FILE_NAME, parseManifest } from '@/domain/backup/manifest';
import { planRestore, type ArchiveContents, type RestorePlan, type RestoreSummary } from '@/domain/backup/planRestore';
import { FREE_RECEIPT_LIMIT } from '@/domain/entitlement';
import { AppError } from '@/domain/errors';
import { IMAGE_DIRECTORY, THUMBNAIL_DIRECTORY } from '@/domain/paths';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectIsPro } from '@/redux/selectors/entitlement';
import { selectReceipts } from '@/redux/selectors/receipts';
import type { ThunkApi } from '@/redux/types';
import type { Services } from '@/services';
import type { ProgressListener } from '@/services/archiver';

import { changeArchive, type ArchiveWriter } from './changeArchive';
import { refreshDrafts } from './drafts';
import { assertFreeSpace, runStorageWrite } from './freeSpace';
import { syncReminders } from './syncReminders';

interface StagedBackup extends ArchiveContents {
  /** Precedes each of `filePaths` in the staging directory. */
  rootPrefix: string;
}

export interface PreparedRestore {
  backup: StagedBackup;
  summary: RestoreSummary;
}

interface RestoreRequest {
  backup: StagedBackup;
  onProgress: ProgressListener;
}

async function stageBackup(
  { archiver, system }: Services,
  zipUri: string,
  onProgress: ProgressListener,
): Promise<StagedBackup> {
  const entries = await archiver.listEntries(zipUri);
  const entryPaths = entries.map(({ path }) => path);
  assertSafeEntryPaths(entryPaths);
  const rootPrefix = findRootPrefix(entryPaths);
  const unpackedByteCount = entries.reduce((sum, { byteCount }) => sum + byteCount, 0);
  await assertFreeSpace(system, unpackedByteCount);

  await archiver.extractToStaging(zipUri, onProgress);
  const records = parseManifest(await archiver.readStagedText(rootPrefix + MANIFEST_FILE_NAME));
  const filePaths = entries
    .filter(({ path, byteCount }) => path.startsWith(rootPrefix) && byteCount > 0)
    .map(({ path }) => path.slice(rootPrefix.length));
  return { ...records, filePaths: new Set(filePaths), rootPrefix };
}

async function buildRestorePlan({ getState, extra }: ThunkApi, backup: StagedBackup): Promise<RestorePlan> {
  const filePaths = new Set<string>();
  for (const directory of [IMAGE_DIRECTORY, THUMBNAIL_DIRECTORY]) {
    for (const fileName of await extra.imageStorage.listFileNames(directory)) filePaths.add(`${directory}/${fileName}`);
  }
  return planRestore({ tags: getState().tags, receipts: selectReceipts(getState()), filePaths }, backup);
}

/** Moves the images, then writes the tags, then the receipts, so that no stored receipt refers to a missing one. */
async function executeRestorePlan(
  { getState, extra }: ThunkApi,
  writer: ArchiveWriter,
  { movedPaths, addedTags, savedReceipts }: RestorePlan,
  { backup, onProgress }: RestoreRequest,
): Promise<void> {
  for (const [index, path] of movedPaths.entries()) {
    onProgress(index / movedPaths.length);
    await extra.archiver.moveStagedFile(backup.rootPrefix + path, path);
  }
  if (addedTags.length > 0) await writer.writeTags([...getState().tags, ...addedTags]);
  await writer.writeReceipts({ savedReceipts });
  onProgress(1);
}

/** Ignores a failure, since the next launch deletes all temporary files. */
function deleteStaging({ archiver }: Services): Promise<void> {
  return archiver.deleteStaging().catch(() => undefined);
}

/** Deletes the staging directory, after a running `applyRestore` has finished with it. */
export const cancelRestore = createAppThunk('backup/cancelRestore', (_: void, api) =>
  changeArchive(api, () => deleteStaging(api.extra)),
);

/** Opens the picker, then unpacks and validates the backup without changing the archive. Resolves to null on cancel. */
export const prepareRestore = createAppThunk(
  'backup/prepareRestore',
  async ({ onProgress }: Pick<RestoreRequest, 'onProgress'>, api): Promise<PreparedRestore | null> => {
    // An earlier staged backup would count against the free space.
    await api.dispatch(cancelRestore());
    try {
      const zipUri = await runStorageWrite(api.extra.system, () => api.extra.archiver.pickZip());
      if (zipUri === null) return null;

      const backup = await stageBackup(api.extra, zipUri, onProgress);
      return { backup, summary: (await buildRestorePlan(api, backup)).summary };
    } catch (error) {
      await api.dispatch(cancelRestore());
      throw error;
    }
  },
);

/** Merges a prepared backup. Only 'receiptLimitReached' keeps the staging directory, for a call after the upgrade. */
export const applyRestore = createAppThunk('backup/applyRestore', (request: RestoreRequest, api) =>
  changeArchive(api, async (writer) => {
    const plan = await buildRestorePlan(api, request.backup);
    if (plan.isProRequired && !selectIsPro(api.getState())) {
      throw new AppError(
        'receiptLimitReached',
        `isPro=false and the merge exceeds FREE_RECEIPT_LIMIT=${FREE_RECEIPT_LIMIT}`,
      );
    }

    try {
      // A full disk must be detected before deleting the staging directory frees space.
      await runStorageWrite(api.extra.system, () => executeRestorePlan(api, writer, plan, request));
    } finally {
      await deleteStaging(api.extra);
    }
  }).finally(async () => {
    // The images that were moved before a failure have no receipts yet.
    await api.dispatch(refreshDrafts());
    await api.dispatch(syncReminders());
  }),
);
