import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { SPACING } from '@/components/ui/theme';
import { countDaysUntil } from '@/domain/dates';
import { isNearDeadline } from '@/domain/deadlines';
import type { CalendarDate, Receipt } from '@/domain/records';
import { getTagNames } from '@/domain/tags';
import { compareStrings } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useAppSelector } from '@/hooks/useRedux';
import { selectTags } from '@/redux/selectors/tags';

import { estimateBadgeWidth, estimateTextWidth, fitTagNames, OVERFLOW_BADGE_WIDTH } from './fitTagNames';

interface RowDetailsProps {
  receipt: Receipt;
  today: CalendarDate;
  /** Without a month header above the row, its date includes the year. */
  hasMonthHeader: boolean;
  width: number;
}

/** The second line of a row: dates, tags and the nearest deadline. */
export function RowDetails({ receipt, today, hasMonthHeader, width }: RowDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useFormat();
  const { fontScale } = useWindowDimensions();
  const sortKey = useAppSelector((state) => state.settings.sortKey);
  const tagNames = getTagNames(receipt.tagIds, useAppSelector(selectTags));

  function describeDates(): string {
    const addedText = t('receipt.added', { date: formatShortDate(receipt.createdAt, today) });
    if (receipt.transactionDate === null) return addedText;
    if (!hasMonthHeader) return formatDate(receipt.transactionDate, 'date');
    if (sortKey === 'createdAt') return `${formatDate(receipt.transactionDate, 'monthDay')} · ${addedText}`;
    return formatDate(receipt.transactionDate, 'monthDayWeekday');
  }

  function describeNearestDeadline(): string | null {
    const nearDeadlines = receipt.deadlines.filter(({ date }) => isNearDeadline(date, today));
    const [deadline] = nearDeadlines.sort((first, second) => compareStrings(first.date, second.date));
    if (!deadline) return null;

    const kind = t(`deadlines.${deadline.kind}`);
    const count = countDaysUntil(deadline.date, today);
    return count === 0 ? t('deadlines.badgeToday', { kind }) : t('deadlines.badge', { kind, count });
  }

  const dateText = describeDates();
  const deadlineText = describeNearestDeadline();
  const widthAfterDate = width / fontScale - estimateTextWidth(dateText);
  const widthBesideDeadline = widthAfterDate - (deadlineText ? estimateBadgeWidth(deadlineText) : 0);
  // A deadline badge that leaves no room for tags wraps to the next line.
  const visibleTagNames = fitTagNames(
    tagNames,
    widthBesideDeadline < OVERFLOW_BADGE_WIDTH ? widthAfterDate : widthBesideDeadline,
  );
  const hiddenTagCount = tagNames.length - visibleTagNames.length;

  return (
    <View style={styles.line}>
      <AppText variant="caption" color="textSecondary">
        {dateText}
      </AppText>
      {visibleTagNames.map((tagName) => (
        <Badge key={tagName} label={tagName} />
      ))}
      {hiddenTagCount > 0 && (
        <Badge label={`+${hiddenTagCount}`} icon={visibleTagNames.length === 0 ? 'tag-outline' : undefined} />
      )}
      {deadlineText !== null && <Badge tone="danger" icon="bell-outline" label={deadlineText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: SPACING.xs,
  },
});
