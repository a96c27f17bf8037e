import type { Receipt, Tag } from '@/domain/records';
import { composeText, decomposeText } from '@/domain/text';

import { compilePrintedPattern, compileWord } from './compileQuery';
import { normalizeSearchText, splitWords } from './searchText';

interface MatchedLine {
  prefix: string;
  match: string;
  suffix: string;
}

function listMatches(line: string, patterns: RegExp[]): RegExpExecArray[] {
  const normalizedLine = normalizeSearchText(line);
  return patterns.map((pattern) => pattern.exec(normalizedLine)).filter((match) => match !== null);
}

/** Returns the line with the most `patterns`. When two lines have different ones, the lower is the item's line. */
function findBestLine(lines: string[], patterns: RegExp[]): string | undefined {
  const matchCounts = lines.map((line) => listMatches(line, patterns).length);
  const maxMatchCount = Math.max(...matchCounts);
  const bestLines = lines.filter((_, index) => matchCounts[index] === maxMatchCount);
  const firstIndices = patterns.map((pattern) =>
    bestLines.findIndex((line) => listMatches(line, [pattern]).length > 0),
  );
  return bestLines[Math.max(...firstIndices)];
}

/** Returns the printed line that explains why `receipt` matches `query`, split around the words that its fields lack. */
export function findMatchedLine(receipt: Receipt, tags: Tag[], query: string): MatchedLine | null {
  const patterns = splitWords(query)
    .filter((word) => !compileWord(word, tags).matchesFields(receipt))
    .map(compilePrintedPattern);
  // A decomposed line has the same offsets as its normalized form.
  const line = findBestLine(decomposeText(receipt.ocrRaw).split('\n'), patterns);
  if (line === undefined) return null;

  const matches = listMatches(line, patterns);
  const start = Math.min(...matches.map((match) => match.index));
  const end = Math.max(...matches.map((match) => match.index + match[0].length));
  return {
    prefix: composeText(line.slice(0, start)),
    match: composeText(line.slice(start, end)),
    suffix: composeText(line.slice(end)),
  };
}
