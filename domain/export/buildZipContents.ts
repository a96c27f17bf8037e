import { listPages } from '@/domain/pages';
import type { Receipt } from '@/domain/records';
import { filterByCurrency, listCurrencies, sumAmounts, type Amounts } from '@/domain/report/amounts';
import { sumAmountsByTag } from '@/domain/report/breakdown';
import { getTagNames } from '@/domain/tags';
import { getSignedTaxMinor, getSignedTotalMinor } from '@/domain/totals';

import type { ExportContext } from './context';
import { buildNumberedFileName, buildZipCsvFileName } from './fileName';
import { formatCsv, type CsvCell } from './formatCsv';

const LIST_COLUMNS = [
  'number',
  'date',
  'store',
  'total',
  'currency',
  'tax',
  'registrationNumber',
  'tags',
  'memo',
  'files',
] as const;
const TAG_TOTAL_COLUMNS = ['tag', 'receiptCount', 'total', 'currency', 'tax'] as const;

interface StoredFile {
  entryPath: string;
  storedPath: string;
  byteCount: number;
}

interface ListRow {
  rowNumber: number;
  receipt: Receipt;
  files: StoredFile[];
  missingFileCount: number;
}

interface ZipContents {
  csvFiles: { entryPath: string; text: string }[];
  storedFiles: StoredFile[];
  /** The images that are in neither `storedFiles` nor the CSV, since they are not on the phone. */
  missingFileCount: number;
}

/** Returns null for a missing file. */
type FileSizeReader = (storedPath: string) => number | null;

function buildListRows(receipts: Receipt[], getByteCount: FileSizeReader): ListRow[] {
  const [mainCurrency] = listCurrencies(receipts);
  return receipts.map((receipt, receiptIndex) => {
    const rowNumber = receiptIndex + 1;
    const paths = new Set(
      listPages(receipt).map(({ imageUri, pdf }) => (pdf && getByteCount(pdf.pdfUri) ? pdf.pdfUri : imageUri)),
    );
    const nameOptions = { rowNumber, rowCount: receipts.length, includesCurrency: receipt.currency !== mainCurrency };
    const files = [...paths]
      .map((storedPath, fileIndex) => ({
        storedPath,
        byteCount: getByteCount(storedPath) ?? 0,
        entryPath: buildNumberedFileName(receipt, { ...nameOptions, fileIndex, storedPath }),
      }))
      .filter(({ byteCount }) => byteCount > 0);
    return { rowNumber, receipt, files, missingFileCount: paths.size - files.length };
  });
}

function buildListCsv(listRows: ListRow[], { tags, labels }: ExportContext): string {
  const rows = listRows.map(({ rowNumber, receipt, files }) => [
    rowNumber,
    receipt.transactionDate,
    receipt.storeName,
    { amountMinor: getSignedTotalMinor(receipt), currency: receipt.currency },
    receipt.currency,
    { amountMinor: getSignedTaxMinor(receipt), currency: receipt.currency },
    receipt.registrationNumber,
    getTagNames(receipt.tagIds, tags).join(';'),
    receipt.memo,
    files.map(({ entryPath }) => entryPath).join(';'),
  ]);
  return formatCsv([LIST_COLUMNS.map((column) => labels[column]), ...rows]);
}

function buildTotalRow(label: string, { receiptCount, totalMinor, taxMinor }: Amounts, currency: string): CsvCell[] {
  return [label, receiptCount, { amountMinor: totalMinor, currency }, currency, { amountMinor: taxMinor, currency }];
}

function buildTagTotalsCsv(receipts: Receipt[], { tags, labels }: ExportContext): string {
  const rows = listCurrencies(receipts).flatMap((currency) => {
    const currencyReceipts = filterByCurrency(receipts, currency);
    return [
      ...sumAmountsByTag(currencyReceipts, tags).map((amounts) =>
        buildTotalRow(amounts.tag?.name ?? labels.noTag, amounts, currency),
      ),
      buildTotalRow(labels.allReceipts, sumAmounts(currencyReceipts), currency),
    ];
  });
  return formatCsv([TAG_TOTAL_COLUMNS.map((column) => labels[column]), ...rows]);
}

/** Numbers `receipts` in the given order. An original PDF replaces the pages that were rendered from it. */
export function buildZipContents(
  receipts: Receipt[],
  context: ExportContext,
  getByteCount: FileSizeReader,
): ZipContents {
  const rows = buildListRows(receipts, getByteCount);
  return {
    csvFiles: [
      { entryPath: buildZipCsvFileName(context.labels.listTitle, rows.length), text: buildListCsv(rows, context) },
      {
        entryPath: buildZipCsvFileName(context.labels.tagTotalsTitle, rows.length),
        text: buildTagTotalsCsv(receipts, context),
      },
    ],
    storedFiles: rows.flatMap(({ files }) => files),
    missingFileCount: rows.reduce((sum, row) => sum + row.missingFileCount, 0),
  };
}
