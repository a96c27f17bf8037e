import * as Notifications from 'expo-notifications';

import type { NotificationPermission, NotificationRequest, Notifier } from '@/services/notifier';

const CHANNEL_ID = 'reminders';

/** Without a handler, expo-notifications drops a notification that arrives while the app is in the foreground. */
export function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export const notifier: Notifier = {
  async setChannelName(name) {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  getPermission,

  async requestPermission() {
    return parsePermission(await Notifications.requestPermissionsAsync());
  },

  async scheduleNotification({ id, receiptId, fireAt, text }) {
    if ((await getPermission()) !== 'granted') return null;
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      // iOS lists a date trigger as an interval without its date, so `data` also holds `fireAt`.
      content: { body: text, sound: true, data: { receiptId, fireAt: fireAt.toISOString() } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
    });
  },

  cancelNotification(id) {
    return Notifications.cancelScheduledNotificationAsync(id);
  },

  async getPendingNotifications() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(parseRequest);
  },

  onNotificationPress(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(parseRequest(notification.request).receiptId);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

async function getPermission(): Promise<NotificationPermission> {
  return parsePermission(await Notifications.getPermissionsAsync());
}

/** Ignores `status`, which Android 13 reports as 'denied' before the first prompt. */
function parsePermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function parseRequest({ identifier, content }: Notifications.NotificationRequest): NotificationRequest {
  return {
    id: identifier,
    receiptId: String(content.data?.receiptId),
    fireAt: new Date(String(content.data?.fireAt)),
    text: content.body ?? '',
  };
}
