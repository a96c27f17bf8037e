import type { ReactNode } from 'react';

import { ReceiptDetailScreen } from '@/components/ReceiptDetailScreen/ReceiptDetailScreen';
import { ReceiptRoute } from '@/components/ReceiptDetailScreen/ReceiptRoute';

export default function ReceiptDetailRoute(): ReactNode {
  return <ReceiptRoute screen={ReceiptDetailScreen} />;
}
