import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { getShardKey, SETTINGS_KEY } from '@/db/keys';
import { buildReceipt } from '@/test/fakes/builders';
import {
  advanceTime,
  emitSystemEvent,
  enterText,
  flushUpdates,
  longPressButton,
  pressButton,
} from '@/test/support/events';
import { addDelay } from '@/test/support/faults';
import { openTab } from '@/test/support/flows';
import {
  getAnnouncements,
  getButton,
  getInput,
  getListedStoreNames,
  getTexts,
  queryHeading,
} from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';
import { renderReview } from '@/test/support/renderReview';

const receipt = buildReceipt({ memo: 'Printer paper' });
const receipts = [receipt];

describe('launch', () => {
  test('keeps the splash screen and shows no empty state until the records are loaded', async () => {
    await renderApp({
      receipts,
      configureServices: ({ keyValueStorage }) => (keyValueStorage.getItems = addDelay(keyValueStorage.getItems, 1000)),
    });
    expect(hideSplashScreen).not.toHaveBeenCalled();
    expect(getTexts(screen.root)).toEqual([]);

    await advanceTime(1000);
    await flushUpdates();

    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
    expect(getListedStoreNames()).toEqual(['Corner Market']);
  });

  test('loads the records on Retry after a failed read', async () => {
    const { keyValueStorage } = await renderApp({
      receipts,
      configureServices: (services) => (services.keyValueStorage.readError = new Error('SQLITE_IOERR')),
    });
    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
    expect(getAnnouncements()).toEqual(['Your receipts could not be opened']);

    keyValueStorage.readError = null;
    await pressButton('Retry');

    expect(getListedStoreNames()).toEqual(['Corner Market']);
  });

  test('asks for an update when a newer version stored the records', async () => {
    await renderApp({
      configureServices: ({ keyValueStorage }) => keyValueStorage.values.set(SETTINGS_KEY, '{"schemaVersion":3}'),
    });

    expect(screen.getByText(/^They were saved by a newer version of Hikae/)).toBeOnTheScreen();
  });

  test('offers the image of a corrupt shard as a draft, also after the notice is dismissed', async () => {
    await renderApp({
      receipts,
      configureServices: ({ keyValueStorage }) => keyValueStorage.values.set(getShardKey(receipt.id), '[{"id":'),
    });

    await pressButton('Dismiss this notice');

    expect(getButton('1 draft is not saved yet.')).toBeOnTheScreen();
  });

  test.each(['/unknown', '/review'])('shows the list for a link to %s', async (initialUrl) => {
    await renderApp({ receipts, initialUrl });

    expect(getListedStoreNames()).toEqual(['Corner Market']);
  });
});

describe('render error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('shows the app again on Retry', async () => {
    const { system } = await renderApp({ receipts });
    const getAppVersion = jest.spyOn(system, 'getAppVersion').mockImplementation(() => {
      throw new Error('getAppVersion failed');
    });
    await openTab('Settings');
    expect(queryHeading('Something went wrong')).toBeOnTheScreen();

    getAppVersion.mockRestore();
    await pressButton('Retry');
    await openTab('Receipts');

    expect(getListedStoreNames()).toEqual(['Corner Market']);
  });
});

describe('notification press', () => {
  test('opens the receipt above the list at a cold start', async () => {
    await renderApp({ receipts, configureServices: ({ notifier }) => notifier.pressNotification(receipt.id) });
    expect(screen.getByText('Printer paper')).toBeOnTheScreen();

    await pressButton('Back');

    expect(queryHeading('Receipts')).toBeOnTheScreen();
  });

  test('opens the receipt above a form, which keeps its values', async () => {
    const { notifier } = await renderReview({ receipts });
    await enterText('Memo', 'Party supplies');

    await emitSystemEvent(() => notifier.pressNotification(receipt.id));
    expect(screen.getByText('Printer paper')).toBeOnTheScreen();
    await pressButton('Back');

    expect(getInput('Memo')).toHaveDisplayValue('Party supplies');
  });

  test('closes a sheet that would cover the receipt', async () => {
    const { notifier } = await renderApp({ receipts });
    await pressButton('Add a receipt');

    await emitSystemEvent(() => notifier.pressNotification(receipt.id));

    expect(queryHeading('Receipt')).toBeOnTheScreen();
  });

  test('ends a selection when its only receipt is opened and deleted', async () => {
    const { notifier } = await renderApp({ receipts });
    await longPressButton('Corner Market');
    await emitSystemEvent(() => notifier.pressNotification(receipt.id));

    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.queryAllByRole('tab')).toHaveLength(4);
  });

  test('says that the receipt was deleted, and leads to the list', async () => {
    const { notifier } = await renderApp({ initialUrl: '/settings' });

    await emitSystemEvent(() => notifier.pressNotification(receipt.id));
    expect(queryHeading('This receipt was deleted')).toBeOnTheScreen();
    await pressButton('Show receipts');

    expect(queryHeading('Receipts')).toBeOnTheScreen();
  });
});
