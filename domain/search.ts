import { isNumericText, parseAmount } from './money';
import type { Receipt, Tag } from './records';
import { filterSections, type MonthSection } from './sections';
import { normalizeSearchText, normalizeUnicode } from './text';

interface SearchText {
  fields: string;
  printed: string;
}

export interface SearchResult {
  /** Receipts that match in their store name, memo, tags or total. */
  sections: MonthSection[];
  /** Receipts that match only with the help of `ocrRaw`. */
  printedMatches: Receipt[];
}

export interface MatchedLine {
  prefix: string;
  match: string;
  suffix: string;
}

type ReceiptPredicate = (receipt: Receipt) => boolean;

// Receipts are immutable, so an entry stays valid until its receipt is replaced.
const searchTextCache = new WeakMap<Receipt, SearchText>();

/** Normalizes the text of `receipt` on the first call, and returns the cached result afterwards. */
export function getSearchText(receipt: Receipt): SearchText {
  let searchText = searchTextCache.get(receipt);
  if (!searchText) {
    searchText = {
      fields: normalizeSearchText(`${receipt.storeName}\n${receipt.memo}`),
      printed: normalizeSearchText(receipt.ocrRaw),
    };
    searchTextCache.set(receipt, searchText);
  }
  return searchText;
}

function splitQuery(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Returns null when `text` is not a number. */
function createTotalMatcher(text: string): ReceiptPredicate | null {
  if (!isNumericText(text)) return null;

  const totalsByCurrency = new Map<string, number | null>();
  return ({ totalMinor, currency }) => {
    if (!totalsByCurrency.has(currency)) totalsByCurrency.set(currency, parseAmount(text, currency));
    return totalMinor !== null && totalMinor === totalsByCurrency.get(currency);
  };
}

/** Returns null when no tag name contains `word`. */
function createTagMatcher(word: string, tags: Tag[]): ReceiptPredicate | null {
  const matchingTags = tags.filter((tag) => normalizeSearchText(tag.name).includes(word));
  return matchingTags.length === 0 ? null : ({ tagIds }) => matchingTags.some((tag) => tagIds.includes(tag.id));
}

/** Every word of `query` must match. A numeric query skips `ocrRaw`, where most numbers occur by chance. */
export function searchSections(sections: MonthSection[], tags: Tag[], query: string): SearchResult {
  const terms = splitQuery(query).map((word) => ({
    word,
    matchesTag: createTagMatcher(word, tags),
    matchesTotal: createTotalMatcher(word),
  }));
  if (terms.length === 0) return { sections, printedMatches: [] };

  // "¥ 1 280" is three words and one amount.
  const matchesWholeTotal = createTotalMatcher(query);
  const printedMatches: Receipt[] = [];

  const matchingSections = filterSections(sections, (receipt) => {
    const { fields, printed } = getSearchText(receipt);
    let isPrintedMatch = false;
    for (const { word, matchesTag, matchesTotal } of terms) {
      if (fields.includes(word) || matchesTag?.(receipt) || matchesTotal?.(receipt)) continue;
      if (matchesWholeTotal) return matchesWholeTotal(receipt);
      if (!printed.includes(word)) return false;
      isPrintedMatch = true;
    }
    if (isPrintedMatch) printedMatches.push(receipt);
    return !isPrintedMatch;
  });
  return { sections: matchingSections, printedMatches };
}

/** Returns the line of `ocrRaw` with the most words of `query`, split around them. */
export function findMatchedLine(ocrRaw: string, query: string): MatchedLine | null {
  const words = splitQuery(query);
  const candidates = normalizeUnicode(ocrRaw)
    .split('\n')
    .map((line) => {
      const searchLine = normalizeSearchText(line);
      const spans = words
        .filter((word) => searchLine.includes(word))
        .map((word) => ({ start: searchLine.indexOf(word), end: searchLine.indexOf(word) + word.length }));
      return { line, spans };
    })
    .filter(({ spans }) => spans.length > 0);
  const [best] = candidates.sort((first, second) => second.spans.length - first.spans.length);
  if (!best) return null;

  const start = Math.min(...best.spans.map((span) => span.start));
  const end = Math.max(...best.spans.map((span) => span.end));
  return { prefix: best.line.slice(0, start), match: best.line.slice(start, end), suffix: best.line.slice(end) };
}
