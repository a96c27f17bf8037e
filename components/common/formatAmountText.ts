import { formatGroupedAmount } from '@/domain/money';

/** Returns the text of an amount input, which is empty without an amount. */
export function formatAmountText(totalMinor: number | null | undefined, currency: string): string {
  return typeof totalMinor === 'number' ? formatGroupedAmount({ totalMinor, currency }) : '';
}
