import { distance } from 'fastest-levenshtein';

import namesByMarket from '@/assets/chains/names.json';

import type { Row } from '../rows';
import { CJK_PATTERN, foldText, hasWholeWords } from '../text';

/** The names of chains by their key, which is the folded name. */
export type Chains = Map<string, string>;

const MARKETS_BY_CURRENCY: Record<string, keyof typeof namesByMarket> = { JPY: 'japanese', CNY: 'chinese' };
// A shorter name is also an ordinary word, a part of one, or one edit away from an unrelated name.
const DISTINCTIVE_KEY_PATTERN = /.{6}|\W{4}|[一-鿿]{3}/;
const chainsByMarket: Record<string, Chains> = {};

/** Folds each market's names on first use. */
function loadChains(currency: string): Chains {
  const market = MARKETS_BY_CURRENCY[currency] ?? 'english';
  const names = `${namesByMarket.world}|${namesByMarket[market]}`;
  return (chainsByMarket[market] ??= new Map(names.split('|').map((name) => [foldText(name), name])));
}

export function findPrintedChains(rows: Row[], currency: string): Chains {
  const text = rows.map(({ foldedText }) => foldedText).join('');
  return new Map([...loadChains(currency)].filter(([key]) => text.includes(key)));
}

/** Returns the name of the longest of `chains` that is a distinctive part of `text`. */
export function findChainName(text: string, chains: Chains): string | undefined {
  const foldedText = foldText(text);
  const keys = [...chains.keys()].filter((key) => foldedText.includes(key) && DISTINCTIVE_KEY_PATTERN.test(key));
  keys.sort((first, second) => second.length - first.length);
  return chains.get(keys.find((key) => CJK_PATTERN.test(key) || hasWholeWords(text, key)) ?? '');
}

/** Returns a distinctive chain name that is one edit away from `name`. */
export function findSimilarChainName(name: string, currency: string): string | undefined {
  const [foldedName, chains] = [foldText(name), loadChains(currency)];
  const keys = [...chains.keys()].filter((key) => Math.abs(key.length - foldedName.length) <= 1);
  return chains.get(keys.find((key) => distance(key, foldedName) === 1 && DISTINCTIVE_KEY_PATTERN.test(key)) ?? '');
}
