import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoCard } from '@/components/ui/InfoCard';
import { StackScreen } from '@/components/ui/StackScreen';

export function DisclaimerScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('disclaimer.title')}>
      <InfoCard
        items={[
          { icon: 'eye-outline', title: t('disclaimer.accuracyTitle'), message: t('disclaimer.accuracyMessage') },
          { icon: 'archive-outline', title: t('disclaimer.originalTitle'), message: t('disclaimer.originalMessage') },
          { icon: 'bell-outline', title: t('disclaimer.deadlinesTitle'), message: t('disclaimer.deadlinesMessage') },
          { icon: 'scale-balance', title: t('disclaimer.adviceTitle'), message: t('disclaimer.adviceMessage') },
        ]}
      />
    </StackScreen>
  );
}
