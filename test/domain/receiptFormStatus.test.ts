import {
  getFieldStatus,
  isCurrencyUncertain,
  isRegistrationNumberUncertain,
  isTaxUncertain,
} from '@/domain/receiptFormStatus';

import { buildField, buildForm, buildRecognition, DOLLAR_SCAN } from './receiptFormFixtures';

describe('getFieldStatus', () => {
  const recognition = buildRecognition({ totalMinor: buildField(980, [300]) });

  test.each([
    ['', 'recognizing', 'recognizing'],
    ['', 'failed', 'missing'],
    ['980', 'recognized', 'uncertain'],
    ['980', 'recognizing', 'uncertain'],
  ] as const)('of the uncertain total %j is, for a scan that is %s, %s', (amountText, status, expectedStatus) => {
    expect(getFieldStatus(buildForm({ amountText }), { status, recognition }, 'amountText')).toBe(expectedStatus);
  });

  test('does not highlight the default date during the first read', () => {
    const form = buildForm({ transactionDate: '2025-03-10' });

    expect(getFieldStatus(form, { status: 'recognizing', recognition: null }, 'transactionDate')).toBe('normal');
  });
});

test.each([
  { typedValues: { amountText: '3000' }, expected: true },
  { typedValues: { currency: 'JPY' }, expected: false },
])('isCurrencyUncertain is $expected for JPY on a dollar receipt after typing $typedValues', (example) => {
  expect(isCurrencyUncertain(buildForm({}, example.typedValues), DOLLAR_SCAN)).toBe(example.expected);
});

test.each([
  { taxText: '1.50', typedValues: {}, expected: false },
  { taxText: '', typedValues: {}, expected: false },
  { taxText: '94', typedValues: {}, expected: true },
  { taxText: '1.50', typedValues: { currency: 'EUR' }, expected: true },
  { taxText: '1.50', typedValues: { currency: 'EUR', taxText: '1.40' }, expected: false },
])('isTaxUncertain is $expected for $taxText on a receipt with USD 1.50 after typing $typedValues', (example) => {
  const form = buildForm({ taxText: example.taxText, currency: 'USD' }, example.typedValues);

  expect(isTaxUncertain(form, DOLLAR_SCAN)).toBe(example.expected);
});

test.each([
  { typedValues: {}, expected: true },
  { typedValues: { registrationNumber: '' }, expected: false },
])('isRegistrationNumberUncertain is $expected for a kept number after typing $typedValues', (example) => {
  const recognition = buildRecognition({ registrationNumber: { ...buildField('T1234567890123'), isConfident: false } });
  const form = buildForm({ registrationNumber: 'T1234567890123' }, example.typedValues);

  expect(isRegistrationNumberUncertain(form, { status: 'recognized', recognition })).toBe(example.expected);
});
