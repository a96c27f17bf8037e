import { compileKeywords, foldText } from '../text';
import type { ReceiptLayout } from './layout';
import { extractStoreName } from './nameText';
import type { PrintedName } from './printedName';

const LONG_WORD_PATTERN = /\b[A-Z\d]{5,20}\b/gi;

/** Returns the words of a row that spell the domain name in `website`, which has no spaces or capitals. */
export function findDomainSpelling(website: PrintedName, { rows }: ReceiptLayout): PrintedName | undefined {
  if (website.source !== 'website') return undefined;
  const pattern = new RegExp(`(?<![\\w.@])${[...foldText(website.name)].join("[ '&.-]{0,3}")}(?!\\w| ?\\. ?co)`, 'i');
  const row = rows.find(({ text }) => pattern.test(text));
  const name = row && extractStoreName(pattern.exec(row.text)?.[0] ?? '');
  return name ? { ...website, name, cells: row.cells } : undefined;
}

/** Corrects a misread letter in each word of `logo` that the domain name and one more row spell alike. */
export function correctWordsFromDomain(
  logo: PrintedName,
  otherNames: PrintedName[],
  { rows }: ReceiptLayout,
): PrintedName | undefined {
  const website = otherNames.find(({ source }) => source === 'website');
  if (!website || logo.source !== 'header') return undefined;
  const domainName = foldText(website.name);
  const name = logo.name.replace(LONG_WORD_PATTERN, (word) => {
    const [spelling = ''] = compileKeywords({ approximate: word }).exec(domainName) ?? [];
    if (spelling.length !== word.length || rows.filter(({ foldedText }) => foldedText.includes(spelling)).length < 2)
      return word;
    const letters = /[a-z]{2}/.test(word) ? spelling.charAt(0) + spelling.slice(1).toLowerCase() : spelling;
    return spelling === foldText(word) ? word : letters;
  });
  return name === logo.name ? undefined : { ...logo, name };
}
