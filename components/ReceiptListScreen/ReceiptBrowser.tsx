import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { EMPTY_FILTER, isFilterActive } from '@/domain/filter';
import { summarizeReceipts } from '@/domain/totals';
import { useAppSelector } from '@/hooks/useRedux';
import { selectIsSelecting, selectSearchResult } from '@/redux/selectors/list';

import { ListControls } from './ListControls';
import { ListTitle } from './ListTitle';
import { NoResults } from './NoResults';
import { ReceiptList } from './ReceiptList';
import { SelectionHeader } from './SelectionHeader';
import { useReceiptFilter } from './useReceiptFilter';
import { useSearchTextPrefetch } from './useSearchTextPrefetch';

/** The list of a non-empty archive, with its search and filters. */
export function ReceiptBrowser(): ReactNode {
  const [typedQuery, setTypedQuery] = useState('');
  const [filter, setFilter] = useReceiptFilter();
  // The input renders each keystroke first, and the list follows.
  const query = useDeferredValue(typedQuery).trim();
  const result = useAppSelector((state) => selectSearchResult(state, query, filter));
  const isSelecting = useAppSelector(selectIsSelecting);
  const isFiltered = query !== '' || isFilterActive(filter);
  useSearchTextPrefetch();

  const shownReceipts = useMemo(
    () => [...result.sections.flatMap((section) => section.receipts), ...result.printedMatches],
    [result],
  );
  const summary = useMemo(() => (isFiltered ? summarizeReceipts(shownReceipts) : null), [isFiltered, shownReceipts]);

  function clearSearchAndFilter(): void {
    setTypedQuery('');
    setFilter(EMPTY_FILTER);
  }

  return (
    <>
      {isSelecting ? <SelectionHeader shownReceipts={shownReceipts} /> : <ListTitle />}
      <ListControls
        query={typedQuery}
        onQueryChange={setTypedQuery}
        filter={filter}
        onFilterChange={setFilter}
        isDisabled={isSelecting}
      />
      {shownReceipts.length === 0 ? (
        <NoResults query={query} hasFilter={isFilterActive(filter)} onClear={clearSearchAndFilter} />
      ) : (
        <ReceiptList result={result} summary={summary} query={query} filter={filter} />
      )}
    </>
  );
}
