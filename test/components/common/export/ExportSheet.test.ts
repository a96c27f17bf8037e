import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildReceipt, buildTag } from '@/test/fakes/builders';
import {
  advanceTime,
  doublePressButton,
  emitSystemEvent,
  enterForeground,
  pressButton,
  pressControl,
} from '@/test/support/events';
import { addDelay } from '@/test/support/faults';
import { getAnnouncements, getButton, getListedStoreNames, queryHeading } from '@/test/support/queries';
import { readSharedCsvColumn } from '@/test/support/records';
import { renderApp, type RenderOptions } from '@/test/support/renderApp';

async function openExportSheet(options: RenderOptions = { receipts: [buildReceipt()] }) {
  const services = await renderApp({ initialUrl: '/settings', ...options });
  await pressButton('Export CSV');
  return services;
}

async function exportZip(): Promise<void> {
  await pressControl('radio', 'CSV with the receipts');
  await pressButton('Export');
}

test('exports an inclusive range, whose To opens on the month of From', async () => {
  const receipts = ['2025-02-02', '2025-02-03', '2025-02-05', '2025-02-06'].map((transactionDate) =>
    buildReceipt({ transactionDate }),
  );
  const { exporter } = await openExportSheet({ receipts });

  for (const name of ['Period', 'From', 'Previous month', /February 3, 2025$/, 'To', /February 5, 2025$/, 'Done']) {
    await pressButton(name);
  }
  expect(screen.getByText('¥2,000')).toBeOnTheScreen();
  await pressButton('Export');

  expect(readSharedCsvColumn(exporter, 'transaction_date')).toEqual(['2025-02-03', '2025-02-05']);
});

test('exports only the receipts with a chosen tag', async () => {
  const tag = buildTag({ name: 'Work' });
  const receipts = [buildReceipt({ storeName: 'Books', tagIds: [tag.id] }), buildReceipt()];
  const { exporter } = await openExportSheet({ receipts, tags: [tag] });

  await pressButton('Tags');
  await pressControl('checkbox', 'Work');
  await pressButton('Done');
  await pressButton('Export');

  expect(readSharedCsvColumn(exporter, 'store')).toEqual(['Books']);
});

test('refuses an export without receipts', async () => {
  await openExportSheet({});

  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  expect(getButton('Export')).toBeDisabled();
});

test('opens the incomplete receipts that it points out', async () => {
  await openExportSheet({ receipts: [buildReceipt(), buildReceipt({ storeName: 'Kiosk', transactionDate: null })] });

  await pressButton('1 has no date or amount.');

  expect(getListedStoreNames()).toEqual(['Kiosk']);
});

test('opens only the undated receipts that were added after the period', async () => {
  const createdAt = new Date('2025-02-10T12:00').toISOString();
  const receipts = [
    buildReceipt({ storeName: 'Bakery', transactionDate: '2025-02-04' }),
    buildReceipt({ storeName: 'Kiosk', transactionDate: null, createdAt }),
    buildReceipt({ storeName: 'Books', transactionDate: '2025-02-10', createdAt }),
    buildReceipt({ storeName: 'Taxi', transactionDate: '2025-02-10', totalMinor: null, createdAt }),
  ];
  await openExportSheet({ receipts });
  for (const name of ['Period', 'From', 'Previous month', /February 3, 2025$/, 'To', /February 5, 2025$/, 'Done']) {
    await pressButton(name);
  }

  await pressButton('1 without a date was added after this period, and is left out.');

  expect(getListedStoreNames()).toEqual(['Kiosk']);
});

test('shares one file on a double tap', async () => {
  const { exporter } = await openExportSheet();

  await doublePressButton('Export');

  expect(exporter.sharedFiles).toHaveLength(1);
});

test('shows the progress of a ZIP', async () => {
  const { archiver } = await openExportSheet();
  archiver.createZip = (_fileName, _sources, { onProgress }) => new Promise(() => onProgress?.(0.4));

  await exportZip();

  expect(screen.getByRole('progressbar', { name: 'Preparing the file…' })).toHaveAccessibilityValue({ now: 40 });
});

test('shares nothing and reports no error after a ZIP is cancelled', async () => {
  const { archiver, exporter } = await openExportSheet();
  archiver.createZip = addDelay(archiver.createZip, 1000);
  await exportZip();

  await pressButton('Cancel');
  await advanceTime(1000);

  expect(exporter.createdFiles).toEqual([]);
  expect(getAnnouncements()).toEqual(['Preparing the file…']);
});

test('shares a ZIP that was finished behind the app lock only after Unlock', async () => {
  const { appLock, archiver, exporter } = await openExportSheet({
    receipts: [buildReceipt()],
    settings: { isAppLockEnabled: true },
  });
  archiver.createZip = addDelay(archiver.createZip, 30_000);
  await exportZip();

  appLock.promptResult = 'cancelled';
  await emitSystemEvent(() => DeviceEventEmitter.emit('appState.change', 'background'));
  await advanceTime(60_000);
  await enterForeground();
  expect(exporter.sharedFiles).toHaveLength(0);

  appLock.promptResult = 'authenticated';
  await pressButton('Unlock');
  expect(exporter.sharedFiles).toHaveLength(1);
});

test('stays open when the ZIP is refused for lack of space', async () => {
  const { system } = await openExportSheet();
  system.freeByteCount = 0;

  await exportZip();

  expect(screen.getByText(/enough free space/)).toBeOnTheScreen();
  expect(queryHeading('Export')).toBeOnTheScreen();
});

test('reports an image that the ZIP lacks', async () => {
  const { imageStorage } = await openExportSheet();
  imageStorage.files.clear();

  await exportZip();

  expect(screen.getByText('1 image is missing from this phone, and is not in the file.')).toBeOnTheScreen();
});
