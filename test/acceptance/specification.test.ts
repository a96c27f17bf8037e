import { screen } from '@testing-library/react-native';

import { buildDeadline, buildReceipt, buildTag } from '@/test/fakes/builders';
import { buildCaptureResult } from '@/test/fakes/fakeImageCapture';
import { enterText, pressButton, pressControl } from '@/test/support/events';
import { captureFrom, exportAllAsCsv, openTab } from '@/test/support/flows';
import { getButton, getInput, getListedStoreNames, getRowTexts, getTexts, queryHeading } from '@/test/support/queries';
import { buildReceipts, readSharedCsvColumn } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';

const connectToNetwork = jest.fn(() => {
  throw new TypeError('Network request failed');
});

beforeAll(() => {
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    Object.defineProperty(globalThis, name, { value: connectToNetwork, configurable: true });
  }
});

test('acceptance 1: a fresh install shows the empty state and no sign-in prompt', async () => {
  await renderApp();

  expect(queryHeading('No receipts yet')).toBeOnTheScreen();
  expect(getButton('Scan')).toBeEnabled();
  expect(getButton('Import')).toBeEnabled();
  expect(screen.queryByText(/sign.?(in|up)|log.?in|password/i)).toBeNull();
});

test('acceptance 2: a scan prefills Review and is saved under its month', async () => {
  await renderApp();

  await pressButton('Scan');

  expect(getInput('Total')).toHaveDisplayValue('1280');
  expect(getButton('Currency: JPY')).toBeOnTheScreen();
  expect(getButton('Date: Mar 4, 2025')).toBeOnTheScreen();

  await pressButton('Save');

  expect(getTexts(screen.getByRole('heading', { name: 'March 2025' }))).toEqual(['March 2025', '1 receipt', '¥1,280']);
  expect(getRowTexts()).toEqual([['みどり青果店', '¥1,280', 'Tue, Mar 4']]);
});

test('acceptance 3: a corrected total reaches the detail screen and the CSV', async () => {
  const { exporter } = await renderApp();
  await captureFrom('Scan');

  await enterText('Total', '1,380');
  await pressButton('Save');
  await pressButton('みどり青果店');

  expect(queryHeading('Receipt')).toBeOnTheScreen();
  expect(screen.getByText('¥1,380')).toBeOnTheScreen();

  await pressButton('Back');
  await exportAllAsCsv();

  expect(readSharedCsvColumn(exporter, 'total')).toEqual(['1380']);
});

test('acceptance 4: Add opens Upgrade at 10 free receipts and saves nothing', async () => {
  const { imageCapture, keyValueStorage } = await renderApp({ receipts: buildReceipts(10) });
  const valuesBeforePress = new Map(keyValueStorage.values);

  await pressButton('Add a receipt');

  expect(queryHeading('Hikae Pro')).toBeOnTheScreen();
  expect(imageCapture.requests).toEqual([]);
  expect(keyValueStorage.values).toEqual(valuesBeforePress);
});

test('acceptance 5: six photos on Pro open five Review pages with "Up to 5 at once"', async () => {
  const { imageCapture } = await renderApp({ isPro: true });
  imageCapture.nextResult = buildCaptureResult(6);

  await captureFrom('Photos');

  expect(screen.getByText('Up to 5 at once')).toBeOnTheScreen();
  for (const pageLabel of ['1 of 5', '2 of 5', '3 of 5', '4 of 5']) {
    expect(screen.getByText(pageLabel)).toBeOnTheScreen();
    await pressButton('Save and next');
  }
  expect(screen.getByText('5 of 5')).toBeOnTheScreen();
  await pressButton('Save');
  expect(getRowTexts()).toHaveLength(5);
});

