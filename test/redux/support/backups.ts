import { createBackup } from '@/redux/thunks/createBackup';
import { applyRestore, prepareRestore, type PreparedRestore } from '@/redux/thunks/restoreBackup';

import type { TestApp } from './launchStore';

export function ignoreProgress(): void {}

export async function createBackupBytes(app: TestApp, year: number | null = null): Promise<Uint8Array> {
  await app.dispatch(createBackup({ year, onProgress: ignoreProgress })).unwrap();
  return app.exporter.createdFiles.at(-1)!.bytes;
}

export async function prepareZip(app: TestApp, zipBytes: Uint8Array): Promise<PreparedRestore> {
  app.archiver.pickedZipBytes = zipBytes;
  return (await app.dispatch(prepareRestore({ onProgress: ignoreProgress })).unwrap())!;
}

export async function restoreZip(app: TestApp, zipBytes: Uint8Array): Promise<PreparedRestore['summary']> {
  const { backup, summary } = await prepareZip(app, zipBytes);
  await app.dispatch(applyRestore({ backup, onProgress: ignoreProgress })).unwrap();
  return summary;
}
