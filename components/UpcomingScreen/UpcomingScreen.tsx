import { startOfHour } from 'date-fns';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { getCalendarDate } from '@/domain/dates';
import { listUpcomingItems } from '@/domain/upcoming';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useRedux';
import { selectReceiptsWithDeadlines } from '@/redux/selectors/receipts';

import { EmptyUpcoming } from './EmptyUpcoming';
import { UpcomingList } from './UpcomingList';

export function UpcomingScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  // The tab stays mounted, so its items are rebuilt only on the hour and when a receipt with a deadline changes.
  const hourStart = startOfHour(now).getTime();
  const receipts = useAppSelector(selectReceiptsWithDeadlines, shallowEqual);
  const items = useMemo(() => listUpcomingItems(receipts, new Date(hourStart)), [receipts, hourStart]);

  return (
    <Screen>
      <ScreenTitle title={t('tabs.upcoming')} />
      {items.length === 0 ? <EmptyUpcoming /> : <UpcomingList items={items} today={getCalendarDate(now)} />}
    </Screen>
  );
}
