import {
  collectValues,
  computeAdjustedTotals,
  computeMissingTotals,
  computeTenderTotals,
  isExcludedTax,
} from './crossChecks';
import type { AmountEntry } from './entries';
import { SETTLEMENT_KEYWORDS, TAX_KEYWORDS } from './keywords';
import type { AmountRole } from './labels';
import { inferItemSum, inferTenderAndChange } from './unreadableLabels';

const MAX_TAX_RATIO = 0.25;
// A plain integer beside these labels is as often a card's last digits, a code or a count as it is money.
const AMBIGUOUS_ROLES: AmountRole[] = ['payment', 'genericAmount'];

function getLargestValue(entries: AmountEntry[], roles: AmountRole[]): number {
  return entries.reduce(
    (largest, { role, valueMinor }) => (roles.includes(role) ? Math.max(largest, valueMinor) : largest),
    0,
  );
}

/** Reads a total of 3490 among prices with decimals as 34.90, provided that this covers every price. */
function restoreDecimalPoint(entries: AmountEntry[]): AmountEntry[] {
  const decimalEntries = entries.filter(({ hasDecimals }) => hasDecimals);
  const decimalValues = collectValues(decimalEntries);
  const largestPriceMinor = getLargestValue(decimalEntries, ['item', 'subtotal']);
  return entries.map((entry) => {
    const isWholeTotal = !entry.hasDecimals && (entry.role === 'total' || entry.role === 'genericAmount');
    if (!isWholeTotal || largestPriceMinor === 0) return entry;
    if (decimalValues.has(entry.valueMinor)) return { ...entry, isMoneyFormat: true };
    const valueMinor = Math.round(entry.valueMinor / 100);
    return valueMinor < largestPriceMinor ? entry : { ...entry, valueMinor, isMoneyFormat: true, isInferred: true };
  });
}

/** Reads a total of 41,460 as ¥1,460 when only the shorter number is printed or computed elsewhere. */
function removeMisreadSymbol(entries: AmountEntry[]): AmountEntry[] {
  const supportingEntries = entries.filter(({ role }) =>
    ['subtotal', 'payment', 'cash', 'genericAmount'].includes(role),
  );
  const supportedValues = collectValues([...supportingEntries, ...computeMissingTotals(entries)]);
  const checkedValues = collectValues([...computeAdjustedTotals(entries), ...computeTenderTotals(entries)]);
  return entries.map((entry) => {
    const hasSymbol = entry.startIndex < entry.digitStartIndex;
    if (
      entry.role !== 'total' ||
      hasSymbol ||
      supportedValues.has(entry.valueMinor) ||
      checkedValues.has(entry.valueMinor)
    )
      return entry;
    const valueMinor = Number(String(entry.valueMinor).slice(1));
    return valueMinor > 0 && supportedValues.has(valueMinor) ? { ...entry, valueMinor, isInferred: true } : entry;
  });
}

/** Keeps a plain integer only where its label and the rest of the receipt make it money. */
function removePlainIntegers(entries: AmountEntry[]): AmountEntry[] {
  const labelledMoneyEntries = entries.filter(({ role, isMoneyFormat }) => role !== 'item' && isMoneyFormat);
  const usesDecimals = labelledMoneyEntries.some(
    ({ hasDecimals, role }) => hasDecimals && role !== 'cash' && role !== 'change',
  );
  const totalValues = collectValues(entries.filter(({ role }) => role === 'total'));
  return entries.filter(({ role, isMoneyFormat, valueMinor }) => {
    if (isMoneyFormat) return true;
    if (role === 'item' || usesDecimals) return false;
    return labelledMoneyEntries.length === 0 || !AMBIGUOUS_ROLES.includes(role) || totalValues.has(valueMinor);
  });
}

/** "TOTAL INCLUDES GST" labels the total on some receipts and the tax on others; only its size tells which. */
function reclassifyIncludedTax(entries: AmountEntry[]): AmountEntry[] {
  const largestTotalMinor = getLargestValue(entries, ['total', 'subtotal', 'payment']);
  return entries.map((entry) => {
    const isTaxSized = entry.valueMinor < largestTotalMinor * MAX_TAX_RATIO;
    return entry.role === 'total' && isTaxSized && TAX_KEYWORDS.test(entry.label) ? { ...entry, role: 'tax' } : entry;
  });
}

function isRestatedTotal(
  { role, label, valueMinor }: AmountEntry,
  base: AmountEntry,
  adjustment: AmountEntry,
): boolean {
  if (Math.abs(valueMinor - base.valueMinor) !== adjustment.valueMinor) return false;
  if (adjustment.role === 'rounding') return ['item', 'rounding', 'genericAmount'].includes(role);
  if (adjustment.role === 'discount') return SETTLEMENT_KEYWORDS.test(label);
  const isTaxAdded = base.role === 'total' && isExcludedTax(adjustment) && valueMinor > base.valueMinor;
  return isTaxAdded && ['genericAmount', 'payment', 'cash'].includes(role);
}

/** The amount that results from a rounding, a discount or a tax is the new total, even without a total label. */
function reclassifyRestatedTotal(entries: AmountEntry[]): AmountEntry[] {
  return entries.map((entry, index) => {
    const [base, adjustment] = [entries[index - 2], entries[index - 1]];
    return base && adjustment && isRestatedTotal(entry, base, adjustment) ? { ...entry, role: 'total' } : entry;
  });
}

/** A total that gives another total when the adjacent tax is added is the amount before tax, as in "Net Total". */
function reclassifyNetTotal(entries: AmountEntry[]): AmountEntry[] {
  const totalValues = collectValues(entries.filter(({ role }) => role === 'total' || role === 'subtotal'));
  return entries.map((entry, index) => {
    const adjacentEntries = [entries[index + 1], entry.label.startsWith('NET') ? entries[index - 1] : undefined];
    const isNetAmount = adjacentEntries.some(
      (tax) => tax?.role === 'tax' && tax.valueMinor > 0 && totalValues.has(entry.valueMinor + tax.valueMinor),
    );
    return entry.role === 'total' && isNetAmount ? { ...entry, role: 'subtotal' } : entry;
  });
}

/** Corrects the entries whose value or role only the other amounts on the receipt reveal. */
export function correctEntries(entries: AmountEntry[]): AmountEntry[] {
  const corrections = [
    restoreDecimalPoint,
    removePlainIntegers,
    inferTenderAndChange,
    inferItemSum,
    removeMisreadSymbol,
    reclassifyIncludedTax,
    reclassifyRestatedTotal,
    reclassifyNetTotal,
  ];
  return corrections.reduce((correctedEntries, applyCorrection) => applyCorrection(correctedEntries), entries);
}
