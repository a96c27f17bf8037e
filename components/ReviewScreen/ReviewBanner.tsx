import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { listOriginalPdfs } from '@/domain/pages';
import type { Page } from '@/domain/records';

import type { DraftScan } from './useDraftScan';

export function ReviewBanner({ scan, pages }: { scan: DraftScan | null; pages: Page[] }): ReactNode {
  const { t } = useTranslation();
  const partialPdf = listOriginalPdfs(pages)
    .map(({ pdfUri, pageCount }) => ({
      pageCount,
      shownCount: pages.filter(({ pdf }) => pdf?.pdfUri === pdfUri).length,
    }))
    .find(({ pageCount, shownCount }) => shownCount < pageCount);
  const title = partialPdf && t('review.pdfTruncated', partialPdf);

  switch (scan?.status) {
    case 'recognizing':
      return <Banner title={title} message={t('review.reading')} />;
    case 'noText':
      return <Banner tone="warning" icon="text-recognition" title={title} message={t('review.noText')} />;
    case 'failed':
      return (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title={title}
          message={t('review.readFailed')}
          action={{ label: t('common.retry'), onPress: scan.retryRecognition }}
        />
      );
    default:
      return (
        <Banner icon="eye-outline" title={title} message={t(pages[0]?.pdf ? 'review.pdfBanner' : 'review.banner')} />
      );
  }
}
