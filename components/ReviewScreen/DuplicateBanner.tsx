import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { parseUnsignedAmount } from '@/domain/money';
import type { Receipt, ReceiptFormValues } from '@/domain/records';
import { findDuplicateReceipt } from '@/domain/suggestions';
import { useAppSelector } from '@/hooks/useRedux';
import { openReceipt } from '@/navigation/receipt';
import { selectReceipts } from '@/redux/selectors/receipts';

interface DuplicateBannerProps {
  receiptId: string;
  values: ReceiptFormValues;
  onAttach?: (receipt: Receipt) => void;
}

export function DuplicateBanner({ receiptId, values, onAttach }: DuplicateBannerProps): ReactNode {
  const { t } = useTranslation();
  const receipts = useAppSelector(selectReceipts);
  const { transactionDate, amountText, currency, isRefund } = values;
  const totalMinor = parseUnsignedAmount(amountText, currency);
  const duplicate = useMemo(
    () => findDuplicateReceipt(receipts, { id: receiptId, transactionDate, totalMinor, currency, isRefund }),
    [receipts, receiptId, transactionDate, totalMinor, currency, isRefund],
  );
  if (!duplicate) return null;

  return (
    <Banner
      tone="warning"
      icon="content-duplicate"
      message={t('review.duplicate')}
      action={{ label: t('review.openDuplicate'), onPress: () => openReceipt(duplicate.id) }}
      secondaryAction={onAttach && { label: t('review.attach'), onPress: () => onAttach(duplicate) }}
    />
  );
}
