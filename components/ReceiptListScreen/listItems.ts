import type { Receipt } from '@/domain/records';
import type { SearchResult } from '@/domain/search/searchSections';
import type { MonthSection } from '@/domain/sections';

export interface ListSection extends Omit<MonthSection, 'month'> {
  /** Null for the section of matches in the printed text. */
  month: string | null;
}

/** A row is a position rather than a receipt, so that a section is sorted only when one of its rows is rendered. */
export type ListItem =
  { type: 'header'; section: ListSection } | { type: 'row'; section: ListSection; rowIndex: number };

function buildPrintedSection(receipts: Receipt[]): ListSection {
  const summary = { receiptCount: receipts.length, missingAmountCount: 0, totals: [] };
  return { month: null, unsortedReceipts: receipts, receipts, summary };
}

export function buildListItems({ sections, printedMatches }: SearchResult): ListItem[] {
  const listSections = printedMatches.length > 0 ? [...sections, buildPrintedSection(printedMatches)] : sections;
  return listSections.flatMap((section): ListItem[] => [
    { type: 'header', section },
    ...section.unsortedReceipts.map((_, rowIndex): ListItem => ({ type: 'row', section, rowIndex })),
  ]);
}

export function getItemKey(item: ListItem): string {
  return String(item.type === 'row' ? item.section.receipts[item.rowIndex]?.id : item.section.month);
}

/** Returns -1 when `receipt` has no row. */
export function findRowIndex(items: ListItem[], receipt: Receipt): number {
  const header = items.find(({ type, section }) => type === 'header' && section.unsortedReceipts.includes(receipt));
  return header ? items.indexOf(header) + 1 + header.section.receipts.indexOf(receipt) : -1;
}
