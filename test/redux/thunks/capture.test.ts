import { AppError } from '@/domain/errors';
import { captureDrafts } from '@/redux/thunks/capture';
import { buildCaptureResult, type FakeImageCapture } from '@/test/fakes/fakeImageCapture';
import { launchStore, relaunchStore, type TestApp } from '@/test/redux/support/launchStore';

function capturePhotos(app: TestApp, result: FakeImageCapture['nextResult']): Promise<unknown> {
  app.imageCapture.nextResult = result;
  return app.dispatch(captureDrafts({ source: 'photos' })).unwrap();
}

test('stores a photo as a draft, 1,600 px on its shorter side', async () => {
  const app = await launchStore();

  await capturePhotos(app, buildCaptureResult(1));

  expect(app.imageStorage.writes).toMatchObject([{ path: `images/${app.getState().drafts[0].id}.jpg`, width: 1600 }]);
});

test.each([
  [false, 1, 1, false],
  [false, 2, 1, true],
  [true, 5, 5, false],
  [true, 6, 5, true],
])('with isPro=%s, %i photos give %i drafts', async (isPro, fileCount, expectedDraftCount, isTruncated) => {
  const app = await launchStore({ isPro });

  const result = await capturePhotos(app, buildCaptureResult(fileCount));

  expect(app.getState().drafts).toHaveLength(expectedDraftCount);
  expect(result).toMatchObject({ draftIds: app.getState().drafts.map(({ id }) => id), isTruncated });
});

test('names the files that fail and imports the rest', async () => {
  const app = await launchStore({ isPro: true });
  const capture = buildCaptureResult(3);
  capture.files[1]!.byteCount = 50 * 1024 * 1024 + 1;
  app.imageStorage.undecodableUris.add('file:///cache/photo-1.jpg');

  expect(await capturePhotos(app, capture)).toMatchObject({
    draftIds: [expect.any(String)],
    failures: [
      { fileName: 'photo-1.jpg', errorCode: 'imageUndecodable' },
      { fileName: 'photo-2.jpg', errorCode: 'imageTooLarge' },
    ],
  });
});

test('deletes the temporary copies of failed and surplus files too', async () => {
  const app = await launchStore();
  app.imageStorage.undecodableUris.add('file:///cache/photo-1.jpg');

  await capturePhotos(app, buildCaptureResult(2));

  expect(app.imageCapture.deletedUris).toEqual(['file:///cache/photo-1.jpg', 'file:///cache/photo-2.jpg']);
});

test('finishes each image before it starts the next', async () => {
  const app = await launchStore({ isPro: true });
  const draftCounts: number[] = [];
  app.imageCapture.nextResult = buildCaptureResult(3);

  await app.dispatch(
    captureDrafts({ source: 'files', onProgress: () => draftCounts.push(app.getState().drafts.length) }),
  );

  expect(draftCounts).toEqual([0, 1, 2]);
});

test.each(['cancelled', 'denied'] as const)('reports the status %s', async (status) => {
  expect(await capturePhotos(await launchStore(), { status })).toEqual({ status });
});

test('rejects with the error of the scanner', async () => {
  const result = capturePhotos(await launchStore(), new AppError('scannerUnavailable', 'No Play services'));

  await expect(result).rejects.toMatchObject({ code: 'scannerUnavailable' });
});

test('a launch deletes temporary files', async () => {
  const app = await launchStore();

  expect(app.system.deleteTemporaryFilesCount).toBe(1);
});

test('a launch imports an interrupted capture before it deletes temporary files', async () => {
  const app = await launchStore();
  app.imageCapture.interruptedFiles = buildCaptureResult(1).files;
  app.system.deleteTemporaryFiles = async () => void app.imageStorage.undecodableUris.add('file:///cache/photo-1.jpg');

  expect((await relaunchStore(app)).getState().drafts).toHaveLength(1);
});
