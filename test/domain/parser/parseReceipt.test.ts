import * as fc from 'fast-check';

import { MAX_TOTAL_MINOR } from '@/domain/money';
import { parseReceipt } from '@/domain/parser/parseReceipt';
import { findStorePhoneNumber } from '@/domain/parser/phoneNumber';
import { isReadingSufficient } from '@/domain/parser/reading';
import { findStoreRegistrationNumber } from '@/domain/parser/registrationNumber';
import { buildReceiptText } from '@/domain/parser/rows';
import type { OcrLine } from '@/domain/parser/types';

import { buildLine, JP_CONTEXT, parseRows } from './receiptFixtures';

const RECEIPT_ROWS = ['かわせみ書店', 'TEL 03-0000-0150', '2025年3月4日|レジ01', '合計|¥1,280'];

test('returns each value with the box of the line that holds it', () => {
  expect(parseRows(RECEIPT_ROWS)).toEqual({
    storeName: {
      value: 'かわせみ書店',
      isConfident: true,
      boundingBox: { x: 0, y: 0, width: 60, height: 20 },
      alternatives: [],
    },
    transactionDate: {
      value: '2025-03-04',
      isConfident: true,
      boundingBox: { x: 0, y: 56, width: 90, height: 20 },
      alternatives: [],
    },
    totalMinor: {
      value: 1280,
      isConfident: true,
      boundingBox: { x: 540, y: 84, width: 60, height: 20 },
      alternatives: [],
    },
    currency: 'JPY',
    isRefund: false,
    taxMinor: null,
    registrationNumber: null,
  });
});

test('bounds only the part of a line that holds the value, with a margin of one character', () => {
  const { storeName, transactionDate, totalMinor } = parseRows([
    'Welcome to Larkspur',
    'REG 04 2025/03/04 18:42',
    'TOTAL DUE $12.80',
  ]);

  expect(storeName?.boundingBox).toEqual({ x: 100, y: 0, width: 90, height: 20 });
  expect(transactionDate?.boundingBox).toEqual({ x: 60, y: 28, width: 120, height: 20 });
  expect(totalMinor?.boundingBox).toEqual({ x: 100, y: 56, width: 60, height: 20 });
});

test('reads whole rows with a space between characters, as tesseract.js returns them', () => {
  const rows = ['か わ せ み 書店', '駅 前 店', '2025 年 3 月 4 日 ( 火 ) 18:42', '合 計 \\1, 280', 'お 預 り Y2, 000'];

  expect(parseRows(rows)).toMatchObject({
    storeName: { value: 'かわせみ書店' },
    transactionDate: { value: '2025-03-04' },
    totalMinor: { value: 1280 },
  });
});

test('leaves every field null without lines', () => {
  expect(parseReceipt([], JP_CONTEXT)).toEqual({
    storeName: null,
    transactionDate: null,
    totalMinor: null,
    currency: 'JPY',
    isRefund: false,
    taxMinor: null,
    registrationNumber: null,
  });
});

describe('properties', () => {
  const PARAMETERS = { seed: 20250304, numRuns: 500 };
  const FRAGMENTS = [
    ...['合計', '小計', '消費税', '対象', 'TOTAL', 'TAX', 'CASH', 'お釣り', 'REFUND', '支付成功'],
    ...['加盟店名', 'Welcome to', 'Bill to', '御中', '名称:', 'Larkspur', 'カワセミ', '駅前店', 'SDN BHD'],
    ...['¥1,460', '¥132', '$14.60', '1.10', '0.00', '999999999', '金壱萬円', 'T8000000000001'],
    ...['2025/02/07', '02/05/25', 'R7.2.7', '(金)', '10:30', '.com', ' ', '-', '('],
  ];
  const textArbitrary = fc
    .array(fc.oneof({ arbitrary: fc.constantFrom(...FRAGMENTS), weight: 4 }, fc.string({ unit: 'binary' })), {
      maxLength: 3,
    })
    .map((fragments) => fragments.join(''));
  // A coarse grid makes lines coincide, so that ties occur.
  const gridArbitrary = fc.nat(12).map((step) => step * 15);
  const boxArbitrary = fc.record({
    x: gridArbitrary,
    y: gridArbitrary,
    width: gridArbitrary,
    height: fc.constantFrom(0, 20, 50),
  });
  const pointArbitrary = fc.record({ x: fc.integer(), y: fc.integer() });
  const confidenceArbitrary = fc.constantFrom(0, 0.5, 1);
  const lineArbitrary: fc.Arbitrary<OcrLine> = fc.oneof(
    {
      arbitrary: fc.tuple(textArbitrary, boxArbitrary, confidenceArbitrary).map((values) => buildLine(...values)),
      weight: 30,
    },
    fc.record({
      text: textArbitrary,
      confidence: confidenceArbitrary,
      cornerPoints: fc.tuple(pointArbitrary, pointArbitrary, pointArbitrary, pointArbitrary),
    }),
  );
  const linesArbitrary = fc.array(lineArbitrary, { maxLength: 30, size: 'max' });

  test('no input throws', () => {
    const property = fc.property(linesArbitrary, (lines) => {
      parseReceipt(lines, JP_CONTEXT);
      isReadingSufficient({ script: 'chinese', lines });
      findStoreRegistrationNumber(buildReceiptText(lines));
      findStorePhoneNumber(buildReceiptText(lines));
    });

    fc.assert(property, PARAMETERS);
  });

  test('line order does not change the result', () => {
    const permutationArbitrary = linesArbitrary.chain((lines) =>
      fc.tuple(fc.constant(lines), fc.shuffledSubarray(lines, { minLength: lines.length })),
    );
    const property = fc.property(permutationArbitrary, ([lines, shuffledLines]) => {
      expect(parseReceipt(shuffledLines, JP_CONTEXT)).toEqual(parseReceipt(lines, JP_CONTEXT));
    });

    fc.assert(property, PARAMETERS);
  });

  test('a field has at most three alternatives, distinct from each other and from its value', () => {
    const property = fc.property(linesArbitrary, (lines) => {
      const { storeName, transactionDate, totalMinor } = parseReceipt(lines, JP_CONTEXT);
      return [storeName, transactionDate, totalMinor]
        .filter((field) => field !== null)
        .every(
          ({ value, alternatives }) =>
            alternatives.length <= 3 && new Set([value, ...alternatives]).size === alternatives.length + 1,
        );
    });

    fc.assert(property, PARAMETERS);
  });

  test('a tax is below the total', () => {
    const property = fc.property(linesArbitrary, (lines) => {
      const { taxMinor, totalMinor } = parseReceipt(lines, JP_CONTEXT);
      return taxMinor === null || taxMinor.value < (totalMinor?.value ?? 0);
    });

    fc.assert(property, PARAMETERS);
  });

  test('a total is an integer from 0 to MAX_TOTAL_MINOR', () => {
    const property = fc.property(linesArbitrary, (lines) => {
      const totalMinor = parseReceipt(lines, JP_CONTEXT).totalMinor?.value ?? 0;
      return Number.isInteger(totalMinor) && totalMinor >= 0 && totalMinor <= MAX_TOTAL_MINOR;
    });

    fc.assert(property, PARAMETERS);
  });
});
