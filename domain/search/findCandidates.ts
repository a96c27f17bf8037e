import { lruMemoize } from 'reselect';

import type { Tag } from '@/domain/records';
import { filterSections, type MonthSection } from '@/domain/sections';
import { truncateText } from '@/domain/text';

import { getFullText } from './receiptText';
import { createValueMatcher } from './valueMatcher';
import { compilePrefixPattern } from './wordPattern';

const MAX_PREFIX_LENGTH = 32;

/** Filters the memoized result of `text` without its last character, so a keystroke scans only earlier matches. */
const filterByPrefixes = lruMemoize(
  (sections: MonthSection[], tags: Tag[], text: string): MonthSection[] => {
    if (text === '') return sections;
    const earlierMatches = filterByPrefixes(sections, tags, truncateText(text, text.length - 1).trimEnd());
    const pattern = compilePrefixPattern(text.slice(text.lastIndexOf(' ') + 1));
    return filterSections(earlierMatches, (receipt) => pattern.test(getFullText(tags, receipt)));
  },
  { maxSize: MAX_PREFIX_LENGTH },
);

/** Returns a superset of the receipts that match `words`. A total or a date excludes none, since it is not text. */
export function findCandidates(sections: MonthSection[], tags: Tag[], words: string[]): MonthSection[] {
  if (createValueMatcher(words.join(' '))) return sections;
  const textWords = words.filter((word) => !createValueMatcher(word));
  return filterByPrefixes(sections, tags, truncateText(textWords.join(' '), MAX_PREFIX_LENGTH));
}
