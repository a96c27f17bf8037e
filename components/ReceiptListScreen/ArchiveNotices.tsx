import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { dismissDamageNotice } from '@/redux/thunks/damage';

export function ArchiveNotices(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draftCount = useAppSelector((state) => state.drafts.length);
  const hasCorruptValues = useAppSelector((state) => state.damage.reports.length > 0);

  return (
    <>
      {hasCorruptValues && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={t('list.corruptionNotice')}
          action={{ label: t('common.ok'), onPress: () => dispatch(dismissDamageNotice()) }}
        />
      )}
      {draftCount > 0 && (
        <Banner
          icon="image-edit-outline"
          message={t('list.drafts', { count: draftCount })}
          action={{ label: t('list.reviewDrafts'), onPress: () => router.navigate('/review') }}
        />
      )}
    </>
  );
}
