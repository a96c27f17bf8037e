import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { Deadline } from '@/domain/records';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { countFailedReminders, selectSyncResult } from '@/redux/selectors/reminders';
import { syncReminders } from '@/redux/thunks/syncReminders';
import { showErrorToast, showToast } from '@/utils/toast';

/** Shows what the latest sync failed to schedule or cancel, with Retry. `deadlines` limits the count to their own. */
export function ReminderFailureBanner({ deadlines }: { deadlines?: Deadline[] }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const syncResult = useAppSelector(selectSyncResult);
  // Several mounted screens have this banner, and the screen reader would speak each.
  const isFocused = useIsFocused();
  const count = deadlines ? countFailedReminders(syncResult, deadlines) : syncResult.failedNotificationIds.length;

  const [retrySync, isRetrying] = useTask(async () => {
    const { permission, failedNotificationIds, hasFailedCancellation } = await dispatch(syncReminders()).unwrap();
    if (permission === 'granted' && failedNotificationIds.length === 0 && !hasFailedCancellation) {
      showToast('success', t('deadlines.retrySucceeded'));
    } else {
      showToast('error', t('deadlines.retryFailed'), t('deadlines.retryFailedDetail'));
    }
  }, showErrorToast);

  const messages = [
    count > 0 && t('deadlines.scheduleFailed', { count }),
    syncResult.hasFailedCancellation && t('deadlines.cancelFailed'),
  ].filter(Boolean);
  if (!isFocused || messages.length === 0) return null;

  return (
    <Banner
      tone="warning"
      icon={isRetrying ? undefined : 'bell-off-outline'}
      message={messages.join('\n')}
      action={{ label: t('common.retry'), onPress: retrySync }}
    />
  );
}
