import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { parseAmount } from '@/domain/money';
import { findDuplicateReceipt } from '@/domain/suggestions';
import type { ReceiptFormValues } from '@/domain/validation';
import { useAppSelector } from '@/hooks/useRedux';
import { openReceipt } from '@/navigation/receipt';
import { selectReceipts } from '@/redux/selectors/receipts';

const WATCHED_FIELDS = ['transactionDate', 'amountText', 'currency'] as const;

export function DuplicateBanner({ receiptId }: { receiptId: string }): ReactNode {
  const { t } = useTranslation();
  const receipts = useAppSelector(selectReceipts);
  const [transactionDate, amountText, currency] = useWatch<ReceiptFormValues, typeof WATCHED_FIELDS>({
    name: WATCHED_FIELDS,
  });

  const totalMinor = parseAmount(amountText, currency);
  const duplicate = findDuplicateReceipt(receipts, { id: receiptId, transactionDate, totalMinor, currency });
  if (!duplicate) return null;

  return (
    <Banner
      tone="warning"
      icon="content-duplicate"
      message={t('review.duplicate')}
      action={{ label: t('review.openDuplicate'), onPress: () => openReceipt(duplicate.id) }}
    />
  );
}
