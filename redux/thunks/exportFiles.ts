import { formatDate } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import { buildCsv } from '@/domain/export/buildCsv';
import { buildPdfHtml, MAX_PDF_RECEIPT_COUNT, type PdfPage } from '@/domain/export/buildPdfHtml';
import { buildExportFileName, sanitizePdfFileName } from '@/domain/export/fileName';
import { sortForExport } from '@/domain/export/sortForExport';
import { formatMoney } from '@/domain/money';
import type { Language, PdfSource, Receipt, Tag } from '@/domain/records';
import { getTagNames } from '@/domain/tags';
import { getTranslator } from '@/locales/i18n';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectLanguage } from '@/redux/selectors/settings';
import type { ExportedFile } from '@/services/exporter';

import { runStorageWrite } from './freeSpace';

interface PdfRequest {
  receipts: Receipt[];
  onProgress?: (completedCount: number, totalCount: number) => void;
}

function assertNotEmpty(receipts: Receipt[]): void {
  if (receipts.length === 0) throw new AppError('nothingToExport', 'receipts is empty');
}

function formatPdfValues(receipt: Receipt, tags: Tag[], language: Language): Omit<PdfPage, 'imageBase64'> {
  const t = getTranslator(language);
  const { storeName, transactionDate, totalMinor, currency, memo, tagIds, createdAt } = receipt;
  return {
    storeName: storeName || t('receipt.noStoreName'),
    date: transactionDate === null ? t('receipt.noDate') : formatDate(transactionDate, 'fullDate', language),
    total: totalMinor === null ? t('receipt.noAmount') : formatMoney({ totalMinor, currency }, language),
    currency,
    tags: getTagNames(tagIds, tags).join(' · '),
    memo,
    addedAt: formatDate(createdAt, 'dateTime', language),
  };
}

export const createCsvExport = createAppThunk('export/createCsv', (receipts: Receipt[], { getState, extra }) => {
  assertNotEmpty(receipts);
  const csv = buildCsv(sortForExport(receipts), getState().tags);
  return runStorageWrite(extra.system, () => extra.exporter.createCsvFile(buildExportFileName(receipts, 'csv'), csv));
});

export const createPdfExport = createAppThunk(
  'export/createPdf',
  async ({ receipts, onProgress }: PdfRequest, { getState, extra }) => {
    assertNotEmpty(receipts);
    if (receipts.length > MAX_PDF_RECEIPT_COUNT) {
      throw new AppError(
        'pdfLimitExceeded',
        `receipts.length=${receipts.length} exceeds MAX_PDF_RECEIPT_COUNT=${MAX_PDF_RECEIPT_COUNT}`,
      );
    }

    const language = selectLanguage(getState());
    const pages: PdfPage[] = [];
    for (const receipt of sortForExport(receipts)) {
      const imageBase64 = receipt.imageUri && (await extra.imageStorage.readBase64(receipt.imageUri));
      pages.push({ ...formatPdfValues(receipt, getState().tags, language), imageBase64 });
      onProgress?.(pages.length, receipts.length);
    }
    const html = buildPdfHtml(pages, getTranslator(language)('pdf', { returnObjects: true }), language);
    return runStorageWrite(extra.system, () =>
      extra.exporter.createPdfFile(buildExportFileName(receipts, 'pdf'), html),
    );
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

export const shareFile = createAppThunk('export/shareFile', (file: ExportedFile, { extra }) =>
  extra.exporter.shareFile(file),
);
