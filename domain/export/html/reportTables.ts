import type { ExportContext } from '@/domain/export/context';
import { formatMoney } from '@/domain/money';
import { formatPeriod } from '@/domain/period';
import type { Language, Receipt } from '@/domain/records';
import { filterByCurrency, listCurrencies, sumAmounts, type Amounts } from '@/domain/report/amounts';
import { hasReceiptWithSeveralTags, sumAmountsByTag } from '@/domain/report/breakdown';
import { groupReceiptsByMonth } from '@/domain/sections';
import { getTagNames } from '@/domain/tags';
import { getSignedTaxMinor, getSignedTotalMinor } from '@/domain/totals';

import type { Column, Table } from './paginateTables';

function formatAmount(amountMinor: number | null, currency: string, language: Language): string {
  return amountMinor === null ? '' : formatMoney({ totalMinor: amountMinor, currency }, language);
}

function buildTotalColumns(firstLabel: string, { labels }: ExportContext): Column[] {
  return [
    { label: firstLabel },
    { label: labels.receiptCount, width: 64, isNumeric: true },
    ...[labels.refunds, labels.tax, labels.total].map((label) => ({ label, width: 126, isNumeric: true })),
  ];
}

function buildTotalRow(
  label: string,
  amounts: Amounts,
  currency: string,
  { labels, language }: ExportContext,
): string[] {
  return [
    label,
    String(amounts.receiptCount),
    formatAmount(amounts.refundMinor || null, currency, language),
    formatAmount(amounts.taxMinor, currency, language),
    formatAmount(amounts.totalMinor, currency, language) || labels.noAmount,
  ];
}

function buildCurrencyTable(receipts: Receipt[], currencies: string[], context: ExportContext): Table {
  const { labels } = context;
  return {
    title: labels.totalsTitle,
    notes: receipts.some(({ totalMinor }) => totalMinor === null) ? [labels.noAmountNote] : [],
    columns: buildTotalColumns(labels.currency, context),
    rows: currencies.map((currency) =>
      buildTotalRow(currency, sumAmounts(filterByCurrency(receipts, currency)), currency, context),
    ),
  };
}

function buildTagTable(receipts: Receipt[], currency: string, context: ExportContext): Table {
  const { tags, labels } = context;
  return {
    title: `${labels.tagTotalsTitle} (${currency})`,
    notes: hasReceiptWithSeveralTags(receipts, tags) ? [labels.overlapNote] : [],
    columns: buildTotalColumns(labels.tag, context),
    rows: sumAmountsByTag(receipts, tags).map((amounts) =>
      buildTotalRow(amounts.tag?.name ?? labels.noTag, amounts, currency, context),
    ),
  };
}

function buildMonthTable(receipts: Receipt[], currency: string, context: ExportContext): Table {
  const { labels, language } = context;
  return {
    title: `${labels.monthTotalsTitle} (${currency})`,
    notes: receipts.some(({ transactionDate }) => transactionDate === null) ? [labels.noDateNote] : [],
    columns: buildTotalColumns(labels.month, context),
    rows: groupReceiptsByMonth(receipts, 'transactionDate')
      .map((section) =>
        buildTotalRow(formatPeriod(section.month, language), sumAmounts(section.receipts), currency, context),
      )
      .reverse(),
  };
}

/** Leaves out a column that is empty in every row. */
function buildListTable(receipts: Receipt[], { tags, labels, language }: ExportContext): Table {
  const columns: Column[] = [
    { label: labels.number, width: 38 },
    { label: labels.date, width: 76 },
    { label: labels.store },
    { label: labels.registrationNumber, width: 98 },
    { label: labels.tags, width: 106 },
    { label: labels.tax, width: 86, isNumeric: true },
    { label: labels.total, width: 96, isNumeric: true },
  ];
  const rows = receipts.map((receipt, receiptIndex) => [
    String(receiptIndex + 1),
    receipt.transactionDate ?? labels.noDate,
    receipt.storeName || labels.noStoreName,
    receipt.registrationNumber ?? '',
    getTagNames(receipt.tagIds, tags).join(' · '),
    formatAmount(getSignedTaxMinor(receipt), receipt.currency, language),
    formatAmount(getSignedTotalMinor(receipt), receipt.currency, language) || labels.noAmount,
  ]);
  const isColumnUsed = columns.map((_, columnIndex) => rows.some((row) => row[columnIndex]));
  return {
    title: labels.listTitle,
    notes: [],
    columns: columns.filter((_, columnIndex) => isColumnUsed[columnIndex]),
    rows: rows.map((row) => row.filter((_, columnIndex) => isColumnUsed[columnIndex])),
  };
}

/** Returns the totals of each currency, by tag and by month, and then `receipts`, numbered in the given order. */
export function buildReportTables(receipts: Receipt[], context: ExportContext): Table[] {
  const currencies = listCurrencies(receipts);
  const breakdownTables = currencies.flatMap((currency) => {
    const currencyReceipts = filterByCurrency(receipts, currency);
    return [buildTagTable(currencyReceipts, currency, context), buildMonthTable(currencyReceipts, currency, context)];
  });
  return [buildCurrencyTable(receipts, currencies, context), ...breakdownTables, buildListTable(receipts, context)];
}
