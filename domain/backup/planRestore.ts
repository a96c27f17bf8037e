import { FREE_RECEIPT_LIMIT } from '@/domain/entitlement';
import { listRecordFiles } from '@/domain/pages';
import type { Receipt, Tag } from '@/domain/records';
import { findTagByName } from '@/domain/tags';

import type { BackupRecords } from './manifest';

export interface ArchiveContents extends BackupRecords {
  /** The files that exist, in the form of `imageUri` and `thumbUri`. */
  filePaths: Set<string>;
}

export interface RestoreSummary {
  addedReceiptCount: number;
  updatedReceiptCount: number;
  unchangedReceiptCount: number;
  addedTagCount: number;
  /** Local receipts that get a missing image or thumbnail back. */
  recoveredImageCount: number;
}

export interface RestorePlan {
  movedPaths: string[];
  addedTags: Tag[];
  savedReceipts: Receipt[];
  isProRequired: boolean;
  summary: RestoreSummary;
}

/** Matches by name, then by id for a tag that was renamed after the backup. Other tags are added with their ids. */
function mergeTags(localTags: Tag[], backupTags: Tag[]): { addedTags: Tag[]; mergedTagIds: Map<string, string> } {
  const tags = [...localTags];
  const mergedTagIds = new Map<string, string>();
  for (const backupTag of backupTags) {
    const matchingTag = findTagByName(tags, backupTag.name) ?? tags.find(({ id }) => id === backupTag.id);
    if (!matchingTag) tags.push(backupTag);
    mergedTagIds.set(backupTag.id, (matchingTag ?? backupTag).id);
  }
  return { addedTags: tags.slice(localTags.length), mergedTagIds };
}

/** A later `createdAt` marks a record that was re-created from its draft, so the original takes precedence. */
function shouldReplaceReceipt(localReceipt: Receipt, backupReceipt: Receipt): boolean {
  if (backupReceipt.createdAt !== localReceipt.createdAt) return backupReceipt.createdAt < localReceipt.createdAt;
  return backupReceipt.updatedAt > localReceipt.updatedAt;
}

/** Returns what merging `backup` into `local` changes. A restore deletes nothing and replaces no file. */
export function planRestore(local: ArchiveContents, backup: ArchiveContents): RestorePlan {
  const { addedTags, mergedTagIds } = mergeTags(local.tags, backup.tags);
  const localReceiptsById = new Map(local.receipts.map((receipt) => [receipt.id, receipt]));
  const listMovedPaths = (receipt: Receipt): string[] =>
    listRecordFiles(receipt).filter((path) => backup.filePaths.has(path) && !local.filePaths.has(path));

  const savedReceipts = backup.receipts.flatMap((receipt) => {
    const localReceipt = localReceiptsById.get(receipt.id);
    if (localReceipt && !shouldReplaceReceipt(localReceipt, receipt)) return [];
    return { ...receipt, tagIds: [...new Set(receipt.tagIds.flatMap((tagId) => mergedTagIds.get(tagId) ?? []))] };
  });
  const sharedReceipts = backup.receipts.filter(({ id }) => localReceiptsById.has(id));
  const addedReceiptCount = backup.receipts.length - sharedReceipts.length;
  // The receipts that an interrupted restore wrote are in the backup, so running it again is not a merge.
  const isMerge = addedReceiptCount > 0 && local.receipts.length > sharedReceipts.length;

  return {
    movedPaths: backup.receipts.flatMap(listMovedPaths),
    addedTags,
    savedReceipts,
    isProRequired: isMerge && local.receipts.length + addedReceiptCount > FREE_RECEIPT_LIMIT,
    summary: {
      addedReceiptCount,
      updatedReceiptCount: savedReceipts.length - addedReceiptCount,
      unchangedReceiptCount: backup.receipts.length - savedReceipts.length,
      addedTagCount: addedTags.length,
      recoveredImageCount: sharedReceipts.filter((receipt) => listMovedPaths(receipt).length > 0).length,
    },
  };
}
