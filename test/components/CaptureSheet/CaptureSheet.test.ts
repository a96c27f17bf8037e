import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AppError } from '@/domain/errors';
import { buildCaptureResult } from '@/test/fakes/fakeImageCapture';
import { advanceTime, pressButton } from '@/test/support/events';
import { addDelay } from '@/test/support/faults';
import { captureFrom } from '@/test/support/flows';
import { getAnnouncements, queryHeading, queryModal } from '@/test/support/queries';
import { buildReceipts } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';

test.each([
  { label: 'Scan', source: 'scanner', isPro: false, maxImageCount: 1 },
  { label: 'Photos', source: 'photos', isPro: true, maxImageCount: 5 },
  { label: 'Files', source: 'files', isPro: true, maxImageCount: 5 },
] as const)('$label requests maxImageCount=$maxImageCount when isPro=$isPro', async ({ label, isPro, ...request }) => {
  const { imageCapture } = await renderApp({ isPro });

  await captureFrom(label);

  expect(imageCapture.requests).toEqual([request]);
  expect(queryHeading('Review')).toBeOnTheScreen();
});

test('shows how many free receipts are left', async () => {
  await renderApp({ receipts: buildReceipts(3) });

  await pressButton('Add a receipt');

  expect(screen.getByText('7 free receipts left')).toBeOnTheScreen();
});

test('offers "Take a photo" without an error on Android only', async () => {
  await renderApp();

  await pressButton('Add a receipt');

  expect(screen.queryAllByRole('button', { name: 'Take a photo' })).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('does nothing when the capture is cancelled', async () => {
  const { imageCapture } = await renderApp();
  imageCapture.nextResult = { status: 'cancelled' };

  await captureFrom('Scan');

  expect(queryHeading('No receipts yet')).toBeOnTheScreen();
  expect(queryModal()).toBeUndefined();
  expect(getAnnouncements()).toEqual([]);
});

test.each([
  ['Scan', 'Camera access is off'],
  ['Photos', 'Photo access is off'],
] as const)('explains a denied permission for %s and links to the system settings', async (label, title) => {
  const { imageCapture, system } = await renderApp();
  imageCapture.nextResult = { status: 'denied' };

  await captureFrom(label);
  await pressButton('Open Settings');

  expect(queryHeading(title)).toBeOnTheScreen();
  expect(getAnnouncements()).toEqual([title]);
  expect(system.openSettingsCount).toBe(1);
});

test('offers the plain camera after a scanner error', async () => {
  const { imageCapture } = await renderApp();
  imageCapture.nextResult = new AppError('scannerUnavailable', 'scanDocument rejected');
  await captureFrom('Scan');
  expect(queryHeading('The scanner did not work')).toBeOnTheScreen();

  await pressButton('Take a photo');

  expect(imageCapture.requests.map(({ source }) => source)).toEqual(['scanner', 'camera']);
  expect(queryHeading('Review')).toBeOnTheScreen();
});

test('shows and announces a toast for any other picker error', async () => {
  const { imageCapture } = await renderApp();
  imageCapture.nextResult = new Error('getDocumentAsync rejected');

  await captureFrom('Files');

  expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
  expect(getAnnouncements()).toEqual(['That did not work. Please try again.']);
});

test.each([
  { fileName: 'notes.txt', byteCount: 100, message: /^notes\.txt: This is not an image/ },
  { fileName: 'poster.jpg', byteCount: 60_000_000, message: /^poster\.jpg: This file is over 50 MB/ },
])('names $fileName as not imported and reviews the rest of the batch', async ({ message, ...file }) => {
  const { imageCapture, imageStorage } = await renderApp({ isPro: true });
  imageStorage.undecodableUris.add('file:///cache/notes.txt');
  const files = [{ ...file, uri: `file:///cache/${file.fileName}` }, ...buildCaptureResult(2).files];
  imageCapture.nextResult = { status: 'captured', files };

  await captureFrom('Files');
  expect(screen.getByText(message)).toBeOnTheScreen();
  await pressButton('OK');

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('keeps the first of several images on the free tier', async () => {
  const { imageCapture, imageStorage } = await renderApp();
  imageCapture.nextResult = buildCaptureResult(3);

  await captureFrom('Scan');

  expect(screen.getByText('One at a time on the free plan')).toBeOnTheScreen();
  expect(imageStorage.writes).toMatchObject([{ sourceUri: 'file:///cache/photo-1.jpg' }]);
});

test('counts the images while it prepares a batch', async () => {
  const { imageCapture, imageStorage } = await renderApp({ isPro: true });
  imageCapture.nextResult = buildCaptureResult(3);
  imageStorage.writeJpeg = addDelay(imageStorage.writeJpeg, 5000);

  await captureFrom('Photos');
  await advanceTime(5000);

  expect(screen.getByText('Preparing images…')).toBeOnTheScreen();
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});
