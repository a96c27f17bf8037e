import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/components/ui/theme';
import { getCalendarDate } from '@/domain/dates';
import { hasSameFields, type DeadlineFields } from '@/domain/deadlines';
import type { Deadline } from '@/domain/records';
import { getReminderStatus, getReminderTimes } from '@/domain/reminders';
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

  function findNextTime(): Date | undefined {
    const isStored = storedDeadline && hasSameFields(storedDeadline, fields);
    if (isStored) return getNextNotificationTime(syncResult, storedDeadline, now);
    return syncResult.permission === 'denied' ? undefined : getReminderTimes(fields, now)[0];
  }

  const nextTime = findNextTime();
  const nextDate = nextTime && getCalendarDate(nextTime);
  const color = nextDate ? 'textSecondary' : 'warning';

  return (
    <View style={styles.line}>
      <Icon name={nextDate ? 'bell-outline' : 'bell-off-outline'} color={color} size={16} />
      <AppText variant="caption" color={color} style={styles.text}>
        {t(`deadlines.${getReminderStatus(fields, nextDate, now)}`, { date: nextDate && formatDate(nextDate, 'date') })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1 },
});
