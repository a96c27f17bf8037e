import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { countDaysUntil, getCalendarDate } from '@/domain/dates';
import type { Deadline } from '@/domain/records';
import { getReminderTimes } from '@/domain/reminders';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useRedux';

/** Says when the next reminder comes, or why none will. */
export function ReminderStatus({ date, leadDays }: Pick<Deadline, 'date' | 'leadDays'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const now = useNow();
  const isDenied = useAppSelector((state) => state.system.notificationPermission === 'denied');
  const [nextTime] = getReminderTimes({ date, leadDays }, now);
  const willNotify = nextTime !== undefined && !isDenied;
  const color = willNotify ? 'textSecondary' : 'warning';

  function describeStatus(): string {
    const today = getCalendarDate(now);
    if (date < today) return t('deadlines.datePassed');
    if (leadDays.length === 0) return t('deadlines.noReminder');
    if (!nextTime) return t('deadlines.timesPassed');
    if (isDenied) return t('deadlines.notScheduled');

    const nextDate = getCalendarDate(nextTime);
    if (nextDate === today) return t('deadlines.nextToday');
    if (countDaysUntil(nextDate, today) === 1) return t('deadlines.nextTomorrow');
    return t('deadlines.next', { date: formatDate(nextDate, 'date') });
  }

  return (
    <View style={styles.line}>
      <Icon name={willNotify ? 'bell-outline' : 'bell-off-outline'} color={color} size={16} />
      <AppText variant="caption" color={color} style={styles.text}>
        {describeStatus()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
  text: { flex: 1 },
});
