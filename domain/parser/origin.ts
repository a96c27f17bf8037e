import { getFractionDigitCount } from '@/domain/money';

import { CANADIAN_POSTAL_CODE_PATTERN, UK_POSTCODE_PATTERN, US_ZIP_CODE_PATTERN } from './address';
import type { Row } from './rows';
import { getMedian } from './rows/geometry';
import { CJK_PATTERN, compileKeywords } from './text';

/** The medium, language and country of a receipt. `currency` stands for the country. */
export interface Origin {
  /** A document is an invoice, or as wide as one. A payment screen is an app's record of one payment. */
  medium: 'slip' | 'document' | 'paymentScreen';
  currency: string;
  /** False when nothing on the receipt points to `currency`. */
  isFromReceipt: boolean;
  /** True when yen and yuan are almost equally likely. */
  isAmbiguous: boolean;
  /** True when hardly any row has Japanese or Chinese text. */
  isLatinScript: boolean;
}

type Signal = [weight: number, currencies: string, pattern: RegExp];

/** Of several currencies, the first wins a tie that the default currency is not part of. */
export const ORIGIN_SIGNALS: Record<string, Signal> = {
  dollarSign: [3, 'USD CAD AUD NZD SGD HKD TWD MXN', /\$ ?\d/],
  yenSign: [2, 'JPY CNY', /¥ ?\d/],
  yen: [3, 'JPY', /\d ?円|円也|\bJPY\b/],
  kana: [2, 'JPY', /[ぁ-んァ-ヶ]{2}/],
  japaneseLabel: [2, 'JPY', /[合小総現] ?計|領 ?収|お[預釣買]/],
  // A Chinese recognizer loses the kana and simplifies the kanji, but these four signals remain.
  japaneseTerm: [3, 'JPY', /[内外]税|消.税|税[込抜拔]|[対对]象|番号|丁目|株式|T\d{13}|\([月火水木金土]\)/],
  japaneseTaxRate: [1, 'JPY', /(?<![\d.])(?:8|10) ?%.*¥/],
  japanesePhoneNumber: [2, 'JPY', /[電电][話话]\W*0\d{1,3}-\d{2,4}-\d{4}/],
  yenWithoutDecimals: [1, 'JPY', /¥ ?(?:\d+[,.] ?)?\d{3}(?![\d.])/],
  yuan: [3, 'CNY', /\d ?元|\b(?:RMB|CNY)\b|人民币/],
  simplifiedLabel: [1, 'CNY', /[合小总] ?计|金额|单价|电话/],
  chineseTerm: [3, 'CNY', /[应实][收付]|找零|[单账]号|[订账]单|发票|谢谢|欢迎|收[银款]|支付|付款|优惠|时间|公司|地址/],
  usDollar: [3, 'USD', /\bUSD\b|\bUS\$/],
  usAddress: [4, 'USD', US_ZIP_CODE_PATTERN],
  northAmericanPhoneNumber: [1, 'USD CAD', /\([2-9]\d\d\) ?\d{3}-\d{4}|\b[2-9]\d\d-\d{3}-\d{4}\b/],
  canada: [3, 'CAD', /\b(?:CAD|HST|QST|TPS|TVQ|INTERAC)\b|\bCA\$|\w\.ca(?:\/|$)/i],
  canadianAddress: [3, 'CAD', CANADIAN_POSTAL_CODE_PATTERN],
  unitedKingdom: [4, 'GBP', /£ ?\d|\bGBP\b|\.co\.uk\b|\+44 ?\d/i],
  ukAddress: [2, 'GBP', UK_POSTCODE_PATTERN],
  australia: [4, 'AUD', /\bAU(?:D\b|\$)|\bA\.?B\.?N(?![A-Z])|\.com\.au\b|\bPTY\b|\b(?:NSW|VIC|QLD),? \d{4}\b/i],
  newZealand: [4, 'NZD', /\bNZ(?:D\b|\$)|\.co\.nz\b/i],
  singapore: [4, 'SGD', /\bSGD\b|\bS\$|\bPTE\b|\bSINGAPORE \d{6}|\.com\.sg\b/i],
  malaysia: [5, 'MYR', /\bRM ?\d+\.\d|\(RM\)|BHD\b|\.com\.my\b|\b(?:MYR|SDN|JALAN|JLN|SELANGOR|JOHOR|LUMPUR)\b/i],
  hongKong: [3, 'HKD', /\bHK(?:D\b|\$)/],
  taiwan: [10, 'TWD', /\bTWD\b|\bNT\$|統一編號|電子發票/],
  euro: [3, 'EUR', /€ ?\d|\d ?€|\bEUR\b/],
  won: [3, 'KRW', /₩ ?\d|\bKRW\b/],
  baht: [3, 'THB', /฿ ?\d|\bTHB\b/],
  rupee: [3, 'INR', /₹ ?\d|\b(?:INR|GSTIN|Rs)\b/],
  swissFranc: [4, 'CHF', /\bCHF\b/],
  gst: [1, 'AUD CAD NZD SGD MYR INR', /\bGST.{0,30}\d\.\d\d/i],
  vat: [1, 'GBP EUR ZAR AED PHP THB INR', /\bVAT\b/i],
};

