import type { Tag } from '@/domain/records';
import { filterByName } from '@/domain/search/filterByName';
import { selectTagUsages } from '@/redux/selectors/tags';

import { useAppSelector } from './useRedux';

// A group of chips is not virtualized.
const MAX_TAG_OPTION_COUNT = 30;

/** Returns the most used tags that match `query`. A match in `selectedTagIds` is never omitted. */
export function useTagOptions(query: string, selectedTagIds: string[] = []): { tags: Tag[]; omittedTagCount: number } {
  const matchingTags = filterByName(useAppSelector(selectTagUsages), query);
  const tags = matchingTags.filter(({ id }, index) => index < MAX_TAG_OPTION_COUNT || selectedTagIds.includes(id));
  return { tags, omittedTagCount: matchingTags.length - tags.length };
}
