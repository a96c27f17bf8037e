import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAppSelector } from '@/hooks/useRedux';

export function BackupOmissions({ missingImageCount }: { missingImageCount: number }): ReactNode {
  const { t } = useTranslation();
  const draftCount = useAppSelector((state) => state.drafts.length);

  return (
    <>
      {draftCount > 0 && (
        <Banner
          tone="warning"
          icon="file-document-edit-outline"
          message={t('backup.omittedDrafts', { count: draftCount })}
          action={{ label: t('backup.reviewDrafts'), onPress: () => router.navigate('/review') }}
        />
      )}
      {missingImageCount > 0 && (
        <Banner
          tone="warning"
          icon="image-off-outline"
          message={t('backup.omittedImages', { count: missingImageCount })}
        />
      )}
    </>
  );
}
