import { Platform } from 'react-native';

import {
  addListener,
  createCodedError,
  deviceState,
  type NotificationResponse,
  type ScheduledRequest,
} from './deviceState';

type RequestInput = ScheduledRequest & { trigger: { type?: string; date: Date } };

/** Android 13 reports `status: 'denied'` before the first prompt. */
async function getPermissionsAsync() {
  const permission = deviceState.notificationPermission;
  return {
    status: Platform.OS === 'android' && permission === 'undetermined' ? 'denied' : permission,
    granted: permission === 'granted',
    canAskAgain: permission !== 'denied',
  };
}

/** A trigger without `type` fires immediately. A past date rejects on iOS, and schedules nothing on Android. */
async function scheduleNotificationAsync({ identifier, content, trigger }: RequestInput): Promise<string> {
  const isIos = Platform.OS === 'ios';
  const seconds = (trigger.date.getTime() - Date.now()) / 1000;
  if (isIos && seconds <= 0) throw createCodedError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE', `seconds=${seconds}`);
  if (trigger.type === 'date' && seconds > 0) {
    deviceState.scheduledRequests.set(identifier, {
      identifier,
      content: JSON.parse(JSON.stringify(content)),
      trigger: isIos ? { type: 'timeInterval', seconds } : { type: 'date', value: trigger.date.getTime() },
    });
  }
  return identifier;
}

export const notificationsMock = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync,
  requestPermissionsAsync: jest.fn(() => {
    if (deviceState.notificationPermission === 'undetermined') {
      deviceState.notificationPermission = deviceState.notificationPromptResult;
    }
    return getPermissionsAsync();
  }),
  scheduleNotificationAsync: jest.fn(scheduleNotificationAsync),
  async cancelScheduledNotificationAsync(identifier: string) {
    deviceState.scheduledRequests.delete(identifier);
  },
  getAllScheduledNotificationsAsync: async () => [...deviceState.scheduledRequests.values()],
  getLastNotificationResponse: () => deviceState.lastNotificationResponse,
  clearLastNotificationResponse() {
    deviceState.lastNotificationResponse = null;
  },
  addNotificationResponseReceivedListener: (listener: (response: NotificationResponse) => void) =>
    addListener(deviceState.notificationListeners, listener),
};

/** Delivers the scheduled request `identifier`, and simulates a press on it. */
export function pressNotification(identifier: string): void {
  const request = deviceState.scheduledRequests.get(identifier);
  if (!request) throw new Error(`No scheduled request has identifier=${identifier}`);
  deviceState.scheduledRequests.delete(identifier);
  const response = { notification: { request } };
  deviceState.lastNotificationResponse = response;
  deviceState.notificationListeners.forEach((listener) => listener(response));
}
