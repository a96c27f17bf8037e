import type { Receipt, Tag } from '@/domain/records';
import { filterSections, type MonthSection } from '@/domain/sections';

import { compileQuery } from './compileQuery';
import { findCandidates } from './findCandidates';
import { splitWords } from './searchText';

export interface SearchResult {
  /** Receipts that match in their store name, memo, tags, total, date or registration number. */
  sections: MonthSection[];
  /** Receipts that match only with the help of `ocrRaw`. */
  printedMatches: Receipt[];
}

export function searchSections(sections: MonthSection[], tags: Tag[], query: string): SearchResult {
  const words = splitWords(query);
  if (words.length === 0) return { sections, printedMatches: [] };

  const { matchesFields, matchesWithPrintedText } = compileQuery(words, tags);
  const printedMatches: Receipt[] = [];
  const fieldMatches = filterSections(findCandidates(sections, tags, words), (receipt) => {
    if (matchesFields(receipt)) return true;
    if (matchesWithPrintedText(receipt)) printedMatches.push(receipt);
    return false;
  });
  return { sections: fieldMatches, printedMatches };
}

/** In no particular order. */
export function listResultReceipts({ sections, printedMatches }: SearchResult): Receipt[] {
  return printedMatches.concat(...sections.map((section) => section.unsortedReceipts));
}
