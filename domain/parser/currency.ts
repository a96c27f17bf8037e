import { getFractionDigitCount } from '@/domain/money';

import { CANADIAN_POSTAL_CODE_PATTERN, UK_POSTCODE_PATTERN, US_ZIP_CODE_PATTERN } from './address';
import type { Row } from './rows';

export interface DetectedCurrency {
  currency: string;
  /** False when nothing on the receipt points to `currency`. */
  isFromReceipt: boolean;
}

interface CurrencySignal {
  pattern: RegExp;
  /** The first one wins a tie that the default currency is not part of. */
  currencies: string[];
  weight: number;
}

const DOLLAR_CURRENCIES = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'TWD', 'MXN'];

const SYMBOL_SIGNALS: CurrencySignal[] = [
  { pattern: /\$ ?\d/, currencies: DOLLAR_CURRENCIES, weight: 3 },
  { pattern: /¥ ?\d/, currencies: ['JPY', 'CNY'], weight: 2 },
  { pattern: /\d ?円|\bJPY\b/, currencies: ['JPY'], weight: 3 },
  { pattern: /\d ?元|\b(?:RMB|CNY)\b|人民币/, currencies: ['CNY'], weight: 3 },
  { pattern: /£ ?\d|\bGBP\b/, currencies: ['GBP'], weight: 4 },
  { pattern: /€ ?\d|\d ?€|\bEUR\b/, currencies: ['EUR'], weight: 3 },
  { pattern: /\bRM ?\d+\.\d|\(RM\)|\bMYR\b/, currencies: ['MYR'], weight: 4 },
  { pattern: /\bUSD\b|\bUS\$/, currencies: ['USD'], weight: 3 },
  { pattern: /\bCAD\b|\bCA\$/, currencies: ['CAD'], weight: 3 },
  { pattern: /\bAUD\b|\bAU\$/, currencies: ['AUD'], weight: 3 },
  { pattern: /\bNZD\b|\bNZ\$/, currencies: ['NZD'], weight: 3 },
  { pattern: /\bSGD\b|\bS\$/, currencies: ['SGD'], weight: 3 },
  { pattern: /\bHKD\b|\bHK\$/, currencies: ['HKD'], weight: 3 },
  { pattern: /\bTWD\b|\bNT\$/, currencies: ['TWD'], weight: 3 },
  { pattern: /₩ ?\d|\bKRW\b/, currencies: ['KRW'], weight: 3 },
  { pattern: /฿ ?\d|\bTHB\b/, currencies: ['THB'], weight: 3 },
  { pattern: /₹ ?\d|\b(?:INR|GSTIN)\b/, currencies: ['INR'], weight: 3 },
  { pattern: /\bCHF\b/, currencies: ['CHF'], weight: 4 },
];

const SCRIPT_SIGNALS: CurrencySignal[] = [
  { pattern: /[ぁ-んァ-ヶ]{2}/, currencies: ['JPY'], weight: 2 },
  { pattern: /[合小総現] ?計|領 ?収|消費税|税込|お[預釣買]/, currencies: ['JPY'], weight: 2 },
  { pattern: /[合小总] ?计|[应实][收付]|找零|金额|单[号价]|发票|电话|谢谢|欢迎|收银/, currencies: ['CNY'], weight: 2 },
];

const COUNTRY_SIGNALS: CurrencySignal[] = [
  {
    pattern: /T ?\d{13}(?!\d)|(?<![\d.])(?:8|10) ?%.{0,3}[税象]|[内外]税|消[费費]税|¥ ?\d+,\d{3}(?![\d.])/,
    currencies: ['JPY'],
    weight: 4,
  },
  { pattern: US_ZIP_CODE_PATTERN, currencies: ['USD'], weight: 4 },
  { pattern: /\([2-9]\d\d\) ?\d{3}-\d{4}|\b[2-9]\d\d-\d{3}-\d{4}\b/, currencies: ['USD', 'CAD'], weight: 1 },
  { pattern: CANADIAN_POSTAL_CODE_PATTERN, currencies: ['CAD'], weight: 3 },
  { pattern: /\b(?:HST|QST|TPS|TVQ|INTERAC)\b|\w\.ca(?:\/|$)/i, currencies: ['CAD'], weight: 3 },
  { pattern: UK_POSTCODE_PATTERN, currencies: ['GBP'], weight: 2 },
  { pattern: /\.co\.uk\b|\+44 ?\d/i, currencies: ['GBP'], weight: 4 },
  { pattern: /\bGST.{0,30}\d\.\d\d/i, currencies: ['AUD', 'CAD', 'NZD', 'SGD', 'MYR', 'INR'], weight: 1 },
  { pattern: /\bVAT\b/i, currencies: ['GBP', 'EUR', 'ZAR', 'AED', 'PHP', 'THB'], weight: 1 },
  { pattern: /\bA\.?B\.?N(?![A-Z])|\+61 ?\d|\.com\.au\b|\bPTY\b/i, currencies: ['AUD'], weight: 4 },
  { pattern: /\b(?:NSW|VIC|QLD|TAS),? \d{4}\b/, currencies: ['AUD'], weight: 3 },
  { pattern: /\.co\.nz\b/i, currencies: ['NZD'], weight: 4 },
  { pattern: /\bPTE\b|\bSINGAPORE \d{6}|\.com\.sg\b/i, currencies: ['SGD'], weight: 4 },
  { pattern: /統一編號|電子發票/, currencies: ['TWD'], weight: 10 },
  { pattern: /\bSDN\b|BHD\b|\.com\.my\b/i, currencies: ['MYR'], weight: 5 },
  { pattern: /\b(?:JALAN|JLN|TAMAN|SELANGOR|JOHOR|KUALA LUMPUR)\b/i, currencies: ['MYR'], weight: 5 },
];

const CURRENCY_SIGNALS = [...SYMBOL_SIGNALS, ...SCRIPT_SIGNALS, ...COUNTRY_SIGNALS];
// A signal counts on this many rows at most, so that a long list of items does not outweigh the others.
const MAX_SIGNAL_ROW_COUNT = 3;
const DECIMAL_PRICE_PATTERN = /(?<![\d.])\d+\.\d\d(?: ?[A-Z元])?$/;
const DECIMAL_PRICE_WEIGHT = 2;
const FALLBACK_DECIMAL_CURRENCY = 'USD';

function countSignalRows(rows: Row[], pattern: RegExp): number {
  return Math.min(rows.filter(({ text }) => pattern.test(text)).length, MAX_SIGNAL_ROW_COUNT);
}

export function detectCurrency(rows: Row[], defaultCurrency: string): DetectedCurrency {
  const decimalPenalty = countSignalRows(rows, DECIMAL_PRICE_PATTERN) * DECIMAL_PRICE_WEIGHT;
  const getInitialScore = (currency: string): number => (getFractionDigitCount(currency) === 0 ? -decimalPenalty : 0);

  // Insertion order breaks ties.
  const scores = new Map([defaultCurrency, FALLBACK_DECIMAL_CURRENCY].map((code) => [code, getInitialScore(code)]));
  for (const { pattern, currencies, weight } of CURRENCY_SIGNALS) {
    const signalScore = countSignalRows(rows, pattern) * weight;
    for (const currency of currencies) {
      scores.set(currency, (scores.get(currency) ?? getInitialScore(currency)) + signalScore);
    }
  }
  const bestScore = Math.max(...scores.values());
  const currency = [...scores.keys()].find((code) => scores.get(code) === bestScore) ?? defaultCurrency;
  return { currency, isFromReceipt: bestScore > 0 };
}
