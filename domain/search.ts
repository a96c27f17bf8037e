import { lruMemoize, weakMapMemoize } from 'reselect';

import { splitAmountText } from './amountText';
import type { Receipt, Tag } from './records';
import { compileWordPattern, foldText, splitCharacters, splitWords } from './searchPattern';
import { createTagMatchers, createValueMatchers, type ReceiptPredicate } from './searchValues';
import { filterSections, type MonthSection } from './sections';

export interface SearchResult {
  /** Receipts that match in their store name, memo, tags, total, date or registration number. */
  sections: MonthSection[];
  /** Receipts that match only with the help of `ocrRaw`. */
  printedMatches: Receipt[];
}

interface Term {
  pattern: RegExp;
  matchesFields: ReceiptPredicate;
}

interface CompiledQuery {
  terms: Term[];
  matchesFields: ReceiptPredicate;
  matchesAnywhere: ReceiptPredicate;
}

// A shorter number occurs in printed text by chance. A longer one is a barcode or an order number.
const MIN_PRINTED_NUMBER_DIGIT_COUNT = 6;
const CACHED_QUERY_COUNT = 32;

const getFieldText = weakMapMemoize(({ storeName, memo }: Receipt) => foldText(`${storeName}\n${memo}`));
const getPrintedText = weakMapMemoize(({ ocrRaw }: Receipt) => foldText(ocrRaw));

// Both take at least one predicate, and add no call per receipt when there is only one.
function matchAny(predicates: ReceiptPredicate[]): ReceiptPredicate {
  return predicates.reduce((first, second) => (receipt) => first(receipt) || second(receipt));
}

function matchAll(predicates: ReceiptPredicate[]): ReceiptPredicate {
  return predicates.reduce((first, second) => (receipt) => first(receipt) && second(receipt));
}

function compileTerm(word: string, tags: Tag[]): Term {
  const pattern = compileWordPattern(word);
  const matchesText: ReceiptPredicate = (receipt) => pattern.test(getFieldText(receipt));
  return {
    pattern,
    matchesFields: matchAny([matchesText, ...createTagMatchers(word, tags), ...createValueMatchers(word)]),
  };
}

/** Letters can be a printed word although they spell a currency code, as in "pen 3". */
function isShortNumber(query: string): boolean {
  const digitCount = query.replace(/\D/g, '').length;
  return splitAmountText(query) !== null && !/[a-z]/.test(query) && digitCount < MIN_PRINTED_NUMBER_DIGIT_COUNT;
}

/** `query` must have a word. Each word must match, unless together they are one value, such as "¥ 1 280". */
export const compileQuery = lruMemoize((query: string, tags: Tag[]): CompiledQuery => {
  const terms = splitWords(query).map((word) => compileTerm(word, tags));
  const valueMatchers = createValueMatchers(query);
  const matchesFields = matchAny([matchAll(terms.map((term) => term.matchesFields)), ...valueMatchers]);
  if (isShortNumber(query)) return { terms, matchesFields, matchesAnywhere: matchesFields };

  const matchesEachTerm = matchAll(
    terms.map((term) => (receipt) => term.pattern.test(getPrintedText(receipt)) || term.matchesFields(receipt)),
  );
  return { terms, matchesFields, matchesAnywhere: matchAny([matchesEachTerm, ...valueMatchers]) };
});

/**
 * A further character can only narrow the matches of a text, so a keystroke searches the memoized matches of the
 * one before. That does not hold for a number: 128 does not find a total of 1,280.
 */
const findMatches = lruMemoize(
  (sections: MonthSection[], tags: Tag[], query: string): MonthSection[] => {
    if (query === '') return sections;
    const canNarrow = query.length <= CACHED_QUERY_COUNT && !/\d/.test(query);
    const shorterQuery = canNarrow ? splitCharacters(query).slice(0, -1).join('').trimEnd() : '';
    return filterSections(findMatches(sections, tags, shorterQuery), compileQuery(query, tags).matchesAnywhere);
  },
  { maxSize: CACHED_QUERY_COUNT },
);

export function searchSections(sections: MonthSection[], tags: Tag[], typedQuery: string): SearchResult {
  const query = splitWords(typedQuery).join(' ');
  if (query === '') return { sections, printedMatches: [] };

  const matches = findMatches(sections, tags, query);
  const { matchesFields } = compileQuery(query, tags);
  const printedMatches: Receipt[] = [];
  const fieldMatches = filterSections(matches, (receipt) => {
    if (matchesFields(receipt)) return true;
    printedMatches.push(receipt);
    return false;
  });
  return { sections: fieldMatches, printedMatches };
}

/** In no particular order. */
export function listResultReceipts({ sections, printedMatches }: SearchResult): Receipt[] {
  return [...sections.flatMap((section) => section.unsortedReceipts), ...printedMatches];
}
