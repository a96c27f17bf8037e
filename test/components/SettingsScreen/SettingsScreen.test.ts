import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/test/support/events';
import { captureFrom } from '@/test/support/flows';
import { getButton, queryHeading } from '@/test/support/queries';
import { buildReceipts } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';

const initialUrl = '/settings';

test('shows the usage of the free plan', async () => {
  await renderApp({ receipts: buildReceipts(3), initialUrl });

  expect(screen.getByText('Free plan')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: '3 of 10 receipts used' })).toHaveAccessibilityValue({ now: 30 });
});

test('shows the version', async () => {
  await renderApp({ initialUrl });

  expect(screen.getByText('Hikae version 1.0.0')).toBeOnTheScreen();
});

test.each([
  ['Privacy', 'Everything stays on this phone'],
  ['Disclaimer', 'Hikae gives no advice on returns, warranties, tax, accounting or law.'],
])('opens %s', async (name, statement) => {
  await renderApp({ initialUrl });

  await pressButton(name);

  expect(screen.getByText(statement)).toBeOnTheScreen();
});

describe('preferences', () => {
  test('starts with the language and the currency of the system', async () => {
    const locales = [{ languageCode: 'zh', regionCode: 'CN', currencyCode: 'CNY' }];

    await renderApp({ initialUrl, configureServices: ({ system }) => (system.locales = locales) });

    expect(queryHeading('设置')).toBeOnTheScreen();
    expect(getButton('CNY')).toBeOnTheScreen();
  });

  test('applies a language at once', async () => {
    await renderApp({ initialUrl });
    await pressButton('Language');

    await pressControl('radio', '日本語');

    expect(queryHeading('設定')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('設定');
  });

  test('uses the default currency for an image without text', async () => {
    const { recognizer } = await renderApp({ initialUrl });
    recognizer.lines = [];
    await pressButton('Default currency');
    await pressControl('radio', 'EUR');

    await captureFrom('Scan');

    expect(getButton('Currency: EUR')).toBeOnTheScreen();
  });
});
