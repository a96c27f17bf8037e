import { normalizeUnicode } from './text';

// A Japanese keyboard types ー on the hyphen key.
const SEPARATOR_PATTERN = /[\s\p{Cf}\p{P}−ー]/gu;

/** Returns a typed or pasted Japanese invoice registration number as T and 13 digits, or null when it is not one. */
export function normalizeRegistrationNumber(text: string): string | null {
  const compactText = normalizeUnicode(text).replace(SEPARATOR_PATTERN, '');
  // A pasted number can start with its label.
  const digits = /^(?:\D*(?:番号|T))?(\d{13})$/i.exec(compactText)?.[1];
  return digits === undefined ? null : `T${digits}`;
}
