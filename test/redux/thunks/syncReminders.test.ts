import type { Deadline } from '@/domain/records';
import { getNextNotificationTime } from '@/redux/selectors/reminders';
import { saveDeadlines } from '@/redux/thunks/deadlines';
import { resumeApp } from '@/redux/thunks/lifecycle';
import { deleteReceipts, updateReceipt } from '@/redux/thunks/receipts';
import { updateSettings } from '@/redux/thunks/settings';
import { syncReminders } from '@/redux/thunks/syncReminders';
import { setTimeZone } from '@/test/domain/timeZone';
import { buildDeadline, buildReceipt } from '@/test/fakes/builders';
import {
  buildFields,
  launchTestApp,
  listReceipts,
  relaunchTestApp,
  type TestApp,
} from '@/test/redux/support/launchTestApp';
import { addDelay } from '@/test/support/faults';

const RECEIPT = buildReceipt({ deadlines: [buildDeadline({ id: 'd1', date: '2025-03-12', leadDays: [0, 7] })] });
const NOTIFICATION_IDS = ['d1_2025-03-12_7', 'd1_2025-03-12_0'];
const NEW_ENTRY = { kind: 'return' as const, date: '2025-03-20', leadDays: [1] };

let app: TestApp;

beforeEach(async () => {
  setTimeZone('Asia/Tokyo');
  jest.useFakeTimers({ now: new Date('2025-03-04T12:00+09:00') });
  app = await launchTestApp({ receipts: [RECEIPT], isPro: true });
});

function listPendingIds(): string[] {
  return app.notifier.pendingNotifications.map(({ id }) => id);
}

function getDeadline(): Deadline | undefined {
  return listReceipts(app)[0]?.deadlines[0];
}

test('stores the notification ids and the state without changing updatedAt', () => {
  expect(listReceipts(app)).toMatchObject([
    { updatedAt: RECEIPT.updatedAt, deadlines: [{ notificationIds: NOTIFICATION_IDS, state: 'scheduled' }] },
  ]);
});

test('schedules and writes nothing when nothing changed', async () => {
  const scheduleNotification = jest.spyOn(app.notifier, 'scheduleNotification');
  const setItem = jest.spyOn(app.keyValueStorage, 'setItem');

  await app.dispatch(syncReminders()).unwrap();

  expect(scheduleNotification).not.toHaveBeenCalled();
  expect(setItem).not.toHaveBeenCalled();
});

describe('without permission', () => {
  beforeEach(async () => {
    app.notifier.permission = 'denied';
    await app.dispatch(resumeApp());
  });

  test('the deadline is unscheduled', () => {
    expect(getDeadline()).toMatchObject({ notificationIds: [], state: 'unscheduled' });
    expect(listPendingIds()).toEqual([]);
  });

  test('granting it later schedules the reminders', async () => {
    app.notifier.permission = 'granted';

    await app.dispatch(resumeApp());

    expect(listPendingIds()).toEqual(NOTIFICATION_IDS);
  });
});

test.each([1, 2])('%i syncs at once refill an emptied system queue with one call per reminder', async (syncCount) => {
  app.notifier.pendingNotifications = [];
  const scheduleNotification = jest.spyOn(app.notifier, 'scheduleNotification');

  await Promise.all(Array.from({ length: syncCount }, () => app.dispatch(syncReminders())));

  expect(scheduleNotification.mock.calls.map(([request]) => request.id)).toEqual(NOTIFICATION_IDS);
});

test('a launch schedules listed requests again, since Android lists alarms that a force stop removed', async () => {
  const scheduleNotification = jest.spyOn(app.notifier, 'scheduleNotification');

  await relaunchTestApp(app);

  expect(scheduleNotification).toHaveBeenCalledTimes(2);
});

