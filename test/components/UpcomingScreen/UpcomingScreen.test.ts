import { screen } from '@testing-library/react-native';

import { buildDeadline, buildReceipt } from '@/test/fakes/builders';
import { enterForeground, pressButton } from '@/test/support/events';
import { getListItemTexts, queryHeading } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

const receipts = [
  buildReceipt({ storeName: 'Electronics', deadlines: [buildDeadline({ kind: 'warranty', date: '2025-03-15' })] }),
  buildReceipt({
    storeName: 'Shoes',
    memo: 'Boots',
    deadlines: [buildDeadline({ date: '2025-03-18', leadDays: [0, 7] })],
  }),
];

function getReminderTexts(): string[][] {
  return getListItemTexts(screen.getAllByRole('button', { name: /^(Electronics|Shoes)$/ }));
}

test('lists the reminders by their date', async () => {
  await renderApp({ receipts, isPro: true, initialUrl: '/upcoming' });

  expect(getReminderTexts()).toEqual([
    ['Mar', '11', 'Shoes', 'Return by Mar 18'],
    ['Mar', '14', 'Electronics', 'Warranty ends Mar 15'],
    ['Mar', '18', 'Shoes', 'Return by that day'],
  ]);
});

test('drops the reminders that fired in the background', async () => {
  await renderApp({ receipts, isPro: true, initialUrl: '/upcoming' });

  jest.setSystemTime(new Date(2025, 2, 14, 9, 1));
  await enterForeground();

  expect(getReminderTexts()).toEqual([['Mar', '18', 'Shoes', 'Return by that day']]);
});

test('opens the receipt of a pressed reminder', async () => {
  await renderApp({ receipts, isPro: true, initialUrl: '/upcoming' });

  await pressButton('Return by Mar 18');

  expect(screen.getByText('Boots')).toBeOnTheScreen();
});

test('asks for permission from the notifications-off banner', async () => {
  const { notifier } = await renderApp({ receipts, isPro: true, initialUrl: '/upcoming' });

  await pressButton('Allow notifications');

  expect(screen.queryByText(/^Notifications are off/)).toBeNull();
  expect(notifier.pendingNotifications).toHaveLength(3);
});

test('leads from the empty state to the list', async () => {
  await renderApp({ isPro: true, initialUrl: '/upcoming' });
  expect(queryHeading('No reminders ahead')).toBeOnTheScreen();

  await pressButton('Show receipts');

  expect(queryHeading('Receipts')).toBeOnTheScreen();
});

test('offers Pro on the free tier', async () => {
  await renderApp({ initialUrl: '/upcoming' });

  await pressButton('Get Pro');

  expect(screen.getByText(/^Reminders are part of Pro/)).toBeOnTheScreen();
});
