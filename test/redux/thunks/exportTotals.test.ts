import * as fc from 'fast-check';

import { EMPTY_FILTER, matchesFilter, type ReceiptFilter } from '@/domain/filter';
import { getPeriodRange } from '@/domain/period';
import type { Receipt } from '@/domain/records';
import type { Report } from '@/domain/report/buildReport';
import { changeReport } from '@/redux/reportSlice';
import { selectMonthSections } from '@/redux/selectors/list';
import { selectReport } from '@/redux/selectors/report';
import { createCsvExport } from '@/redux/thunks/exportFiles';
import { buildReceipt, buildTag } from '@/test/fakes/builders';
import { launchTestApp, type TestApp } from '@/test/redux/support/launchTestApp';
import { exportReportHtml, exportZip, listReportTables, parseCsv } from '@/test/redux/support/readExports';

type Entry = [group: string | undefined, currency: string | undefined, amountMinor: number | null];

const CURRENCIES = ['JPY', 'USD', 'CNY', 'KWD'];
const MONTHS_BY_NAME: Record<string, string> = {
  'December 2024': '2024-12',
  'January 2025': '2025-01',
  'March 2025': '2025-03',
};
const ADDED_MONTH = '2025-03';
const tags = ['A', 'B', 'C'].map((name) => buildTag({ id: name, name }));

const archiveArbitrary = fc
  .array(
    fc.record({
      storeName: fc.constantFrom('Café', 'CAFE', '書店', ''),
      transactionDate: fc.constantFrom('2024-12-31', '2025-01-01', '2025-01-31', '2025-03-01', null),
      totalMinor: fc.option(fc.nat(999_999_999)),
      currency: fc.constantFrom(...CURRENCIES),
      isRefund: fc.boolean(),
      tagIds: fc.subarray(['A', 'B', 'C', 'lost']),
    }),
    { minLength: 1, maxLength: 50, size: 'max' },
  )
  .map((records) =>
    records.map((fields) => buildReceipt({ ...fields, pages: [], createdAt: `${ADDED_MONTH}-15T12:00:00.000Z` })),
  );

function checkArchives(check: (app: TestApp, receipts: Receipt[]) => Promise<void> | void): Promise<void> {
  const property = fc.asyncProperty(archiveArbitrary, async (receipts) =>
    check(await launchTestApp({ receipts, tags }), receipts),
  );
  return fc.assert(property, { numRuns: 25, seed: 1 });
}

/** Returns the sums that are not 0, by "group/currency". */
function sumEntries(entries: Entry[]): Record<string, number> {
  const sums: Record<string, number> = {};
  for (const [group, currency, amountMinor] of entries) {
    sums[`${group}/${currency}`] = (sums[`${group}/${currency}`] ?? 0) + (amountMinor ?? 0);
  }
  return Object.fromEntries(Object.entries(sums).filter(([, sum]) => sum !== 0));
}

function getExpectedAmount({ totalMinor, isRefund }: Receipt): number {
  return (totalMinor ?? 0) * (isRefund ? -1 : 1);
}

/** Every export prints all decimals of a currency, so the digits are the minor units. */
function parseMinorUnits(text = ''): number {
  return Number(text.replace(/\D/g, '')) * (/^[-−]/.test(text) ? -1 : 1);
}

function getMonth(date: string | null | undefined): string {
  return date ? date.slice(0, 7) : ADDED_MONTH;
}

function listReports(app: TestApp, periods: string[]): Report[] {
  return periods.flatMap((period) =>
    CURRENCIES.flatMap((currency) => {
      app.dispatch(changeReport({ period, currency }));
      const report = selectReport(app.getState());
      return report?.currency === currency ? report : [];
    }),
  );
}

function readPdfTotals(html: string, titlePrefix: string): Entry[] {
  return listReportTables(html)
    .filter(({ title }) => title.startsWith(titlePrefix))
    .flatMap(({ title, rows }) =>
      rows.map(([label = '', ...cells]): Entry => [
        MONTHS_BY_NAME[label] ?? label,
        title.slice(-4, -1),
        parseMinorUnits(cells.at(-1)),
      ]),
    );
}

