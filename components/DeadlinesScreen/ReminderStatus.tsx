import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/components/ui/theme';
import { countDaysUntil, getCalendarDate } from '@/domain/dates';
import { hasSameFields, type DeadlineFields } from '@/domain/deadlines';
import type { Deadline } from '@/domain/records';
import { getReminderTimes } from '@/domain/reminders';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useRedux';
import { getNextNotificationTime, selectSyncResult } from '@/redux/selectors/reminders';

interface ReminderStatusProps {
  fields: DeadlineFields;
  storedDeadline: Deadline | undefined;
}

/** Says when the next reminder comes, or why none will. For unsaved `fields`, it says what Save would schedule. */
export function ReminderStatus({ fields, storedDeadline }: ReminderStatusProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const now = useNow();
  const syncResult = useAppSelector(selectSyncResult);
  const [chosenTime] = getReminderTimes(fields, now);

  function findNextTime(): Date | undefined {
    const isStored = storedDeadline && hasSameFields(storedDeadline, fields);
    if (isStored) return getNextNotificationTime(syncResult, storedDeadline, now);
    return syncResult.permission === 'denied' ? undefined : chosenTime;
  }

  const nextTime = findNextTime();
  const color = nextTime ? 'textSecondary' : 'warning';

  function describeStatus(): string {
    const today = getCalendarDate(now);
    if (fields.date < today) return t('deadlines.datePassed');
    if (fields.leadDays.length === 0) return t('deadlines.noReminder');
    if (!chosenTime) return t('deadlines.timesPassed');
    if (!nextTime) return t('deadlines.notScheduled');

    const nextDate = getCalendarDate(nextTime);
    if (nextDate === today) return t('deadlines.nextToday');
    if (countDaysUntil(nextDate, today) === 1) return t('deadlines.nextTomorrow');
    return t('deadlines.next', { date: formatDate(nextDate, 'date') });
  }

  return (
    <View style={styles.line}>
      <Icon name={nextTime ? 'bell-outline' : 'bell-off-outline'} color={color} size={16} />
      <AppText variant="caption" color={color} style={styles.text}>
        {describeStatus()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1 },
});
