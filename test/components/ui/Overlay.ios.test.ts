import { fireEvent } from '@testing-library/react-native';

import { buildReceipt } from '@/test/fakes/builders';
import { buildCaptureResult } from '@/test/fakes/fakeImageCapture';
import { advanceTime, flushUpdates, pressButton } from '@/test/support/events';
import { openTab } from '@/test/support/flows';
import { getButton, queryHeading } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

async function pressWithoutWaitingForDismissal(name: string): Promise<void> {
  fireEvent.press(getButton(name));
  await advanceTime(0);
}

test('opens the picker only after the capture sheet is dismissed', async () => {
  const { imageCapture } = await renderApp();
  await pressButton('Add a receipt');

  await pressWithoutWaitingForDismissal('Photos');
  expect(imageCapture.requests).toHaveLength(0);

  await flushUpdates();
  expect(imageCapture.requests).toHaveLength(1);
});

test('opens the share sheet only after the export sheet is dismissed', async () => {
  const { exporter } = await renderApp({ receipts: [buildReceipt()] });
  await openTab('Settings');
  await pressButton('Export CSV');

  await pressWithoutWaitingForDismissal('Export');
  expect(exporter.sharedFiles).toHaveLength(0);

  await flushUpdates();
  expect(exporter.sharedFiles).toHaveLength(1);
});

test('still opens the scanner when the backdrop is pressed during the dismissal', async () => {
  await renderApp();
  await pressButton('Add a receipt');

  await pressWithoutWaitingForDismissal('Scan');
  await pressButton('Close');

  expect(queryHeading('Review')).toBeOnTheScreen();
});

test('cancels a dialog that an import report replaces, so that its action can run again', async () => {
  const { imageCapture, imageStorage } = await renderApp({ isPro: true });
  imageCapture.nextResult = buildCaptureResult(2);
  imageStorage.undecodableUris.add('file:///cache/photo-1.jpg');
  await pressButton('Add a receipt');
  await pressButton('Files');
  await pressButton('Discard');
  await advanceTime(1000);
  await pressButton('OK');

  await pressButton('Discard');

  expect(queryHeading('Discard this image?')).toBeOnTheScreen();
});
