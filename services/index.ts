import type { AppLock } from './appLock';
import type { Archiver } from './archiver';
import type { Billing } from './billing';
import type { Exporter } from './exporter';
import type { ImageCapture } from './imageCapture';
import type { ImageStorage } from './imageStorage';
import type { KeyValueStorage } from './keyValueStorage';
import type { Notifier } from './notifier';
import type { PdfRenderer } from './pdfRenderer';
import type { Recognizer } from './recognizer';
import type { ShareInbox } from './shareInbox';
import type { System } from './system';

/** Everything that the app needs from the phone. An entry builds one and passes it to `createApp`. */
export interface Services {
  archiver: Archiver;
  billing: Billing;
  exporter: Exporter;
  imageCapture: ImageCapture;
  imageStorage: ImageStorage;
  keyValueStorage: KeyValueStorage;
  notifier: Notifier;
  appLock: AppLock;
  pdfRenderer: PdfRenderer;
  shareInbox: ShareInbox;
  recognizer: Recognizer;
  system: System;
}
