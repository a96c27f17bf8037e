import { getMedian } from '../geometry';
import type { Cell } from '../rows';

/** Each engine has its own scale, so a confidence is compared only with others on the same receipt. */
export interface ConfidenceScale {
  isCoarse: boolean;
  median: number;
}

// Apple Vision reports only these levels, and gives 0.5 to much text that it reads correctly.
const CONFIDENCES_BY_COARSE_LEVEL: Record<string, number> = { '0.300': 0.72, '0.500': 0.95, '1.000': 1 };

function convertCoarseLevel({ line }: Cell): number | undefined {
  return CONFIDENCES_BY_COARSE_LEVEL[line.confidence.toFixed(3)];
}

function getConfidences(cells: Cell[], isCoarse: boolean): number[] {
  return cells.map((cell) => (isCoarse ? convertCoarseLevel(cell) : undefined) ?? cell.line.confidence);
}

export function buildConfidenceScale(cells: Cell[]): ConfidenceScale {
  const isCoarse = cells.every((cell) => convertCoarseLevel(cell) !== undefined);
  return { isCoarse, median: getMedian(getConfidences(cells, isCoarse)) };
}

/** Returns the lowest confidence of `cells` minus the receipt's median. */
export function getRelativeConfidence(cells: Cell[], { isCoarse, median }: ConfidenceScale): number {
  return Math.min(...getConfidences(cells, isCoarse)) - median;
}
