import type { LineBox } from './geometry';
import { rankCandidates, sumValues } from '../rules';

type BoxPair = { first: LineBox; second: LineBox };

// Each line is compared with this many lines below it, which keeps the search linear in the line count.
const PAIR_WINDOW_SIZE = 12;
const MAX_OVERLAP_RATIO = 0.4;
// Offsets are in line heights.
const MAX_ROW_OFFSET = 0.6;
const MAX_EXACT_ROW_OFFSET = 0.25;
// Up to 5 degrees in either direction, flattest first.
const SLOPES = Array.from({ length: 18 }, (_, index) => (index + 1) * 0.005).flatMap((slope) => [slope, -slope]);
// A slope that pairs each label with the next row's amount aligns almost as well as the true one.
const MIN_ALIGNMENT_GAIN = 1.25;
// On a receipt with few rows, chance alone can give that gain.
const MIN_ALIGNMENT_MARGIN = 0.75;
const MIN_ALIGNMENT_SCORE = 2;

export function areSideBySide({ first, second }: BoxPair): boolean {
  const overlapWidth = (first.width + second.width) / 2 - Math.abs(first.centerX - second.centerX);
  return overlapWidth < MAX_OVERLAP_RATIO * Math.min(first.width, second.width);
}

/** Returns how far `second` is from the row that passes through `first`, in line heights. */
function getRowOffset({ first, second }: BoxPair, layoutSlope: number): number {
  const expectedRise = (layoutSlope + (first.slope + second.slope) / 2) * (second.centerX - first.centerX);
  return Math.abs(second.centerY - first.centerY - expectedRise) / ((first.height + second.height) / 2);
}

function scoreAlignment(pairs: BoxPair[], layoutSlope: number): number {
  return sumValues(pairs.map((pair) => Math.max(0, 1 - getRowOffset(pair, layoutSlope) / MAX_EXACT_ROW_OFFSET) || 0));
}

/** An engine can report upright boxes for tilted text. Returns the slope at which most of `pairs` line up. */
function estimateLayoutSlope(pairs: BoxPair[]): number {
  const minScore = Math.max(scoreAlignment(pairs, 0) * MIN_ALIGNMENT_GAIN + MIN_ALIGNMENT_MARGIN, MIN_ALIGNMENT_SCORE);
  const [best] = rankCandidates(SLOPES.map((slope) => ({ slope, score: scoreAlignment(pairs, slope) })));
  return best && best.score > minScore ? best.slope : 0;
}

/** Returns the pairs of `boxes`, which are ordered from top to bottom, that can share a row; best aligned first. */
export function findAlignedPairs(boxes: LineBox[]): BoxPair[] {
  const listBoxesBelow = (index: number): LineBox[] => boxes.slice(index + 1, index + 1 + PAIR_WINDOW_SIZE);
  const allPairs = boxes.flatMap((first, index) => listBoxesBelow(index).map((second) => ({ first, second })));
  const pairs = allPairs.filter(areSideBySide);
  const layoutSlope = estimateLayoutSlope(pairs);
  return pairs
    .filter((pair) => getRowOffset(pair, layoutSlope) < MAX_ROW_OFFSET)
    .sort((pair, otherPair) => getRowOffset(pair, layoutSlope) - getRowOffset(otherPair, layoutSlope));
}
