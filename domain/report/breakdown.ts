import type { Receipt, Tag } from '@/domain/records';
import { getSearchKey } from '@/domain/search/searchText';
import { resolveTags } from '@/domain/tags';

import { sumAmounts, type Amounts } from './amounts';

export interface TagAmounts extends Amounts {
  /** Null for the receipts without a tag. */
  tag: Tag | null;
}

export interface StoreAmounts extends Amounts {
  /** Empty for the receipts without a store name. */
  storeName: string;
}

function groupReceipts<Key>(receipts: Receipt[], listKeys: (receipt: Receipt) => Key[]): [Key, Receipt[]][] {
  const groups = new Map<Key, Receipt[]>();
  for (const receipt of receipts) {
    for (const key of listKeys(receipt)) {
      const group = groups.get(key);
      if (group) group.push(receipt);
      else groups.set(key, [receipt]);
    }
  }
  return [...groups];
}

function compareTotalsDescending(first: Amounts, second: Amounts): number {
  return (second.totalMinor ?? 0) - (first.totalMinor ?? 0);
}

/** The largest total is first, and the receipts without a tag are last. A receipt counts under each of its tags. */
export function sumAmountsByTag(receipts: Receipt[], tags: Tag[]): TagAmounts[] {
  // `resolveTags` for each receipt slows a year's report.
  const tagsById = new Map<string | null, Tag>(tags.map((tag) => [tag.id, tag]));
  const groups = groupReceipts<string | null>(receipts, ({ tagIds }) => {
    const knownTagIds = tagIds.filter((tagId) => tagsById.has(tagId));
    return knownTagIds.length > 0 ? knownTagIds : [null];
  });
  return groups
    .map(([tagId, group]) => ({ tag: tagsById.get(tagId) ?? null, ...sumAmounts(group) }))
    .sort((first, second) => Number(!first.tag) - Number(!second.tag) || compareTotalsDescending(first, second));
}

function findLastUpdated(receipts: Receipt[]): Receipt {
  return receipts.reduce((last, receipt) => (receipt.updatedAt > last.updatedAt ? receipt : last));
}

/** The largest total is first. A store is spelled as on its most recently updated receipt. */
export function sumAmountsByStore(receipts: Receipt[]): StoreAmounts[] {
  return groupReceipts(receipts, ({ storeName }) => [getSearchKey(storeName)])
    .map(([, group]) => ({ storeName: findLastUpdated(group).storeName, ...sumAmounts(group) }))
    .sort(compareTotalsDescending);
}

/** True when the rows of `sumAmountsByTag` overlap. */
export function hasReceiptWithSeveralTags(receipts: Receipt[], tags: Tag[]): boolean {
  return receipts.some(({ tagIds }) => tagIds.length > 1 && resolveTags(tagIds, tags).length > 1);
}
