/** 'undetermined' means that `requestPermission` can still show the system prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationRequest {
  id: string;
  receiptId: string;
  fireAt: Date;
  text: string;
}

export interface Notifier {
  /** Creates or renames the Android notification channel. Call it before `requestPermission`. */
  setChannelName(name: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /**
   * Replaces a pending request with the same id. Returns the id, or null without permission.
   * iOS rejects a `fireAt` that is not in the future.
   */
  scheduleNotification(request: NotificationRequest): Promise<string | null>;
  cancelNotification(id: string): Promise<void>;
  getPendingNotifications(): Promise<NotificationRequest[]>;
  /** Also reports, once, a press that launched the app. Returns a function that removes `listener`. */
  onNotificationPress(listener: (receiptId: string) => void): () => void;
}
