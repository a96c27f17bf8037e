import type { Row } from './rows';
import { compileKeywords, foldText } from './text';
import type { AmountEntry } from './total/entries';

const REFUND_TITLE_KEYWORDS = compileKeywords({
  whole: `返品, 返金, 返品レシート, 返品伝票, 返金伝票, 返品明細書, 適格返還請求書, 退货, 退款, 退货单, 退款单, 退款成功,
    refund, return, refund receipt, return receipt, credit note, credit memo`,
});

/** Returns whether a refund title is above the first amount, or `totalMinor` is printed as a negative total. */
export function isRefund(rows: Row[], entries: AmountEntry[], totalMinor: number | undefined): boolean {
  return (
    rows.slice(0, entries[0]?.rowIndex).some(({ text }) => REFUND_TITLE_KEYWORDS.test(foldText(text))) ||
    entries.some(({ role, isNegative, valueMinor }) => role === 'total' && isNegative && valueMinor === totalMinor)
  );
}
