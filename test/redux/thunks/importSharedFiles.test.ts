import { redirectSystemPath } from '@/app/+native-intent';
import { importSharedFiles } from '@/redux/thunks/importSharedFiles';
import { buildReceipt } from '@/test/fakes/builders';
import { buildCapturedFile, buildCaptureResult } from '@/test/fakes/fakeImageCapture';
import { launchTestApp, relaunchTestApp } from '@/test/redux/support/launchTestApp';

test('resolves to null without a share', async () => {
  const app = await launchTestApp();

  expect(await app.dispatch(importSharedFiles({})).unwrap()).toBeNull();
});

test('stores a shared file as a draft although the free plan is full', async () => {
  const app = await launchTestApp({ receipts: Array.from({ length: 10 }, () => buildReceipt()) });
  app.shareInbox.receiveShare([buildCapturedFile('invoice.pdf')]);

  await app.dispatch(importSharedFiles({}));

  expect((await relaunchTestApp(app)).getState().drafts).toMatchObject([{ source: 'share' }]);
});

test('applies the batch limit', async () => {
  const app = await launchTestApp({ isPro: true });
  app.shareInbox.receiveShare(buildCaptureResult(6).files);

  expect(await app.dispatch(importSharedFiles({})).unwrap()).toMatchObject({ skippedFileNames: ['photo-6.jpg'] });
});

test('imports a share once when two events announce it', async () => {
  const app = await launchTestApp();
  app.shareInbox.receiveShare([buildCapturedFile('invoice.pdf')]);

  await Promise.all([app.dispatch(importSharedFiles({})), app.dispatch(importSharedFiles({}))]);

  expect(app.getState().drafts).toHaveLength(1);
});

test('reports a share without files once', async () => {
  const app = await launchTestApp();
  app.shareInbox.receiveShare([]);

  expect(await app.dispatch(importSharedFiles({})).unwrap()).toEqual({ status: 'unsupported' });
  expect(await app.dispatch(importSharedFiles({})).unwrap()).toBeNull();
});

test('reports a share whose files cannot be loaded once', async () => {
  const app = await launchTestApp();
  app.shareInbox.receiveShare([buildCapturedFile('invoice.pdf')]);
  app.shareInbox.loadError = new Error('java.lang.SecurityException: Permission Denial');

  await expect(app.dispatch(importSharedFiles({})).unwrap()).rejects.toMatchObject({ code: 'fileUnreadable' });
  expect(await app.dispatch(importSharedFiles({})).unwrap()).toBeNull();
});

test('resumes a share whose import was interrupted', async () => {
  const app = await launchTestApp();
  app.shareInbox.receiveShare([buildCapturedFile('invoice.pdf')]);
  app.shareInbox.attemptCount = 1;

  await app.dispatch(importSharedFiles({}));

  expect(app.getState().drafts).toHaveLength(1);
});

test('does not open a share whose import was interrupted twice', async () => {
  const app = await launchTestApp();
  app.shareInbox.receiveShare([buildCapturedFile('invoice.pdf')]);
  app.shareInbox.attemptCount = 2;

  await expect(app.dispatch(importSharedFiles({})).unwrap()).rejects.toMatchObject({ code: 'shareInterrupted' });
  expect(app.pdfRenderer.renderedPages).toEqual([]);
});

test('a stop while the files are loaded ends the share without an error', async () => {
  const app = await launchTestApp();
  const controller = new AbortController();
  app.shareInbox.receiveShare([buildCapturedFile('invoice.pdf')]);

  const result = app.dispatch(importSharedFiles({ signal: controller.signal, onProgress: () => controller.abort() }));

  expect(await result.unwrap()).toBeNull();
  expect(app.shareInbox.getPendingShare()).toBeNull();
});

test.each([
  ['hikae://expo-sharing', true, '/'],
  ['hikae://expo-sharing', false, null],
  ['hikae://settings', false, 'hikae://settings'],
])('the URL %s with initial=%s opens %s', (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});
