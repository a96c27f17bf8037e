import { MANIFEST_FILE_NAME, type Manifest } from '@/domain/backup/manifest';
import type { RestoreSummary } from '@/domain/backup/summary';
import { applyRestore } from '@/redux/thunks/applyRestore';
import { createBackup } from '@/redux/thunks/createBackup';
import { pickBackup, prepareRestore, type PreparedRestore } from '@/redux/thunks/prepareRestore';
import { buildZip, readZip } from '@/test/fakes/zipArchive';

import type { TestApp } from './launchTestApp';

export async function createBackupBytes(
  app: TestApp,
  year: number | null = null,
  password?: string,
): Promise<Uint8Array> {
  await app.dispatch(createBackup({ year, password })).unwrap();
  return app.exporter.createdFiles.at(-1)!.bytes;
}

export async function prepareZip(app: TestApp, zipBytes: Uint8Array, password?: string): Promise<PreparedRestore> {
  app.archiver.pickedZipBytes = zipBytes;
  const pickedBackup = (await app.dispatch(pickBackup()).unwrap())!;
  return app.dispatch(prepareRestore({ pickedBackup, password })).unwrap();
}

/** Keeps the phone's version of each receipt that differs, unless `takesBackupVersions`. */
export async function restoreZip(
  app: TestApp,
  zipBytes: Uint8Array,
  { takesBackupVersions = false, password }: { takesBackupVersions?: boolean; password?: string } = {},
): Promise<RestoreSummary> {
  const { backup, conflicts } = await prepareZip(app, zipBytes, password);
  const chosenConflicts = takesBackupVersions ? conflicts : [];
  return (await app.dispatch(applyRestore({ backup, chosenConflicts })).unwrap()).summary;
}

/** Returns a copy of the ZIP with `changedFiles` added or replaced. Null removes a file. */
export async function changeZip(
  zipBytes: Uint8Array,
  changedFiles: Record<string, Uint8Array | string | null>,
): Promise<Uint8Array> {
  const files: Record<string, Uint8Array | string> = await readZip(zipBytes);
  for (const [entryPath, contents] of Object.entries(changedFiles)) {
    if (contents === null) delete files[entryPath];
    else files[entryPath] = contents;
  }
  return buildZip(files);
}

export async function readManifest(zipBytes: Uint8Array): Promise<Manifest> {
  return JSON.parse(new TextDecoder().decode((await readZip(zipBytes))[MANIFEST_FILE_NAME]));
}
