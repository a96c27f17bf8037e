import { buildRows, type Row } from './rows';
import type { OcrLine } from './types';

const TOTAL_LABEL_PATTERN = /^(?:合\s*[計计]|総\s*計|お買上|TOTAL)[\s:¥￥$£\\]*\d/i;

export function findTotalRow(rows: Row[]): Row | undefined {
  return rows.findLast(({ text }) => TOTAL_LABEL_PATTERN.test(text));
}

export function hasTotalLine(lines: OcrLine[]): boolean {
  return findTotalRow(buildRows(lines)) !== undefined;
}
