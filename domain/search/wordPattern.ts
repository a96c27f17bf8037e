// Rewriting the text of 10,000 receipts in JavaScript takes half a second. So a text gets only the two native calls
// of `normalizeSearchText`, and the pattern of each query word absorbs the other differences that search ignores.
// Each pattern starts with a character: Hermes scans six times slower for one that starts with a lookaround.
import { convertToHiragana, convertToKatakana } from '@/domain/text';

import { ACCENTS, APOSTROPHES, DASHES, IGNORED_CHARACTER, removeIgnoredCharacters, VOICING_MARKS } from './searchText';

// Keeps the matching time linear on a long run of hyphens.
const MAX_GAP_LENGTH = 20;
const IGNORED_CHARACTER_OR_SPACE = ` |${IGNORED_CHARACTER}`;

function buildCharacterSource(character: string): string {
  // Many cash registers print a hyphen for ー.
  if (character === 'ー') return `[ー${DASHES}]`;
  if (APOSTROPHES.includes(character)) return `[${APOSTROPHES}]`;
  const [hiragana, katakana] = [convertToHiragana(character), convertToKatakana(character)];
  if (hiragana !== katakana) return `[${hiragana}${katakana}]`;
  return character.replace(/[.*+?^${}()|[\]\\]/, '\\$&');
}

/** Returns the sources of the first character of `word` and of the rest, which allows runs of `gapSource`. */
function buildSources(word: string, gapSource: string): { head: string; tail: string } {
  const [firstCharacter = '', ...furtherCharacters] = removeIgnoredCharacters(word);
  const furtherSources = furtherCharacters.map((character) => {
    // A gap of hyphens before ー, which itself matches one, would backtrack exponentially on a printed rule.
    const gap = `(?:${character === 'ー' ? ' ' : gapSource}){0,${MAX_GAP_LENGTH}}`;
    return gap + buildCharacterSource(character);
  });
  return { head: buildCharacterSource(firstCharacter), tail: furtherSources.join('') };
}

/** Makes `tail` fail when the match starts or ends inside a run of `characterClass`. */
function requireBoundaries(tail: string, characterClass: string): string {
  return `(?<!${characterClass}{2})${tail}(?!(?<=${characterClass})${characterClass})`;
}

/** Returns the pattern that finds one word of `splitWords` within a line of normalized text. */
export function compileWordPattern(word: string): RegExp {
  const { head, tail } = buildSources(word, IGNORED_CHARACTER);
  // A match that spans a space consists of whole Latin words, or "toy" would find "TO YOUR".
  const spacedTail = requireBoundaries(buildSources(word, IGNORED_CHARACTER_OR_SPACE).tail, '[a-z]');
  return new RegExp(`${head}(?:${tail}|${spacedTail})(?![${VOICING_MARKS}])[${ACCENTS}]*`);
}

/** Matches only whole numbers, or "3/1" would find "2023/12/05". */
export function compileDatePattern(word: string): RegExp {
  const { head, tail } = buildSources(word, IGNORED_CHARACTER_OR_SPACE);
  return new RegExp(head + requireBoundaries(tail, '\\d'));
}

/** Matches every text that the other two patterns match for `prefix`, or for any word that starts with it. */
export function compilePrefixPattern(prefix: string): RegExp {
  const { head, tail } = buildSources(prefix, IGNORED_CHARACTER_OR_SPACE);
  return new RegExp(head + tail);
}
