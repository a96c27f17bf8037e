import type { NotificationPermission, NotificationRequest, Notifier } from '@/services/notifier';

// iOS keeps the earliest 64 pending notifications and drops the rest without an error.
const MAX_PENDING_COUNT = 64;

export interface FakeNotifier extends Notifier {
  /** Earliest first. Each change assigns a new array. */
  pendingNotifications: NotificationRequest[];
  permission: NotificationPermission;
  /** The permission after the system prompt, which shows only while `permission` is 'undetermined'. */
  promptResult: NotificationPermission;
  promptCount: number;
  channelName: string | null;
  /** While set, `scheduleNotification` and `cancelNotification` reject with it. */
  schedulingError: Error | null;
  /** Removes the requests with `fireAt` at or before `now`. */
  deliverDueNotifications(now: Date): void;
  /** Without a listener, the press goes to the first one added, as after a cold start. */
  pressNotification(receiptId: string): void;
}

export function createFakeNotifier(): FakeNotifier {
  const listeners = new Set<(receiptId: string) => void>();
  let launchReceiptId: string | null = null;

  const notifier: FakeNotifier = {
    pendingNotifications: [],
    permission: 'undetermined',
    promptResult: 'granted',
    promptCount: 0,
    channelName: null,
    schedulingError: null,

    async setChannelName(name) {
      notifier.channelName = name;
    },

    getPermission: async () => notifier.permission,

    async requestPermission() {
      if (notifier.permission === 'undetermined') {
        notifier.promptCount += 1;
        notifier.permission = notifier.promptResult;
      }
      return notifier.permission;
    },

    async scheduleNotification(request) {
      if (notifier.permission !== 'granted') return null;
      if (notifier.schedulingError) throw notifier.schedulingError;
      notifier.pendingNotifications = [...notifier.pendingNotifications.filter(({ id }) => id !== request.id), request]
        .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
        .slice(0, MAX_PENDING_COUNT);
      return request.id;
    },

    async cancelNotification(id) {
      if (notifier.schedulingError) throw notifier.schedulingError;
      notifier.pendingNotifications = notifier.pendingNotifications.filter((request) => request.id !== id);
    },

    getPendingNotifications: async () => [...notifier.pendingNotifications],

    onNotificationPress(listener) {
      listeners.add(listener);
      const receiptId = launchReceiptId;
      launchReceiptId = null;
      if (receiptId !== null) listener(receiptId);
      return () => {
        listeners.delete(listener);
      };
    },

    deliverDueNotifications(now) {
      notifier.pendingNotifications = notifier.pendingNotifications.filter(({ fireAt }) => fireAt > now);
    },

    pressNotification(receiptId) {
      if (listeners.size === 0) launchReceiptId = receiptId;
      listeners.forEach((listener) => listener(receiptId));
    },
  };
  return notifier;
}
