import type { Origin } from '../origin';
import { collectValues, isExcludedTax, MAX_TAX_RATIO } from './crossChecks';
import type { AmountEntry } from './entries';
import { inferItemSum, inferScreenTotal, inferTenderAndChange } from './inferences';
import { NON_TOTAL_KEYWORDS, SETTLEMENT_KEYWORDS } from './keywords';
import type { AmountRole } from './labels';

// A plain integer beside these labels is as often a card's last digits, a code or a count as it is money.
const AMBIGUOUS_ROLES: AmountRole[] = ['payment', 'genericAmount'];

function getLargestValue(entries: AmountEntry[], roles: AmountRole[]): number {
  return entries.reduce((largest, entry) => Math.max(largest, roles.includes(entry.role) ? entry.valueMinor : 0), 0);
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

/** Keeps a plain integer only where its label and the rest of the receipt make it money. */
function removePlainIntegers(entries: AmountEntry[]): AmountEntry[] {
  const moneyEntries = entries.filter(({ role, isMoneyFormat }) => role !== 'item' && isMoneyFormat);
  const usesDecimals = moneyEntries.some(({ hasDecimals, role }) => hasDecimals && !['cash', 'change'].includes(role));
  const totalValues = collectValues(entries.filter(({ role }) => role === 'total'));
  return entries.filter(({ role, isMoneyFormat, valueMinor }) => {
    if (isMoneyFormat) return true;
    if (role === 'item' || usesDecimals) return false;
    return moneyEntries.length === 0 || !AMBIGUOUS_ROLES.includes(role) || totalValues.has(valueMinor);
  });
}

/** "TOTAL INCLUDES GST" labels the total on some receipts and the tax on others; only its size tells which. */
function reclassifyIncludedTax(entries: AmountEntry[]): AmountEntry[] {
  const largestTotalMinor = getLargestValue(entries, ['total', 'subtotal', 'payment']);
  return entries.map((entry) => {
    const isTax = entry.valueMinor < largestTotalMinor * MAX_TAX_RATIO && NON_TOTAL_KEYWORDS.tax.test(entry.label);
    return entry.role === 'total' && isTax ? { ...entry, role: 'tax' } : entry;
  });
}

function isRestatedTotal(entry: AmountEntry, base: AmountEntry, adjustment: AmountEntry): boolean {
  const { role, label, valueMinor } = entry;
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
    const taxValues = adjacentEntries.flatMap((tax) => (tax?.role === 'tax' ? tax.valueMinor : []));
    const isNetAmount = taxValues.some((taxMinor) => taxMinor > 0 && totalValues.has(entry.valueMinor + taxMinor));
    return entry.role === 'total' && isNetAmount ? { ...entry, role: 'subtotal' } : entry;
  });
}

/** Applied in order. */
export const ENTRY_CORRECTIONS: Record<string, (entries: AmountEntry[], origin: Origin) => AmountEntry[]> = {
  restoreDecimalPoint,
  removePlainIntegers,
  inferScreenTotal,
  inferTenderAndChange,
  inferItemSum,
  reclassifyIncludedTax,
  reclassifyRestatedTotal,
  reclassifyNetTotal,
};

/** Corrects the entries whose value or role only the rest of the receipt reveals. */
export function correctEntries(entries: AmountEntry[], origin: Origin): AmountEntry[] {
  return Object.values(ENTRY_CORRECTIONS).reduce((result, correct) => correct(result, origin), entries);
}
