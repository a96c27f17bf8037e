import { findStorePhoneNumber } from './phoneNumber';
import { matchesAny, separateWords } from './text';

const US_STATE_CODES =
  'A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ALN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|[O0][HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]';

// Idaho's code needs its comma, since "ID 12345" is usually an identifier.
const US_STATE = `(?:[A-Za-z][,. ] ?(?:${US_STATE_CODES})|, ?ID)`;
export const US_ZIP_CODE_PATTERN = new RegExp(`${US_STATE}[.,]? ?\\d{5}(?:[- ]\\d{4})?(?![\\w-])`);
export const CANADIAN_POSTAL_CODE_PATTERN = /\b[ABCEGHJ-NPRSTVXY]\d[A-Z] ?\d[A-Z]\d$/;
export const UK_POSTCODE_PATTERN = /\b[A-Z]{1,2}\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}$/;

const STREET_TYPES =
  'street|st|road|rd|avenue|ave|boulevard|blvd|drive|dr|lane|ln|highway|hwy|parkway|pkwy|way|place|pl|court|ct|square|sq|pike|plaza|broadway';

const ADDRESS_PATTERNS = Object.values({
  usZipCode: US_ZIP_CODE_PATTERN,
  canadianPostalCode: CANADIAN_POSTAL_CODE_PATTERN,
  ukPostcode: UK_POSTCODE_PATTERN,
  australianState: /[A-Za-z][, ]+(?:NSW|VIC|QLD|TAS)(?:,? ?\d{4})?$/,
  stateNameAndZipCode: /[A-Z][,.] ?[A-Z]{4,} \d{5}\b/i,
  cityAndState: /[A-Za-z], ?[A-Z]{2}\.?(?: ?\d{5})?$/,
  street: new RegExp(`\\d(?!\\d|(?:st|nd|rd|th)\\b).{2,40}\\b(?:${STREET_TYPES})\\b`, 'i'),
  streetWithoutSpaces: /^\d+(?!st |nd |rd |th )[A-Z].*(?:street|road|avenue|blvd|lane)/i,
  houseNumber: /^\d{3,5} ?[A-Z].{5}|^no[.: ]*\d.*(?:,|[A-Z]{3})/i,
  unit: /\b(?:suite|ste|unit|level|lot|floor)\b\W{0,3}[A-Z]{0,2}-?\d|\b(?:ground|first|\d\w\w) floor\b/i,
  postOfficeBox: /\bP\.? ?O\.? box\b/i,
  numberInList: /\d[A-Z]? ?, ?[A-Z]{3}/i,
  japaneseMunicipality: /(?:東京都|北海道|大阪府|京都府|.県).*[市区郡町村]/,
  chineseMunicipality: /(?:省.*市|^.{2,3}市.{1,3}区)(?!.*[店厅市馆行部厂院心)]$)/,
  cjkBlock: /[市区區郡町].*(?<!第)\d ?(?:[-ー一番号]|$)|\d ?(?:丁目(?!店)|番地)|〒|[路街道]\d+号|ビル ?\d/,
});

export function isAddress(text: string): boolean {
  return [...new Set([text, separateWords(text)])].some((spelling) => matchesAny(spelling, ADDRESS_PATTERNS));
}

/** Returns whether `text` holds an address, a phone number or a Japanese registration number. */
export function isContact(text: string): boolean {
  return isAddress(text) || findStorePhoneNumber(text) !== null || /T\d{13}/.test(text);
}
