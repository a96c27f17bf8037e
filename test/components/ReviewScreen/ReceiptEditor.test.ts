import { screen } from '@testing-library/react-native';

import { buildDraft, buildReceipt } from '@/test/fakes/builders';
import { enterText, pressButton, pressControl } from '@/test/support/events';
import {
  getAnnouncements,
  getButton,
  getInput,
  getRowTexts,
  getTexts,
  queryHeading,
  queryScrollTarget,
} from '@/test/support/queries';
import { renderReview } from '@/test/support/renderReview';

async function chooseCurrency(code: string): Promise<void> {
  await pressButton(/^Currency:/);
  await enterText('Currency, code or country', code);
  await pressControl('radio', code);
}

async function addTag(name: string): Promise<void> {
  await pressButton('Add tag');
  await enterText('Tag name', name);
  await pressButton('Add');
}

describe('validation', () => {
  test.each([
    { label: 'Total', text: '12,00', message: 'Check the comma. In JPY, three digits must follow it.' },
    { label: 'Total', text: '1000000000', message: 'The amount can be at most 999,999,999.' },
    { label: 'Store', text: 'あ'.repeat(101), message: 'A store name can have up to 100 characters.' },
    { label: 'Memo', text: 'あ'.repeat(1001), message: 'A memo can have up to 1,000 characters.' },
  ])('refuses the save, and announces and scrolls to "$message"', async ({ label, text, message }) => {
    await renderReview();

    await enterText(label, text);
    await pressButton('Save');

    expect(getTexts(queryScrollTarget()!)).toContain(message);
    expect(getAnnouncements()).toEqual([message]);
    expect(getInput(label)).toHaveDisplayValue(text);
  });

  test('opens More and scrolls to a tax that exceeds the corrected total', async () => {
    await renderReview({ drafts: [buildDraft({ typedValues: { taxText: '94' } })] });
    expect(screen.getByText('Tax ¥94 · T0000000000001')).toBeOnTheScreen();

    await enterText('Total', '50');
    await pressButton('Save');

    expect(getTexts(queryScrollTarget()!)).toEqual(['Tax included', 'The tax cannot be more than the total.']);
  });

  test('checks the typed number again when the currency changes', async () => {
    await renderReview();
    await enterText('Total', '1280円');

    await chooseCurrency('USD');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This amount is not in USD. Change the currency, or remove the symbol.',
    );
  });

  test('clears an error as soon as the value is valid', async () => {
    await renderReview();
    await enterText('Total', 'abc');
    await pressButton('Save');

    await enterText('Total', '5');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the calendar', () => {
  test('selects the date, and disables the days after tomorrow', async () => {
    await renderReview();

    await pressButton('Date: Mar 4, 2025');

    expect(getButton('Tuesday, March 4, 2025')).toBeSelected();
    expect(getButton('Tuesday, March 11, 2025')).toBeEnabled();
    expect(getButton('Wednesday, March 12, 2025')).toBeDisabled();
    expect(getButton('Next month')).toBeDisabled();
  });

  test('starts an empty date from the month of the last saved receipt', async () => {
    await renderReview({ rows: [], receipts: [buildReceipt({ transactionDate: '2024-07-20' })] });
    await pressButton('Date: Choose a date');

    await pressButton('Previous month');
    await pressButton(/ 1, 2024$/);

    expect(getButton('Date: Jun 1, 2024')).toBeOnTheScreen();
  });
});

describe('values', () => {
  test('saves a changed store, currency and a new tag', async () => {
    await renderReview();

    await enterText('Store', 'Maple Hardware');
    await enterText('Total', '112.5');
    await chooseCurrency('USD');
    await addTag('Travel');
    await pressButton('Save');

    expect(getRowTexts()).toEqual([['Maple Hardware', '$112.50', 'Tue, Mar 4', 'Travel']]);
  });

  test('keeps a new tag in the row when it is turned off', async () => {
    await renderReview();
    await addTag('Travel');

    await pressControl('checkbox', 'Travel');

    expect(screen.getByRole('checkbox', { name: 'Travel' })).not.toBeChecked();
  });

  test('suggests earlier store names while typing', async () => {
    await renderReview({ receipts: [buildReceipt({ storeName: 'Maple Hardware' })] });

    await enterText('Store', 'map');
    await pressButton('Maple Hardware');

    expect(getInput('Store')).toHaveDisplayValue('Maple Hardware');
  });

  test('turns Refund on for a typed minus sign', async () => {
    await renderReview();

    await enterText('Total', '-2980');

    expect(screen.getByRole('switch', { name: 'Refund' })).toBeChecked();
  });

  test('saves a purchase when Refund is turned off again', async () => {
    await renderReview();
    await enterText('Total', '-2980');

    await pressControl('switch', 'Refund');
    await pressButton('Save');

    expect(getRowTexts()).toEqual([['みどり青果店', '¥2,980', 'Tue, Mar 4']]);
  });
});

describe('empty values', () => {
  test('asks before it saves without an amount', async () => {
    await renderReview();
    await enterText('Total', '');

    await pressButton('Save');
    expect(queryHeading('Save without an amount?')).toBeOnTheScreen();
    await pressButton('Save anyway');

    expect(getRowTexts()).toEqual([['みどり青果店', 'No amount', 'Tue, Mar 4']]);
  });

  test('asks before it saves without a date', async () => {
    await renderReview();
    await pressButton('Date: Mar 4, 2025');
    await pressButton('No date');

    await pressButton('Save');
    expect(queryHeading('Save without a date?')).toBeOnTheScreen();
    await pressButton('Save anyway');

    expect(getRowTexts()).toEqual([['みどり青果店', '¥1,280', 'Added Mar 10']]);
  });

  test('returns to the form when the question is cancelled', async () => {
    await renderReview({ rows: [] });

    await pressButton('Save');
    expect(queryHeading('Save without a date or an amount?')).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(queryHeading('Review')).toBeOnTheScreen();
    expect(getButton('Save')).toBeEnabled();
  });
});