test('acceptance 6: a search by tag or by amount shows only the matching receipts', async () => {
  const tag = buildTag({ name: '経費' });
  const receipts = [
    buildReceipt({ storeName: 'Stationer', tagIds: [tag.id] }),
    buildReceipt({ storeName: 'Cafe', totalMinor: 500 }),
    buildReceipt({ storeName: 'Bakery', totalMinor: 1500 }),
  ];
  await renderApp({ receipts, tags: [tag] });

  await enterText('Search receipts', '経費');
  expect(getListedStoreNames()).toEqual(['Stationer']);

  await enterText('Search receipts', '500');
  expect(getListedStoreNames()).toEqual(['Cafe']);
});

test('acceptance 7: switching the sort key flips the order', async () => {
  const receipts = [
    buildReceipt({ storeName: 'A', transactionDate: '2025-03-01', createdAt: '2025-03-08T12:00:00.000Z' }),
    buildReceipt({ storeName: 'B', transactionDate: '2025-03-05', createdAt: '2025-03-06T12:00:00.000Z' }),
  ];
  await renderApp({ receipts });
  expect(getListedStoreNames()).toEqual(['B', 'A']);

  await pressButton('Sorted by transaction date');

  expect(getListedStoreNames()).toEqual(['A', 'B']);
});

test('acceptance 8: a 7-day notice for a deadline in 8 days is scheduled for tomorrow at 09:00', async () => {
  const { notifier } = await renderApp({
    receipts: [buildReceipt()],
    isPro: true,
    configureServices: (services) => (services.notifier.permission = 'granted'),
  });
  await pressButton('Corner Market');
  await pressButton('Return');

  await pressControl('switch', 'Return deadline');
  await pressButton('Tuesday, March 18, 2025');
  await pressControl('checkbox', '1 day before');
  await pressControl('checkbox', '7 days before');
  await pressButton('Save');

  expect(notifier.pendingNotifications).toMatchObject([
    { fireAt: new Date(2025, 2, 11, 9), text: 'Corner Market: return deadline in 7 days' },
  ]);

  await pressButton('Back');
  await openTab('Upcoming');

  expect(getTexts(getButton('Tomorrow'))).toEqual(['Tomorrow', 'Corner Market · return by Mar 18']);
});

test('acceptance 9: Deadlines shows Upgrade on the free tier', async () => {
  await renderApp({ receipts: [buildReceipt()] });
  await pressButton('Corner Market');

  await pressButton('Return');

  expect(queryHeading('Hikae Pro')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('acceptance 10: the CSV of three receipts has four lines and quotes a memo with a comma', async () => {
  const { exporter } = await renderApp({ receipts: [...buildReceipts(2), buildReceipt({ memo: 'Pens, paper' })] });

  await exportAllAsCsv();

  const csv = exporter.sharedFiles[0]?.text;
  expect(csv?.trimEnd().split('\r\n')).toHaveLength(4);
  expect(csv).toContain(',JPY,"Pens, paper",');
});

test('acceptance 11: deleting a receipt removes its row, its images and its notification', async () => {
  const { imageStorage, notifier } = await renderApp({
    receipts: [buildReceipt({ deadlines: [buildDeadline()] })],
    isPro: true,
    configureServices: (services) => (services.notifier.permission = 'granted'),
  });
  expect(notifier.pendingNotifications).toHaveLength(1);
  expect(imageStorage.files.size).toBe(2);
  await pressButton('Corner Market');

  await pressButton('Delete');
  await pressButton('Delete');

  expect(queryHeading('No receipts yet')).toBeOnTheScreen();
  expect(imageStorage.files.size).toBe(0);
  expect(notifier.pendingNotifications).toEqual([]);
});

test('acceptance 12: scanning, saving and sharing a PDF succeed offline, with no network call', async () => {
  const { exporter } = await renderApp({
    configureServices({ billing, system }) {
      billing.outcome = 'unreachable';
    },
  });

  await captureFrom('Scan');
  await pressButton('Save');
  await pressButton('みどり青果店');
  await pressButton('Share PDF');

  expect(exporter.sharedFiles).toMatchObject([
    { fileName: '2025-03-04_みどり青果店_1280JPY.pdf', mimeType: 'application/pdf' },
  ]);
  expect(connectToNetwork).not.toHaveBeenCalled();
});
