import type { ReactNode } from 'react';

import { ReceiptRoute } from '@/components/ReceiptDetailScreen/ReceiptRoute';
import { EditReceiptScreen } from '@/components/ReviewScreen/EditReceiptScreen';

export default function EditReceiptRoute(): ReactNode {
  return <ReceiptRoute screen={EditReceiptScreen} />;
}
