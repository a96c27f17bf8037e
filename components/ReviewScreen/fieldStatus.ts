import type { DraftScan } from './useDraftScan';

export type FieldStatus = 'normal' | 'reading' | 'missing' | 'uncertain';

interface FieldFacts {
  isEmpty: boolean;
  isEdited: boolean;
  isConfident: boolean;
}

/** `scan` is null when a saved receipt is edited, where nothing is highlighted. */
export function getFieldStatus(scan: DraftScan | null, { isEmpty, isEdited, isConfident }: FieldFacts): FieldStatus {
  if (!scan || isEdited) return 'normal';
  if (scan.isReading) return isEmpty ? 'reading' : 'normal';
  if (isEmpty) return 'missing';
  return isConfident ? 'normal' : 'uncertain';
}
