import { AppError } from '@/domain/errors';
import { captureDrafts, capturePages } from '@/redux/thunks/capture';
import { buildCapturedFile, buildCaptureResult, type FakeImageCapture } from '@/test/fakes/fakeImageCapture';
import { launchTestApp, relaunchTestApp, type TestApp } from '@/test/redux/support/launchTestApp';

function capturePhotos(app: TestApp, result: FakeImageCapture['nextResult']): Promise<unknown> {
  app.imageCapture.nextResult = result;
  return app.dispatch(captureDrafts({ source: 'photos' })).unwrap();
}

test('stores a photo as a draft, 1,600 px on its shorter side', async () => {
  const app = await launchTestApp();

  await capturePhotos(app, buildCaptureResult(1));

  expect(app.imageStorage.writes).toMatchObject([{ path: `images/${app.getState().drafts[0].id}.jpg`, width: 1600 }]);
});

test.each([
  [false, 1, 1, []],
  [false, 2, 1, ['photo-2.jpg']],
  [true, 5, 5, []],
  [true, 6, 5, ['photo-6.jpg']],
])('with isPro=%s, %i photos give %i drafts', async (isPro, fileCount, expectedDraftCount, skippedFileNames) => {
  const app = await launchTestApp({ isPro });

  const result = await capturePhotos(app, buildCaptureResult(fileCount));

  expect(app.getState().drafts).toHaveLength(expectedDraftCount);
  expect(result).toMatchObject({ draftIds: app.getState().drafts.map(({ id }) => id), skippedFileNames });
});

test('a bad file among six takes no slot of the batch', async () => {
  const app = await launchTestApp({ isPro: true });
  app.imageStorage.undecodableUris.add('file:///cache/photo-2.jpg');

  expect(await capturePhotos(app, buildCaptureResult(6))).toMatchObject({ skippedFileNames: [] });
  expect(app.getState().drafts).toHaveLength(5);
});

test('six photos on a full disk are six failures, and none is past the limit', async () => {
  const app = await launchTestApp({ isPro: true });
  app.imageStorage.writeError = new Error('ENOSPC');
  app.system.freeByteCount = 0;

  expect(await capturePhotos(app, buildCaptureResult(6))).toMatchObject({
    draftIds: [],
    failures: Array(6).fill({ errorCode: 'storageFull' }),
    skippedFileNames: [],
  });
});

test('names the files that fail and imports the rest', async () => {
  const app = await launchTestApp({ isPro: true });
  const capture = buildCaptureResult(4);
  app.imageStorage.undecodableUris.add('file:///cache/photo-1.jpg');
  capture.files[1]!.byteCount = 50 * 1024 * 1024 + 1;
  app.imageCapture.unreadableUris.add('file:///cache/photo-3.jpg');

  expect(await capturePhotos(app, capture)).toMatchObject({
    draftIds: [expect.any(String)],
    failures: [
      { fileName: 'photo-1.jpg', errorCode: 'imageUndecodable' },
      { fileName: 'photo-2.jpg', errorCode: 'imageTooLarge' },
      { fileName: 'photo-3.jpg', errorCode: 'fileUnreadable' },
    ],
  });
});

test('refuses and deletes the copy of a file over 50 MB whose provider declared a smaller size', async () => {
  const app = await launchTestApp();
  const copy = { localUri: 'file:///cache/copy', byteCount: 60_000_000, headerBytes: new Uint8Array() };
  app.imageCapture.loadCapturedFile = async () => copy;

  expect(await capturePhotos(app, buildCaptureResult(1))).toMatchObject({ failures: [{ errorCode: 'imageTooLarge' }] });
  expect(app.imageCapture.deletedUris).toContain('file:///cache/copy');
});

test('deletes the temporary copies of failed, imported and skipped files', async () => {
  const app = await launchTestApp();
  const capture = buildCaptureResult(3);
  app.imageStorage.undecodableUris.add('file:///cache/photo-1.jpg');

  await capturePhotos(app, capture);

  expect(app.imageCapture.deletedUris).toEqual(capture.files.map(({ uri }) => uri));
});

test('reports progress over the files that fit the batch', async () => {
  const app = await launchTestApp({ isPro: true });
  const steps: string[] = [];
  app.imageCapture.nextResult = buildCaptureResult(8);

  await app.dispatch(
    captureDrafts({
      source: 'files',
      onProgress: ({ fileIndex, fileCount }) => steps.push(`${fileIndex}/${fileCount}`),
    }),
  );

  expect(steps).toEqual(['0/5', '1/5', '2/5', '3/5', '4/5']);
});

test.each(['cancelled', 'denied'] as const)('reports the status %s', async (status) => {
  expect(await capturePhotos(await launchTestApp(), { status })).toEqual({ status });
});

test('rejects with the error of the scanner', async () => {
  const result = capturePhotos(await launchTestApp(), new AppError('scannerUnavailable', 'No Play services'));

  await expect(result).rejects.toMatchObject({ code: 'scannerUnavailable' });
});

test('a launch imports an interrupted capture before it deletes temporary files', async () => {
  const app = await launchTestApp();
  app.imageCapture.interruptedFiles = buildCaptureResult(1).files;
  app.system.deleteTemporaryFiles = async () => void app.imageCapture.unreadableUris.add('file:///cache/photo-1.jpg');

  expect((await relaunchTestApp(app)).getState().drafts).toHaveLength(1);
  expect(app.imageCapture.unreadableUris.size).toBe(1);
});

describe('capturePages', () => {
  test('stores several pages on the free plan, and no draft', async () => {
    const app = await launchTestApp();
    app.imageCapture.nextResult = buildCaptureResult(3);

    const result = await app.dispatch(capturePages({ source: 'scanner', maxPageCount: 19 })).unwrap();

    expect(result).toMatchObject({ pages: [{ pdf: null }, { pdf: null }, { pdf: null }], skippedFileNames: [] });
    expect(app.getState().drafts).toEqual([]);
  });

  test('stops at maxPageCount, and reports the pages and files past it', async () => {
    const app = await launchTestApp();
    app.pdfRenderer.pageCount = 5;
    app.imageCapture.nextResult = { status: 'captured', files: ['a.jpg', 'b.pdf', 'c.jpg'].map(buildCapturedFile) };

    expect(await app.dispatch(capturePages({ source: 'files', maxPageCount: 3 })).unwrap()).toMatchObject({
      pages: [{ pdf: null }, { pdf: { pageIndex: 0 } }, { pdf: { pageIndex: 1 } }],
      truncatedPdfs: [{ fileName: 'b.pdf', pageCount: 5, renderedPageCount: 2 }],
      skippedFileNames: ['c.jpg'],
    });
  });
});
