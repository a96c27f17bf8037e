import { screen } from '@testing-library/react-native';

import { buildReceipt } from '@/test/fakes/builders';
import { pressAndroidBack, pressButton } from '@/test/support/events';
import { openTab } from '@/test/support/flows';
import { renderApp } from '@/test/support/renderApp';

test('back returns from the receipts of a row to Reports', async () => {
  await renderApp({ receipts: [buildReceipt()] });
  await openTab('Reports');
  await pressButton('No tag, 1 receipt, ¥1,000');

  await pressAndroidBack();

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Reports');
});
