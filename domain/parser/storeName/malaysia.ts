import { findJoinedNames } from './headerNames';
import type { ReceiptLayout } from './layout';
import type { Row } from '../rows';
import { isGenericName } from './nameKinds';
import { extractStoreName, type PrintedName } from './nameText';

const LEGAL_FORM_PATTERN =
  /(?:\(M\) ?)?(?:\bS[DB]N\b.{0,2}(?:BHD)?|BHD\b|S\/B\b|\bBERHAD\b|\b(?:ENTERPRISE|TRADING)(?! ?[A-Z&(]{2}))/i;
const COMPANY_NUMBER_PATTERN = /(?<![\d-])\d{5,9} ?-? ?[A-Z]\b|\b(?:CO|COMPANY)\W{0,2}(?:REG|NO)\b/i;
const STREET_PATTERN = /\b(?:JALAN|JLN|LORONG|PERSIARAN|LEBUH)\b|^\d{5} ?[A-Z]{3}/i;

/** A company name wraps when its first row is full. A brand above the company is shorter, or repeated in it. */
function isWrapped({ text }: Row, { text: nextText }: Row): boolean {
  const [nextName = '', textAfter] = nextText.split(LEGAL_FORM_PATTERN);
  if (textAfter === undefined || extractStoreName(text) === null) return false;
  if (isGenericName(nextName) || /^[&(]/.test(nextName) || text.endsWith('&')) return true;
  return text.length > nextText.length && !text.split(' ').some((word) => nextName.split(' ').includes(word));
}

/** A Malaysian tax invoice is filed under the company above its address, not under the brand. */
export function findMalaysianCompany({ currency, headerRows }: ReceiptLayout): PrintedName[] {
  if (currency !== 'MYR') return [];
  const rows = headerRows.slice(0, headerRows.find(({ text }) => STREET_PATTERN.test(text))?.index);
  const findRow = (pattern: RegExp): Row | undefined => rows.find(({ text }) => pattern.test(text));
  const row = findRow(LEGAL_FORM_PATTERN) ?? findRow(COMPANY_NUMBER_PATTERN);
  if (!row) return [];
  const previousRows = rows.filter(({ index }) => index === row.index - 1);
  const nameRows = [...previousRows.filter((previousRow) => isWrapped(previousRow, row)), row];
  // A company number on a row of its own belongs to the name above it.
  return [nameRows, previousRows].flatMap(findJoinedNames).slice(0, 1);
}
