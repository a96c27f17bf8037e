import type { Services } from '@/services';

import { appLock } from './appLock';
import { archiver } from './archiver';
import { billing } from './billing';
import { exporter } from './exporter';
import { imageCapture } from './imageCapture';
import { imageStorage } from './imageStorage';
import { keyValueStorage } from './keyValueStorage';
import { enableForegroundNotifications, notifier } from './notifier';
import { pdfRenderer } from './pdfRenderer';
import { recognizer } from './recognizer';
import { shareInbox } from './shareInbox';
import { system } from './system';

export function createDeviceServices(): Services {
  enableForegroundNotifications();
  return {
    archiver,
    billing,
    exporter,
    imageCapture,
    imageStorage,
    keyValueStorage,
    notifier,
    appLock,
    pdfRenderer,
    shareInbox,
    recognizer,
    system,
  };
}
