import type { Receipt, Tag } from './records';
import { compileQuery } from './search';
import { composeText, decomposeText } from './text';

interface MatchedLine {
  prefix: string;
  match: string;
  suffix: string;
}

/**
 * Returns the printed line that explains why `receipt` matches `query`, split around the words that its fields lack.
 * That is the line with the most of those words. Of equal lines with different words, it is the lowest, since the
 * store's name is printed above the items.
 */
export function findMatchedLine(receipt: Receipt, tags: Tag[], query: string): MatchedLine | null {
  const patterns = compileQuery(query, tags)
    .terms.filter((term) => !term.matchesFields(receipt))
    .map((term) => term.pattern);
  const lines = decomposeText(receipt.ocrRaw)
    .split('\n')
    .map((text, index) => ({
      text,
      index,
      matches: patterns.map((pattern) => pattern.exec(text.toLowerCase())).filter((match) => match !== null),
    }))
    .sort((first, second) => second.matches.length - first.matches.length || first.index - second.index);
  const [line] = patterns
    .flatMap((pattern) => lines.find(({ text }) => pattern.test(text.toLowerCase())) ?? [])
    .sort((first, second) => second.matches.length - first.matches.length || second.index - first.index);
  if (!line) return null;

  const start = Math.min(...line.matches.map((match) => match.index));
  const end = Math.max(...line.matches.map((match) => match.index + match[0].length));
  return {
    prefix: composeText(line.text.slice(0, start)),
    match: composeText(line.text.slice(start, end)),
    suffix: composeText(line.text.slice(end)),
  };
}
