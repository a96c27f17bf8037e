import type { DraftScan } from './useDraftScan';

export type FieldStatus = 'normal' | 'recognizing' | 'missing' | 'uncertain';

interface FieldState {
  isEmpty: boolean;
  isEdited: boolean;
  isConfident: boolean;
}

/** `scan` is null when a saved receipt is edited, where nothing is highlighted. */
export function getFieldStatus(scan: DraftScan | null, { isEmpty, isEdited, isConfident }: FieldState): FieldStatus {
  if (!scan || isEdited) return 'normal';
  if (scan.isRecognizing) return isEmpty ? 'recognizing' : 'normal';
  if (isEmpty) return 'missing';
  return isConfident ? 'normal' : 'uncertain';
}
