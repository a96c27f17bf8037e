import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoCard } from '@/components/ui/InfoCard';
import { StackScreen } from '@/components/ui/StackScreen';

import { DamagedCopiesButton } from './DamagedCopiesButton';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('privacy.title')}>
      <InfoCard
        items={[
          { icon: 'cellphone-lock', title: t('privacy.localTitle'), message: t('privacy.localMessage') },
          { icon: 'eye-off-outline', title: t('privacy.trackingTitle'), message: t('privacy.trackingMessage') },
          { icon: 'export-variant', title: t('privacy.sharingTitle'), message: t('privacy.sharingMessage') },
          { icon: 'cloud-outline', title: t('privacy.backupTitle'), message: t('privacy.backupMessage') },
          { icon: 'line-scan', title: t('privacy.scannerTitle'), message: t('privacy.scannerMessage') },
          { icon: 'lock-outline', title: t('privacy.appLockTitle'), message: t('privacy.appLockMessage') },
          { icon: 'file-alert-outline', title: t('damage.copiesTitle'), message: t('damage.copiesMessage') },
        ]}
      />
      <DamagedCopiesButton />
    </StackScreen>
  );
}
