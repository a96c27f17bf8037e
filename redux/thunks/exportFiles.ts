import { getCalendarDate } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import { buildCsv } from '@/domain/export/buildCsv';
import { buildZipContents } from '@/domain/export/buildZipContents';
import type { ExportContext } from '@/domain/export/context';
import { buildExportFileName, sanitizePdfFileName } from '@/domain/export/fileName';
import { buildReceiptHtml } from '@/domain/export/html/buildReceiptHtml';
import { buildReportHtml } from '@/domain/export/html/buildReportHtml';
import { assertPdfLimits } from '@/domain/export/pdfLimits';
import { sortForExport } from '@/domain/export/sortForExport';
import type { ReceiptFilter } from '@/domain/filter';
import type { PdfSource, Receipt } from '@/domain/records';
import { getTranslator } from '@/locales/i18n';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectLanguage } from '@/redux/selectors/settings';
import type { RootState } from '@/redux/types';
import type { ProgressListener } from '@/services/archiver';
import type { ExportedFile } from '@/services/exporter';

import { encodePdfImages, type CountListener } from './exportImages';
import { runStorageWrite } from './freeSpace';
import { suspendAppLock } from './suspendAppLock';
import { writeZip } from './writeZipArchive';

function assertNotEmpty(receipts: Receipt[]): void {
  if (receipts.length === 0) throw new AppError('nothingToExport', 'receipts is empty');
}

function getExportContext(state: RootState): ExportContext {
  const language = selectLanguage(state);
  const t = getTranslator(language);
  const labels = {
    ...t('csv', { returnObjects: true }),
    ...t('pdf', { returnObjects: true }),
    noStoreName: t('receipt.noStoreName'),
    noDate: t('receipt.noDate'),
    noAmount: t('receipt.noAmount'),
  };
  return { tags: state.tags, language, labels };
}

export const createCsvExport = createAppThunk('export/createCsv', (receipts: Receipt[], { getState, extra }) => {
  assertNotEmpty(receipts);
  const csv = buildCsv(sortForExport(receipts), getState().tags);
  return runStorageWrite(extra.system, () => extra.exporter.createCsvFile(buildExportFileName(receipts, 'csv'), csv));
});

export const createZipExport = createAppThunk(
  'export/createZip',
  async (
    { receipts, onProgress }: { receipts: Receipt[]; onProgress?: ProgressListener },
    { getState, extra, signal },
  ) => {
    assertNotEmpty(receipts);
    const { csvFiles, storedFiles, missingFileCount } = buildZipContents(
      sortForExport(receipts),
      getExportContext(getState()),
      (storedPath) => extra.imageStorage.getByteCount(storedPath),
    );
    const file = await writeZip(extra, buildExportFileName(receipts, 'zip'), [...csvFiles, ...storedFiles], {
      onProgress,
      signal,
    });
    return { ...file, missingFileCount };
  },
);

/** `filter` is the one that selected `receipts`. They have the same numbers as in `createZipExport`. */
export const createReportExport = createAppThunk(
  'export/createReport',
  ({ receipts, filter }: { receipts: Receipt[]; filter: ReceiptFilter }, { getState, extra }) => {
    assertNotEmpty(receipts);
    const context = getExportContext(getState());
    const html = buildReportHtml(
      { receipts: sortForExport(receipts), filter, today: getCalendarDate(new Date()) },
      context,
    );
    const fileName = buildExportFileName(receipts, 'pdf', context.labels.reportTitle);
    return runStorageWrite(extra.system, () => extra.exporter.createPdfFile(fileName, html));
  },
);

export const createPdfExport = createAppThunk(
  'export/createPdf',
  ({ receipts, onProgress }: { receipts: Receipt[]; onProgress?: CountListener }, { getState, extra }) => {
    assertNotEmpty(receipts);
    assertPdfLimits(receipts);
    return runStorageWrite(extra.system, async () => {
      const printedReceipts = await encodePdfImages(extra.imageStorage, sortForExport(receipts), onProgress);
      const html = buildReceiptHtml(printedReceipts, getExportContext(getState()));
      return extra.exporter.createPdfFile(buildExportFileName(receipts, 'pdf'), html);
    });
  },
);

/** Copies an imported PDF to a temporary file with its original name. */
export const createOriginalPdfExport = createAppThunk(
  'export/createOriginalPdf',
  ({ pdfUri, fileName }: PdfSource, { extra }) =>
    runStorageWrite(extra.system, () =>
      extra.exporter.copyPdfFile(sanitizePdfFileName(fileName), extra.imageStorage.resolveUri(pdfUri)),
    ),
);

export const shareFile = createAppThunk('export/shareFile', (file: ExportedFile, api) =>
  suspendAppLock(api, () => api.extra.exporter.shareFile(file)),
);
