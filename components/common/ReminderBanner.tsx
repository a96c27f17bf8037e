import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { Deadline } from '@/domain/records';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useServices } from '@/hooks/useServices';
import { selectSyncResult } from '@/redux/selectors/reminders';
import { requestNotificationPermission } from '@/redux/thunks/deadlines';

import { ReminderFailureBanner } from './ReminderFailureBanner';

interface ReminderBannerProps {
  /** Without reminders, a permission that was never asked for is not shown, since the first save asks for it. */
  hasReminders: boolean;
  /** Limits the count of failed reminders to these. */
  deadlines?: Deadline[];
}

/** Says why reminders will not arrive, if they will not: notifications are off, or the latest sync failed. */
export function ReminderBanner({ hasReminders, deadlines }: ReminderBannerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const { permission } = useAppSelector(selectSyncResult);

  const isPermissionNeeded = permission === 'denied' || (permission === 'undetermined' && hasReminders);
  if (!isPermissionNeeded) return <ReminderFailureBanner deadlines={deadlines} />;

  const action =
    permission === 'denied'
      ? { label: t('common.openSettings'), onPress: () => system.openSettings() }
      : { label: t('deadlines.allowNotifications'), onPress: () => dispatch(requestNotificationPermission()) };
  return <Banner tone="warning" icon="bell-off-outline" message={t('deadlines.notificationsOff')} action={action} />;
}
