import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/common/backup/StatusCard';
import { Button } from '@/components/ui/Button';
import { InfoCard } from '@/components/ui/InfoCard';
import { StackScreen } from '@/components/ui/StackScreen';

interface StartStepProps {
  status: ReactNode;
  isRunning: boolean;
  onChoose: () => void;
}

export function StartStep({ status, isRunning, onChoose }: StartStepProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      {status}
      <Button icon="folder-zip-outline" label={t('restore.chooseFile')} isBusy={isRunning} onPress={onChoose} />
    </>
  );

  return (
    <StackScreen title={t('restore.title')} footer={footer}>
      <StatusCard
        icon="archive-arrow-up-outline"
        tone="primary"
        title={t('restore.open')}
        message={t('restore.intro')}
      />
      <InfoCard
        items={[
          { icon: 'text-box-search-outline', title: t('restore.previewFirst'), message: t('restore.previewFirstHint') },
          { icon: 'shield-check-outline', title: t('restore.keepsReceipts'), message: t('restore.keepsReceiptsHint') },
        ]}
      />
    </StackScreen>
  );
}
