import { FREE_RECEIPT_LIMIT } from '@/domain/entitlement';
import { listRecordFiles } from '@/domain/pages';
import type { Receipt, Tag } from '@/domain/records';

import { keepLocalPages, listDifferentFields, type ReceiptConflict } from './conflicts';
import { countImages } from './fileChecks';
import type { BackupRecords } from './manifest';
import { hasRestoredTag, mapTagIds, mergeTags, type MergedTags } from './mergeTags';
import type { RestoreSummary } from './summary';

export interface ArchiveContents extends BackupRecords {
  /** The files that exist and are not broken. */
  filePaths: Set<string>;
}

export interface RestorePlan {
  conflicts: ReceiptConflict[];
  /** All tags after the restore. */
  tags: Tag[];
  /** Page images precede their PDF and thumbnail, so that an interruption leaves a draft and no hidden file. */
  movedPaths: string[];
  /** Receipts whose first page exists on one side, and whose thumbnail on neither. */
  receiptsWithoutThumbnail: Receipt[];
  savedReceipts: Receipt[];
  isProRequired: boolean;
  summary: RestoreSummary;
}

function compareReceipts(
  local: ArchiveContents,
  backup: ArchiveContents,
  mergedTags: MergedTags,
  hasFile: (path: string) => boolean,
): { addedReceipts: Receipt[]; conflicts: ReceiptConflict[] } {
  const knownTagIds = new Set(mergedTags.tags.map(({ id }) => id));
  const mapTags = (receipt: Receipt): Receipt => mapTagIds(receipt, mergedTags);
  const localReceiptsById = new Map(local.receipts.map((receipt) => [receipt.id, receipt]));
  const addedReceipts: Receipt[] = [];
  const conflicts: ReceiptConflict[] = [];
  for (const backupReceipt of backup.receipts.map(mapTags)) {
    const localReceipt = localReceiptsById.get(backupReceipt.id);
    if (!localReceipt) {
      addedReceipts.push(backupReceipt);
      continue;
    }
    const localVersion = mapTags(localReceipt);
    const backupVersion = keepLocalPages(backupReceipt, localReceipt, hasFile);
    const fields = listDifferentFields(localVersion, backupVersion, knownTagIds);
    if (fields.length > 0) conflicts.push({ localVersion, backupVersion, fields });
  }
  // A backup lists its receipts oldest first.
  return { addedReceipts, conflicts: conflicts.reverse() };
}

/** Returns what merging `backup` into `local` changes. Only the conflicts in `chosenIds` get the backup's version. */
export function planRestore(local: ArchiveContents, backup: ArchiveContents, chosenIds: Set<string>): RestorePlan {
  const hasFile = (path: string): boolean => local.filePaths.has(path) || backup.filePaths.has(path);
  const isMoved = (path: string): boolean => !local.filePaths.has(path) && backup.filePaths.has(path);
  const mergedTags = mergeTags(local.tags, backup.tags);
  const { addedReceipts, conflicts } = compareReceipts(local, backup, mergedTags, hasFile);

  const chosenVersions = conflicts.map(({ backupVersion }) => backupVersion).filter(({ id }) => chosenIds.has(id));
  const replacedIds = new Set(chosenVersions.map(({ id }) => id));
  const keptReceipts = local.receipts.filter(({ id }) => !replacedIds.has(id));
  const retaggedReceipts = keptReceipts
    .filter((receipt) => hasRestoredTag(receipt, mergedTags))
    .map((receipt) => mapTagIds(receipt, mergedTags));
  const finalReceipts = [...addedReceipts, ...chosenVersions, ...keptReceipts];
  const sharedReceiptCount = backup.receipts.length - addedReceipts.length;
  // The receipts that an interrupted restore wrote are in the backup, so running it again is not a merge.
  const isMerge = addedReceipts.length > 0 && local.receipts.length > sharedReceiptCount;

  return {
    conflicts,
    tags: mergedTags.tags,
    movedPaths: [...new Set(finalReceipts.flatMap(listRecordFiles).filter(isMoved))].reverse(),
    receiptsWithoutThumbnail: finalReceipts.filter((receipt) => lacksThumbnail(receipt, hasFile)),
    savedReceipts: [...addedReceipts, ...chosenVersions, ...retaggedReceipts],
    isProRequired: isMerge && finalReceipts.length > FREE_RECEIPT_LIMIT,
    summary: {
      addedReceiptCount: addedReceipts.length,
      identicalReceiptCount: sharedReceiptCount - conflicts.length,
      replacedReceiptCount: chosenVersions.length,
      keptReceiptCount: conflicts.length - chosenVersions.length,
      addedTagCount: mergedTags.tags.length - local.tags.length,
      retaggedReceiptCount: retaggedReceipts.length,
      repairedImageCount: countImages(local.receipts.flatMap(listRecordFiles).filter(isMoved)),
      repairedThumbnailCount: keptReceipts.filter((receipt) =>
        lacksThumbnail(receipt, (path) => local.filePaths.has(path)),
      ).length,
    },
  };
}

function lacksThumbnail({ imageUri, thumbUri }: Receipt, hasFile: (path: string) => boolean): boolean {
  return imageUri !== null && thumbUri !== null && hasFile(imageUri) && !hasFile(thumbUri);
}
