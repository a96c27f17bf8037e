import type { Receipt, Tag } from '@/domain/records';
import { getTagNameKey } from '@/domain/tags';

export interface MergedTags {
  /** The phone's tags, followed by the added ones. */
  tags: Tag[];
  /** The id on the phone of each backup tag whose own id the phone does not have. */
  restoredTagIds: Map<string, string>;
}

/** Matches by id, so that a renamed tag keeps its receipts, and then by name. Other tags are added with their ids. */
export function mergeTags(localTags: Tag[], backupTags: Tag[]): MergedTags {
  const localIds = new Set(localTags.map(({ id }) => id));
  const idsByNameKey = new Map(localTags.map(({ id, name }) => [getTagNameKey(name), id]));
  const tags = [...localTags];
  const restoredTagIds = new Map<string, string>();
  for (const tag of backupTags.filter(({ id }) => !localIds.has(id))) {
    const nameKey = getTagNameKey(tag.name);
    const matchingId = idsByNameKey.get(nameKey);
    restoredTagIds.set(tag.id, matchingId ?? tag.id);
    if (matchingId === undefined) {
      idsByNameKey.set(nameKey, tag.id);
      tags.push(tag);
    }
  }
  return { tags, restoredTagIds };
}

export function hasRestoredTag({ tagIds }: Receipt, { restoredTagIds }: MergedTags): boolean {
  return tagIds.some((tagId) => restoredTagIds.has(tagId));
}

/** Keeps an id that neither side has a tag for, since another backup can still bring that tag back. */
export function mapTagIds(receipt: Receipt, mergedTags: MergedTags): Receipt {
  if (!hasRestoredTag(receipt, mergedTags)) return receipt;
  const tagIds = receipt.tagIds.map((tagId) => mergedTags.restoredTagIds.get(tagId) ?? tagId);
  return { ...receipt, tagIds: [...new Set(tagIds)] };
}
