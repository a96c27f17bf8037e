import type { ReceiptConflict } from '@/domain/backup/conflicts';
import type { RestorePlan } from '@/domain/backup/planRestore';
import { buildBackupSettings } from '@/domain/backup/status';
import type { RestoreSummary } from '@/domain/backup/summary';
import { FREE_RECEIPT_LIMIT } from '@/domain/entitlement';
import { AppError } from '@/domain/errors';
import { listPages } from '@/domain/pages';
import { hasReminderAhead } from '@/domain/reminders';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectLastFullBackupAt } from '@/redux/selectors/backup';
import { selectIsPro } from '@/redux/selectors/entitlement';
import { selectReceipt, selectReceipts } from '@/redux/selectors/receipts';
import type { RootState, ThunkApi } from '@/redux/types';
import type { ProgressListener } from '@/services/archiver';

import { changeArchive, type ArchiveWriter } from './changeArchive';
import { requestNotificationPermission } from './deadlines';
import { refreshDrafts } from './drafts';
import { deleteUnreferencedFiles, writeThumbnail } from './files';
import { runStorageWrite } from './freeSpace';
import { buildRestorePlan, deleteStaging } from './prepareRestore';
import { updateSettings } from './settings';
import type { StagedBackup } from './stageBackup';
import { syncReminders } from './syncReminders';

interface RestoreRequest {
  backup: StagedBackup;
  /** The conflicts for which the user chose the backup's version. */
  chosenConflicts: ReceiptConflict[];
  onProgress?: ProgressListener;
}

export interface RestoreResult {
  summary: RestoreSummary;
  /** True when a restored receipt has a reminder ahead. */
  hasReminders: boolean;
}

/** Leaves out a receipt that was edited after the preview, since the user chose between other values. */
function getChosenIds(state: RootState, chosenConflicts: ReceiptConflict[]): Set<string> {
  const currentVersions = chosenConflicts
    .map(({ localVersion }) => localVersion)
    .filter(({ id, updatedAt }) => selectReceipt(state, id)?.updatedAt === updatedAt);
  return new Set(currentVersions.map(({ id }) => id));
}

/** Writes the files, then the tags, then the receipts, so that no stored receipt refers to a missing one. */
async function executeRestorePlan(
  api: ThunkApi,
  writer: ArchiveWriter,
  { movedPaths, receiptsWithoutThumbnail, tags, savedReceipts, summary }: RestorePlan,
  { backup, chosenConflicts, onProgress }: RestoreRequest,
): Promise<void> {
  for (const [index, path] of movedPaths.entries()) {
    onProgress?.(index / movedPaths.length);
    await api.extra.archiver.moveStagedFile(backup.entryPathsByPath.get(path) ?? path, path);
  }
  for (const receipt of receiptsWithoutThumbnail) await writeThumbnail(api.extra.imageStorage, receipt);
  if (summary.addedTagCount > 0) await writer.writeTags(tags);
  try {
    await writer.writeReceipts({ savedReceipts });
  } finally {
    const replacedVersions = chosenConflicts.map(({ localVersion }) => localVersion);
    await deleteUnreferencedFiles(api, replacedVersions);
  }
}

/** A full backup that was just read without damage, and that holds the whole archive, is a verified copy of it. */
async function recordRestoredBackup(api: ThunkApi, backup: StagedBackup, summary: RestoreSummary): Promise<void> {
  const { isFull, createdAt, receipts, damagedRecordCount, missingImageCount } = backup;
  const isIntact = isFull && damagedRecordCount === 0 && missingImageCount === 0;
  const localReceipts = selectReceipts(api.getState());
  const hasEveryReceipt = summary.keptReceiptCount === 0 && receipts.length === localReceipts.length;
  const hasEveryPage = localReceipts.flatMap(listPages).every(({ imageUri }) => backup.filePaths.has(imageUri));
  const isLatest = createdAt !== null && createdAt >= (selectLastFullBackupAt(api.getState()) ?? '');
  if (isIntact && hasEveryReceipt && hasEveryPage && isLatest) {
    await api.dispatch(updateSettings(buildBackupSettings(receipts, createdAt)));
  }
}

/** Merges a prepared backup. Only 'receiptLimitReached' keeps the staging directory, for a call after the upgrade. */
export const applyRestore = createAppThunk(
  'restore/apply',
  async (request: RestoreRequest, api): Promise<RestoreResult> => {
    const { summary, savedReceipts } = await changeArchive(api, async (writer) => {
      const plan = await buildRestorePlan(api, request.backup, getChosenIds(api.getState(), request.chosenConflicts));
      if (plan.isProRequired && !selectIsPro(api.getState())) {
        throw new AppError('receiptLimitReached', `The merge exceeds FREE_RECEIPT_LIMIT=${FREE_RECEIPT_LIMIT}`);
      }
      try {
        // A full disk must be detected before deleting the staging directory frees space.
        await runStorageWrite(api.extra.system, () => executeRestorePlan(api, writer, plan, request));
      } finally {
        await deleteStaging(api.extra);
      }
      return plan;
    }).finally(async () => {
      // The images that were moved before a failure have no receipts yet.
      await api.dispatch(refreshDrafts());
      await api.dispatch(syncReminders());
    });

    await recordRestoredBackup(api, request.backup, summary);
    const hasReminders = savedReceipts.some(({ deadlines }) => hasReminderAhead(deadlines, new Date()));
    if (hasReminders) await api.dispatch(requestNotificationPermission());
    return { summary, hasReminders };
  },
);
