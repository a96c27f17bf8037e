import type { Language, Tag } from '@/domain/records';

type ColumnLabelKey =
  | 'number'
  | 'date'
  | 'store'
  | 'total'
  | 'currency'
  | 'tax'
  | 'registrationNumber'
  | 'tag'
  | 'tags'
  | 'memo'
  | 'files'
  | 'receiptCount'
  | 'month'
  | 'refund'
  | 'refunds'
  | 'addedAt'
  | 'createdAt';
type TitleKey =
  'receiptTitle' | 'entryTitle' | 'reportTitle' | 'totalsTitle' | 'tagTotalsTitle' | 'monthTotalsTitle' | 'listTitle';
type PlaceholderKey = 'noStoreName' | 'noDate' | 'noAmount' | 'noTag' | 'allReceipts' | 'missingImage' | 'noImage';
type NoteKey = 'overlapNote' | 'noDateNote' | 'noAmountNote' | 'recognitionDisclaimer' | 'adviceDisclaimer';

/** What a translated export needs besides its receipts. */
export interface ExportContext {
  tags: Tag[];
  language: Language;
  labels: Record<ColumnLabelKey | TitleKey | PlaceholderKey | NoteKey, string>;
}
