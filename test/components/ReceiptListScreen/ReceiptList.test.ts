import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { Icon } from '@/components/ui/Icon';
import { buildDeadline, buildReceipt, buildTag } from '@/test/fakes/builders';
import { doublePressButton, pressButton } from '@/test/support/events';
import { getButton, getListItemTexts, getRowTexts, getTexts, queryHeading } from '@/test/support/queries';
import { buildReceipts } from '@/test/support/records';
import { relaunchApp, renderApp } from '@/test/support/renderApp';

describe('sections and rows', () => {
  test('totals each month per currency and counts the receipts without an amount', async () => {
    await renderApp({
      receipts: [
        buildReceipt({ transactionDate: '2025-02-20', totalMinor: 700 }),
        buildReceipt({ totalMinor: 1000 }),
        buildReceipt({ totalMinor: 280, transactionDate: null }),
        buildReceipt({ totalMinor: 1250, currency: 'USD' }),
        buildReceipt({ totalMinor: null }),
      ],
    });

    expect(getListItemTexts(screen.getAllByRole('heading', { name: /2025$/ }))).toEqual([
      ['March 2025', '¥1,280', '4 receipts · 1 without amount', '$12.50'],
      ['February 2025', '1 receipt', '¥700'],
    ]);
  });

  test('shows a refund and its month as negative', async () => {
    await renderApp({ receipts: [buildReceipt({ totalMinor: 2980, isRefund: true })] });

    expect(getTexts(screen.getByRole('heading', { name: 'March 2025' }))).toEqual([
      'March 2025',
      '1 receipt',
      '−¥2,980',
    ]);
    expect(getRowTexts()).toEqual([['Corner Market', '−¥2,980', 'Tue, Mar 4', 'Refund']]);
  });

  test('shows the first line of a memo', async () => {
    await renderApp({ receipts: [buildReceipt({ memo: 'Hair dryer\nA gift', pages: [] })] });

    expect(getRowTexts()).toEqual([['Corner Market', '¥1,000', 'Hair dryer', 'Tue, Mar 4']]);
  });

  test('opens a receipt once for a double tap', async () => {
    await renderApp({ receipts: [buildReceipt()] });

    await doublePressButton('Corner Market');
    await pressButton('Back');

    expect(queryHeading('Receipts')).toBeOnTheScreen();
  });

  test('replaces a thumbnail that does not load with a placeholder', async () => {
    await renderApp({ receipts: [buildReceipt()] });
    const rowQueries = within(screen.getByTestId('receipt-row'));

    fireEvent(rowQueries.UNSAFE_getByType(Image), 'error', { error: 'ENOENT' });

    expect(rowQueries.UNSAFE_queryByType(Image)).toBeNull();
    expect(rowQueries.UNSAFE_getByType(Icon).props.name).toBe('image-off-outline');
  });

  test('shows the count of free receipts', async () => {
    await renderApp({ receipts: buildReceipts(3) });

    expect(getTexts(getButton('3 of 10 receipts used'))).toEqual(['3/10']);
  });

  test('shows no count on Pro', async () => {
    await renderApp({ receipts: buildReceipts(3), isPro: true });

    expect(screen.queryByText('3/10')).toBeNull();
  });

  test('shows a deadline badge from 14 days before its date until that date', async () => {
    const receipts = ['2025-03-09', '2025-03-10', '2025-03-24', '2025-03-25'].map((date, index) =>
      buildReceipt({ transactionDate: `2025-03-0${4 - index}`, deadlines: [buildDeadline({ date })] }),
    );

    await renderApp({ receipts, isPro: true });

    expect(getRowTexts().map((texts) => texts.slice(3))).toEqual([
      [],
      ['Return: last day'],
      ['Return: 14 days left'],
      [],
    ]);
  });

  test('replaces the tags that do not fit with their count', async () => {
    const tags = ['Work', '会'.repeat(30), '議'.repeat(30)].map((name) => buildTag({ name }));

    await renderApp({ receipts: [buildReceipt({ tagIds: tags.map(({ id }) => id) })], tags });

    expect(getRowTexts()).toEqual([['Corner Market', '¥1,000', 'Tue, Mar 4', 'Work', '+2']]);
  });

  test('remembers the sort by date added, which shows both dates', async () => {
    const services = await renderApp({ receipts: [buildReceipt({ createdAt: new Date(2025, 2, 8).toISOString() })] });
    await pressButton('Sorted by transaction date');

    await relaunchApp(services);

    expect(getButton('Sorted by date added')).toBeOnTheScreen();
    expect(getRowTexts()).toEqual([['Corner Market', '¥1,000', 'Mar 4 · Added Mar 8']]);
  });
});

describe('spending card', () => {
  beforeEach(() => renderApp({ receipts: [buildReceipt({ transactionDate: '2023-05-03' })] }));

  test('names the real month of a receipt that is 22 months old', () => {
    expect(getTexts(getButton(/^Spent in/))).toEqual(['Spent in May 2023', '¥1,000']);
  });

  test('opens Reports on its month', async () => {
    await pressButton(/^Spent in/);

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Reports');
    expect(screen.getByText('May 2023')).toBeOnTheScreen();
  });
});
