import { isAddress } from '../address';
import { getLinesInRange, type Row } from '../rows';
import { compileKeywords, foldText } from '../text';
import type { OcrLine } from '../types';
import { findDateMatches, type DateMatch } from './formats';

/** A printed date, with the features of its surrounding text. */
export interface PrintedDate extends DateMatch {
  lines: OcrLine[];
  /** An expiry date, a deadline or another date that is never the transaction date. */
  isOtherDate: boolean;
  hasTime: boolean;
  hasTimeOnAdjacentRow: boolean;
  hasTransactionLabel: boolean;
  /** Labelled as the start of a stay or a rental, which is paid for at its end. */
  hasStartLabel: boolean;
  /** 0 for Sunday, as in `Date.prototype.getDay`. */
  weekday: number | undefined;
}

const TRANSACTION_DATE_KEYWORDS = compileKeywords({
  anywhere: `日付, 日時, 発行, 取引, 取扱日, 利用日, 買上, 購入日, 領収, 精算, 出庫, 出発, 日期, 时间, date, issued,
    closed, paid`,
});
const START_DATE_KEYWORDS = compileKeywords({
  anywhere: '入庫, 入場, 到着, チェックイン, 入住, arrival, check in, entry',
});
const OTHER_DATE_LABEL_KEYWORDS = compileKeywords({
  anywhere: `期限, 有効, 失効, 期間, 予定, 次回, 締切, 生年月日, 入会, お届け, 有效, 截止, 到期, 保质, 生产日期,
    expir, exp date, valid, until, return by, return before, returned by, redeem, due date, deadline, use by,
    best before, on or after, on or before, birth, delivery date`,
  suffix: 'exp, ends, by, before, up to, as of, as at, since, through, due',
});
const DEADLINE_SUFFIX_PATTERN = /^[^\d]{0,6}(?:まで|迄|失効|期限|前有效)/;
const TIME_PATTERN = /\d ?: ?[0-5]\d|\d ?[時时] ?\d/;
const KANJI_WEEKDAY_PATTERN = /^ ?日? ?(?:[([] ?([日月火水木金土])|([日月火水木金土]) ?[曜)])/;
const ENGLISH_WEEKDAY_PATTERN = /\b(SUN|MON|TUE|WED|THU|FRI|SAT)(?:S|RS?)?(?:(?:NES|UR)?DAY)?(?![A-Z])/;
const KANJI_WEEKDAYS = '日月火水木金土';
const ENGLISH_WEEKDAYS = ['SUN', 'MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT'];
const BLOCK_NUMBER_PATTERN = /^\d\d?(?:[-ー一]\d\d?){2}$/;
// The label of a date is within this many characters before it.
const LABEL_LENGTH = 28;

function findWeekday(textBefore: string, textAfter: string): number | undefined {
  const kanjiMatch = KANJI_WEEKDAY_PATTERN.exec(textAfter);
  if (kanjiMatch) return KANJI_WEEKDAYS.indexOf(kanjiMatch[1] ?? kanjiMatch[2] ?? '');
  const englishName = ENGLISH_WEEKDAY_PATTERN.exec(`${textBefore} ${textAfter}`.toUpperCase())?.[1];
  return englishName ? ENGLISH_WEEKDAYS.indexOf(englishName) : undefined;
}

function findRowDates(row: Row, previousRowText = '', nextRowText = ''): PrintedDate[] {
  return findDateMatches(row.text).flatMap((match) => {
    const textBefore = row.text.slice(Math.max(0, match.startIndex - LABEL_LENGTH), match.startIndex);
    const textAfter = row.text.slice(match.endIndex, match.endIndex + LABEL_LENGTH);
    const hasTime = TIME_PATTERN.test(row.text);
    // A date that begins its row can continue the sentence or the label above it.
    const continuesPreviousRow = !hasTime && !/\d/.test(previousRowText);
    const rowLabel = foldText(textBefore.toUpperCase().replace(ENGLISH_WEEKDAY_PATTERN, ''));
    const label = rowLabel || (continuesPreviousRow ? foldText(previousRowText.slice(-LABEL_LENGTH)) : '');
    const isOtherDate = OTHER_DATE_LABEL_KEYWORDS.test(label) || DEADLINE_SUFFIX_PATTERN.test(textAfter);
    const hasTransactionLabel = TRANSACTION_DATE_KEYWORDS.test(label);
    const isBlockNumber =
      BLOCK_NUMBER_PATTERN.test(row.text.slice(match.startIndex, match.endIndex)) && isAddress(row.text);
    if (isBlockNumber && !hasTime && !hasTransactionLabel) return [];

    const lines = getLinesInRange(row, match.startIndex, match.endIndex + Number(textAfter.startsWith('日')));
    const weekday = findWeekday(textBefore, textAfter);
    return [
      {
        ...match,
        lines,
        isOtherDate,
        hasTime,
        hasTimeOnAdjacentRow:
          !hasTime &&
          [previousRowText, nextRowText].some((text) => TIME_PATTERN.test(text) && findDateMatches(text).length === 0),
        hasTransactionLabel,
        hasStartLabel: START_DATE_KEYWORDS.test(label),
        weekday,
      },
    ];
  });
}

/** Returns the receipt's dates from top to bottom. */
export function findPrintedDates(rows: Row[]): PrintedDate[] {
  return rows.flatMap((row) => findRowDates(row, rows[row.index - 1]?.text, rows[row.index + 1]?.text));
}
