import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { StagedBackup } from '@/redux/thunks/stageBackup';

export function UnreadableParts({ backup }: { backup: StagedBackup }): ReactNode {
  const { t } = useTranslation();
  const { damagedRecordCount, missingImageCount } = backup;

  return (
    <>
      {damagedRecordCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={t('restore.damagedRecords', { count: damagedRecordCount })}
        />
      )}
      {missingImageCount > 0 && (
        <Banner
          tone="warning"
          icon="image-off-outline"
          message={t('restore.missingImages', { count: missingImageCount })}
        />
      )}
    </>
  );
}