// A signal counts on this many rows at most, so that a long list of items does not outweigh the others.
const MAX_SIGNAL_ROW_COUNT = 3;
const DECIMAL_PRICE_PATTERN = /(?<![\d.])\d+\.\d\d(?: ?[A-Z元)-])?$/;
const DECIMAL_PRICE_WEIGHT = 2;
const FALLBACK_DECIMAL_CURRENCY = 'USD';
const MIN_YEN_YUAN_MARGIN = 2;
const MIN_CJK_ROW_RATIO = 0.15;
// In line heights. A register's slip is about 25 wide, and an invoice about 55.
const MIN_DOCUMENT_WIDTH = 38;
const BARE_AMOUNT_PATTERN = /^[-+]? ?[¥$£]? ?\d[\d,]*(?:\.\d\d| ?円)$|^¥ ?[\d,]+$/;
const INVOICE_KEYWORDS = compileKeywords({ anywhere: '御中, 价税合计', prefix: '請求書, 御請求書, billed to' });
const PAYMENT_SCREEN_KEYWORDS = compileKeywords({
  anywhere: `账单详情, 交易详情, 交易成功, 支付成功, 付款成功, 转账成功, 退款成功, 当前状态, 商户全称, 账单分类,
    支払い完了, 支払完了, 支払いが完了, 決済完了, 取引詳細, payment successful, payment complete`,
});

function detectMedium(rows: Row[]): Origin['medium'] {
  const hasBareAmount = rows.some(({ text }) => BARE_AMOUNT_PATTERN.test(text));
  if (hasBareAmount && rows.some(({ foldedText }) => PAYMENT_SCREEN_KEYWORDS.test(foldedText))) return 'paymentScreen';
  if (rows.some(({ foldedText }) => INVOICE_KEYWORDS.test(foldedText))) return 'document';
  const phrases = rows.flatMap((row) => row.phrases);
  const width = Math.max(...phrases.map(({ right }) => right)) - Math.min(...phrases.map(({ left }) => left));
  return width >= MIN_DOCUMENT_WIDTH * getMedian(phrases.map(({ height }) => height)) ? 'document' : 'slip';
}

export function detectOrigin(rows: Row[], defaultCurrency: string): Origin {
  const countRows = (pattern: RegExp): number => rows.filter(({ text }) => pattern.test(text)).length;
  const decimalPenalty = Math.min(countRows(DECIMAL_PRICE_PATTERN), MAX_SIGNAL_ROW_COUNT) * DECIMAL_PRICE_WEIGHT;
  const getInitialScore = (currency: string): number => (getFractionDigitCount(currency) === 0 ? -decimalPenalty : 0);

  // Insertion order breaks ties.
  const scores = new Map([defaultCurrency, FALLBACK_DECIMAL_CURRENCY].map((code) => [code, getInitialScore(code)]));
  const getScore = (currency: string): number => scores.get(currency) ?? getInitialScore(currency);
  for (const [weight, currencies, pattern] of Object.values(ORIGIN_SIGNALS)) {
    const signalScore = Math.min(countRows(pattern), MAX_SIGNAL_ROW_COUNT) * weight;
    if (signalScore === 0) continue;
    for (const currency of currencies.split(' ')) scores.set(currency, getScore(currency) + signalScore);
  }
  const bestScore = Math.max(...scores.values());
  const currency = [...scores.keys()].find((code) => scores.get(code) === bestScore) ?? defaultCurrency;
  return {
    medium: detectMedium(rows),
    currency,
    isFromReceipt: bestScore > 0,
    isAmbiguous: bestScore > 0 && ['JPY', 'CNY'].every((code) => bestScore - getScore(code) < MIN_YEN_YUAN_MARGIN),
    isLatinScript: countRows(CJK_PATTERN) < rows.length * MIN_CJK_ROW_RATIO,
  };
}
