import { screen } from '@testing-library/react-native';

import { buildReceipt } from '@/test/fakes/builders';
import { pressButton } from '@/test/support/events';
import { queryHeading } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

const DAMAGED_RECEIPT = buildReceipt({ storeName: 'Maple Hardware', currency: 'J?Y' });

test('the list names a receipt that was set aside, and offers a restore', async () => {
  await renderApp({ receipts: [DAMAGED_RECEIPT, buildReceipt()] });

  await pressButton(/1 receipt was set aside\.\sAffected: Maple Hardware/);

  expect(queryHeading('Restore from a backup')).toBeOnTheScreen();
});

test('the close button dismisses the notice', async () => {
  await renderApp({ receipts: [DAMAGED_RECEIPT] });

  await pressButton('Dismiss this notice');

  expect(screen.queryByText('Some stored data is damaged')).toBeNull();
});

test('the privacy page deletes the copy of the damaged text', async () => {
  const { keyValueStorage } = await renderApp({ receipts: [DAMAGED_RECEIPT], initialUrl: '/privacy' });

  await pressButton('Delete 1 damaged copy');
  await pressButton('Delete');

  expect([...keyValueStorage.values.values()].join()).not.toContain('J?Y');
});
