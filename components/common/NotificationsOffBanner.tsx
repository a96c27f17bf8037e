import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useServices } from '@/hooks/useServices';
import { requestNotificationPermission } from '@/redux/thunks/deadlines';

/** Hidden before the first deadline is saved, unless permission is already denied, since that save asks for it. */
export function NotificationsOffBanner({ hasDeadlines }: { hasDeadlines: boolean }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const permission = useAppSelector((state) => state.system.notificationPermission);

  const isVisible = permission === 'denied' || (permission === 'undetermined' && hasDeadlines);
  if (!isVisible) return null;

  const action =
    permission === 'denied'
      ? { label: t('common.openSettings'), onPress: () => system.openSettings() }
      : { label: t('deadlines.allowNotifications'), onPress: () => dispatch(requestNotificationPermission()) };
  return <Banner tone="warning" icon="bell-off-outline" message={t('deadlines.notificationsOff')} action={action} />;
}
