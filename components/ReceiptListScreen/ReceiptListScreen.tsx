import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/hooks/useRedux';
import { selectReceiptCount } from '@/redux/selectors/receipts';

import { EmptyArchive } from './EmptyArchive';
import { ReceiptBrowser } from './ReceiptBrowser';

export function ReceiptListScreen(): ReactNode {
  const receiptCount = useAppSelector(selectReceiptCount);
  return <Screen>{receiptCount === 0 ? <EmptyArchive /> : <ReceiptBrowser />}</Screen>;
}
