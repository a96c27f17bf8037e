import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DeadlineBadge } from '@/components/common/DeadlineBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { SPACING } from '@/components/ui/theme';
import { findNearDeadline } from '@/domain/deadlines';
import type { CalendarDate, Receipt } from '@/domain/records';
import { resolveTags } from '@/domain/tags';
import { useFormat } from '@/hooks/useFormat';
import { useAppSelector } from '@/hooks/useRedux';
import { selectTags } from '@/redux/selectors/tags';
import { formatDaysLeft } from '@/utils/deadlineText';

import { fitTags } from './fitTags';

interface RowDetailsProps {
  receipt: Receipt;
  today: CalendarDate;
  /** Without a month header above the row, its date includes the year. */
  hasMonthHeader: boolean;
  width: number;
}

/** The last line of a row: dates, the refund mark, tags and the nearest deadline. */
export function RowDetails({ receipt, today, hasMonthHeader, width }: RowDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useFormat();
  const { fontScale } = useWindowDimensions();
  const sortKey = useAppSelector((state) => state.settings.sortKey);
  const tags = resolveTags(receipt.tagIds, useAppSelector(selectTags));

  function describeDates(): string {
    const addedText = t('receipt.added', { date: formatShortDate(receipt.createdAt, today) });
    if (receipt.transactionDate === null) return addedText;
    if (!hasMonthHeader) return formatDate(receipt.transactionDate, 'date');
    if (sortKey === 'createdAt') return `${formatDate(receipt.transactionDate, 'monthDay')} · ${addedText}`;
    return formatDate(receipt.transactionDate, 'monthDayWeekday');
  }

  const dateText = describeDates();
  const refundLabel = receipt.isRefund ? t('receipt.refund') : '';
  const nearDeadline = findNearDeadline(receipt, today);
  const deadlineLabel = nearDeadline ? formatDaysLeft(t, nearDeadline, today) : '';
  const visibleTags = fitTags(tags, { width: width / fontScale, dateText, refundLabel, deadlineLabel });
  const hiddenTagCount = tags.length - visibleTags.length;

  return (
    <View style={styles.line}>
      <AppText variant="caption" color="textSecondary" style={styles.date}>
        {dateText}
      </AppText>
      {receipt.isRefund && <Badge tone="neutral" icon="cash-refund" label={refundLabel} />}
      {visibleTags.map(({ id, name, color }) => (
        <Badge key={id} tone={color} label={name} />
      ))}
      {hiddenTagCount > 0 && (
        <Badge
          tone="neutral"
          label={`+${hiddenTagCount}`}
          icon={visibleTags.length === 0 ? 'tag-outline' : undefined}
        />
      )}
      {nearDeadline && <DeadlineBadge deadline={nearDeadline} label={deadlineLabel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 20, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  date: { marginRight: SPACING.xs },
});
