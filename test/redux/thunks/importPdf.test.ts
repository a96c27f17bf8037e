import { AppError } from '@/domain/errors';
import { captureDrafts } from '@/redux/thunks/capture';
import type { ImportControls } from '@/redux/thunks/importBatch';
import { buildCapturedFile } from '@/test/fakes/fakeImageCapture';
import { launchTestApp, type TestApp } from '@/test/redux/support/launchTestApp';

function importFiles(app: TestApp, fileNames: string[], controls?: ImportControls): Promise<unknown> {
  app.imageCapture.nextResult = { status: 'captured', files: fileNames.map(buildCapturedFile) };
  return app.dispatch(captureDrafts({ source: 'files', ...controls })).unwrap();
}

afterEach(() => jest.useRealTimers());

test('a PDF of two pages is one draft on the free plan', async () => {
  const app = await launchTestApp();
  app.pdfRenderer.pageCount = 2;

  await importFiles(app, ['invoice.pdf']);

  const { id } = app.getState().drafts[0]!;
  const pdf = { pdfUri: `pdfs/${id}.pdf`, fileName: 'invoice.pdf', pageCount: 2 };
  expect(app.getState().drafts.map(({ pages }) => pages)).toEqual([
    [
      { imageUri: `images/${id}_p01.jpg`, pdf: { ...pdf, pageIndex: 0 } },
      { imageUri: `images/${id}_p02.jpg`, pdf: { ...pdf, pageIndex: 1 } },
    ],
  ]);
  expect([...app.imageStorage.files.keys()]).toEqual([`images/${id}_p01.jpg`, `images/${id}_p02.jpg`, pdf.pdfUri]);
});

test('renders 20 pages of 500, and reports the rest', async () => {
  const app = await launchTestApp();
  app.pdfRenderer.pageCount = 500;

  const result = await importFiles(app, ['manual.pdf']);

  expect(result).toMatchObject({ truncatedPdfs: [{ fileName: 'manual.pdf', pageCount: 500, renderedPageCount: 20 }] });
  expect(app.pdfRenderer.renderedPages).toHaveLength(20);
});

test('reports progress for each page', async () => {
  const app = await launchTestApp();
  const steps: unknown[] = [];
  app.pdfRenderer.pageCount = 2;

  await importFiles(app, ['invoice.pdf'], { onProgress: ({ pdf }) => steps.push(pdf) });

  expect(steps).toMatchObject([null, { pageIndex: 0, pageCount: 2 }, { pageIndex: 1, pageCount: 2 }]);
});

test.each([
  ['download', '%PDF-1.4', true],
  ['receipt.jpg', '\uFEFF\r\n%PDF-1.7', true],
  ['photo.pdf', 'JFIF', false],
])('a file named %s that starts with %j has isPdf=%s', async (fileName, header, isPdf) => {
  const app = await launchTestApp();
  app.imageCapture.headersByUri.set(`file:///cache/${fileName}`, header);

  await importFiles(app, [fileName]);

  expect(app.getState().drafts).toMatchObject([{ pages: [{ pdf: isPdf ? { fileName } : null }] }]);
});

test.each(['pdfPasswordProtected', 'pdfDamaged'] as const)(
  'names a file with %s, and the batch goes on',
  async (errorCode) => {
    const app = await launchTestApp({ isPro: true });
    app.pdfRenderer.errorsByUri.set('file:///cache/bad.pdf', new AppError(errorCode, 'Cannot open'));

    expect(await importFiles(app, ['bad.pdf', 'good.pdf'])).toMatchObject({
      draftIds: [expect.any(String)],
      failures: [{ fileName: 'bad.pdf', errorCode }],
    });
  },
);

test.each([{ pageCount: 0 }, { pageSize: { width: 0, height: 842 } }])(
  'a PDF with %j is damaged',
  async (properties) => {
    const app = await launchTestApp();
    Object.assign(app.pdfRenderer, properties);

    expect(await importFiles(app, ['empty.pdf'])).toMatchObject({ failures: [{ errorCode: 'pdfDamaged' }] });
  },
);

test('an error page that was saved under the name of a PDF is a damaged PDF', async () => {
  const app = await launchTestApp();
  app.imageCapture.headersByUri.set('file:///cache/ORDER.PDF', '<!doctype html>');
  app.imageStorage.undecodableUris.add('file:///cache/ORDER.PDF');

  expect(await importFiles(app, ['ORDER.PDF'])).toMatchObject({ failures: [{ errorCode: 'pdfDamaged' }] });
});

test('a page that is not rendered within 30 seconds fails its file, and the batch goes on', async () => {
  const app = await launchTestApp();
  app.pdfRenderer.renderPage = () => new Promise(() => undefined);
  jest.useFakeTimers();

  const result = importFiles(app, ['map.pdf', 'photo.jpg']);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await result).toMatchObject({
    draftIds: [expect.any(String)],
    failures: [{ fileName: 'map.pdf', errorCode: 'timedOut' }],
  });
});

test('a failure to store the last page leaves none of the files', async () => {
  const app = await launchTestApp();
  const { moveFile } = app.imageStorage;
  app.pdfRenderer.pageCount = 2;
  app.imageStorage.moveFile = (uri, path) =>
    path.endsWith('_p02.jpg') ? Promise.reject(new Error('EIO')) : moveFile(uri, path);

  expect(await importFiles(app, ['invoice.pdf'])).toMatchObject({ failures: [{ fileName: 'invoice.pdf' }] });
  expect(app.imageStorage.files.size).toBe(0);
});

test('a stop during a PDF keeps the files before it, and nothing of that PDF or the later files', async () => {
  const app = await launchTestApp({ isPro: true });
  const controller = new AbortController();
  app.pdfRenderer.pageCount = 3;

  const result = await importFiles(app, ['first.jpg', 'manual.pdf', 'last.jpg'], {
    signal: controller.signal,
    onProgress: ({ pdf }) => pdf?.pageIndex === 1 && controller.abort(),
  });

  expect(result).toMatchObject({ isStopped: true, fileCount: 3, importedFileCount: 1, failures: [] });
  expect([...app.imageStorage.files.keys()]).toEqual([`images/${app.getState().drafts[0]!.id}.jpg`]);
  expect(app.imageCapture.deletedUris).toContain('file:///cache/page-1');
});
