import { matchesAny } from './text';

const US_STATE_CODES =
  'A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ALN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|[O0][HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]';

// Idaho's code needs its comma, since "ID 12345" is usually an identifier.
export const US_ZIP_CODE_PATTERN = new RegExp(
  `(?:[A-Za-z][,. ] ?(?:${US_STATE_CODES})|, ?ID)[.,]? ?\\d{5}(?:[- ]\\d{4})?(?![\\w-])`,
);
export const CANADIAN_POSTAL_CODE_PATTERN = /\b[ABCEGHJ-NPRSTVXY]\d[A-Z] ?\d[A-Z]\d$/;
export const UK_POSTCODE_PATTERN = /\b[A-Z]{1,2}\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}$/;

const STREET_TYPES =
  'street|st|road|rd|avenue|ave|boulevard|blvd|drive|dr|lane|ln|highway|hwy|parkway|pkwy|way|place|pl|court|ct|square|sq|pike|plaza|broadway';

const ADDRESS_PATTERNS = [
  US_ZIP_CODE_PATTERN,
  CANADIAN_POSTAL_CODE_PATTERN,
  UK_POSTCODE_PATTERN,
  /[A-Z][,.] ?[A-Z]{4,} \d{5}\b/i,
  new RegExp(`\\d(?!\\d|(?:st|nd|rd|th)\\b).{2,40}\\b(?:${STREET_TYPES})\\b`, 'i'),
  /^\d{3,5} ?[A-Z].{5}/i,
  /^\d+(?!st |nd |rd |th )[A-Z].*(?:street|road|avenue|blvd|lane)/i,
  /[A-Za-z], ?[A-Z]{2}\.?(?: ?\d{5})?$/,
  /\b(?:suite|ste|unit|level|lot|floor)\b\W{0,3}[A-Z]{0,2}-?\d|\b(?:ground|first|\d\w\w) floor\b|\bP\.? ?O\.? box\b/i,
  /^(?=.*[\d,]).*\b(?:jalan|jln|lorong|persiaran|lebuh)\b|^(?:jalan|jln|taman|tmn|bandar)\b|^no[.: ]*\d/i,
  /(?:東京都|北海道|大阪府|京都府|.[県省]).*[市区郡町村]|^.{2,3}市.{1,3}区(?!.*[店厅市]$)/,
  /[市区區郡町].*\d ?(?:[-ー一番号]|$)|\d ?(?:丁目(?!店)|番地)|〒|[路街道]\d+号|ビル ?\d/,
];

export function isAddress(text: string): boolean {
  return matchesAny(text, ADDRESS_PATTERNS);
}
