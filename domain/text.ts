export const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

export function convertToKatakana(text: string): string {
  return text.replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET));
}

export function convertToHiragana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - HIRAGANA_TO_KATAKANA_OFFSET));
}

/** Returns the NFKD form, in which accents and voicing marks are separate characters. */
export function decomposeText(text: string): string {
  return text.normalize('NFKD');
}

/** Returns the NFC form, which keeps character width. */
export function composeText(text: string): string {
  return text.normalize('NFC');
}

/** Returns the NFKC form. Hermes's own NFKC leaves the voicing mark of ﾄﾞ uncomposed on iOS. */
export function normalizeUnicode(text: string): string {
  return composeText(decomposeText(text));
}

/** Counts code points, so that a character such as 𠮷 counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Orders by UTF-16 code units, which is chronological for calendar dates and timestamps. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Keeps at most `maxLength` code units, and never half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}
