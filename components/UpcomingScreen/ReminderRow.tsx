import { isSameYear, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { countDaysUntil, getCalendarDate } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import { getReminderTime, type Reminder } from '@/domain/reminders';
import { truncateText } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useAppSelector } from '@/hooks/useRedux';
import { openReceipt } from '@/navigation/receipt';
import { isReminderScheduled, selectSyncResult } from '@/redux/selectors/reminders';

// The deadline follows the name in one text, where `numberOfLines` would cut off the deadline instead.
const MAX_SHOWN_NAME_LENGTH = 24;

function shortenStoreName(storeName: string): string {
  return storeName.length > MAX_SHOWN_NAME_LENGTH
    ? `${truncateText(storeName, MAX_SHOWN_NAME_LENGTH - 1).trimEnd()}…`
    : storeName;
}

export function ReminderRow({ reminder, today }: { reminder: Reminder; today: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatShortDate, formatStoreName } = useFormat();
  const { receipt, deadline, leadDayCount } = reminder;
  const syncResult = useAppSelector(selectSyncResult);
  const isScheduled = isReminderScheduled(syncResult, deadline, leadDayCount);
  // Without permission, the section's title says it for every row.
  const isFailed = !isScheduled && syncResult.permission === 'granted';

  function describeDay(): string {
    const date = getCalendarDate(getReminderTime(deadline.date, leadDayCount));
    if (date === today) return t('dates.today');
    if (countDaysUntil(date, today) === 1) return t('dates.tomorrow');
    return formatDate(date, isSameYear(parseISO(date), parseISO(today)) ? 'monthDayWeekday' : 'date');
  }

  return (
    <NavigationRow
      icon={isScheduled ? 'bell-outline' : 'bell-off-outline'}
      label={describeDay()}
      description={t(`upcoming.${deadline.kind}Reminder`, {
        store: shortenStoreName(formatStoreName(receipt)),
        date: formatShortDate(deadline.date, today),
      })}
      badge={isFailed && <Badge tone="warning" label={t('deadlines.notScheduled')} />}
      onPress={() => openReceipt(receipt.id)}
    />
  );
}
