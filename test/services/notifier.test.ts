import './mocks/mockDeviceLibraries';

import { createDeviceServices } from '@/services/device/createDeviceServices';
import { notifier } from '@/services/device/notifier';
import type { NotificationRequest } from '@/services/notifier';

import { deviceState } from './mocks/deviceState';
import { notificationsMock, pressNotification } from './mocks/notifications';

const REQUEST: NotificationRequest = {
  id: 'deadline-1:7',
  receiptId: 'receipt-1',
  fireAt: new Date(2099, 2, 5, 9),
  text: 'Yamada: return deadline in 7 days',
};

test('createDeviceServices makes a reminder visible in the foreground', async () => {
  createDeviceServices();

  const [handler] = notificationsMock.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test.each(['granted', 'denied', 'undetermined'] as const)('getPermission reports %s', async (permission) => {
  deviceState.notificationPermission = permission;

  expect(await notifier.getPermission()).toBe(permission);
});

test.each(['granted', 'denied'] as const)('requestPermission reports %s after the prompt', async (promptResult) => {
  deviceState.notificationPromptResult = promptResult;

  expect(await notifier.requestPermission()).toBe(promptResult);
});

test.each(['denied', 'undetermined'] as const)('schedules nothing while the permission is %s', async (permission) => {
  deviceState.notificationPermission = permission;

  expect(await notifier.scheduleNotification(REQUEST)).toBeNull();
  expect(await notifier.getPendingNotifications()).toEqual([]);
});

describe('a scheduled request', () => {
  const listener = jest.fn();
  let scheduledId: string | null;

  beforeEach(async () => {
    deviceState.notificationPermission = 'granted';
    scheduledId = await notifier.scheduleNotification(REQUEST);
  });

  test("keeps the caller's id", () => {
    expect(scheduledId).toBe('deadline-1:7');
  });

  test('is listed with its receipt, time and text', async () => {
    expect(await notifier.getPendingNotifications()).toEqual([REQUEST]);
  });

  test('uses the channel that setChannelName names', async () => {
    await notifier.setChannelName('期限');

    expect(notificationsMock.setNotificationChannelAsync.mock.lastCall).toMatchObject(['reminders', { name: '期限' }]);
    expect(notificationsMock.scheduleNotificationAsync.mock.lastCall).toMatchObject([
      { trigger: { channelId: 'reminders' } },
    ]);
  });

  test('is replaced by a request with the same id', async () => {
    await notifier.scheduleNotification({ ...REQUEST, text: 'Renamed' });

    expect(await notifier.getPendingNotifications()).toEqual([{ ...REQUEST, text: 'Renamed' }]);
  });

  test('can be cancelled', async () => {
    await notifier.cancelNotification(REQUEST.id);

    expect(await notifier.getPendingNotifications()).toEqual([]);
  });

  test('reports a press once while the app runs', () => {
    notifier.onNotificationPress(listener);

    pressNotification(REQUEST.id);
    notifier.onNotificationPress(listener);

    expect(listener.mock.calls).toEqual([['receipt-1']]);
  });

  test('reports the press that launched the app once', () => {
    pressNotification(REQUEST.id);

    notifier.onNotificationPress(listener);
    notifier.onNotificationPress(listener);

    expect(listener.mock.calls).toEqual([['receipt-1']]);
  });

  test('reports no press to a removed listener', () => {
    const removeListener = notifier.onNotificationPress(listener);

    removeListener();
    pressNotification(REQUEST.id);

    expect(listener).not.toHaveBeenCalled();
  });
});