test('the month headers, Reports and all three exports agree on each month', () =>
  checkArchives(async (app, receipts) => {
    await app.dispatch(createCsvExport(receipts)).unwrap();
    const [, ...csvRows] = parseCsv(app.exporter.createdFiles[0]?.bytes);
    const [, ...zipRows] = parseCsv((await exportZip(app))['000_List-of-receipts.csv']);
    const headerEntries = selectMonthSections(app.getState()).flatMap(({ month, summary }) =>
      summary.totals.map(({ currency, totalMinor }): Entry => [month, currency, totalMinor]),
    );
    const reports = listReports(app, Object.values(MONTHS_BY_NAME));

    const expectedSums = sumEntries(
      receipts.map((receipt) => [getMonth(receipt.transactionDate), receipt.currency, getExpectedAmount(receipt)]),
    );
    expect(sumEntries(headerEntries)).toEqual(expectedSums);
    expect(sumEntries(reports.map(({ period, currency, totalMinor }) => [period, currency, totalMinor]))).toEqual(
      expectedSums,
    );
    expect(sumEntries(csvRows.map((row) => [getMonth(row[2]), row[4], parseMinorUnits(row[3])]))).toEqual(expectedSums);
    expect(sumEntries(zipRows.map((row) => [getMonth(row[1]), row[4], parseMinorUnits(row[3])]))).toEqual(expectedSums);
    expect(sumEntries(readPdfTotals(await exportReportHtml(app), 'Totals by month'))).toEqual(expectedSums);
  }));

test('Reports, the ZIP and the PDF report agree on each tag', () =>
  checkArchives(async (app, receipts) => {
    const [, ...zipRows] = parseCsv((await exportZip(app))['000_Totals-by-tag.csv']);
    const zipEntries = zipRows
      .filter(([label]) => !label?.startsWith('All receipts'))
      .map((row): Entry => [row[0], row[3], parseMinorUnits(row[2])]);
    const reportEntries = listReports(app, ['2024', '2025']).flatMap(({ currency, tagAmounts }) =>
      tagAmounts.map(({ tag, totalMinor }): Entry => [tag?.name ?? 'No tag', currency, totalMinor]),
    );

    const expectedSums = sumEntries(
      receipts.flatMap((receipt) => {
        const names = receipt.tagIds.filter((tagId) => tagId !== 'lost');
        return (names.length > 0 ? names : ['No tag']).map((name): Entry => [
          name,
          receipt.currency,
          getExpectedAmount(receipt),
        ]);
      }),
    );
    expect(sumEntries(reportEntries)).toEqual(expectedSums);
    expect(sumEntries(zipEntries)).toEqual(expectedSums);
    expect(sumEntries(readPdfTotals(await exportReportHtml(app), 'Totals by tag'))).toEqual(expectedSums);
  }));

test('the ZIP and the PDF report give a receipt the same number', () =>
  checkArchives(async (app) => {
    const [, ...zipRows] = parseCsv((await exportZip(app))['000_List-of-receipts.csv']);
    const pdfRows = listReportTables(await exportReportHtml(app))
      .filter(({ title }) => title === 'List of receipts')
      .flatMap(({ rows }) => rows);

    expect(pdfRows.map((row) => [row[0], parseMinorUnits(row.at(-1))])).toEqual(
      zipRows.map((row) => [row[0], parseMinorUnits(row[3])]),
    );
  }));

test('each row of a report counts the receipts that its filter lists', () =>
  checkArchives((app, receipts) => {
    for (const { period, currency, tagAmounts, storeAmounts } of listReports(app, ['2025', '2025-01'])) {
      const countMatches = (conditions: Partial<ReceiptFilter>) => {
        const filter = { ...EMPTY_FILTER, dateRange: getPeriodRange(period), currency, ...conditions };
        return receipts.filter((receipt) => matchesFilter(receipt, filter, tags)).length;
      };

      for (const { storeName, receiptCount } of storeAmounts) expect(countMatches({ storeName })).toBe(receiptCount);
      for (const { tag, receiptCount } of tagAmounts) {
        expect(countMatches(tag ? { tagIds: [tag.id] } : { includesUntagged: true })).toBe(receiptCount);
      }
    }
  }));
