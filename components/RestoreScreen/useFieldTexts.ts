import { useTranslation } from 'react-i18next';

import { isRevisedPage, type ComparedField, type ReceiptConflict } from '@/domain/backup/conflicts';
import { listPages } from '@/domain/pages';
import type { DeadlineKind, Receipt, Tag } from '@/domain/records';
import { getTagNames } from '@/domain/tags';
import { useFormat } from '@/hooks/useFormat';

const LABEL_KEYS = {
  storeName: 'receipt.store',
  transactionDate: 'receipt.date',
  total: 'receipt.total',
  tax: 'receipt.tax',
  registrationNumber: 'receipt.registrationNumber',
  memo: 'receipt.memo',
  tags: 'tags.title',
  return: 'deadlines.returnTitle',
  warranty: 'deadlines.warrantyTitle',
  pages: 'restore.pages',
} as const;

export interface FieldText {
  label: string;
  value: string;
}

/** Returns a function that describes the differing fields of one version of the conflict. */
export function useFieldTexts(
  { localVersion, fields }: ReceiptConflict,
  tags: Tag[],
): (version: Receipt) => FieldText[] {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatReceiptTotal } = useFormat();

  function formatDeadline({ deadlines }: Receipt, deadlineKind: DeadlineKind): string | null {
    const deadline = deadlines.find(({ kind }) => kind === deadlineKind);
    if (!deadline) return null;
    const notices = deadline.leadDays.map((count) =>
      count === 0 ? t('deadlines.onTheDay') : t('deadlines.leadDays', { count }),
    );
    const dateText = formatDate(deadline.date, 'date');
    return notices.length > 0 ? `${dateText}\n${t('restore.reminders', { notices: notices.join(' / ') })}` : dateText;
  }

  function formatPages(receipt: Receipt): string {
    const pages = listPages(receipt);
    const countText = t('restore.pageCount', { count: pages.length });
    return pages.some(isRevisedPage) ? `${countText}\n${t('restore.revisedPages')}` : countText;
  }

  function formatPageDifference(receipt: Receipt): string {
    const text = formatPages(receipt);
    const isAmbiguous = receipt !== localVersion && text === formatPages(localVersion);
    return isAmbiguous ? `${text}\n${t('restore.rearrangedPages')}` : text;
  }

  const formatters: Record<ComparedField, (receipt: Receipt) => string | null> = {
    storeName: ({ storeName }) => storeName,
    transactionDate: ({ transactionDate }) => transactionDate && formatDate(transactionDate, 'date'),
    total: formatReceiptTotal,
    tax: ({ taxMinor, currency }) => (taxMinor === null ? null : formatMoney({ totalMinor: taxMinor, currency })),
    registrationNumber: ({ registrationNumber }) => registrationNumber,
    memo: ({ memo }) => memo,
    tags: ({ tagIds }) => getTagNames(tagIds, tags).join(' · '),
    return: (receipt) => formatDeadline(receipt, 'return'),
    warranty: (receipt) => formatDeadline(receipt, 'warranty'),
    pages: formatPageDifference,
  };

  return (receipt) =>
    fields.map((field) => ({
      label: t(LABEL_KEYS[field]),
      value: formatters[field](receipt) || t('restore.noValue'),
    }));
}
