import { useDeferredValue, type ReactNode } from 'react';

import { isFilterActive } from '@/domain/filter';
import { useAppSelector } from '@/hooks/useRedux';
import { selectSearchResult } from '@/redux/selectors/list';
import { selectIsSelecting } from '@/redux/selectors/selection';

import { ListControls } from './ListControls';
import { ListTitle } from './ListTitle';
import { NoResults } from './NoResults';
import { ReceiptList } from './ReceiptList';
import { SelectionHeader } from './SelectionHeader';

/** The list of a non-empty archive, with its search and filters. */
export function ReceiptBrowser(): ReactNode {
  // The input renders each keystroke first, and the list follows.
  const query = useDeferredValue(useAppSelector((state) => state.list.query)).trim();
  const filter = useAppSelector((state) => state.list.filter);
  const result = useAppSelector((state) => selectSearchResult(state, query, filter));
  const isSelecting = useAppSelector(selectIsSelecting);
  const hasRows = result.sections.length > 0 || result.printedMatches.length > 0;

  return (
    <>
      {isSelecting ? <SelectionHeader /> : <ListTitle canSelect={hasRows} />}
      <ListControls isDisabled={isSelecting} />
      {hasRows ? (
        <ReceiptList result={result} query={query} filter={filter} />
      ) : (
        <NoResults hasQuery={query !== ''} hasFilter={isFilterActive(filter)} />
      )}
    </>
  );
}
