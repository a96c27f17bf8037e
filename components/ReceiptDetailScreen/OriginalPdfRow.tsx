import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationRow } from '@/components/ui/NavigationRow';
import type { PdfSource } from '@/domain/records';
import { useShare } from '@/hooks/useShare';
import { createOriginalPdfExport } from '@/redux/thunks/exportFiles';

export function OriginalPdfRow({ pdf }: { pdf: PdfSource }): ReactNode {
  const { t } = useTranslation();
  const [share, isSharing] = useShare();
  return (
    <NavigationRow
      icon="file-document-outline"
      trailingIcon="export-variant"
      label={t('detail.shareOriginal')}
      description={t('detail.original', { fileName: pdf.fileName, count: pdf.pageCount })}
      isBusy={isSharing}
      onPress={() => share(createOriginalPdfExport(pdf))}
    />
  );
}
