import { screen } from '@testing-library/react-native';

import { buildDeadline, buildReceipt } from '@/test/fakes/builders';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { enterForeground, pressButton } from '@/test/support/events';
import { getButton, getListItemTexts, getTexts, queryHeading } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

const receipts = [
  buildReceipt({ storeName: 'Electronics', deadlines: [buildDeadline({ kind: 'warranty', date: '2025-03-15' })] }),
  buildReceipt({
    storeName: 'Shoes',
    memo: 'Boots',
    deadlines: [buildDeadline({ date: '2025-03-18', leadDays: [0, 7] })],
  }),
];

function renderUpcoming(shownReceipts = receipts): Promise<FakeServices> {
  return renderApp({
    receipts: shownReceipts,
    isPro: true,
    initialUrl: '/upcoming',
    configureServices: ({ notifier }) => (notifier.permission = 'granted'),
  });
}

function getItemTexts(): string[][] {
  return getListItemTexts(screen.getAllByTestId('upcoming-item'));
}

test('lists the deadlines by their date, then the reminders by theirs', async () => {
  await renderUpcoming();

  expect(getItemTexts()).toEqual([
    ['Due within 30 days', '5', 'days', 'Electronics', 'Warranty ends Sat, Mar 15'],
    ['8', 'days', 'Shoes', 'Boots', 'Return by Tue, Mar 18'],
    ['Reminders, at 9:00', 'Tomorrow', 'Shoes · return by Mar 18'],
    ['Fri, Mar 14', 'Electronics · warranty ends Mar 15'],
    ['Tue, Mar 18', 'Shoes · return by Mar 18'],
  ]);
});

test('shows a return due tomorrow whose reminder has passed, and promises no reminder', async () => {
  await renderUpcoming([buildReceipt({ deadlines: [buildDeadline({ date: '2025-03-11' })] })]);

  expect(getItemTexts()).toEqual([['Due within 30 days', '1', 'day', 'Corner Market', 'Return by tomorrow, Mar 11']]);
});

test('drops what passed in the background', async () => {
  await renderUpcoming();

  jest.setSystemTime(new Date(2025, 2, 18, 9, 1));
  await enterForeground();

  expect(getItemTexts()).toEqual([['Due within 30 days', 'Last', 'day', 'Shoes', 'Boots', 'Return by today, Mar 18']]);
});

test.each(['Return by Tue, Mar 18', 'Tomorrow'])('opens the receipt of the row "%s"', async (rowText) => {
  await renderUpcoming();

  await pressButton(rowText);

  expect(getTexts(getButton('Return'))).toEqual(['Return', 'Mar 18, 2025', 'In 8 days']);
});

test('promises no time without permission', async () => {
  await renderApp({ receipts, isPro: true, initialUrl: '/upcoming' });

  expect(queryHeading('Reminders, not scheduled')).toBeOnTheScreen();
  expect(screen.queryByText(/9:00/)).toBeNull();
});

test('asks for permission from the notifications-off banner', async () => {
  const { notifier } = await renderApp({ receipts, isPro: true, initialUrl: '/upcoming' });

  await pressButton('Allow notifications');

  expect(screen.queryByText(/^Notifications are off/)).toBeNull();
  expect(notifier.pendingNotifications).toHaveLength(3);
});

test('leads from the empty state to the list', async () => {
  await renderApp({ isPro: true, initialUrl: '/upcoming' });
  expect(queryHeading('Nothing coming up')).toBeOnTheScreen();

  await pressButton('Show receipts');

  expect(queryHeading('Receipts')).toBeOnTheScreen();
});

test('offers Pro on the free tier', async () => {
  await renderApp({ initialUrl: '/upcoming' });

  await pressButton('Get Pro');

  expect(screen.getByText(/^Reminders are part of Pro/)).toBeOnTheScreen();
});
