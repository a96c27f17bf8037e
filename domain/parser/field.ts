import { getBoundingBox } from './geometry';
import type { OcrLine, ParsedField } from './types';

export interface Candidate<T> {
  value: T;
  score: number;
  /** The lines that `value` was read from; at least one. */
  lines: OcrLine[];
}

const MAX_ALTERNATIVE_COUNT = 3;

/** Returns `candidates` by descending score; equal scores keep their order. */
export function rankCandidates<T extends { score: number }>(candidates: T[]): T[] {
  return [...candidates].sort((first, second) => second.score - first.score);
}

/** Returns the sum of `weights` over the features that are true in `features`. */
export function sumWeights<Feature extends string>(
  weights: Record<Feature, number>,
  features: Record<NoInfer<Feature>, boolean>,
): number {
  return (Object.keys(weights) as Feature[]).reduce((sum, name) => sum + (features[name] ? weights[name] : 0), 0);
}

export function getMinConfidence(lines: OcrLine[]): number {
  return Math.min(...lines.map(({ confidence }) => confidence));
}

export function buildField<T>(
  { value, lines }: Omit<Candidate<T>, 'score'>,
  isConfident: boolean,
  otherValues: T[],
): ParsedField<T> {
  const alternatives = [...new Set(otherValues)].filter((other) => other !== value).slice(0, MAX_ALTERNATIVE_COUNT);
  return { value, isConfident, boundingBox: getBoundingBox(lines), alternatives };
}