test.each([
  ['a new time zone', 'Asia/Kolkata', ['2025-03-05T03:30:00.000Z', '2025-03-12T03:30:00.000Z']],
  ['a daylight-saving change', 'America/New_York', ['2025-03-05T14:00:00.000Z', '2025-03-12T13:00:00.000Z']],
])('keeps 09:00 across %s', async (_description, timeZone, expectedTimes) => {
  setTimeZone(timeZone);

  await app.dispatch(resumeApp());

  expect(app.notifier.pendingNotifications.map(({ fireAt }) => fireAt.toISOString())).toEqual(expectedTimes);
});

test('translates the text when the app language changes', async () => {
  await app.dispatch(updateSettings({ language: 'ja' }));

  expect(app.notifier.pendingNotifications[0]?.text).toContain('返品');
});

test('names the Android notification channel', () => {
  expect(app.notifier.channelName).toBe('Deadline reminders');
});

test('translates the text when the system language changes', async () => {
  app.system.locales = [{ languageCode: 'zh', regionCode: 'CN', currencyCode: 'CNY' }];

  await app.dispatch(resumeApp());

  expect(app.notifier.pendingNotifications[0]?.text).toContain('退货');
});

test.each([
  ['<A&B>', '<A&B>: return deadline in 7 days'],
  ['', 'Receipt: return deadline in 7 days'],
])('follows a store that is renamed to %j', async (storeName, expectedText) => {
  await app.dispatch(updateReceipt({ receiptId: RECEIPT.id, fields: buildFields({ storeName }) }));

  expect(app.notifier.pendingNotifications[0]?.text).toBe(expectedText);
});

test('cancels the reminders of a deleted receipt, a due one included', async () => {
  jest.setSystemTime(new Date('2025-03-05T09:30+09:00'));

  await app.dispatch(deleteReceipts([RECEIPT.id]));

  expect(listPendingIds()).toEqual([]);
});

test.each(['2025-03-05T09:30+09:00', '2025-03-13T00:30+09:00'])('keeps a due request unchanged at %s', async (time) => {
  const [dueRequest] = app.notifier.pendingNotifications;
  jest.setSystemTime(new Date(time));

  await app.dispatch(resumeApp());
  await relaunchTestApp(app);

  expect(app.notifier.pendingNotifications[0]).toBe(dueRequest);
});

test.each([
  ['2025-03-05T09:00+09:00', 'scheduled', ['d1_2025-03-12_0']],
  ['2025-03-12T09:00+09:00', 'fired', []],
  ['2025-03-13T00:00+09:00', 'past', []],
])('at %s the deadline becomes and stays %s', async (time, state, notificationIds) => {
  jest.setSystemTime(new Date(time));
  app.notifier.deliverDueNotifications(new Date());

  await app.dispatch(resumeApp());
  app = await relaunchTestApp(app);

  expect(getDeadline()).toMatchObject({ state, notificationIds });
});

describe('when the system refuses one of two reminders', () => {
  beforeEach(async () => {
    app.notifier.pendingNotifications = [];
    jest.spyOn(app.notifier, 'scheduleNotification').mockRejectedValueOnce(new Error('Alarm limit reached'));
    await app.dispatch(syncReminders());
  });

  test('schedules the other', () => {
    expect(listPendingIds()).toEqual(['d1_2025-03-12_0']);
  });

  test('stores the deadline as unscheduled', () => {
    expect(getDeadline()).toMatchObject({ state: 'unscheduled', notificationIds: ['d1_2025-03-12_0'] });
  });

  test('the next notification is the one that was scheduled', () => {
    const nextTime = getNextNotificationTime(app.getState().reminders, getDeadline()!, new Date());

    expect(nextTime).toEqual(new Date('2025-03-12T09:00+09:00'));
  });

  test('a second sync schedules it and reports no failure', async () => {
    expect(await app.dispatch(syncReminders()).unwrap()).toEqual({
      permission: 'granted',
      failedNotificationIds: [],
      hasFailedCancellation: false,
    });
    expect(listPendingIds()).toEqual(NOTIFICATION_IDS);
  });
});

