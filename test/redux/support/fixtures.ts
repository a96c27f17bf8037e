// Users keep data in these formats for years. Add fixtures for a new format, and never regenerate existing ones.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeServices, type FakeServices } from '@/test/fakes/createFakeServices';
import { readZip } from '@/test/fakes/zipArchive';

import { restoreZip } from './backups';
import { launchTestApp, relaunchTestApp, type TestApp } from './launchTestApp';

function readFixture(formatVersion: number, fileName: string): Buffer {
  return readFileSync(join(__dirname, `../../fixtures/format-${formatVersion}`, fileName));
}

/** Returns the services of an offline phone with the values of storage.json and the images and PDFs of backup.zip. */
export async function installFixture(formatVersion: number): Promise<FakeServices> {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(JSON.parse(readFixture(formatVersion, 'storage.json').toString()))) {
    services.keyValueStorage.values.set(key, JSON.stringify(value));
  }
  for (const [path, bytes] of Object.entries(await readZip(readFixture(formatVersion, 'backup.zip')))) {
    if (path.includes('/')) services.imageStorage.files.set(path, bytes);
  }
  services.billing.outcome = 'unreachable';
  services.notifier.permission = 'granted';
  return services;
}

export async function launchFixture(formatVersion: number): Promise<TestApp> {
  return relaunchTestApp(await installFixture(formatVersion));
}

export async function restoreFixture(formatVersion: number): Promise<TestApp> {
  const app = await launchTestApp();
  await restoreZip(app, readFixture(formatVersion, 'backup.zip'));
  return app;
}
