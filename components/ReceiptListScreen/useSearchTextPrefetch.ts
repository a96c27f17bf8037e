import { useEffect } from 'react';

import { getSearchText } from '@/domain/search';
import { useAppSelector } from '@/hooks/useRedux';
import { selectReceipts } from '@/redux/selectors/receipts';

const START_DELAY_MILLISECONDS = 500;
const BATCH_SIZE = 100;

/** Normalizes the receipts' text in short batches after the first paint, so that the first keystroke need not. */
export function useSearchTextPrefetch(): void {
  const receipts = useAppSelector(selectReceipts);

  useEffect(() => {
    let timeoutId = setTimeout(() => normalizeBatch(0), START_DELAY_MILLISECONDS);

    function normalizeBatch(startIndex: number): void {
      const endIndex = startIndex + BATCH_SIZE;
      for (const receipt of receipts.slice(startIndex, endIndex)) getSearchText(receipt);
      if (endIndex < receipts.length) timeoutId = setTimeout(() => normalizeBatch(endIndex));
    }

    return () => clearTimeout(timeoutId);
  }, [receipts]);
}
