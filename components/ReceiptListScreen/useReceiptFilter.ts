import { useMemo, useState } from 'react';

import { EMPTY_FILTER, type ReceiptFilter } from '@/domain/filter';
import { useAppSelector } from '@/hooks/useRedux';
import { selectTags } from '@/redux/selectors/tags';

/** Holds the list's filter, without the tags that were deleted or merged after it was set. */
export function useReceiptFilter(): [filter: ReceiptFilter, setFilter: (filter: ReceiptFilter) => void] {
  const tags = useAppSelector(selectTags);
  const [chosenFilter, setFilter] = useState(EMPTY_FILTER);

  const filter = useMemo(() => {
    const tagIds = chosenFilter.tagIds.filter((tagId) => tags.some((tag) => tag.id === tagId));
    return tagIds.length === chosenFilter.tagIds.length ? chosenFilter : { ...chosenFilter, tagIds };
  }, [chosenFilter, tags]);

  return [filter, setFilter];
}
