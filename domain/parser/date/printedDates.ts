import { isAddress } from '../address';
import { getLinesInRange, type Row } from '../rows';
import { listColumn } from '../rows/phrases';
import { compileKeywords, foldText } from '../text';
import type { OcrLine } from '../types';
import { findDateMatches, type DateMatch } from './formats';

// The first match wins.
const LABEL_KEYWORDS = {
  // An expiry date, a deadline or another date that is not the day of the transaction.
  other: compileKeywords({
    anywhere: `期限, 期日, 有効, 失効, 期間, 予定, 次回, 締切, 生年月日, 入会, お届け, 元取引, 元伝票, 有效, 截止, 到期, 保质, 生产日期,
      预计, expir, exp date, valid, until, return by, return before, returned by, redeem, due date, due on, deadline,
      use by, best before, on or after, on or before, birth, delivery date, expected, estimated, period, renew,
      original, next bill, next payment`,
    suffix: 'exp, ends, by, before, up to, as of, as at, since, through, due',
  }),
  // The start of a stay, which is paid for at its end, and the steps of an order that follow its payment.
  secondary: compileKeywords({
    anywhere: `入庫, 入場, 到着, チェックイン, 発送, 出荷, 納品, 配達, 表示日, 再発行, 搭乗, 入住, 发货, 成交, 送达,
      arriv, check in, entry, ship date, shipped, shipping date, dispatch, delivered, PO date`,
  }),
  purchase: compileKeywords({
    anywhere: `注文日, 購入日, 買上日, 取引日, 取引年月日, 利用日, 支払日, 支払い日, 決済日, 入金日, 領収日, 支付时间,
      付款时间, 下单时间, 交易时间, 交易日期, 转账时间, order date, order placed, ordered, purchase date,
      date of purchase, booking date, date paid, paid on, payment date, transaction date`,
  }),
  general: compileKeywords({
    anywhere: `日付, 日時, 発行, 請求日, 取引, 取扱日, 買上, 領収, 精算, 出庫, 出発, 日期, 时间, date, issued, closed,
      paid, departure, check out`,
  }),
};

type LabelKind = keyof typeof LABEL_KEYWORDS;

/** A printed date, with the features of its surrounding text. */
export interface PrintedDate extends DateMatch {
  lines: OcrLine[];
  labelKind: LabelKind | undefined;
  /** True for an end of a period, and for the date of one item in a table. */
  isDetail: boolean;
  hasTime: boolean;
  /** 0 for Sunday, as in `Date.prototype.getDay`. */
  weekday: number | undefined;
}

const DEADLINE_SUFFIX_PATTERN = /^[^\d]{0,6}(?:まで|迄|失効|前有效)/;
const RANGE_PATTERN = /[\d日)](?: - | to | ?[~〜至] ?)\D{0,16}\d+(?![\d:])/;
const PRICE_END_PATTERN = /\d(?:\.\d\d|,\d{3})\D{0,4}$/;
const TIME_PATTERN = /\d ?: ?[0-5]\d|\d ?[時时] ?\d/;
const KANJI_WEEKDAY_PATTERN = /^ ?日? ?(?:[([] ?([日月火水木金土])|([日月火水木金土]) ?[曜)])/;
const ENGLISH_WEEKDAY_PATTERN = /\b(SUN|MON|TUE|WED|THU|FRI|SAT)(?:S|RS?)?(?:(?:NES|UR)?DAY)?(?![A-Z])/i;
const KANJI_WEEKDAYS = '日月火水木金土';
const ENGLISH_WEEKDAYS = ['SUN', 'MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT'];
const BLOCK_NUMBER_PATTERN = /^\d\d?(?:[-ー一]\d\d?){2}$/;
// The label of a date is within this many characters before it.
const LABEL_LENGTH = 28;

function findWeekday(textBefore: string, textAfter: string): number | undefined {
  const kanjiMatch = KANJI_WEEKDAY_PATTERN.exec(textAfter);
  if (kanjiMatch) return KANJI_WEEKDAYS.indexOf(kanjiMatch[1] ?? kanjiMatch[2] ?? '');
  const englishName = ENGLISH_WEEKDAY_PATTERN.exec(`${textBefore} ${textAfter}`)?.[1];
  return englishName ? ENGLISH_WEEKDAYS.indexOf(englishName.toUpperCase()) : undefined;
}

/** Returns the heading or the start of the sentence above the phrase that begins with `dateText`. */
function findLabelAbove(dateText: string, row: Row, rows: Row[]): string {
  const phrase = row.phrases.find(({ text }) => text.replace(ENGLISH_WEEKDAY_PATTERN, '').trim().startsWith(dateText));
  const above = phrase && listColumn(phrase, rows, -2)[0];
  const isHeading = above && !/\d/.test(above.text) && !PRICE_END_PATTERN.test(rows[above.rowIndex]?.text ?? '');
  return isHeading ? above.text.slice(-LABEL_LENGTH) : '';
}

function classifyLabel(text: string): LabelKind | undefined {
  const label = foldText(text.replace(ENGLISH_WEEKDAY_PATTERN, ''));
  return (Object.keys(LABEL_KEYWORDS) as LabelKind[]).find((kind) => LABEL_KEYWORDS[kind].test(label));
}

export function findRowDates(row: Row, rows: Row[]): PrintedDate[] {
  return findDateMatches(row.text).flatMap((match, _, matches) => {
    const dateText = row.text.slice(match.startIndex, match.endIndex);
    const textBefore = row.text.slice(Math.max(0, match.startIndex - LABEL_LENGTH), match.startIndex);
    const textAfter = row.text.slice(match.endIndex, match.endIndex + LABEL_LENGTH);
    const hasTime = TIME_PATTERN.test(row.text);
    const labelKind = DEADLINE_SUFFIX_PATTERN.test(textAfter)
      ? 'other'
      : (classifyLabel(textBefore) ?? classifyLabel(hasTime ? '' : findLabelAbove(dateText, row, rows)));
    if (!hasTime && !labelKind && BLOCK_NUMBER_PATTERN.test(dateText) && isAddress(row.text)) return [];

    const lines = getLinesInRange(row, match.startIndex, match.endIndex + Number(textAfter.startsWith('日')));
    const isItemDate = !labelKind && !hasTime && PRICE_END_PATTERN.test(row.text.slice(match.endIndex));
    const isDetail = isItemDate || (matches.length > 1 && RANGE_PATTERN.test(textBefore + dateText + textAfter));
    const weekday = findWeekday(textBefore, textAfter);
    return { ...match, lines, labelKind, isDetail, hasTime, weekday };
  });
}
