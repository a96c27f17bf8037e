import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotificationsOffBanner } from '@/components/common/NotificationsOffBanner';
import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/CardSegment';
import { Footnote } from '@/components/ui/Footnote';
import { useFloatingBarClearance } from '@/components/ui/layout';
import { SPACING } from '@/components/ui/theme';
import { countDaysUntil, getCalendarDate } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import type { Reminder } from '@/domain/reminders';
import { useFormat } from '@/hooks/useFormat';

import { ReminderRow } from './ReminderRow';

const NEXT_WEEK_DAY_COUNT = 7;

export function ReminderList({ reminders, today }: { reminders: Reminder[]; today: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const paddingBottom = useFloatingBarClearance();

  function isInNextWeek({ fireAt }: Reminder): boolean {
    return countDaysUntil(getCalendarDate(fireAt), today) <= NEXT_WEEK_DAY_COUNT;
  }

  function getGroupTitle(reminder: Reminder | undefined): string | null {
    if (!reminder) return null;
    if (isInNextWeek(reminder)) return t('upcoming.nextWeek');
    const year = String(reminder.fireAt.getFullYear());
    return today.startsWith(year) ? t('upcoming.later') : formatDate(year, 'year');
  }

  function renderItem({ item: reminder, index }: ListRenderItemInfo<Reminder>): ReactElement {
    const groupTitle = getGroupTitle(reminder);
    const isFirst = groupTitle !== getGroupTitle(reminders[index - 1]);
    const isLast = groupTitle !== getGroupTitle(reminders[index + 1]);
    return (
      <View>
        {isFirst && (
          <AppText role="heading" variant="label" color="textSecondary" style={styles.groupTitle}>
            {groupTitle}
          </AppText>
        )}
        <CardSegment isFirst={isFirst} isLast={isLast} separatorInset={70}>
          <ReminderRow reminder={reminder} isSoon={isInNextWeek(reminder)} />
        </CardSegment>
      </View>
    );
  }

  return (
    <FlashList
      data={reminders}
      renderItem={renderItem}
      keyExtractor={(reminder) => reminder.notificationId}
      ListHeaderComponent={<NotificationsOffBanner hasDeadlines />}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={<Footnote isCentered text={t('upcoming.footer')} />}
      ListFooterComponentStyle={styles.footer}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg },
  groupTitle: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg + SPACING.xs },
  footer: { padding: SPACING.md },
});
