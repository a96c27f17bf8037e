import './phoneBehaviour.css';

import type { ComponentType } from 'react';

import { createApp } from '@/createApp';
import type { FakeNotifier } from '@/test/fakes/fakeNotifier';
import { createFakeShareInbox, type FakeShareInbox } from '@/test/fakes/fakeShareInbox';

import type { FakeBilling } from '../fakeBilling';
import { appLock } from './appLock';
import { createArchiver } from './archiver';
import { createBilling } from './billing';
import { exporter } from './exporter';
import { loadFileStore } from './fileStore';
import { imageCapture } from './imageCapture';
import { createImageStorage } from './imageStorage';
import { createKeyValueStorage } from './keyValueStorage';
import { createNotifier } from './notifier';
import { watchParameter } from './parameters';
import { pdfRenderer } from './pdfRenderer';
import { recognizer } from './recognizer';
import { system } from './system';

declare global {
  interface Window {
    /** For the panel and for browser tests. */
    previewFakes?: { billing: FakeBilling; notifier: FakeNotifier; shareInbox: FakeShareInbox };
  }
}

// react-native-safe-area-context measures the padding of an element that is styled with env(safe-area-inset-*).
const PHONE_INSETS_CSS = '[style*="safe-area-inset-top"] { padding: 47px 0 34px !important }';

function simulateInsets(): void {
  const style = document.head.appendChild(document.createElement('style'));
  watchParameter('insets', (value) => {
    style.textContent = value === 'phone' ? PHONE_INSETS_CSS : '';
  });
}

export async function createBrowserApp(): Promise<ComponentType> {
  const fileStore = await loadFileStore();
  window.previewFakes = { billing: createBilling(), notifier: createNotifier(), shareInbox: createFakeShareInbox() };
  simulateInsets();
  // After a change in the panel, AppState reports 'active', as it does on a return from the system settings.
  addEventListener('storage', () => document.dispatchEvent(new Event('visibilitychange')));

  return createApp({
    ...window.previewFakes,
    archiver: createArchiver(fileStore),
    exporter,
    imageCapture,
    imageStorage: createImageStorage(fileStore),
    keyValueStorage: createKeyValueStorage(),
    appLock,
    pdfRenderer,
    recognizer,
    system,
  });
}
