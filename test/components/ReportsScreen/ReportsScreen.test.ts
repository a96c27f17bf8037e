import { screen } from '@testing-library/react-native';

import { buildReceipt, buildTag } from '@/test/fakes/builders';
import { pressButton, pressControl } from '@/test/support/events';
import { openTab } from '@/test/support/flows';
import { getButton, getListedStoreNames, getListItemTexts, queryHeading } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

const initialUrl = '/reports';
const tags = [buildTag({ id: 'work', name: 'Work' }), buildTag({ id: 'trip', name: 'Trip' })];
const receipts = [
  buildReceipt({ storeName: 'Books', totalMinor: 5500, taxMinor: 500, tagIds: ['work'] }),
  buildReceipt({ storeName: 'Shoes', totalMinor: 2980, isRefund: true }),
  buildReceipt({ storeName: 'Hosting', totalMinor: 1250, currency: 'USD' }),
  buildReceipt({ storeName: 'Cafe', transactionDate: '2025-02-10', totalMinor: 500 }),
  buildReceipt({ storeName: 'Kiosk', transactionDate: '2025-02-11', totalMinor: null }),
  buildReceipt({ storeName: 'Hotel', transactionDate: '2024-10-01', totalMinor: 9000, tagIds: ['work', 'trip'] }),
  buildReceipt({ storeName: 'Train', transactionDate: '2024-01-05', totalMinor: 400, tagIds: ['trip'] }),
];

function getBreakdownTexts(): string[][] {
  return getListItemTexts(screen.queryAllByTestId('breakdown-row'));
}

test('opens on the newest month, with its change, refunds, tax and other currencies', async () => {
  await renderApp({ receipts, tags, initialUrl });

  for (const text of [
    'Spent · 2 receipts',
    '¥2,520',
    '¥2,020 more than February',
    'After ¥2,980 in refunds',
    'Includes ¥500 tax, on 1 receipt',
    'Other currencies: $12.50',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows the totals of last year by tag after three taps', async () => {
  await renderApp({ receipts, tags });

  await openTab('Reports');
  await pressControl('radio', 'Year');
  await pressButton('Previous year');

  expect(getBreakdownTexts()).toEqual([
    ['Trip', '2 receipts', '¥9,400'],
    ['Work', '1 receipt', '¥9,000'],
  ]);
  expect(screen.getByText('A receipt with two tags counts under both.')).toBeOnTheScreen();
  expect(getButton('Previous year')).toBeDisabled();
});

test('exports the shown period as a PDF report in three taps', async () => {
  const { exporter } = await renderApp({ receipts, tags, initialUrl });

  await pressButton('Export');
  await pressControl('radio', 'PDF report');
  await pressButton('Export');

  expect(exporter.sharedFiles).toMatchObject([
    { fileName: 'Hikae_2025-03-04_Receipt-report.pdf', text: expect.stringContaining('<h1>March 2025</h1>') },
  ]);
});

test('a row opens only its receipts of the period and the currency', async () => {
  await renderApp({ receipts, tags, initialUrl });

  await pressButton('No tag, 1 receipt, −¥2,980');

  expect(getListedStoreNames()).toEqual(['Shoes']);
});

test('breaks another currency down by store', async () => {
  await renderApp({ receipts, tags, initialUrl });

  await pressButton('Currency: JPY');
  await pressControl('radio', 'USD');
  await pressControl('radio', 'Stores');

  expect(getBreakdownTexts()).toEqual([['Hosting', '1 receipt', '$12.50']]);
});

test('opens the incomplete receipts of the month of a pressed bar', async () => {
  await renderApp({ receipts, tags, initialUrl });

  await pressControl('radio', 'February 2025: ¥500');
  await pressButton('1 has no date or amount.');

  expect(getListedStoreNames()).toEqual(['Kiosk']);
});

test('names a period without receipts', async () => {
  await renderApp({ receipts, tags, initialUrl });

  await pressControl('radio', 'January 2025: ¥0');

  expect(queryHeading('No receipts in January 2025')).toBeOnTheScreen();
});

test('has nothing to export in an empty archive', async () => {
  await renderApp({ initialUrl });

  expect(queryHeading('Nothing to total yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
});
