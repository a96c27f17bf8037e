import { EMPTY_FILTER } from '@/domain/filter';
import { buildReceipt, buildTag } from '@/test/fakes/builders';
import { launchTestApp } from '@/test/redux/support/launchTestApp';
import { exportReportHtml, listElements, listReportTables } from '@/test/redux/support/readExports';

const tags = [buildTag({ id: 'work', name: 'R&D' }), buildTag({ id: 'trip', name: 'Trip' })];

test('has the totals, the totals by tag and by month, and the numbered list', async () => {
  const receipts = [
    buildReceipt({ totalMinor: 300, isRefund: true, storeName: '<b>' }),
    buildReceipt({
      transactionDate: '2025-02-01',
      tagIds: ['work'],
      taxMinor: 90,
      registrationNumber: 'T1234567890123',
    }),
  ];

  const html = await exportReportHtml(await launchTestApp({ receipts, tags }));

  expect(listReportTables(html).map(({ title, rows }) => [title, ...rows.map((cells) => cells.join('|'))])).toEqual([
    ['Totals', 'JPY|2|¥300|¥90|¥700'],
    ['Totals by tag (JPY)', 'R&amp;D|1||¥90|¥1,000', 'No tag|1|¥300||−¥300'],
    ['Totals by month (JPY)', 'February 2025|1||¥90|¥1,000', 'March 2025|1|¥300||−¥300'],
    [
      'List of receipts',
      '1|2025-02-01|Corner Market|T1234567890123|R&amp;D|¥90|¥1,000',
      '2|2025-03-04|&lt;b&gt;||||−¥300',
    ],
  ]);
});

test.each([
  [{}, '<h1>Feb 1, 2025 – Mar 4, 2025</h1>'],
  [{ dateRange: { from: '2025-01-01', to: '2025-12-31' } }, '<h1>2025</h1>'],
  [{ tagIds: ['work'], includesUntagged: true }, 'Tags: R&amp;D · No tag'],
])('the heading states the filter %j', async (conditions, expectedHtml) => {
  const app = await launchTestApp({
    receipts: [buildReceipt(), buildReceipt({ transactionDate: '2025-02-01' })],
    tags,
  });

  expect(await exportReportHtml(app, { ...EMPTY_FILTER, ...conditions })).toContain(expectedHtml);
});

test.each([
  [{}, null],
  [{ tagIds: ['work', 'trip'] }, ['A receipt with several tags counts under each of them.']],
  [{ transactionDate: null }, ['A receipt without a date counts in the month it was added.']],
  [{ totalMinor: null }, ['A receipt without an amount is counted, but adds nothing to a total.']],
])('the receipt %j adds the notes %j', async (fields, expectedNotes) => {
  const html = await exportReportHtml(await launchTestApp({ receipts: [buildReceipt(fields)], tags }));

  expect(html.match(/A receipt [^<]*/g)).toEqual(expectedNotes);
});

describe('a report of 2,000 receipts', () => {
  let pages: string[];

  beforeAll(async () => {
    const app = await launchTestApp({ receipts: Array.from({ length: 2000 }, () => buildReceipt()) });
    pages = listElements(await exportReportHtml(app), 'section');
  });

  test('repeats the header of the list on every page', () => {
    const headers = pages.map((page) => listReportTables(page).at(-1)?.headers.join('|'));

    expect(new Set(headers)).toEqual(new Set(['No.|Date|Store|Total']));
  });

  test('has the disclaimer on every page', () => {
    expect(pages.filter((page) => page.includes('gives no advice'))).toHaveLength(51);
  });

  test('lists every receipt once', () => {
    const rowNumbers = pages.flatMap((page) =>
      listReportTables(page)
        .at(-1)!
        .rows.map(([number]) => Number(number)),
    );

    expect(rowNumbers).toEqual(Array.from({ length: 2000 }, (_, index) => index + 1));
  });
});

test('continues the totals of 200 tags over several pages', async () => {
  const manyTags = Array.from({ length: 200 }, () => buildTag());
  const receipts = manyTags.map(({ id }) => buildReceipt({ tagIds: [id] }));

  const html = await exportReportHtml(await launchTestApp({ receipts, tags: manyTags }));

  const tagTables = listReportTables(html).filter(({ title }) => title === 'Totals by tag (JPY)');
  expect(tagTables).toHaveLength(6);
  expect(tagTables.flatMap(({ rows }) => rows)).toHaveLength(200);
});
