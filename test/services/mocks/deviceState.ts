import type { OcrLine } from '@/domain/parser/types';
import type { NotificationPermission } from '@/services/notifier';

import { encodeImage } from './imageFormat';

export interface SelectedFile {
  fileName: string;
  content: string | Uint8Array;
}

export interface ScheduledRequest {
  identifier: string;
  content: object;
  trigger: object;
}

export interface NotificationResponse {
  notification: { request: ScheduledRequest };
}

function createDeviceState() {
  return {
    locales: [{ languageTag: 'en-JP', languageCode: 'en', regionCode: 'JP', currencyCode: 'JPY' as string | null }],
    isDiskFull: false,
    storedValues: new Map<string, string>(),

    isCameraGranted: true,
    /** What the user scans, photographs or picks next. Null cancels. */
    selectedFiles: [{ fileName: 'IMG_0001.JPG', content: encodeImage() }] as SelectedFile[] | null,
    unreleasedImageObjectCount: 0,
    recognizedLines: [] as OcrLine[],

    notificationPermission: 'undetermined' as NotificationPermission,
    notificationPromptResult: 'granted' as 'granted' | 'denied',
    scheduledRequests: new Map<string, ScheduledRequest>(),
    lastNotificationResponse: null as NotificationResponse | null,
    notificationListeners: new Set<(response: NotificationResponse) => void>(),
  };
}

/** The state of the phone behind the library mocks. It is reset before each test. */
export const deviceState = createDeviceState();

export function resetDeviceState(): void {
  Object.assign(deviceState, createDeviceState());
}

export function addListener<T>(listeners: Set<T>, listener: T): { remove(): void } {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function createCodedError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}
