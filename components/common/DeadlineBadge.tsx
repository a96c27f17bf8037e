import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { Deadline } from '@/domain/records';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useRedux';
import { getNextNotificationTime, selectSyncResult } from '@/redux/selectors/reminders';

/** Marks a near deadline. It has a bell only while a notification is still to arrive. */
export function DeadlineBadge({ deadline, label }: { deadline: Deadline; label: string }): ReactNode {
  const nextTime = getNextNotificationTime(useAppSelector(selectSyncResult), deadline, useNow());
  return <Badge tone="danger" icon={nextTime && 'bell-outline'} label={label} />;
}
