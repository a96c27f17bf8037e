import { editPage } from '@/redux/thunks/pages';
import { buildPage, buildPdfPages } from '@/test/fakes/builders';
import { launchTestApp, writePageFiles } from '@/test/redux/support/launchTestApp';

test('editPage crops an area of the rotated image', async () => {
  const app = await launchTestApp();
  const [page] = writePageFiles(app, [buildPage()]);
  app.imageStorage.sourceSize = { width: 1000, height: 2000 };

  await app.dispatch(editPage({ page, rotationDegrees: 270, crop: { x: 0.5, y: 0, width: 0.25, height: 0.8 } }));

  expect(app.imageStorage.writes).toMatchObject([{ width: 500, height: 800, rotationDegrees: 270 }]);
});

test('editPage stores a new file and keeps the old one', async () => {
  const app = await launchTestApp();
  const [page] = writePageFiles(app, [buildPage()]);

  const editedPage = await app.dispatch(editPage({ page, rotationDegrees: 90 })).unwrap();

  expect([...app.imageStorage.files.keys()]).toEqual([page.imageUri, editedPage.imageUri]);
});

test('an edited PDF page keeps its original, but no longer matches a page of it', async () => {
  const app = await launchTestApp();
  const [page] = writePageFiles(app, buildPdfPages(1));

  const editedPage = await app.dispatch(editPage({ page, rotationDegrees: 90 })).unwrap();

  expect(editedPage.pdf).toEqual({ ...page.pdf, pageIndex: null });
});

test('editPage rejects with storageFull on a full disk', async () => {
  const app = await launchTestApp();
  const [page] = writePageFiles(app, [buildPage()]);
  app.imageStorage.writeError = new Error('ENOSPC');
  app.system.freeByteCount = 0;

  const result = app.dispatch(editPage({ page, rotationDegrees: 90 })).unwrap();

  await expect(result).rejects.toMatchObject({ code: 'storageFull' });
});
