import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';

/** `totalMinor` is null for receipts of which none has an amount. */
export function useFormatTotal(): (totalMinor: number | null, currency: string) => string {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (totalMinor, currency) =>
    totalMinor === null ? t('receipt.noAmount') : formatMoney({ totalMinor, currency });
}
