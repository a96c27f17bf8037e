import { weakMapMemoize } from 'reselect';

import { convertToKatakana, decomposeText, truncateText } from '@/domain/text';

// Bounds the size of a pattern when a long text is pasted.
const MAX_QUERY_LENGTH = 200;
const MAX_CACHED_KEY_COUNT = 10_000;

// The contents of character classes.
export const ACCENTS = '\\u0300-\\u036F';
export const VOICING_MARKS = '\\u3099\\u309A';
export const DASHES = '\\-\\u2010-\\u2015\\u2212';
export const APOSTROPHES = "'‘’";
const INVISIBLE_CHARACTERS = '\\u200B-\\u200F\\u202A-\\u202E\\u2060-\\u2069';

/** The source of a pattern for one character that search ignores. */
export const IGNORED_CHARACTER = [
  `[${ACCENTS}${DASHES}${APOSTROPHES}${INVISIBLE_CHARACTERS},・·]`,
  // A point, unless it is a decimal point.
  '(?<!\\d)\\.',
  // A ー that lengthens no vowel is a mistyped hyphen.
  `(?<![ぁ-をァ-ヲ${VOICING_MARKS}])ー`,
].join('|');

const INVISIBLE_CHARACTER_PATTERN = new RegExp(`[${INVISIBLE_CHARACTERS}]`, 'g');
const IGNORED_AFTER_START_PATTERN = new RegExp(`(?!^)(?: |${IGNORED_CHARACTER})`, 'g');

/** Returns lower-case NFKD, in which accents and voicing marks are separate characters. */
export function normalizeSearchText(text: string): string {
  return decomposeText(text).toLowerCase();
}

/** Returns the normalized words of `query`. */
export function splitWords(query: string): string[] {
  const visibleText = truncateText(query, MAX_QUERY_LENGTH).replace(INVISIBLE_CHARACTER_PATTERN, '');
  return normalizeSearchText(visibleText).split(/\s+/).filter(Boolean);
}

/** Keeps the first character, so that the result is empty only for an empty `normalizedText`. */
export function removeIgnoredCharacters(normalizedText: string): string {
  return normalizedText.replace(IGNORED_AFTER_START_PATTERN, '');
}

/** Names that differ only in case, width, kana type, accents, spaces, hyphens or apostrophes have the same key. */
export const getSearchKey = weakMapMemoize(
  (name: string): string => removeIgnoredCharacters(convertToKatakana(normalizeSearchText(name).trim())),
  { maxSize: MAX_CACHED_KEY_COUNT },
);
