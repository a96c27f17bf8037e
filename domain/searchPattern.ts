// Rewriting the text of 10,000 receipts in JavaScript takes half a second. So a text gets only the two native
// calls of `foldText`, and the pattern of each query word absorbs the other differences that search ignores.
import { weakMapMemoize } from 'reselect';

import { decomposeText, HIRAGANA_TO_KATAKANA_OFFSET, truncateText } from './text';

// Bounds the size of a pattern when a long text is pasted.
const MAX_QUERY_LENGTH = 200;
// Keeps the matching time linear on a long run of hyphens.
const MAX_GAP_LENGTH = 20;
const ACCENTS = '\\u0300-\\u036F';
const VOICING_MARKS = '\\u3099\\u309A';
const DASHES = '\\-\\u2010-\\u2015\\u2212';
const APOSTROPHES = "'‘’";

/** A decimal point is significant, and so is ー where it lengthens a vowel. Elsewhere ー is a mistyped hyphen. */
const IGNORED_CHARACTER = `(?:[${ACCENTS}${DASHES}${APOSTROPHES},・·\\u200B-\\u200F]|(?<!\\d)\\.|(?<![ぁ-をァ-ヲ${VOICING_MARKS}])ー)`;
const IGNORED_CHARACTER_OR_SPACE = `(?: |${IGNORED_CHARACTER})`;
const IGNORED_AFTER_START_PATTERN = new RegExp(`(?!^)${IGNORED_CHARACTER_OR_SPACE}`, 'g');
const CHARACTER_PATTERN = new RegExp(`.[${VOICING_MARKS}]?`, 'gu');

/** Returns lower-case NFKD, in which accents and voicing marks are separate characters. */
export function foldText(text: string): string {
  return decomposeText(text).toLowerCase();
}

export function splitWords(query: string): string[] {
  return foldText(truncateText(query, MAX_QUERY_LENGTH)).split(/\s+/).filter(Boolean);
}

/** Keeps each voicing mark with its kana. */
export function splitCharacters(foldedText: string): string[] {
  return foldedText.match(CHARACTER_PATTERN) ?? [];
}

/** Keeps the first character, so that the result is empty only for an empty `foldedText`. */
export function removeIgnoredCharacters(foldedText: string): string {
  return foldedText.replace(IGNORED_AFTER_START_PATTERN, '');
}

function buildCharacterSource(character: string): string {
  // Many cash registers print a hyphen for ー.
  if (character === 'ー') return `[ー${DASHES}]`;
  if (APOSTROPHES.includes(character)) return `[${APOSTROPHES}]`;
  return character.replace(/[.*+?^${}()|[\]\\]/, '\\$&').replace(/[ぁ-ゖァ-ヶ]/, (kana) => {
    const offset = kana < 'ァ' ? HIRAGANA_TO_KATAKANA_OFFSET : -HIRAGANA_TO_KATAKANA_OFFSET;
    return `[${kana}${String.fromCharCode(kana.charCodeAt(0) + offset)}]`;
  });
}

function buildSequenceSource(characters: string[], gapSource: string): string {
  // A gap before ー could match the same hyphens as ー, which would backtrack exponentially on a printed rule.
  return characters
    .map(
      (character) => (character === 'ー' ? '' : `${gapSource}{0,${MAX_GAP_LENGTH}}`) + buildCharacterSource(character),
    )
    .join('');
}

/** Returns the pattern that finds one word of `splitWords` within a line of folded text. */
export function compileWordPattern(word: string): RegExp {
  const [firstCharacter = '', ...furtherCharacters] = splitCharacters(removeIgnoredCharacters(word));
  const unspacedSource = buildSequenceSource(furtherCharacters, IGNORED_CHARACTER);
  // A match that starts inside a Latin word cannot span a space, or "pen" would find "TYPE NO".
  const spacedSource = `(?<![a-z]{2})${buildSequenceSource(furtherCharacters, IGNORED_CHARACTER_OR_SPACE)}`;
  return new RegExp(
    `${buildCharacterSource(firstCharacter)}(?:${unspacedSource}|${spacedSource})(?![${VOICING_MARKS}])[${ACCENTS}]*`,
  );
}

const listFoldedNames = weakMapMemoize((items: { name: string }[]) => items.map(({ name }) => foldText(name)));

/** Returns the `items` whose name has every word of `query`. */
export function filterByName<Item extends { name: string }>(items: Item[], query: string): Item[] {
  const patterns = splitWords(query).map(compileWordPattern);
  const foldedNames = listFoldedNames(items);
  return items.filter((_, index) => patterns.every((pattern) => pattern.test(foldedNames[index] ?? '')));
}
