import type { TFunction } from 'i18next';

import type { Tone } from '@/components/ui/theme';
import type { ReceiptFilter } from '@/domain/filter';
import type { Report } from '@/domain/report/buildReport';

export const GROUPINGS = ['tags', 'stores'] as const;

export type Grouping = (typeof GROUPINGS)[number];

export interface BreakdownItem {
  key: string;
  label: string;
  tone: Tone;
  receiptCount: number;
  totalMinor: number | null;
  /** Select the item's receipts from those of the report. */
  conditions: Partial<ReceiptFilter>;
}

export function listBreakdownItems(report: Report, grouping: Grouping, t: TFunction): BreakdownItem[] {
  if (grouping === 'stores') {
    return report.storeAmounts.map(({ storeName, receiptCount, totalMinor }) => ({
      key: `store/${storeName}`,
      label: storeName || t('receipt.noStoreName'),
      tone: storeName ? 'primary' : 'neutral',
      receiptCount,
      totalMinor,
      conditions: { storeName },
    }));
  }
  return report.tagAmounts.map(({ tag, receiptCount, totalMinor }) => ({
    key: `tag/${tag?.id ?? ''}`,
    label: tag?.name ?? t('filter.noTag'),
    tone: tag?.color ?? 'neutral',
    receiptCount,
    totalMinor,
    conditions: tag ? { tagIds: [tag.id] } : { includesUntagged: true },
  }));
}
