import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { Receipt } from '@/domain/records';

/** Counts `receipts`, each of which lacks a date or an amount. */
export function IncompleteBanner({ receipts, onShow }: { receipts: Receipt[]; onShow?: () => void }): ReactNode {
  const { t } = useTranslation();
  if (receipts.length === 0) return null;

  const countText = t('reports.incomplete', { count: receipts.length });
  const hasMissingDate = receipts.some(({ transactionDate }) => transactionDate === null);
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      title={hasMissingDate ? countText : undefined}
      message={hasMissingDate ? t('reports.noDateNote') : countText}
      action={onShow && { label: t('reports.show', { count: receipts.length }), onPress: onShow }}
    />
  );
}