describe('when the notifier rejects', () => {
  beforeEach(() => {
    app.notifier.schedulingError = new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
  });

  test.each([
    [
      'a renamed store',
      () =>
        app.dispatch(updateReceipt({ receiptId: RECEIPT.id, fields: buildFields({ storeName: 'Renamed' }) })).unwrap(),
    ],
    ['a new language', () => app.dispatch(updateSettings({ language: 'ja' })).unwrap()],
    ['a launch', async () => (app = await relaunchTestApp(app))],
    [
      'a return in another time zone',
      () => {
        setTimeZone('Asia/Kolkata');
        return app.dispatch(resumeApp()).unwrap();
      },
    ],
  ])('%s succeeds and reports the failed reminders', async (_description, runAction) => {
    await runAction();

    expect(app.getState().reminders.failedNotificationIds).toEqual(NOTIFICATION_IDS);
  });

  test('a deletion succeeds and reports the failed cancellation', async () => {
    await app.dispatch(deleteReceipts([RECEIPT.id])).unwrap();

    expect(app.getState().reminders.hasFailedCancellation).toBe(true);
  });
});

test.each(['cancelNotification', 'getPendingNotifications', 'setChannelName'] as const)(
  'schedules a new date although %s rejects',
  async (methodName) => {
    jest.spyOn(app.notifier, methodName).mockRejectedValue(new Error(`${methodName} failed`));

    await app.dispatch(saveDeadlines({ receiptId: RECEIPT.id, entries: [NEW_ENTRY] }));

    expect(listPendingIds()).toContain('d1_2025-03-20_1');
  },
);

test('reports no failure when only the write of the deadline state fails', async () => {
  app.notifier.permission = 'denied';
  await app.dispatch(syncReminders());
  app.notifier.permission = 'granted';
  app.keyValueStorage.writeError = new Error('SQLITE_FULL');

  expect(await app.dispatch(syncReminders()).unwrap()).toMatchObject({ failedNotificationIds: [] });
  expect(listPendingIds()).toEqual(NOTIFICATION_IDS);
});

describe('while a sync waits for the notifier', () => {
  beforeEach(async () => {
    app.notifier.getPendingNotifications = addDelay(app.notifier.getPendingNotifications, 1000);
    // The first reminder has come due, so this sync has new notification ids to store.
    jest.setSystemTime(new Date('2025-03-05T12:00+09:00'));
    void app.dispatch(syncReminders());
    await jest.advanceTimersByTimeAsync(0);
  });

  test('a save finishes', async () => {
    await app.dispatch(updateReceipt({ receiptId: RECEIPT.id, fields: buildFields({ memo: 'edited' }) }));

    expect(listReceipts(app)).toMatchObject([{ memo: 'edited' }]);
  });

  test('an edited deadline is not undone by it', async () => {
    void app.dispatch(saveDeadlines({ receiptId: RECEIPT.id, entries: [NEW_ENTRY] }));

    await jest.advanceTimersByTimeAsync(2000);

    expect(getDeadline()).toMatchObject({ date: '2025-03-20', notificationIds: ['d1_2025-03-20_1'] });
  });

  test('a deleted receipt is not written back by it', async () => {
    void app.dispatch(deleteReceipts([RECEIPT.id]));

    await jest.advanceTimersByTimeAsync(2000);

    expect(listReceipts(app)).toEqual([]);
  });
});

test('a sync does not undo a concurrent edit', async () => {
  app.notifier.permission = 'denied';

  await Promise.all([
    app.dispatch(syncReminders()),
    app.dispatch(updateReceipt({ receiptId: RECEIPT.id, fields: buildFields({ memo: 'edited' }) })),
  ]);

  expect(listReceipts(await relaunchTestApp(app))).toMatchObject([{ memo: 'edited' }]);
});
