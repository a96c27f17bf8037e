import { getStorableValues } from '@/domain/receiptForm';
import { listAmountAlternatives, listTagChoices } from '@/domain/receiptFormHints';
import type { Scan } from '@/domain/receiptFormStatus';
import { buildTag } from '@/test/fakes/builders';

import { buildField, buildForm, buildRecognition, DOLLAR_SCAN } from './receiptFormFixtures';

test.each([
  ['USD', [5000, 375]],
  ['JPY', [50]],
  ['KWD', [50_000, 3750]],
])('listAmountAlternatives offers $50.00 and $3.75 in %s as %j minor units', (currency, expectedAmounts) => {
  const recognition = buildRecognition({ totalMinor: buildField(2000, [5000, 375]), currency: 'USD' });

  expect(listAmountAlternatives(recognition, { amountText: '20.00', currency })).toEqual(expectedAmounts);
});

describe('getStorableValues', () => {
  test('leaves out the values that were read', () => {
    const form = buildForm({ transactionDate: '2025-02-18', amountText: '20.00', currency: 'USD' }, { memo: 'Paint' });

    expect(getStorableValues(form, DOLLAR_SCAN)).toEqual({ memo: 'Paint' });
  });

  test('adds the currency of a typed amount', () => {
    const form = buildForm({ currency: 'USD' }, { amountText: '21' });

    expect(getStorableValues(form, DOLLAR_SCAN)).toEqual({ amountText: '21', currency: 'USD' });
  });

  test.each<Scan>([{ status: 'recognizing', recognition: null }, { status: 'failed', recognition: null }, DOLLAR_SCAN])(
    'leaves out a currency that a scan with the status $status can still highlight',
    (scan) => {
      expect(getStorableValues(buildForm({}, { amountText: '21' }), scan)).toEqual({ amountText: '21' });
    },
  );

  test('adds the default date and currency of an entry without a receipt', () => {
    const form = buildForm({ transactionDate: '2025-03-10' }, { amountText: '490' });

    expect(getStorableValues(form, null)).toEqual({
      amountText: '490',
      currency: 'JPY',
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
