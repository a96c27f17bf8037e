import { splitAmountText } from '@/domain/amountText';
import type { Tag } from '@/domain/records';

import { getFieldText, getFullText } from './receiptText';
import { createValueMatcher, isDateText, type ReceiptPredicate } from './valueMatcher';
import { compileDatePattern, compileWordPattern } from './wordPattern';

interface Matcher {
  /** In the store name, memo, tags, total, date or registration number. */
  matchesFields: ReceiptPredicate;
  /** The test for a receipt that fails `matchesFields`. Each word can be in a field or in `ocrRaw`. */
  matchesWithPrintedText: ReceiptPredicate;
}

// A shorter number occurs in printed text by chance. A longer one is a barcode or an order number.
const MIN_PRINTED_NUMBER_DIGIT_COUNT = 6;

export function compilePrintedPattern(word: string): RegExp {
  return isDateText(word) ? compileDatePattern(word) : compileWordPattern(word);
}

export function compileWord(word: string, tags: Tag[]): Matcher {
  const fieldPattern = compileWordPattern(word);
  const printedPattern = compilePrintedPattern(word);
  const matchesValue = createValueMatcher(word) ?? (() => false);
  return {
    matchesFields: (receipt) => fieldPattern.test(getFieldText(tags, receipt)) || matchesValue(receipt),
    matchesWithPrintedText: (receipt) => printedPattern.test(getFullText(tags, receipt)) || matchesValue(receipt),
  };
}

/** Letters can be a printed word although they spell a currency code, as in "pen 3". */
function isShortNumber(text: string): boolean {
  const digitCount = text.replace(/\D/g, '').length;
  return splitAmountText(text) !== null && !/[a-z]/.test(text) && digitCount < MIN_PRINTED_NUMBER_DIGIT_COUNT;
}

function combineMatchers(first: Matcher, second: Matcher): Matcher {
  return {
    matchesFields: (receipt) => first.matchesFields(receipt) && second.matchesFields(receipt),
    matchesWithPrintedText: (receipt) =>
      first.matchesWithPrintedText(receipt) && second.matchesWithPrintedText(receipt),
  };
}

/** `words` must not be empty. Each must match, unless together they are one value, such as "¥ 1 280". */
export function compileQuery(words: string[], tags: Tag[]): Matcher {
  const text = words.join(' ');
  const allWords = words.map((word) => compileWord(word, tags)).reduce(combineMatchers);
  const matchesValue = createValueMatcher(text) ?? (() => false);
  return {
    matchesFields: (receipt) => allWords.matchesFields(receipt) || matchesValue(receipt),
    matchesWithPrintedText: isShortNumber(text) ? () => false : allWords.matchesWithPrintedText,
  };
}
