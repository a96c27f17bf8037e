import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { Icon } from '@/components/ui/Icon';
import { buildDeadline, buildReceipt, buildTag } from '@/test/fakes/builders';
import {
  advanceTime,
  doublePressButton,
  enterText,
  longPressButton,
  pressButton,
  pressControl,
} from '@/test/support/events';
import { addDelay } from '@/test/support/faults';
import {
  getAnnouncements,
  getButton,
  getListedStoreNames,
  getListItemTexts,
  getRowTexts,
  getTexts,
  queryHeading,
} from '@/test/support/queries';
import { buildReceipts, readSharedCsvColumn } from '@/test/support/records';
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
      ['March 2025', '1 without amount', '¥1,280 · $12.50'],
      ['February 2025', '1 receipt', '¥700'],
    ]);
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

    expect(getTexts(getButton('3 of 10 free receipts used'))).toEqual(['3/10']);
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
  const receipts = [
    buildReceipt({ transactionDate: '2025-02-03', totalMinor: 1000 }),
    buildReceipt({ transactionDate: '2025-02-04', totalMinor: 1250, currency: 'USD' }),
    buildReceipt({ transactionDate: '2024-12-24', totalMinor: 4000 }),
  ];

  test('names 12 bars that end at the newest month with a receipt, in the most used currency', async () => {
    await renderApp({ receipts });

    const bars = screen.getAllByRole('radio');

    expect(bars).toHaveLength(12);
    expect(bars[0]).toHaveAccessibleName('March 2024: ¥0');
    expect(bars[11]).toHaveAccessibleName('February 2025: ¥1,000');
    expect(screen.getByText('Spent in February')).toBeOnTheScreen();
  });

  test('shows the month of a pressed bar', async () => {
    await renderApp({ receipts });

    await pressControl('radio', /^December 2024/);

    expect(screen.getByText('Spent in December 2024')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('December 2024: ¥4,000');
  });
});

describe('selection', () => {
  async function selectStores1And2(): Promise<void> {
    await longPressButton('Store 1');
    await pressControl('checkbox', 'Store 2');
  }

  test('replaces the tabs from a long press until it is ended', async () => {
    await renderApp({ receipts: buildReceipts(3) });

    await selectStores1And2();
    expect(queryHeading('2 selected')).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab')).toHaveLength(0);

    await pressButton('End selection');
    expect(screen.queryAllByRole('tab')).toHaveLength(3);
  });

  test('selects only the receipts that the search shows with All', async () => {
    await renderApp({ receipts: [...buildReceipts(3), buildReceipt()] });
    await enterText('Search receipts', 'store');
    await longPressButton('Store 1');

    await pressButton('All');

    expect(queryHeading('3 selected')).toBeOnTheScreen();
  });

  test('tags the selected receipts', async () => {
    await renderApp({ receipts: buildReceipts(3), tags: [buildTag({ name: 'Work' })] });
    await selectStores1And2();

    await pressButton('Tag');
    await pressButton('Work');

    expect(getAnnouncements()).toEqual(['Tagged 2 receipts “Work”']);
    expect(screen.getAllByRole('checkbox', { name: 'Work', checked: true })).toHaveLength(2);
    expect(screen.getAllByText('Work')).toHaveLength(2);
  });

  test('exports the selected receipts as CSV', async () => {
    const { exporter } = await renderApp({ receipts: buildReceipts(3) });
    await selectStores1And2();

    await pressButton('CSV');

    expect(readSharedCsvColumn(exporter, 'store').sort()).toEqual(['Store 1', 'Store 2']);
  });

  test('shares the selected receipts as one PDF and counts its pages meanwhile', async () => {
    const { exporter, imageStorage } = await renderApp({ receipts: buildReceipts(3) });
    imageStorage.readBase64 = addDelay(imageStorage.readBase64, 1000);
    await selectStores1And2();

    await pressButton('PDF');
    await advanceTime(1000);
    expect(getButton('1 of 2')).toBeBusy();
    await advanceTime(1000);

    expect(exporter.sharedFiles).toMatchObject([{ fileName: 'Hikae_2025-03-04.pdf' }]);
    expect(new Set(exporter.sharedFiles[0]?.text.match(/Store \d/g))).toEqual(new Set(['Store 1', 'Store 2']));
  });

  test('states the limit of a PDF', async () => {
    await renderApp({ receipts: buildReceipts(31), isPro: true });
    fireEvent(screen.getAllByTestId('receipt-row')[0]!, 'longPress');
    await pressButton('All');

    await pressButton('PDF');

    expect(screen.getByText('A PDF holds up to 30 receipts. Select fewer.')).toBeOnTheScreen();
  });

  test('deletes the selected receipts after a confirmation', async () => {
    await renderApp({ receipts: buildReceipts(3) });
    await selectStores1And2();

    await pressButton('Delete');
    expect(queryHeading('Delete 2 receipts?')).toBeOnTheScreen();
    await pressButton('Delete');

    expect(getListedStoreNames()).toEqual(['Store 3']);
    expect(queryHeading('Receipts')).toBeOnTheScreen();
  });
});
