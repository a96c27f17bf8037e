import { weakMapMemoize } from 'reselect';

import { normalizeSearchText, splitWords } from './searchText';
import { compileWordPattern } from './wordPattern';

const getNormalizedName = weakMapMemoize(({ name }: { name: string }) => normalizeSearchText(name));

/** Returns the `items` whose name has every word of `query`. */
export function filterByName<Item extends { name: string }>(items: Item[], query: string): Item[] {
  const patterns = splitWords(query).map(compileWordPattern);
  return items.filter((item) => patterns.every((pattern) => pattern.test(getNormalizedName(item))));
}
