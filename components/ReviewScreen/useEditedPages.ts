import { useEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { listPages } from '@/domain/pages';
import type { Page, Receipt } from '@/domain/records';
import { useAppDispatch } from '@/hooks/useRedux';
import { discardPages } from '@/redux/thunks/files';

interface EditedPages {
  pages: Page[];
  hasPageChanges: boolean;
  changePages: (pages: Page[]) => void;
}

function listImageUris(pages: Page[]): string[] {
  return pages.map(({ imageUri }) => imageUri);
}

/** Holds the unsaved pages of `receipt`. On unmount, deletes the files of those that were not saved. */
export function useEditedPages(receipt: Receipt): EditedPages {
  const dispatch = useAppDispatch();
  const [initialPages] = useState(() => listPages(receipt));
  const [pages, setPages] = useState(initialPages);
  const pageHistoryRef = useRef(new Set<Page>());

  useEffect(() => {
    const pageHistory = pageHistoryRef.current;
    return () => {
      if (pageHistory.size > 0) void dispatch(discardPages([...pageHistory]));
    };
  }, [dispatch]);

  function changePages(changedPages: Page[]): void {
    for (const page of changedPages) pageHistoryRef.current.add(page);
    setPages(changedPages);
  }

  return { pages, hasPageChanges: !shallowEqual(listImageUris(pages), listImageUris(initialPages)), changePages };
}
