import { screen } from '@testing-library/react-native';

import { buildReceipt } from '@/test/fakes/builders';
import { pressButton } from '@/test/support/events';
import { renderApp } from '@/test/support/renderApp';

const DAMAGED_RECEIPT = buildReceipt({ storeName: 'Maple Hardware', currency: 'J?Y' });

test('the list names a receipt that was set aside', async () => {
  await renderApp({ receipts: [DAMAGED_RECEIPT, buildReceipt()] });

  expect(screen.getByText(/^1 receipt was set aside\. This includes Maple Hardware\./)).toBeOnTheScreen();
});

test('OK dismisses the notice', async () => {
  await renderApp({ receipts: [DAMAGED_RECEIPT] });

  await pressButton('OK');

  expect(screen.queryByText('Some stored data could not be read')).toBeNull();
});

test('the privacy page deletes the copy of the damaged text', async () => {
  const { keyValueStorage } = await renderApp({ receipts: [DAMAGED_RECEIPT], initialUrl: '/privacy' });

  await pressButton('Delete 1 damaged copy');
  await pressButton('Delete');

  expect([...keyValueStorage.values.values()].join()).not.toContain('J?Y');
});
