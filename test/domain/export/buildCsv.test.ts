import { parse } from 'csv-parse/sync';

import { buildCsv } from '@/domain/export/buildCsv';
import type { Receipt, Tag } from '@/domain/records';
import { buildReceipt } from '@/test/fakes/builders';

function readRow(fields: Partial<Receipt>, tags: Tag[] = []): Record<string, string> | undefined {
  return parse<Record<string, string>>(buildCsv([buildReceipt(fields)], tags), { bom: true, columns: true })[0];
}

test('writes a byte-order mark, the header and CRLF-terminated rows', () => {
  const receipt = buildReceipt({ id: 'r1', storeName: '髙島屋', totalMinor: 1380, memo: 'a, b', tagIds: ['t1', 't2'] });
  const tags = [
    { id: 't1', name: '経費' },
    { id: 't2', name: 'Gift' },
  ];

  expect(buildCsv([receipt], tags)).toBe(
    '\uFEFFid,store,transaction_date,total,currency,memo,tags,created_at\r\n' +
      'r1,髙島屋,2025-03-04,1380,JPY,"a, b","経費;Gift",2025-03-04T12:00:00.000Z\r\n',
  );
});

test.each(['a, b', 'a "quoted" word', '"', 'one\ntwo', 'one\r\ntwo', 'one\rtwo', ' padded ', '𠮷野家 🧾', '1+1=2'])(
  'the memo %j reads back unchanged',
  (memo) => {
    expect(readRow({ memo })?.memo).toBe(memo);
  },
);

test.each(['=1+1', '@cosme', '+81 3', '-2+3', '-5', '＝1+1', '\t=1', '=1+1\nsecond line'])(
  '%j stays text in a spreadsheet',
  (text) => {
    const row = readRow({ storeName: text, memo: text, tagIds: ['t1'] }, [{ id: 't1', name: text }]);

    expect(row).toMatchObject({ store: `'${text}`, memo: `'${text}`, tags: `'${text}` });
  },
);

test.each([
  [{ totalMinor: 123_450, currency: 'USD' }, { total: '1234.50' }],
  [{ totalMinor: 0 }, { total: '0' }],
  [{ totalMinor: null }, { total: '' }],
  [{ transactionDate: null }, { transaction_date: '' }],
])('writes %j as %j', (fields, expectedCells) => {
  expect(readRow(fields)).toMatchObject(expectedCells);
});

test.each(['lunch;=1+1', 'lunch\t=1+1'])('quotes the memo %j, which another delimiter would split', (memo) => {
  expect(buildCsv([buildReceipt({ memo })], [])).toContain(`,JPY,"${memo}",`);
});

test('writes a refund as a negative number', () => {
  const receipt = buildReceipt({ totalMinor: 4212, currency: 'USD', isRefund: true });

  expect(buildCsv([receipt], [])).toContain(',2025-03-04,-42.12,USD,');
});
