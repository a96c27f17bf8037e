import { createFakeBilling, type FakeBilling } from '@/dev/fakeBilling';
import type { Services } from '@/services';

import { createFakeAppLock, type FakeAppLock } from './fakeAppLock';
import { createFakeArchiver, type FakeArchiver } from './fakeArchiver';
import { createFakeExporter, type FakeExporter } from './fakeExporter';
import { createFakeImageCapture, type FakeImageCapture } from './fakeImageCapture';
import { createFakeImageStorage, type FakeImageStorage } from './fakeImageStorage';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import { createFakePdfRenderer, type FakePdfRenderer } from './fakePdfRenderer';
import { createFakeRecognizer, type FakeRecognizer } from './fakeRecognizer';
import { createFakeShareInbox, type FakeShareInbox } from './fakeShareInbox';
import { createFakeSystem, type FakeSystem } from './fakeSystem';

export interface FakeServices extends Services {
  archiver: FakeArchiver;
  billing: FakeBilling;
  exporter: FakeExporter;
  imageCapture: FakeImageCapture;
  imageStorage: FakeImageStorage;
  keyValueStorage: FakeKeyValueStorage;
  notifier: FakeNotifier;
  appLock: FakeAppLock;
  pdfRenderer: FakePdfRenderer;
  shareInbox: FakeShareInbox;
  recognizer: FakeRecognizer;
  system: FakeSystem;
}

/** Returns the services of a fresh install. */
export function createFakeServices(): FakeServices {
  const imageStorage = createFakeImageStorage();
  const exporter = createFakeExporter(imageStorage);
  return {
    archiver: createFakeArchiver(imageStorage, exporter),
    billing: createFakeBilling(),
    exporter,
    imageCapture: createFakeImageCapture(),
    imageStorage,
    keyValueStorage: createFakeKeyValueStorage(),
    notifier: createFakeNotifier(),
    appLock: createFakeAppLock(),
    pdfRenderer: createFakePdfRenderer(),
    shareInbox: createFakeShareInbox(),
    recognizer: createFakeRecognizer(),
    system: createFakeSystem(),
  };
}
