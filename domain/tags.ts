import type { Tag } from './records';
import { normalizeUnicode } from './text';

function getComparisonKey(name: string): string {
  return normalizeUnicode(name).toLowerCase();
}

/** Tag names are unique regardless of case and character width. */
export function isSameTagName(first: string, second: string): boolean {
  return getComparisonKey(first) === getComparisonKey(second);
}

export function findTagByName(tags: Tag[], name: string): Tag | undefined {
  return tags.find((tag) => isSameTagName(tag.name, name));
}

/** Returns the id of each of `names`, and the tags that must be created for them. */
export function resolveTagNames(
  tags: Tag[],
  names: string[],
  generateId: () => string,
): { tagIds: string[]; createdTags: Tag[] } {
  const createdTags: Tag[] = [];
  const tagIds = new Set<string>();
  for (const name of names) {
    let tag = findTagByName(tags, name) ?? findTagByName(createdTags, name);
    if (!tag) {
      tag = { id: generateId(), name };
      createdTags.push(tag);
    }
    tagIds.add(tag.id);
  }
  return { tagIds: [...tagIds], createdTags };
}

/** Skips an id without a tag, which remains after the stored tags were unreadable. */
export function getTagNames(tagIds: string[], tags: Tag[]): string[] {
  return tagIds.flatMap((tagId) => tags.find((tag) => tag.id === tagId)?.name ?? []);
}
