import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

import type { DraftScan } from './useDraftScan';

export function ReviewBanner({ scan }: { scan: DraftScan | null }): ReactNode {
  const { t } = useTranslation();
  if (scan?.isRecognizing) return <Banner message={t('review.reading')} />;
  if (scan && !scan.recognition)
    return <Banner tone="warning" icon="text-recognition" message={t('review.unreadable')} />;
  return <Banner icon="eye-outline" message={t('review.banner')} />;
}
