import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AppError } from '@/domain/errors';
import { buildCapturedFile, buildCaptureResult } from '@/test/fakes/fakeImageCapture';
import { advanceTime, emitSystemEvent, enterForeground, pressButton } from '@/test/support/events';
import { addDelay, fillStorage, STORAGE_FULL_MESSAGE } from '@/test/support/faults';
import { captureFrom } from '@/test/support/flows';
import { getAnnouncements, getTexts, queryHeading, queryModal } from '@/test/support/queries';
import { buildReceipts } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';

test.each([
  { label: 'Scan', source: 'scanner', isPro: false, maxImageCount: 1 },
  { label: 'Photos', source: 'photos', isPro: true, maxImageCount: 5 },
  { label: 'Files', source: 'files', isPro: true, maxImageCount: 5 },
] as const)('$label requests maxImageCount=$maxImageCount when isPro=$isPro', async ({ label, isPro, ...request }) => {
  const { imageCapture } = await renderApp({ isPro });
  imageCapture.nextResult = { status: 'cancelled' };

  await captureFrom(label);

  expect(imageCapture.requests).toEqual([request]);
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

test('explains a denied permission and links to the system settings', async () => {
  const { imageCapture, system } = await renderApp();
  imageCapture.nextResult = { status: 'denied' };

  await captureFrom('Scan');
  await pressButton('Open Settings');

  expect(queryHeading('Camera access is off')).toBeOnTheScreen();
  expect(getAnnouncements()).toEqual(['Camera access is off']);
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

test('closes the denied sheet when the permission was granted in the system settings', async () => {
  const { imageCapture } = await renderApp();
  imageCapture.nextResult = { status: 'denied' };
  await captureFrom('Photos');
  await enterForeground();
  expect(queryHeading('Photo access is off')).toBeOnTheScreen();

  imageCapture.isGranted = true;
  await enterForeground();

  expect(queryModal()).toBeUndefined();
});

test('names a bad file among six, and reviews the other five without a limit message', async () => {
  const { imageCapture, pdfRenderer } = await renderApp({ isPro: true });
  pdfRenderer.errorsByUri.set('file:///cache/bank.pdf', new AppError('pdfPasswordProtected', 'Locked'));
  imageCapture.nextResult = {
    status: 'captured',
    files: [buildCapturedFile('bank.pdf'), ...buildCaptureResult(5).files],
  };

  await captureFrom('Files');
  expect(getTexts(queryModal()!)).toEqual([
    'A file was not imported',
    'bank.pdf',
    'This PDF needs a password. Save a copy without one, and import that.',
    'OK',
  ]);
  await pressButton('OK');

  expect(screen.getByText('1 of 5')).toBeOnTheScreen();
  expect(screen.queryByText('Up to 5 at once')).toBeNull();
});

test('says that none of six images was imported on a full disk', async () => {
  const services = await renderApp({ isPro: true });
  services.imageCapture.nextResult = buildCaptureResult(6);
  fillStorage(services);

  await captureFrom('Photos');

  expect(getTexts(queryModal()!)).toEqual([
    '6 files were not imported',
    'photo-1.jpg, photo-2.jpg, photo-3.jpg, photo-4.jpg, photo-5.jpg, photo-6.jpg',
    STORAGE_FULL_MESSAGE,
    'OK',
  ]);
  expect(screen.queryByText('Up to 5 at once')).toBeNull();
});

test('counts what it imported from several images on the free plan', async () => {
  const { imageCapture } = await renderApp();
  imageCapture.nextResult = buildCaptureResult(3);

  await captureFrom('Scan');

  expect(getAnnouncements()).toContain('One at a time on the free plan 1 of 3 was imported.');
});

test('counts the files and the pages of a PDF during an import', async () => {
  const { imageCapture, pdfRenderer } = await renderApp({ isPro: true });
  imageCapture.nextResult = { status: 'captured', files: ['photo.jpg', 'manual.pdf'].map(buildCapturedFile) };
  pdfRenderer.pageCount = 500;
  pdfRenderer.renderPage = addDelay(pdfRenderer.renderPage, 5000);

  await captureFrom('Files');
  await advanceTime(10_000);

  expect(getTexts(queryModal()!)).toEqual(['Importing 2 of 2…', 'manual.pdf', 'Page 3 of 20', 'Stop']);
});

test('Stop ends an import that hangs, and reviews the files before it', async () => {
  const { imageCapture, pdfRenderer } = await renderApp({ isPro: true });
  imageCapture.nextResult = { status: 'captured', files: ['photo.jpg', 'map.pdf'].map(buildCapturedFile) };
  pdfRenderer.renderPage = () => new Promise(() => undefined);
  await captureFrom('Files');

  await pressButton('Stop');

  expect(getAnnouncements()).toContain('Import stopped 1 of 2 was imported.');
  expect(queryHeading('Review')).toBeOnTheScreen();
});

test('"Type it in" opens a form without a picker', async () => {
  const { imageCapture } = await renderApp();
  await pressButton('Add a receipt');

  await pressButton('Type it in');

  expect(screen).toHavePathname('/review');
  expect(imageCapture.requests).toEqual([]);
});

test('closes when a refund leaves more receipts than the free plan holds', async () => {
  const { billing } = await renderApp({ isPro: true, receipts: buildReceipts(13) });
  await pressButton('Add a receipt');

  await emitSystemEvent(() => billing.refundPurchase());

  expect(screen.queryByText(/free receipts left/, { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Scan' })).toBeNull();
});

describe('Scan more', () => {
  test('opens the scanner again after a scanned receipt is saved', async () => {
    const { imageCapture } = await renderApp();
    await captureFrom('Scan');
    await pressButton('Save');

    await pressButton('Scan more');

    expect(imageCapture.requests).toMatchObject([{ source: 'scanner' }, { source: 'scanner' }]);
    expect(queryHeading('Review')).toBeOnTheScreen();
  });

  test.each([
    ['an import', 'Photos', 0],
    ['the last free receipt', 'Scan', 9],
  ] as const)('is not offered after %s', async (_description, label, receiptCount) => {
    await renderApp({ receipts: buildReceipts(receiptCount) });
    await captureFrom(label);

    await pressButton('Save');

    expect(screen.getByText('Receipt saved')).toBeOnTheScreen();
    expect(screen.queryByText('Scan more')).toBeNull();
  });
});
