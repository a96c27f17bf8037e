import { parseList } from '@/db/parseValues';
import { parseReceiptRecords } from '@/domain/migration';
import { buildDeadline, buildReceipt } from '@/test/fakes/builders';

const RECORDS = [buildReceipt(), buildReceipt({ deadlines: [buildDeadline()] }), buildReceipt()];

test.each([
  [1, JSON.stringify(RECORDS)],
  [2, JSON.stringify({ schemaVersion: 2, records: RECORDS })],
])('a damaged character anywhere in a format %i shard of three receipts leaves at least two', (_version, text) => {
  const damagedTexts = [...text].map((_character, index) => `${text.slice(0, index)}"${text.slice(index + 1)}`);

  const receiptCounts = damagedTexts.map((damagedText) => parseList(damagedText, parseReceiptRecords).value.length);

  expect(Math.min(...receiptCounts)).toBe(2);
});
