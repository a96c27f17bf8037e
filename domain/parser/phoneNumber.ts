import { normalizeUnicode } from '@/domain/text';

// A run of digits and separators, in either width. Only these runs are normalized, which keeps the scan cheap.
const DIGIT_RUN_PATTERN = /[+＋(（]{0,2}[\d０-９][\d０-９ ()（）.\-‐-―−－ー]{7,40}/g;
const DASH_PATTERN = / ?[-‐-―−ー][-‐-―−ー ]*/g;

// Groupings that identify a phone number without a label.
const PHONE_FORMATS = [
  /\(?0\d{1,4}(?:-|\) ?-?| ?\()\d{1,4}[-)] ?\d{3,4}/, // Japan: 03-1234-5678, (03)1234-5678, 03(1234)5678
  /(?:\+?1[-. ]?)?(?:\([2-9]\d\d\)[- ]?|[2-9]\d\d[-.) ])[2-9]\d\d[-. ]\d{4}/, // North America: (503) 555-0150
  /\(?0\d{1,4}(?:\) ?|[- ])\d{3,4} ?\d{3,4}/, // UK, Australia, China: 020 7946 0150, 021-12345678
  /\(?\+\d{1,4}\)?[- ]?(?:\(0\) ?)?\d{1,4}[- ]?\d{3,4}[- ]?\d{0,4}/, // International: +44 20 7946 0150
];
const FORMATTED_NUMBER_PATTERN = new RegExp(
  `(?:^|(?<!\\b\\d{4}) )(?:${PHONE_FORMATS.map(({ source }) => source).join('|')})(?![-.]?\\d| \\d{4}\\b)`,
);
const LABELLED_NUMBER_PATTERN = /^[+(]*\d(?:[-.() ]{0,2}\d){6,12}(?![-.]?\d)/;
const DATE_PATTERN = /^(?:\d\d?[-. ]\d\d?[-. ](?:19|20)\d\d|20\d\d[-.]\d\d?[-.]\d\d?)\b/;

const PHONE_LABEL_PATTERN =
  /(?:\b(?:T ?E ?L|TELEPHONE|PHONE|PH|CALL|MOBILE)|電話|电话|热线|☎)(?: ?[/&] ?FAX)?\W*(?:NO|番号)?\W*$/i;
const OTHER_LABEL_PATTERN =
  /(?:\b(?:FAX|NO|ID|REG|VAT|GST|ABN|REF|AUTH|CARD|ACCT|ORDER|INVOICE|NUMBER)|[#号码〒]|传真|コード)[ .:]*$|[\d*]$|\b[TX]+$|[#:] ?[A-Z]{1,3}$/i;
// A customer's number, or a line that many stores share.
const OTHER_PARTY_PATTERN = /投诉|监督|顾客|收货|收件|会员|お届け先|\bCUST(?:OMER)?\.? (?:TEL|PH|MOBILE)/i;
const TOLL_FREE_PATTERN = /^(?:0120|0570|0800|1?8(?:00|33|44|55|66|77|88)\d{7}$|1[38]00|400)/;
const LABEL_LENGTH = 20;
const MIN_UNLABELLED_DIGIT_COUNT = 9;
const MAX_DIGIT_COUNT = 13;

function readPhoneNumber(runText: string, label: string): string | null {
  const hasPhoneLabel = PHONE_LABEL_PATTERN.test(label);
  if (OTHER_PARTY_PATTERN.test(label)) return null;

  const text = normalizeUnicode(runText).replace(DASH_PATTERN, '-');
  const match = FORMATTED_NUMBER_PATTERN.exec(text) ?? (hasPhoneLabel ? LABELLED_NUMBER_PATTERN.exec(text) : null);
  if (!match || DATE_PATTERN.test(match[0].trim())) return null;
  // The label applies to the first number of the run only.
  if (match.index === 0 && !hasPhoneLabel && OTHER_LABEL_PATTERN.test(label)) return null;

  const digits = match[0].replace(/\D/g, '');
  if (digits.length > MAX_DIGIT_COUNT || digits.startsWith('00')) return null;
  return hasPhoneLabel || digits.length >= MIN_UNLABELLED_DIGIT_COUNT ? digits : null;
}

/** `phoneNumber` is digits only. */
export function isTollFreeNumber(phoneNumber: string): boolean {
  return TOLL_FREE_PATTERN.test(phoneNumber);
}

/** Returns the digits of the first phone number in `receiptText`, preferring a local number to a toll-free one. */
export function findStorePhoneNumber(receiptText: string): string | null {
  let tollFreeNumber: string | null = null;
  for (const { 0: runText, index } of receiptText.matchAll(DIGIT_RUN_PATTERN)) {
    const textBefore = receiptText.slice(Math.max(0, index - LABEL_LENGTH), index);
    const label = normalizeUnicode(textBefore.slice(textBefore.lastIndexOf('\n') + 1));
    const phoneNumber = readPhoneNumber(runText, label);
    if (phoneNumber && !isTollFreeNumber(phoneNumber)) return phoneNumber;
    tollFreeNumber ??= phoneNumber;
  }
  return tollFreeNumber;
}
