import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderFailureBanner } from '@/components/common/ReminderFailureBanner';
import { Banner } from '@/components/ui/Banner';
import { useAppSelector } from '@/hooks/useRedux';

import { DamageNotice } from './DamageNotice';

export function ArchiveNotices(): ReactNode {
  const { t } = useTranslation();
  const draftCount = useAppSelector((state) => state.drafts.length);

  return (
    <>
      <DamageNotice />
      <ReminderFailureBanner />
      {draftCount > 0 && (
        <Banner
          icon="file-document-edit-outline"
          message={t('list.drafts', { count: draftCount })}
          action={{ label: t('list.reviewDrafts'), onPress: () => router.navigate('/review') }}
        />
      )}
    </>
  );
}
