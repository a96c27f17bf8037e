import { applyRestore } from '@/redux/thunks/applyRestore';
import { buildPage, buildPdfPages, buildReceipt } from '@/test/fakes/builders';
import { buildImageBytes } from '@/test/fakes/fakeImageStorage';
import { corruptZipEntry } from '@/test/fakes/zipArchive';
import { changeZip, createBackupBytes, prepareZip, readManifest, restoreZip } from '@/test/redux/support/backups';
import { launchTestApp, listReceipts, type TestApp } from '@/test/redux/support/launchTestApp';
import { runWithFault } from '@/test/redux/support/writeFaults';

const PDF_PAGES = buildPdfPages(1);
const RECEIPTS = [buildReceipt({ pages: [buildPage('a')] }), buildReceipt({ pages: PDF_PAGES })];
const IMAGE_PATH = 'images/a.jpg';
const PDF_PATH = PDF_PAGES[0]!.pdf!.pdfUri;

let sourceApp: TestApp;
let zipBytes: Uint8Array;

beforeEach(async () => {
  sourceApp = await launchTestApp({ receipts: RECEIPTS });
  sourceApp.imageStorage.files.set(PDF_PATH, encodeText('%PDF-1.7 invoice %%EOF'));
  zipBytes = await createBackupBytes(sourceApp);
});

function encodeText(text: string): Uint8Array {
  return Uint8Array.from(Buffer.from(text));
}

/** Returns the count of the preview, and the paths of `sourceApp` that the new install then lacks. */
async function restoreOntoNewInstall(bytes: Uint8Array, password?: string) {
  const app = await launchTestApp();
  const { backup } = await prepareZip(app, bytes, password);
  await app.dispatch(applyRestore({ backup, chosenConflicts: [] })).unwrap();
  const missingPaths = [...sourceApp.imageStorage.files.keys()].filter((path) => !app.imageStorage.files.has(path));
  return { receiptCount: listReceipts(app).length, missingImageCount: backup.missingImageCount, missingPaths };
}

describe('counts one missing image and restores the rest', () => {
  const expectedResult = { receiptCount: 2, missingImageCount: 1, missingPaths: [IMAGE_PATH] };

  test.each([
    ['absent', null],
    ['empty', ''],
    ['not a JPEG', '<html>'],
    ['truncated', buildImageBytes('image').slice(0, -2)],
  ])('when it is %s in a backup without hashes', async (_description, contents) => {
    const manifestText = JSON.stringify({ ...(await readManifest(zipBytes)), md5ByPath: undefined });
    const changedZip = await changeZip(zipBytes, { 'hikae-backup.json': manifestText, [IMAGE_PATH]: contents });

    expect(await restoreOntoNewInstall(changedZip)).toEqual(expectedResult);
  });

  test('when it does not match its hash', async () => {
    const changedZip = await changeZip(zipBytes, { [IMAGE_PATH]: buildImageBytes('altered') });

    expect(await restoreOntoNewInstall(changedZip)).toEqual(expectedResult);
  });

  test.each([undefined, 'secret'])('when a bit of its entry is flipped, with password=%s', async (password) => {
    const corruptZip = await corruptZipEntry(await createBackupBytes(sourceApp, null, password), IMAGE_PATH);

    expect(await restoreOntoNewInstall(corruptZip, password)).toEqual(expectedResult);
  });
});

test('counts a damaged record and restores the rest', async () => {
  const app = await launchTestApp();
  const receipts = [{ ...RECEIPTS[0], updatedAt: undefined }, RECEIPTS[1]];
  const manifestText = JSON.stringify({ ...(await readManifest(zipBytes)), receipts });
  const { backup } = await prepareZip(app, await changeZip(zipBytes, { 'hikae-backup.json': manifestText }));

  await app.dispatch(applyRestore({ backup, chosenConflicts: [] }));

  expect([backup.damagedRecordCount, listReceipts(app)]).toEqual([1, [RECEIPTS[1]]]);
});

test('makes a thumbnail that the backup lacks', async () => {
  const changedZip = await changeZip(zipBytes, { 'thumbnails/a.jpg': null });

  expect(await restoreOntoNewInstall(changedZip)).toEqual({ receiptCount: 2, missingImageCount: 0, missingPaths: [] });
});

test.each([
  ['a missing image', IMAGE_PATH, null],
  ['an empty image', IMAGE_PATH, ''],
  ['an image that is not a JPEG', IMAGE_PATH, '<html>'],
  ['a truncated PDF', PDF_PATH, '%PDF-1.7 inv'],
])('repairs %s on the phone', async (_description, path, contents) => {
  const { files } = sourceApp.imageStorage;
  const filesBefore = new Map(files);
  files.delete(path);
  if (contents !== null) files.set(path, encodeText(contents));

  const summary = await restoreZip(sourceApp, zipBytes);

  expect(summary).toMatchObject({ identicalReceiptCount: 2, repairedImageCount: 1 });
  expect(files).toEqual(filesBefore);
});

test('repairs an image on the phone that has its markers but cannot be decoded', async () => {
  const { files, undecodableUris, resolveUri } = sourceApp.imageStorage;
  files.set(IMAGE_PATH, buildImageBytes('corrupt'));
  undecodableUris.add(resolveUri(IMAGE_PATH));

  await restoreZip(sourceApp, zipBytes);

  expect(files.get(IMAGE_PATH)).toEqual(buildImageBytes(IMAGE_PATH));
});

test('keeps a valid local image that differs from the backup', async () => {
  sourceApp.imageStorage.files.set(IMAGE_PATH, buildImageBytes('rotated'));

  await restoreZip(sourceApp, zipBytes, { takesBackupVersions: true });

  expect(sourceApp.imageStorage.files.get(IMAGE_PATH)).toEqual(buildImageBytes('rotated'));
});

test('keeps a broken local file that was written again after the preview', async () => {
  sourceApp.imageStorage.files.set(IMAGE_PATH, new Uint8Array());
  const { backup } = await prepareZip(sourceApp, zipBytes);
  sourceApp.imageStorage.files.set(IMAGE_PATH, buildImageBytes('new'));

  await sourceApp.dispatch(applyRestore({ backup, chosenConflicts: [] })).unwrap();

  expect(sourceApp.imageStorage.files.get(IMAGE_PATH)).toEqual(buildImageBytes('new'));
});

test('a restore of a PDF that fails after its first file leaves a draft, not a hidden file', async () => {
  const pdfZipBytes = await createBackupBytes(await launchTestApp({ receipts: [RECEIPTS[1]] }));
  const app = await launchTestApp();

  await runWithFault(app, { kind: 'failOnce', writeIndex: 1 }, () => restoreZip(app, pdfZipBytes));

  expect(app.getState().drafts).toMatchObject([{ pages: [{ imageUri: PDF_PAGES[0].imageUri }] }]);
});
