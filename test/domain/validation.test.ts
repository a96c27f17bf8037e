import type { ZodType } from 'zod';

import { amountRangeSchema, createReceiptFormSchema, tagNameSchema } from '@/domain/validation';

const formSchema = createReceiptFormSchema('2025-12-31');
const FORM_VALUES = {
  storeName: '',
  transactionDate: null,
  amountText: '',
  currency: 'JPY',
  isRefund: false,
  taxText: '',
  registrationNumber: '',
  memo: '',
  tagNames: [],
};

function getErrors(schema: ZodType, value: unknown): Record<string, string> {
  const issues = schema.safeParse(value).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

describe('receipt form', () => {
  test('trims the text and converts the amount', () => {
    const fields = formSchema.parse({ ...FORM_VALUES, storeName: ' みどり青果店\u3000', amountText: '¥1,280' });

    expect(fields).toEqual({
      storeName: 'みどり青果店',
      transactionDate: null,
      totalMinor: 1280,
      currency: 'JPY',
      isRefund: false,
      taxMinor: null,
      registrationNumber: null,
      memo: '',
      tagNames: [],
    });
  });

  test.each(['-2980', '−¥2,980', '¥-2,980', 'ー２９８０', '▲2,980'])(
    'reads %s as a refund of 2,980 yen',
    (amountText) => {
      expect(formSchema.parse({ ...FORM_VALUES, amountText })).toMatchObject({ totalMinor: 2980, isRefund: true });
    },
  );

  test('reads the negative tax of a refund', () => {
    expect(formSchema.parse({ ...FORM_VALUES, amountText: '-1100', taxText: '-100' }).taxMinor).toBe(100);
  });

  test.each([
    'T1234567890123',
    '1234567890123',
    't 1234 5678 90123',
    'T1-2345-6789-0123',
    'Ｔ１ー２３４５ー６７８９ー０１２３',
    '登録番号：T1234567890123\u200B',
    '適格請求書発行事業者登録番号 T1234567890123',
    'Registration No. T1234567890123',
  ])('stores the registration number %j as T and 13 digits', (registrationNumber) => {
    expect(formSchema.parse({ ...FORM_VALUES, registrationNumber }).registrationNumber).toBe('T1234567890123');
  });

  test.each([
    ['Maple \r\nHardware', 'Maple Hardware'],
    ['Maple\tHardware', 'Maple Hardware'],
    ['\u200B', ''],
  ])('stores the pasted store name %j as %j', (storeName, expectedName) => {
    expect(formSchema.parse({ ...FORM_VALUES, storeName }).storeName).toBe(expectedName);
  });

  test('converts a blank amount to null', () => {
    expect(formSchema.parse({ ...FORM_VALUES, amountText: ' ' }).totalMinor).toBeNull();
  });

  test.each([
    ['a store name of 100 surrogate pairs', { storeName: '𠮷'.repeat(100) }],
    ['a memo of 1,000 characters', { memo: 'a'.repeat(1000) }],
    ['tomorrow', { transactionDate: '2026-01-01' }],
    ['a tax that equals the total', { amountText: '100', taxText: '100' }],
    ['a tax without a total', { taxText: '100' }],
    ['a stored tag of only invisible characters', { tagNames: ['\u200B'] }],
    ['zero', { amountText: '0' }],
    ['the largest amount', { amountText: '999,999,999' }],
  ])('accepts %s', (_description, values) => {
    expect(getErrors(formSchema, { ...FORM_VALUES, ...values })).toEqual({});
  });

  test.each([
    [{ storeName: 'storeNameTooLong' }, { storeName: 'a'.repeat(101) }],
    [{ memo: 'memoTooLong' }, { memo: 'a'.repeat(1001) }],
    [{ transactionDate: 'dateInFuture' }, { transactionDate: '2026-01-02' }],
    [{ amountText: 'amountNegative' }, { amountText: '--1' }],
    [{ taxText: 'taxExceedsTotal' }, { amountText: '100', taxText: '101' }],
    [{ taxText: 'amountHasDecimals' }, { taxText: '9.60' }],
    [{ registrationNumber: 'registrationNumberInvalid' }, { registrationNumber: 'T123456789012' }],
    [{ registrationNumber: 'registrationNumberInvalid' }, { registrationNumber: 'T12345678901234' }],
    [{ registrationNumber: 'registrationNumberInvalid' }, { registrationNumber: 'S1234567890123' }],
    [{ amountText: 'amountTooLarge' }, { amountText: '1000000000' }],
    [{ amountText: 'amountHasDecimals' }, { amountText: '12.50' }],
  ])('reports %j', (expectedErrors, values) => {
    expect(getErrors(formSchema, { ...FORM_VALUES, ...values })).toEqual(expectedErrors);
  });

  test('reports the errors of several fields at once', () => {
    const errors = getErrors(formSchema, { ...FORM_VALUES, transactionDate: '2030-01-01', amountText: 'abc' });

    expect(errors).toEqual({ transactionDate: 'dateInFuture', amountText: 'amountInvalid' });
  });
});

describe('tag name', () => {
  test('may have 30 characters after trimming', () => {
    expect(tagNameSchema.parse(` ${'経'.repeat(30)} `)).toHaveLength(30);
  });

  test.each([
    [' ', 'tagNameEmpty'],
    ['\u200B \u200D', 'tagNameEmpty'],
    ['\uFE0F', 'tagNameEmpty'],
    ['\u3164\u2800', 'tagNameEmpty'],
    ['a'.repeat(31), 'tagNameTooLong'],
    ['food;drink', 'tagNameHasSemicolon'],
  ])('%j is refused with %s', (name, expectedError) => {
    expect(getErrors(tagNameSchema, name)).toEqual({ '': expectedError });
  });
});

describe('amount range', () => {
  test('leaves an empty end unbounded', () => {
    const range = amountRangeSchema.parse({ currency: 'USD', minText: '12.5', maxText: '' });

    expect(range).toEqual({ currency: 'USD', minMinor: 1250, maxMinor: null });
  });

  test.each([
    ['500', '500', {}],
    ['501', '500', { maxText: 'amountRangeReversed' }],
    ['abc', '500', { minText: 'amountInvalid' }],
  ])('from %s to %s has the errors %j', (minText, maxText, expectedErrors) => {
    expect(getErrors(amountRangeSchema, { currency: 'JPY', minText, maxText })).toEqual(expectedErrors);
  });
});
