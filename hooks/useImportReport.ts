import { useTranslation } from 'react-i18next';

import type { ImportReport } from '@/domain/import';
import { showToast } from '@/utils/toast';

import { useDialog } from './useDialog';

/**
 * Returns a function that names each file or page that an import left out, with its cause. It names the skipped
 * files only when it gets a `skipReason`.
 */
export function useImportReport(): (report: ImportReport, skipReason?: string) => Promise<void> {
  const { t } = useTranslation();
  const showDialog = useDialog();

  return async (report, skipReason) => {
    const { fileCount, importedFileCount, isStopped, failures, skippedFileNames, truncatedPdfs } = report;
    if (isStopped && importedFileCount > 0) {
      const counts = { count: importedFileCount, total: fileCount };
      showToast('info', t('capture.stopped'), t('capture.importedCount', counts));
    }

    const omittedFiles = [
      ...failures.map(({ fileName, errorCode }) => ({ fileName, reason: t(`errors.${errorCode}`) })),
      ...(skipReason ? skippedFileNames.map((fileName) => ({ fileName, reason: skipReason })) : []),
    ];
    const reasonSections = [...new Set(omittedFiles.map(({ reason }) => reason))].map((reason) => {
      const fileNames = omittedFiles.filter((file) => file.reason === reason).map(({ fileName }) => fileName);
      return { heading: fileNames.join(t('common.listSeparator')), text: reason };
    });
    const pdfSections = truncatedPdfs.map((pdf) => ({ heading: pdf.fileName, text: t('capture.truncatedPdf', pdf) }));
    const sections = [...reasonSections, ...pdfSections];
    if (sections.length === 0) return;

    const count = omittedFiles.length;
    const title = count > 0 ? t('capture.failureTitle', { count }) : t('capture.truncatedPdfTitle');
    await showDialog({ title, message: sections });
  };
}
