import { screen } from '@testing-library/react-native';

import { buildDeadline, buildReceipt } from '@/test/fakes/builders';
import { renderApp } from '@/test/support/renderApp';

test.each([
  ['a reminder ahead', true, [1], { permission: 'granted' }],
  ['no reminder ahead', false, [30], { permission: 'granted' }],
  ['notifications denied', false, [1], { permission: 'denied' }],
])('with %s, hasBell is %s', async (_description, expectedHasBell, leadDays, notifierState) => {
  await renderApp({
    receipts: [buildReceipt({ deadlines: [buildDeadline({ date: '2025-03-18', leadDays })] })],
    isPro: true,
    configureServices: ({ notifier }) => Object.assign(notifier, notifierState),
  });

  expect(screen.getByText('Return: 8 days left')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByProps({ name: 'bell-outline', color: 'danger' }).length > 0).toBe(expectedHasBell);
});
