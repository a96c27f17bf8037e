import { isExists } from 'date-fns';

import type { DetectedCurrency } from '../currency';
import type { DateMatch, DateOrder } from './formats';

export interface DetectedDateOrder {
  order: DateOrder;
  /** False when the order is assumed from the user's region, or the receipt's country has no single order. */
  isFromReceipt: boolean;
}

// Everywhere else the day comes first.
const ORDERS_BY_CURRENCY: Record<string, DateOrder> = {
  JPY: 'YMD',
  CNY: 'YMD',
  TWD: 'YMD',
  KRW: 'YMD',
  USD: 'MDY',
  CAD: 'MDY',
};
const ORDERS_BY_REGION: Record<string, DateOrder> = {
  JP: 'YMD',
  CN: 'YMD',
  TW: 'YMD',
  KR: 'YMD',
  US: 'MDY',
  CA: 'MDY',
  PH: 'MDY',
};
// Canadian receipts use all three orders.
const MIXED_ORDER_CURRENCY = 'CAD';

/** Returns the order of a date that exists in one order only, such as 03/18/2025. */
function findUnambiguousOrder({ readings, isLooseFormat }: DateMatch): DateOrder | undefined {
  const validReadings = readings.filter(({ year, month, day }) => isExists(year, month - 1, day));
  return validReadings.length === 1 && !isLooseFormat ? validReadings[0]?.order : undefined;
}

/** Takes the order from an unambiguous date, then from the receipt's country, then from `regionCode`. */
export function detectDateOrder(
  matches: DateMatch[],
  { currency, isFromReceipt }: DetectedCurrency,
  regionCode: string | null,
): DetectedDateOrder {
  const printedOrder = matches.map(findUnambiguousOrder).find(Boolean);
  if (printedOrder) return { order: printedOrder, isFromReceipt: true };
  const order = isFromReceipt || regionCode === null ? ORDERS_BY_CURRENCY[currency] : ORDERS_BY_REGION[regionCode];
  return { order: order ?? 'DMY', isFromReceipt: isFromReceipt && currency !== MIXED_ORDER_CURRENCY };
}
