import type { TypedValues } from '@/domain/receiptForm';
import { applyRecognition, mergeRecognitions } from '@/domain/receiptFormRecognition';
import type { Recognition } from '@/domain/recognition';

import { buildField, buildRecognition, DOLLAR_RECEIPT, EMPTY_VALUES, REFUND_RECEIPT } from './receiptFormFixtures';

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

  test('keeps the default date of an entry when the added page has none', () => {
    const values = { ...EMPTY_VALUES, transactionDate: '2025-03-10' };

    expect(applyRecognition(values, {}, DOLLAR_RECEIPT).transactionDate).toBe('2025-03-10');
  });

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

describe('mergeRecognitions', () => {
  const uncertainRead = buildRecognition({ totalMinor: buildField(500, [12_000, 300]) });

  test('returns null when no read found text', () => {
    expect(mergeRecognitions([null, null])).toBeNull();
  });

  test.each([buildRecognition(), null])('keeps the values that a later read does not find, as uncertain', (read) => {
    expect(mergeRecognitions([REFUND_RECEIPT, read])).toMatchObject({
      storeName: { value: 'ヒカリ電器', isConfident: false },
      transactionDate: { value: '2025-03-09', isConfident: false },
      totalMinor: { value: 12_000, isConfident: false },
      taxMinor: { value: 1090, isConfident: false },
      registrationNumber: { value: 'T1234567890123', isConfident: false },
      isRefund: true,
    });
  });

  test('keeps a confident value through uncertain reads, and offers their candidates', () => {
    expect(mergeRecognitions([REFUND_RECEIPT, uncertainRead, uncertainRead])?.totalMinor).toMatchObject({
      value: 12_000,
      isConfident: false,
      alternatives: [500, 300],
    });
  });

  test('replaces an uncertain value with a later uncertain one', () => {
    const laterRead = buildRecognition({ totalMinor: buildField(800, [300]) });

    expect(mergeRecognitions([uncertainRead, laterRead])?.totalMinor?.value).toBe(800);
  });

  test('takes the currency and the refund flag with a later confident total', () => {
    expect(mergeRecognitions([REFUND_RECEIPT, DOLLAR_RECEIPT])).toMatchObject({
      totalMinor: { value: 2000, isConfident: true },
      currency: 'USD',
      isRefund: false,
    });
  });

  test('does not offer yen amounts as alternatives to a kept dollar total', () => {
    expect(mergeRecognitions([DOLLAR_RECEIPT, uncertainRead])).toMatchObject({
      totalMinor: { value: 2000, isConfident: false, alternatives: [] },
      currency: 'USD',
    });
  });

  test('does not keep the text of an earlier read', () => {
    expect(mergeRecognitions([buildRecognition({ ocrRaw: 'Removed page' }), null])?.ocrRaw).toBe('');
  });
});
