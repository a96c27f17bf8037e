import { screen } from '@testing-library/react-native';

import { buildReceipt, buildTag } from '@/test/fakes/builders';
import { enterText, pressButton, pressControl } from '@/test/support/events';
import {
  getAnnouncements,
  getButton,
  getListedStoreNames,
  getRowTexts,
  getTexts,
  queryHeading,
} from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

const workTag = buildTag({ name: 'Work' });
const receipts = [
  buildReceipt({ storeName: 'Salon', transactionDate: '2025-03-06', totalMinor: 500, memo: 'ドライヤー' }),
  buildReceipt({
    storeName: 'Electronics',
    totalMinor: 4980,
    tagIds: [workTag.id],
    ocrRaw: 'ﾄﾞﾗｲﾔｰ ¥4,980\n合計 ¥4,980',
  }),
  buildReceipt({ storeName: 'Hardware', transactionDate: '2025-02-18', totalMinor: 1250, currency: 'USD' }),
  buildReceipt({ storeName: 'Taxi', transactionDate: '2024-12-24', totalMinor: null, tagIds: [workTag.id] }),
];

beforeEach(() => renderApp({ receipts, tags: [workTag] }));

describe('search', () => {
  test('lists a match in the printed text with its line, outside the month total', async () => {
    await enterText('Search receipts', 'どらいやー');

    expect(getTexts(screen.getByRole('heading', { name: 'March 2025' }))).toEqual(['March 2025', '1 receipt', '¥500']);
    expect(queryHeading('Found in the receipt text')).toBeOnTheScreen();
    expect(getRowTexts()).toEqual([
      ['Salon', '¥500', 'ドライヤー', 'Thu, Mar 6'],
      ['Electronics', '¥4,980', 'Mar 4, 2025', 'Work', 'ドライヤー ¥4,980'],
    ]);
  });

  test('announces that nothing matches', async () => {
    await enterText('Search receipts', 'umbrella');

    expect(screen.getByText('Try a store, an amount, an item, a tag or a date.')).toBeOnTheScreen();
    expect(getAnnouncements()).toEqual(['No results']);
  });
});

describe('filters', () => {
  beforeEach(() => pressButton('Filters'));

  async function filterByPeriod(preset: string): Promise<void> {
    await pressButton('Period');
    await pressControl('radio', preset);
    await pressButton('Done');
  }

  async function filterByWorkTag(): Promise<void> {
    await pressButton('Tags');
    await pressControl('checkbox', 'Work');
    await pressButton('Done');
  }

  async function filterByAmount(minText: string, maxText: string): Promise<void> {
    await pressButton('Amount');
    await pressControl('radio', 'JPY');
    await enterText('At least', minText);
    await enterText('At most', maxText);
    await pressButton('Apply');
  }

  test('filters by a period', async () => {
    await filterByPeriod('This month');

    expect(getListedStoreNames()).toEqual(['Salon', 'Electronics']);
    expect(getButton('Period: March 2025')).toBeOnTheScreen();
  });

  test('filters by a store', async () => {
    await pressButton('Store');
    await enterText('Search stores', 'hard');
    await pressControl('radio', /./);

    expect(getListedStoreNames()).toEqual(['Hardware']);
    expect(getButton('Store: Hardware')).toBeOnTheScreen();
  });

  test('filters by No tag', async () => {
    await pressButton('Tags');
    await pressControl('checkbox', 'No tag');
    await pressButton('Done');

    expect(getListedStoreNames()).toEqual(['Salon', 'Hardware']);
  });

  test('shows the count and totals of the result', async () => {
    await filterByPeriod('This year');

    expect(screen.getByText('3 receipts')).toBeOnTheScreen();
    expect(screen.getAllByText('¥5,480')).toHaveLength(2);
  });

  test('filters by an amount range in one currency', async () => {
    await filterByAmount('1,000', '5000');

    expect(getListedStoreNames()).toEqual(['Electronics']);
  });

  test('refuses a reversed amount range', async () => {
    await filterByAmount('5000', '1000');

    expect(screen.getByRole('alert')).toHaveTextContent('This is less than the lower amount.');
  });

  test('filters by a missing date or amount', async () => {
    await pressControl('checkbox', 'Missing date or amount');

    expect(getListedStoreNames()).toEqual(['Taxi']);
  });

  test('clears a search and a filter that together match nothing', async () => {
    await filterByWorkTag();
    await enterText('Search receipts', 'salon');

    await pressButton('Clear search and filters');

    expect(getListedStoreNames()).toEqual(['Salon', 'Electronics', 'Hardware', 'Taxi']);
  });

  test('hides only the unused conditions while a filter is active', async () => {
    await filterByWorkTag();

    await pressButton('Hide filters');

    expect(screen.queryByRole('button', { name: 'Period' })).toBeNull();
    expect(getButton('Tags: Work')).toBeOnTheScreen();
  });

  test('keeps the tag sheet open when its last tag is unchecked', async () => {
    await filterByWorkTag();
    await pressButton('Hide filters');
    await pressButton('Tags: Work');

    await pressControl('checkbox', 'Work');

    expect(screen.getByRole('checkbox', { name: 'Work' })).not.toBeChecked();
  });
});
