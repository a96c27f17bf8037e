import { isExists } from 'date-fns';

import type { CalendarDate } from '@/domain/records';

import { addReiwaReading, type DateMatch, type DateOrder } from './date/formats';
import { findRowDates } from './date/printedDates';
import { rankDateCandidates, type DateCandidate } from './date/rules';
import { buildField } from './field';
import type { Origin } from './origin';
import type { Row } from './rows';
import { matchesAnyRule } from './rules';
import type { ParseContext, ParsedField } from './types';

const MIN_CONFIDENT_MARGIN = 1.25;
const LOW_CONFIDENCE_RULES = ['isLooseFormat', 'isOtherDate', 'isYearCorrected', 'contradictsWeekday'] as const;

function getRegionOrder(regionCode: string): DateOrder {
  if (['JP', 'CN', 'TW', 'KR'].includes(regionCode)) return 'YMD';
  return ['US', 'CA', 'PH'].includes(regionCode) ? 'MDY' : 'DMY';
}

/** Returns the order of a date that exists in one order only, such as 03/18/2025. */
function findUnambiguousOrder({ readings, isLooseFormat }: DateMatch): DateOrder | undefined {
  const validReadings = readings.filter(({ year, month, day }) => isExists(year, month - 1, day));
  return validReadings.length === 1 && !isLooseFormat ? validReadings[0]?.order : undefined;
}

function isDateConfident(best: DateCandidate, others: DateCandidate[], isOrderFromReceipt: boolean): boolean {
  const { matchedRules } = best;
  if (matchesAnyRule(best, LOW_CONFIDENCE_RULES)) return false;
  if (others.some(({ score }) => best.score - score < MIN_CONFIDENT_MARGIN)) return false;
  if (matchedRules.has('matchesWeekday')) return true;

  const hasOtherOrder = others.some(({ printedDate }) => printedDate === best.printedDate);
  const isOrderKnown = isOrderFromReceipt && !matchedRules.has('contradictsOrder');
  return !matchedRules.has('isPastLikelyAge') && (isOrderKnown || !hasOtherOrder);
}

export function parseDate(rows: Row[], origin: Origin, context: ParseContext): ParsedField<CalendarDate> | null {
  const { today, regionCode } = context;
  // A currency code starts with the code of its region.
  const currencyRegion = origin.currency.slice(0, 2);
  const isJapanese = origin.isFromReceipt && currencyRegion === 'JP';
  const dates = rows.flatMap((row) => findRowDates(row, rows));
  const printedOrder = dates.map(findUnambiguousOrder).find(Boolean);
  const region = origin.isFromReceipt ? currencyRegion : (regionCode ?? currencyRegion);
  const order = printedOrder ?? getRegionOrder(region);
  const [best, ...candidates] = rankDateCandidates(isJapanese ? dates.map(addReiwaReading) : dates, order, today);
  if (!best) return null;

  // Canadian receipts use all three orders.
  const isOrderFromReceipt = printedOrder !== undefined || (origin.isFromReceipt && region !== 'CA');
  const others = candidates.filter(({ value }) => value !== best.value);
  const otherValues = others.map(({ value }) => value);
  return buildField(best, isDateConfident(best, others, isOrderFromReceipt), otherValues);
}
