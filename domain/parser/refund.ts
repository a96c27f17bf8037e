import type { Row } from './rows';
import { compileKeywords, foldText } from './text';
import { SUM_ROLES } from './total/crossChecks';
import type { AmountEntry } from './total/entries';

const REFUND_TITLE_KEYWORDS = compileKeywords({
  whole: `返品, 返金, 返品レシート, 返金レシート, 返品伝票, 返金伝票, 返品票, 返品明細, 返品明細書, 返金明細書,
    返品処理, 返品取引, 返金完了, 返還請求書, 適格返還請求書, 退货, 退货单, 退款单, 退货小票, 退款成功, 退款详情,
    红字发票, 销项负数, refund, return, refund receipt, return receipt, refund transaction, return transaction,
    refund confirmation, credit note, tax credit note, credit memo, adjustment note`,
});
// A title can be bilingual, or have its number beside it.
const TITLE_SUFFIX_PATTERN = /(?: \/ |#).*/;
const REFUND_LABEL_PATTERN = /REFUND(?!A)|返金|退款/;

/**
 * Returns whether a refund title is above the amounts, or `totalMinor` is printed only as a negative or refunded sum.
 * A returns policy is below the amounts, and a negative sum that is also printed as positive is its payment.
 */
export function isRefund(rows: Row[], entries: AmountEntry[], totalMinor: number | undefined): boolean {
  const [first] = entries;
  if (!first || !totalMinor) return false;
  // A payment screen has its status on the row below the amount.
  const titleRows = rows.slice(0, first.rowIndex + (first.role === 'total' && first.label === '' ? 2 : 0));
  const titles = titleRows.flatMap(({ phrases }) => phrases.map(({ text }) => text.replace(TITLE_SUFFIX_PATTERN, '')));
  if (titles.some((title) => REFUND_TITLE_KEYWORDS.test(foldText(title)))) return true;
  const sums = entries.filter(({ role, valueMinor }) => SUM_ROLES.includes(role) && valueMinor === totalMinor);
  return sums.length > 0 && sums.every(({ isNegative, label }) => isNegative || REFUND_LABEL_PATTERN.test(label));
}
