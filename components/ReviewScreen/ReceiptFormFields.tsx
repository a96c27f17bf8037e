import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';

import { AmountField } from './AmountField';
import { DateField } from './DateField';
import { DuplicateBanner } from './DuplicateBanner';
import { MemoField } from './MemoField';
import { StoreField } from './StoreField';
import { TagsField } from './TagsField';
import type { DraftScan } from './useDraftScan';

/** `scan` is null when a saved receipt is edited. */
export function ReceiptFormFields({ receiptId, scan }: { receiptId: string; scan: DraftScan | null }): ReactNode {
  return (
    <>
      <DuplicateBanner receiptId={receiptId} />
      <Card separatorInset={0}>
        <StoreField scan={scan} />
        <DateField scan={scan} />
        <AmountField scan={scan} />
      </Card>
      <Card separatorInset={0}>
        <MemoField />
        <TagsField preferredNames={scan?.recognition?.knownShop?.tagNames ?? []} />
      </Card>
    </>
  );
}
