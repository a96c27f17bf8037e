import type { SegmentPosition } from '@/components/ui/CardSegment';
import type { Receipt } from '@/domain/records';
import type { SearchResult } from '@/domain/search';
import type { ReceiptSummary } from '@/domain/totals';

interface HeaderItem {
  type: 'header';
  key: string;
  /** Null for the section of matches in the printed text. */
  month: string | null;
  summary: ReceiptSummary;
}

interface RowItem extends SegmentPosition {
  type: 'row' | 'printedMatch';
  key: string;
  receipt: Receipt;
}

export type ListItem = HeaderItem | RowItem;

function buildSectionItems(month: string | null, receipts: Receipt[], summary: ReceiptSummary): ListItem[] {
  const rows = receipts.map((receipt, index): RowItem => ({
    type: month === null ? 'printedMatch' : 'row',
    key: receipt.id,
    receipt,
    isFirst: index === 0,
    isLast: index === receipts.length - 1,
  }));
  return rows.length === 0 ? [] : [{ type: 'header', key: month ?? 'printedMatches', month, summary }, ...rows];
}

export function buildListItems({ sections, printedMatches }: SearchResult): ListItem[] {
  return [
    ...sections.flatMap(({ month, receipts, summary }) => buildSectionItems(month, receipts, summary)),
    ...buildSectionItems(null, printedMatches, {
      receiptCount: printedMatches.length,
      missingAmountCount: 0,
      totals: [],
    }),
  ];
}
