import { parseISO } from 'date-fns';

import type { CalendarDate } from '@/domain/records';

import type { DetectedCurrency } from './currency';
import { rankDateCandidates, type DateCandidate } from './date/candidates';
import { addReiwaReading } from './date/formats';
import { detectDateOrder } from './date/order';
import { findPrintedDates } from './date/printedDates';
import { buildField } from './field';
import type { Row } from './rows';
import type { ParseContext, ParsedField } from './types';

const MIN_CONFIDENT_MARGIN = 1.25;

function isDateConfident(
  best: DateCandidate,
  competingCandidates: DateCandidate[],
  isOrderFromReceipt: boolean,
): boolean {
  const { isLooseFormat, isOtherDate, isYearCorrected, contradictsWeekday, matchesWeekday, isVeryOld } = best.features;
  if (isLooseFormat || isOtherDate || isYearCorrected || contradictsWeekday) return false;
  if (isVeryOld && !matchesWeekday) return false;

  const isOrderKnown = matchesWeekday || (isOrderFromReceipt && !best.features.contradictsOrder);
  const hasOtherOrder = competingCandidates.some(({ printedDate }) => printedDate === best.printedDate);
  return (
    (isOrderKnown || !hasOtherOrder) &&
    competingCandidates.every(({ score }) => best.score - score >= MIN_CONFIDENT_MARGIN)
  );
}

export function parseTransactionDate(
  rows: Row[],
  detectedCurrency: DetectedCurrency,
  { today, regionCode }: ParseContext,
): ParsedField<CalendarDate> | null {
  const printedDates = findPrintedDates(rows);
  const { order, isFromReceipt } = detectDateOrder(printedDates, detectedCurrency, regionCode);
  const isJapanese = detectedCurrency.isFromReceipt && detectedCurrency.currency === 'JPY';
  const candidates = rankDateCandidates(
    isJapanese ? printedDates.map(addReiwaReading) : printedDates,
    order,
    parseISO(today),
  );
  const [best] = candidates;
  if (!best) return null;

  const competingCandidates = candidates.filter(({ value }) => value !== best.value);
  const competingValues = competingCandidates.map(({ value }) => value);
  return buildField(best, isDateConfident(best, competingCandidates, isFromReceipt), competingValues);
}
