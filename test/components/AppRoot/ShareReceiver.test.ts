import { screen } from '@testing-library/react-native';

import { buildReceipt } from '@/test/fakes/builders';
import { buildCapturedFile, buildCaptureResult } from '@/test/fakes/fakeImageCapture';
import { advanceTime, emitSystemEvent, enterText, pressButton, pressControl } from '@/test/support/events';
import { addDelay } from '@/test/support/faults';
import { getInput, getTexts, queryHeading, queryModal } from '@/test/support/queries';
import { buildReceipts } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';

const SHARED_FILES = [buildCapturedFile('invoice.pdf')];

test('opens Review for a share that launched the app', async () => {
  await renderApp({ configureServices: ({ shareInbox }) => shareInbox.receiveShare(SHARED_FILES) });

  expect(queryHeading('Review')).toBeOnTheScreen();
});

test('names the shared files past the batch limit', async () => {
  const { shareInbox } = await renderApp();

  await emitSystemEvent(() => shareInbox.receiveShare(buildCaptureResult(3).files));

  expect(getTexts(queryModal()!)).toEqual([
    '2 files were not imported',
    'photo-2.jpg, photo-3.jpg',
    'One at a time on the free plan. Share the rest separately.',
    'OK',
  ]);
});

test('keeps a share as a draft, and an open form as it is', async () => {
  const receipt = buildReceipt();
  const { shareInbox } = await renderApp({ receipts: [receipt], initialUrl: `/receipt/${receipt.id}/edit` });
  await enterText('Store', 'Half typed');

  await emitSystemEvent(() => shareInbox.receiveShare(SHARED_FILES));
  expect(queryHeading('Shared file kept as a draft')).toBeOnTheScreen();
  await pressButton('OK');

  expect(getInput('Store')).toHaveDisplayValue('Half typed');
});

test('keeps a share as a draft while a form lies under another screen', async () => {
  const receipts = buildReceipts(2);
  const { notifier, shareInbox } = await renderApp({ receipts, initialUrl: `/receipt/${receipts[0]!.id}/edit` });
  await emitSystemEvent(() => notifier.pressNotification(receipts[1]!.id));

  await emitSystemEvent(() => shareInbox.receiveShare(SHARED_FILES));

  expect(screen).toHavePathname(`/receipt/${receipts[1]!.id}`);
  expect(queryHeading('Shared file kept as a draft')).toBeOnTheScreen();
});

test('keeps a share as a draft, and lets a running export finish', async () => {
  const { archiver, exporter, shareInbox } = await renderApp({ receipts: [buildReceipt()], initialUrl: '/settings' });
  archiver.createZip = addDelay(archiver.createZip, 30_000);
  await pressButton('Export CSV');
  await pressControl('radio', 'CSV with the receipts');
  await pressButton('Export');

  await emitSystemEvent(() => shareInbox.receiveShare(SHARED_FILES));
  expect(queryHeading('Shared file kept as a draft')).toBeOnTheScreen();
  await pressButton('OK');
  await advanceTime(30_000);

  expect(exporter.sharedFiles).toHaveLength(1);
});

test('opens Review over the sheet that adds a receipt', async () => {
  const { shareInbox } = await renderApp({ receipts: [buildReceipt()] });
  await pressButton('Add a receipt');

  await emitSystemEvent(() => shareInbox.receiveShare(SHARED_FILES));

  expect(queryHeading('Review')).toBeOnTheScreen();
});

test('keeps a share as a draft, and offers Pro, when the free plan is full', async () => {
  const { shareInbox } = await renderApp({ receipts: buildReceipts(10) });

  await emitSystemEvent(() => shareInbox.receiveShare(SHARED_FILES));
  expect(queryHeading('Shared file kept as a draft')).toBeOnTheScreen();
  await pressButton('See Pro');

  expect(screen).toHavePathname('/upgrade');
});

test('explains that a link is not opened', async () => {
  const { shareInbox } = await renderApp();

  await emitSystemEvent(() => shareInbox.receiveShare([]));

  expect(queryHeading('Share a PDF or an image')).toBeOnTheScreen();
});
