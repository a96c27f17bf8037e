import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderBanner } from '@/components/common/ReminderBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabScrollView } from '@/components/ui/TabScrollView';
import { useAppSelector } from '@/hooks/useRedux';
import { openUpgrade } from '@/navigation/upgrade';
import { selectIsPro } from '@/redux/selectors/entitlement';

export function EmptyUpcoming(): ReactNode {
  const { t } = useTranslation();
  const isPro = useAppSelector(selectIsPro);

  if (!isPro) {
    return (
      <TabScrollView>
        <EmptyState icon="bell-ring-outline" title={t('upcoming.freeTitle')} message={t('upcoming.freeMessage')}>
          <Button label={t('upgrade.getPro')} onPress={() => openUpgrade('deadlines')} />
        </EmptyState>
      </TabScrollView>
    );
  }
  return (
    <TabScrollView>
      <ReminderBanner hasReminders={false} />
      <EmptyState icon="bell-check-outline" title={t('upcoming.emptyTitle')} message={t('upcoming.emptyMessage')}>
        <Button variant="secondary" label={t('common.showReceipts')} onPress={() => router.navigate('/')} />
      </EmptyState>
    </TabScrollView>
  );
}
