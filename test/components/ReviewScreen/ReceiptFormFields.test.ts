import { screen } from '@testing-library/react-native';

import { buildReceipt } from '@/test/fakes/builders';
import { enterText, pressButton, pressControl } from '@/test/support/events';
import { getAnnouncements, getButton, getInput, getRowTexts, queryHeading } from '@/test/support/queries';
import { renderReview } from '@/test/support/renderReview';

async function removeDate(): Promise<void> {
  await pressButton('Date: Mar 4, 2025');
  await pressButton('No date');
}

async function chooseCurrency(query: string, code: string): Promise<void> {
  await pressButton(/^Currency:/);
  await enterText('Search by name or code', query);
  await pressControl('radio', code);
}

describe('validation', () => {
  test.each([
    { label: 'Total', text: 'abc', message: 'Enter a number, such as 1280 or 12.50.' },
    { label: 'Total', text: '12.50', message: 'JPY has no decimals. Check the amount or the currency.' },
    { label: 'Total', text: '1000000000', message: 'The amount can be at most 999,999,999.' },
    { label: 'Store', text: 'あ'.repeat(101), message: 'A store name can have up to 100 characters.' },
    { label: 'Memo', text: 'あ'.repeat(1001), message: 'A memo can have up to 1,000 characters.' },
  ])('refuses the save and announces "$message"', async ({ label, text, message }) => {
    await renderReview();

    await enterText(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getAnnouncements()).toEqual([message]);
    expect(getInput(label)).toHaveDisplayValue(text);
  });

  test('checks the typed number again when the currency changes', async () => {
    await renderReview();
    await enterText('Total', '12.5055');

    await chooseCurrency('us dollar', 'USD');

    expect(screen.getByRole('alert')).toHaveTextContent('USD has at most 2 decimals.');
  });

  test('clears an error as soon as the value is valid', async () => {
    await renderReview();
    await enterText('Total', 'abc');
    await pressButton('Save');

    await enterText('Total', '5');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('marks the chosen day as selected', async () => {
    await renderReview();

    await pressButton('Date: Mar 4, 2025');

    expect(getButton('Tuesday, March 4, 2025')).toBeSelected();
    expect(getButton('Tuesday, March 11, 2025')).toBeEnabled();
  });

  test.each([
    { name: ' ', message: 'Enter a tag name.' },
    { name: 'a'.repeat(31), message: 'A tag can have up to 30 characters.' },
    { name: 'food;drink', message: 'A tag cannot contain “;”.' },
  ])('refuses a tag with "$message"', async ({ name, message }) => {
    await renderReview();
    await pressButton('Add tag');

    await enterText('Tag name', name);
    await pressButton('Add');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });
});

describe('values', () => {
  test.each(['1,280', '１２８０', '¥1280'])('saves %s as 1280 yen', async (text) => {
    await renderReview({ rows: ['Corner Market', '2025/03/04', '合計|¥500'] });

    await enterText('Total', text);
    await pressButton('Save');

    expect(getRowTexts()).toEqual([['Corner Market', '¥1,280', 'Tue, Mar 4']]);
  });

  test('saves a changed store, currency and a new tag', async () => {
    await renderReview();

    await enterText('Store', 'Maple Hardware');
    await enterText('Total', '12.5');
    await chooseCurrency('usd', 'USD');
    await pressButton('Add tag');
    await enterText('Tag name', 'Travel');
    await pressButton('Add');
    await pressButton('Save');

    expect(getRowTexts()).toEqual([['Maple Hardware', '$12.50', 'Tue, Mar 4', 'Travel']]);
  });

  test('chooses the first day of another month', async () => {
    await renderReview();
    await pressButton('Date: Mar 4, 2025');

    await pressButton('Previous month');
    await pressButton('Saturday, February 1, 2025');

    expect(getButton('Date: Feb 1, 2025')).toBeOnTheScreen();
  });

  test('suggests earlier store names while typing', async () => {
    await renderReview({ receipts: [buildReceipt({ storeName: 'Maple Hardware' })] });

    await enterText('Store', 'map');
    await pressButton('Maple Hardware');

    expect(getInput('Store')).toHaveDisplayValue('Maple Hardware');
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
    await removeDate();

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
