import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { getCalendarDate } from '@/domain/dates';
import { listUpcomingReminders } from '@/domain/reminders';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useRedux';
import { selectReceiptsWithDeadlines } from '@/redux/selectors/receipts';

import { NoReminders } from './NoReminders';
import { ReminderList } from './ReminderList';

export function UpcomingScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const receipts = useAppSelector(selectReceiptsWithDeadlines);
  const reminders = useMemo(() => listUpcomingReminders(receipts, now), [receipts, now]);

  return (
    <Screen>
      <ScreenTitle title={t('tabs.upcoming')} />
      {reminders.length === 0 ? <NoReminders /> : <ReminderList reminders={reminders} today={getCalendarDate(now)} />}
    </Screen>
  );
}
