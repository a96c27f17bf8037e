import { decomposeText, normalizeUnicode } from '@/domain/text';

// OCR mixes the Japanese, simplified and traditional forms of a character. Each group folds to its first member.
const CHARACTER_VARIANT_GROUPS = `計计 額额 総总總 税稅 収收 領领嶺 証證证 書书 現现 費费 預预 釣钓 銭钱錢 買买 対对對
  抜拔 様樣样 内內 号號 録錄录禄 電电 話话 区區 応应應 実实實 発发發 員员 時时 価价價 数數 点點 値值 済濟 決决 会會
  細细 カ力 ト卜 タ夕 ロ口 ー一 エ工 ニ二 ハ八`.split(/\s+/);
const foldedCharacters = new Map(
  CHARACTER_VARIANT_GROUPS.flatMap((group) => [...group].map((variant) => [variant, group.charAt(0)] as const)),
);
const VARIANT_PATTERN = new RegExp(`[${CHARACTER_VARIANT_GROUPS.join('')}]`, 'g');
// A PDF can encode a character as the radical with the same glyph, and NFKC does not convert these radicals.
const RADICALS = '⺟⺠⻄⻅⻆⻉⻋⻑⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻨⻩⻫⻬⻭⻮⻯⻰⻲';
const RADICAL_CHARACTERS = '母民西见角贝车長长门青韦页风飞食马骨鬼鱼鸟麦黄斉齐歯齿竜龙亀';
const DASH_PATTERN = /[‐-―−]/g;
const NON_ALPHANUMERIC_PATTERN = /[^\p{L}\p{N}]/gu;
const WORD_BOUNDARY_PATTERN = /(?<=[a-z])(?=[A-Z])|(?<=[A-Za-z]{2})(?=\d)|(?<=\d)(?=[A-Z][A-Za-z]{2})/g;
const SHORT_LATIN_PATTERN = /^[A-Z]{1,6}$/;
export const CJK_PATTERN = /[ぁ-ヶ一-鿿]/;

export function replaceRadicals(text: string): string {
  return text.replace(/[⺀-⻳]/g, (radical) => RADICAL_CHARACTERS[RADICALS.indexOf(radical)] ?? radical);
}

/** Converts full-width characters, dashes and runs of white space to their plain forms. */
export function normalizeText(text: string): string {
  return normalizeUnicode(replaceRadicals(text)).replace(/\s+/g, ' ').replace(DASH_PATTERN, '-').trim();
}

/**
 * Reduces `text` to the form in which keywords are compared: upper-case letters and digits, without the spaces,
 * accents, voicing marks (ポ, ボ, ホ) and character variants that OCR does not read reliably.
 */
export function foldText(text: string): string {
  return decomposeText(text)
    .toUpperCase()
    .replace(NON_ALPHANUMERIC_PATTERN, '')
    .replace(VARIANT_PATTERN, (variant) => foldedCharacters.get(variant) ?? variant);
}

/** Comma-separated keywords by their position in a text. `approximate` allows one misread or lost character. */
type KeywordTable = Partial<Record<'anywhere' | 'prefix' | 'suffix' | 'whole' | 'approximate', string>>;

export function splitKeywords(keywords: string): string[] {
  const foldedKeywords = keywords.split(',').map(foldText);
  return foldedKeywords.sort((first, second) => second.length - first.length);
}

function buildMisreadForms(keyword: string): string[] {
  return [...keyword].map((_, index) => `${keyword.slice(0, index)}.?${keyword.slice(index + 1)}`);
}

/** Returns a pattern that finds the table's keywords in the result of `foldText`. */
export function compileKeywords({ anywhere, prefix, suffix, whole, approximate }: KeywordTable): RegExp {
  const branches = [
    whole && `^(?:${splitKeywords(whole).join('|')})$`,
    prefix && `^(?:${splitKeywords(prefix).join('|')})`,
    suffix && `(?:${splitKeywords(suffix).join('|')})$`,
    anywhere && splitKeywords(anywhere).join('|'),
    approximate && splitKeywords(approximate).flatMap(buildMisreadForms).join('|'),
  ];
  return new RegExp(branches.filter(Boolean).join('|'));
}

/** Restores the spaces that OCR lost where the case changes, or between a letter and a digit. */
export function separateWords(text: string): string {
  return text.replace(WORD_BOUNDARY_PATTERN, ' ');
}

/** Returns whether the folded `keyword` is whole words of `text`, or `text` is capitals without any word break. */
export function hasWholeWords(text: string, keyword: string): boolean {
  if (!/[a-z ]/.test(text)) return true;
  return new RegExp(`(?<![A-Z])${[...keyword].join('\\W*')}S?(?![A-Z])`, 'i').test(separateWords(decomposeText(text)));
}

/** Returns a predicate on unfolded text. A short Latin keyword must be made of whole words. */
export function compileWords(table: KeywordTable): (text: string) => boolean {
  const pattern = new RegExp(compileKeywords(table), 'g');
  const isWord = (text: string, key: string): boolean => !SHORT_LATIN_PATTERN.test(key) || hasWholeWords(text, key);
  return (text) => (foldText(text).match(pattern) ?? []).some((keyword) => isWord(text, keyword));
}

export function matchesAny(text: string, patterns: RegExp[]): boolean {
  return patterns.some((pattern) => pattern.test(text));
}

export function removeMatches(text: string, patterns: RegExp[]): string {
  return patterns.reduce((remainder, pattern) => remainder.replace(pattern, ''), text);
}
