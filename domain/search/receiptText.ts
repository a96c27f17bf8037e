import { weakMapMemoize } from 'reselect';

import type { Receipt, Tag } from '@/domain/records';
import { getTagNames } from '@/domain/tags';

import { normalizeSearchText } from './searchText';

/** Returns the normalized store name, memo and tag names, each on a line of its own. */
export const getFieldText = weakMapMemoize((tags: Tag[], { storeName, memo, tagIds }: Receipt): string =>
  normalizeSearchText([storeName, memo, ...getTagNames(tagIds, tags)].join('\n')),
);

/** Returns the field text, followed by the normalized `ocrRaw`. */
export const getFullText = weakMapMemoize(
  (tags: Tag[], receipt: Receipt): string => `${getFieldText(tags, receipt)}\n${normalizeSearchText(receipt.ocrRaw)}`,
);
