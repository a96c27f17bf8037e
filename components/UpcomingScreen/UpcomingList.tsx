import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReminderBanner } from '@/components/common/ReminderBanner';
import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/CardSegment';
import { useFloatingBarClearance } from '@/components/ui/layout';
import { NAVIGATION_ROW_INSET } from '@/components/ui/NavigationRow';
import { SPACING } from '@/components/ui/theme';
import type { CalendarDate } from '@/domain/records';
import { getNotificationId } from '@/domain/reminders';
import { DUE_DEADLINE_DAY_COUNT, isReminder, type UpcomingItem } from '@/domain/upcoming';
import { useAppSelector } from '@/hooks/useRedux';
import { areNotificationsOff, selectSyncResult } from '@/redux/selectors/reminders';

import { DUE_DEADLINE_ROW_INSET, DueDeadlineRow } from './DueDeadlineRow';
import { ReminderRow } from './ReminderRow';

function getItemType(item: UpcomingItem | undefined): 'reminder' | 'deadline' | undefined {
  return item && (isReminder(item) ? 'reminder' : 'deadline');
}

function getItemKey(item: UpcomingItem): string {
  return isReminder(item) ? getNotificationId(item.deadline, item.leadDayCount) : item.deadline.id;
}

export function UpcomingList({ items, today }: { items: UpcomingItem[]; today: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useFloatingBarClearance();
  const { permission } = useAppSelector(selectSyncResult);
  const remindersTitle = t(areNotificationsOff(permission) ? 'upcoming.remindersOffTitle' : 'upcoming.remindersTitle');

  function renderItem({ item, index }: ListRenderItemInfo<UpcomingItem>): ReactElement {
    const isFirst = getItemType(item) !== getItemType(items[index - 1]);
    const isLast = getItemType(item) !== getItemType(items[index + 1]);
    const separatorInset = isReminder(item) ? NAVIGATION_ROW_INSET : DUE_DEADLINE_ROW_INSET;
    return (
      <View testID="upcoming-item">
        {isFirst && (
          <AppText
            role="heading"
            variant="label"
            color="textSecondary"
            style={[styles.sectionTitle, index > 0 && styles.laterSectionTitle]}
          >
            {isReminder(item) ? remindersTitle : t('upcoming.dueTitle', { count: DUE_DEADLINE_DAY_COUNT })}
          </AppText>
        )}
        <CardSegment isFirst={isFirst} isLast={isLast} separatorInset={separatorInset}>
          {isReminder(item) ? (
            <ReminderRow reminder={item} today={today} />
          ) : (
            <DueDeadlineRow {...item} today={today} />
          )}
        </CardSegment>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={<ReminderBanner hasReminders={items.some(isReminder)} />}
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg },
  sectionTitle: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg + SPACING.xs },
  laterSectionTitle: { paddingTop: SPACING.xl },
});
