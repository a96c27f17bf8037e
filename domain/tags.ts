import { weakMapMemoize } from 'reselect';

import { TAG_COLORS, type Tag, type TagColor } from './records';
import { normalizeUnicode } from './text';

export type TagFields = Omit<Tag, 'id'>;

/** Tag names are unique regardless of case and character width. */
export function getTagNameKey(name: string): string {
  return normalizeUnicode(name).toLowerCase();
}

export function isSameTagName(first: string, second: string): boolean {
  return getTagNameKey(first) === getTagNameKey(second);
}

const indexTagsByName = weakMapMemoize((tags: Tag[]) => new Map(tags.map((tag) => [getTagNameKey(tag.name), tag])));

/** Indexes each `tags` array once, so that array must not be mutated afterwards. */
export function findTagByName(tags: Tag[], name: string): Tag | undefined {
  return indexTagsByName(tags).get(getTagNameKey(name));
}

/** Tags get the colours in turn. */
export function getTagColor(tagIndex: number): TagColor {
  return TAG_COLORS[tagIndex % TAG_COLORS.length] ?? TAG_COLORS[0];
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
    let tag = findTagByName(tags, name) ?? createdTags.find((createdTag) => isSameTagName(createdTag.name, name));
    if (!tag) {
      tag = { id: generateId(), name, color: getTagColor(tags.length + createdTags.length) };
      createdTags.push(tag);
    }
    tagIds.add(tag.id);
  }
  return { tagIds: [...tagIds], createdTags };
}

const indexTagsById = weakMapMemoize((tags: Tag[]) => new Map(tags.map((tag) => [tag.id, tag])));

/** Skips an id without a tag, which remains after the stored tags were unreadable. */
export function resolveTags(tagIds: string[], tags: Tag[]): Tag[] {
  const tagsById = indexTagsById(tags);
  return tagIds.flatMap((tagId) => tagsById.get(tagId) ?? []);
}

export function getTagNames(tagIds: string[], tags: Tag[]): string[] {
  return resolveTags(tagIds, tags).map(({ name }) => name);
}
