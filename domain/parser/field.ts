import { getBoundingBox } from './rows/geometry';
import type { OcrLine, ParsedField } from './types';

const MAX_ALTERNATIVE_COUNT = 3;

/** `lines` are the lines that `value` was read from; at least one. */
type Reading<T> = { value: T; lines: OcrLine[] };

export function buildField<T>({ value, lines }: Reading<T>, isConfident: boolean, others: T[] = []): ParsedField<T> {
  const alternatives = [...new Set(others)].filter((other) => other !== value).slice(0, MAX_ALTERNATIVE_COUNT);
  return { value, isConfident, boundingBox: getBoundingBox(lines), alternatives };
}
