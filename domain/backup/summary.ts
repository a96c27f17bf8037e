export interface RestoreSummary {
  addedReceiptCount: number;
  /** Conflicts that get the backup's version. */
  replacedReceiptCount: number;
  /** Pages and PDFs of local receipts that were missing or broken. */
  repairedImageCount: number;
  /** Local receipts whose thumbnail was missing or broken, though their first page was not. */
  repairedThumbnailCount: number;
  addedTagCount: number;
  /** Local receipts that get back a tag that was lost to damage. */
  retaggedReceiptCount: number;
  /** Conflicts that keep the phone's version. */
  keptReceiptCount: number;
  identicalReceiptCount: number;
}

const CHANGE_COUNT_NAMES = [
  'addedReceiptCount',
  'replacedReceiptCount',
  'repairedImageCount',
  'repairedThumbnailCount',
  'addedTagCount',
  'retaggedReceiptCount',
] as const;

export const SUMMARY_COUNT_NAMES = [...CHANGE_COUNT_NAMES, 'keptReceiptCount', 'identicalReceiptCount'] as const;

export function hasChanges(summary: RestoreSummary): boolean {
  return CHANGE_COUNT_NAMES.some((countName) => summary[countName] > 0);
}
