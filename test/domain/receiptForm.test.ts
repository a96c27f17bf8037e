import { applyRecognition, getDraftFormValues, getStorableValues, type TypedValues } from '@/domain/receiptForm';
import { hasCurrencyConflict, listAmountAlternatives, listTagChoices } from '@/domain/receiptFormHints';
import type { Recognition, RecognizedField } from '@/domain/recognition';
import { buildDraft, buildTag } from '@/test/fakes/builders';

const EMPTY_VALUES = getDraftFormValues(buildDraft(), 'JPY', '2025-03-10');

function buildField<T>(value: T, alternatives: T[] = []): RecognizedField<T> {
  return { value, alternatives, isConfident: alternatives.length === 0, region: null };
}

function buildRecognition(fields: Partial<Recognition> = {}): Recognition {
  return {
    storeName: null,
    transactionDate: null,
    totalMinor: null,
    taxMinor: null,
    registrationNumber: null,
    currency: 'JPY',
    isRefund: false,
    knownTagNames: [],
    ocrRaw: '',
    ocrConfidence: 0,
    ...fields,
  };
}

const DOLLAR_RECEIPT = buildRecognition({ totalMinor: buildField(2000), taxMinor: buildField(150), currency: 'USD' });
const REFUND_RECEIPT = buildRecognition({
  storeName: buildField('ヒカリ電器'),
  transactionDate: buildField('2025-03-09'),
  totalMinor: buildField(12_000),
  taxMinor: buildField(1090),
  registrationNumber: buildField('T1234567890123'),
  isRefund: true,
});

function applyAfterTyping(typedValues: TypedValues, recognition: Recognition) {
  return applyRecognition({ ...EMPTY_VALUES, ...typedValues }, typedValues, recognition);
}

describe('applyRecognition', () => {
  test('fills every field that was found', () => {
    expect(applyAfterTyping({}, REFUND_RECEIPT)).toEqual({
      storeName: 'ヒカリ電器',
      transactionDate: '2025-03-09',
      amountText: '12000',
      currency: 'JPY',
      isRefund: true,
      taxText: '1090',
      registrationNumber: 'T1234567890123',
      memo: '',
      tagNames: [],
    });
  });

  test.each([
    { storeName: 'Hikari' },
    { transactionDate: null },
    { amountText: '13000' },
    { currency: 'EUR' },
    { isRefund: false },
    { taxText: '' },
    { registrationNumber: '' },
  ])('keeps the typed value %j', (typedValues) => {
    expect(applyAfterTyping(typedValues, REFUND_RECEIPT)).toMatchObject(typedValues);
  });

  test.each([DOLLAR_RECEIPT, REFUND_RECEIPT])(
    'keeps the values in $currency that a second read does not find',
    (firstRead) => {
      const values = applyAfterTyping({}, firstRead);

      expect(applyRecognition(values, {}, buildRecognition())).toEqual(values);
    },
  );

  test('takes the printed currency when the typed amount is the printed total', () => {
    expect(applyAfterTyping({ amountText: '20' }, DOLLAR_RECEIPT)).toMatchObject({ currency: 'USD', taxText: '1.50' });
  });

  test('keeps the shown currency for any other typed amount', () => {
    expect(applyAfterTyping({ amountText: '3000' }, DOLLAR_RECEIPT)).toMatchObject({ currency: 'JPY', taxText: '' });
  });

  test('leaves out a tax that exceeds the typed total', () => {
    expect(applyAfterTyping({ amountText: '500' }, REFUND_RECEIPT).taxText).toBe('');
  });
});

test.each([
  { currency: 'JPY', typedValues: { amountText: '3000' }, expected: true },
  { currency: 'JPY', typedValues: { currency: 'JPY' }, expected: false },
  { currency: 'USD', typedValues: {}, expected: false },
])('hasCurrencyConflict is $expected for $currency on a dollar receipt after typing $typedValues', (example) => {
  expect(hasCurrencyConflict(DOLLAR_RECEIPT, example.currency, example.typedValues)).toBe(example.expected);
});

test.each([
  ['USD', [5000, 375]],
  ['JPY', [50]],
  ['KWD', [50_000, 3750]],
])('listAmountAlternatives offers $50.00 and $3.75 in %s as %j minor units', (currency, expectedAmounts) => {
  const recognition = buildRecognition({ totalMinor: buildField(2000, [5000, 375]), currency: 'USD' });

  expect(listAmountAlternatives(recognition, { amountText: '20.00', currency })).toEqual(expectedAmounts);
});

describe('getStorableValues', () => {
  const values = { ...EMPTY_VALUES, storeName: 'Maple Hardware', transactionDate: '2025-03-10', currency: 'USD' };

  test('leaves out the values that were read', () => {
    expect(getStorableValues(buildDraft(), values, { memo: 'Paint' }, 'JPY')).toEqual({ memo: 'Paint' });
  });

  test('adds the currency of a typed amount', () => {
    expect(getStorableValues(buildDraft(), values, { amountText: '21' }, 'JPY')).toEqual({
      amountText: '21',
      currency: 'USD',
    });
  });

  test('adds the date on which an entry without a receipt was typed', () => {
    const draft = buildDraft({ source: 'manual', pages: [] });

    expect(getStorableValues(draft, values, { memo: 'Bus' }, 'JPY')).toEqual({
      memo: 'Bus',
      transactionDate: '2025-03-10',
    });
  });
});

test('listTagChoices lists a name once, spelled and coloured like its tag', () => {
  const tags = [buildTag({ name: 'Work', color: 'pink' })];

  expect(listTagChoices(tags, ['WORK', 'Travel', 'Work'], ['work'])).toEqual([
    { name: 'Work', color: 'pink', isSelected: true },
    { name: 'Travel', color: 'blue', isSelected: false },
  ]);
});
