import { buildReceiptText } from '@/domain/parser/rows';
import { getBoundingBox } from '@/domain/parser/rows/geometry';

import { buildLine, buildLines, rotateLines } from './receiptFixtures';

const ROWS = ['GREEN TEA|3.20', 'BUN|1.10', 'OAT BISCUITS|2.00', 'TOTAL|6.30'];
const RECEIPT_TEXT = 'GREEN TEA 3.20\nBUN 1.10\nOAT BISCUITS 2.00\nTOTAL 6.30';

test('joins columns that the engine returns one after the other', () => {
  const lines = buildLines(ROWS).sort((first, second) => second.cornerPoints[0].x - first.cornerPoints[0].x);

  expect(buildReceiptText(lines)).toBe(RECEIPT_TEXT);
});

test.each([4, -15, 90, 180])('rebuilds the rows of a receipt rotated by %d degrees', (degrees) => {
  expect(buildReceiptText(rotateLines(buildLines(ROWS), degrees))).toBe(RECEIPT_TEXT);
});

test.each([1.5, -1.5])('rebuilds rows tilted by %d degrees from upright boxes', (degrees) => {
  const lines = rotateLines(buildLines(ROWS), degrees).map((line) => buildLine(line.text, getBoundingBox([line])));

  expect(buildReceiptText(lines)).toBe(RECEIPT_TEXT);
});

test('rebuilds rows that diverge in perspective', () => {
  const lines = buildLines([...ROWS, ...ROWS, ...ROWS, ...ROWS, ...ROWS]);
  const divergingLines = lines.flatMap((line) => rotateLines([line], line.cornerPoints[0].y / 80));

  expect(buildReceiptText(divergingLines)).toBe(Array(5).fill(RECEIPT_TEXT).join('\n'));
});

test('keeps level rows when a tilt of one row aligns only slightly better', () => {
  const lines = ['SUBTOTAL', 'TAX', 'TOTAL'].flatMap((label, index) => [
    buildLine(label, { x: 0, y: 28 + index * 28, width: 100, height: 20 }),
    buildLine(`${index}.00`, { x: 500, y: 26.3 + index * 28, width: 100, height: 20 }),
  ]);
  const titleLine = buildLine('SALE', { x: 0, y: 0, width: 100, height: 20 });

  expect(buildReceiptText([titleLine, ...lines])).toBe('SALE\nSUBTOTAL 0.00\nTAX 1.00\nTOTAL 2.00');
});

test('keeps overlapping lines of one column in separate rows', () => {
  const lines = [
    buildLine('UPPER', { x: 0, y: 0, width: 100, height: 30 }),
    buildLine('LOWER', { x: 0, y: 15, width: 100, height: 30 }),
  ];

  expect(buildReceiptText(lines)).toBe('UPPER\nLOWER');
});

test('keeps full-width characters', () => {
  expect(buildReceiptText(buildLines(['合　計|￥９８０']))).toBe('合　計 ￥９８０');
});

test('omits blank lines', () => {
  expect(buildReceiptText(buildLines(['TEA', ' ', 'BUN']))).toBe('TEA\nBUN');
});
