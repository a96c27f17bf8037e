import type { DeadlineFields } from '@/domain/deadlines';
import { saveDeadlines } from '@/redux/thunks/deadlines';
import { buildReceipt } from '@/test/fakes/builders';
import { launchTestApp, listReceipts, relaunchTestApp, type TestApp } from '@/test/redux/support/launchTestApp';

const RECEIPT = buildReceipt({ createdAt: '2025-03-01T00:00:00.000Z' });
const ENTRY: DeadlineFields = { kind: 'return', date: '2025-03-12', leadDays: [7] };
const NOW = new Date(2025, 2, 4, 12);

let app: TestApp;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  app = await launchTestApp({ receipts: [RECEIPT], isPro: true });
});

function saveEntries(entries: DeadlineFields[]): Promise<{ isChanged: boolean; areRemindersSynced: boolean }> {
  return app.dispatch(saveDeadlines({ receiptId: RECEIPT.id, entries })).unwrap();
}

test('a 7-day notice for a deadline in 8 days fires tomorrow at 09:00', async () => {
  await saveEntries([ENTRY]);

  expect(app.notifier.pendingNotifications).toMatchObject([{ receiptId: RECEIPT.id, fireAt: new Date(2025, 2, 5, 9) }]);
});

test.each([
  ['return', 7, 'Corner Market: return deadline in 7 days'],
  ['return', 1, 'Corner Market: return deadline in 1 day'],
  ['warranty', 0, 'Corner Market: warranty deadline today'],
] as const)('the %s notice of %i days reads %j', async (kind, leadDayCount, text) => {
  await saveEntries([{ ...ENTRY, kind, leadDays: [leadDayCount] }]);

  expect(app.notifier.pendingNotifications).toMatchObject([{ text }]);
});

test('changes updatedAt', async () => {
  await saveEntries([ENTRY]);

  expect(listReceipts(app)).toMatchObject([{ updatedAt: NOW.toISOString() }]);
});

test('saving the same deadlines again keeps updatedAt', async () => {
  await saveEntries([ENTRY]);
  jest.setSystemTime(new Date(2025, 2, 4, 13));

  expect(await saveEntries([ENTRY])).toMatchObject({ isChanged: false });
  expect(listReceipts(app)).toMatchObject([{ updatedAt: NOW.toISOString() }]);
});

test('saves the date and reports the reminder when scheduling rejects', async () => {
  app.notifier.schedulingError = new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');

  expect(await saveEntries([ENTRY])).toEqual({ isChanged: true, areRemindersSynced: false });
  expect(listReceipts(app)).toMatchObject([{ deadlines: [{ date: '2025-03-12', state: 'unscheduled' }] }]);
});

test('removes the deadline and reports its reminder when cancelling rejects', async () => {
  await saveEntries([ENTRY]);
  app.notifier.schedulingError = new Error('ERR_NOTIFICATIONS_FAILED_TO_CANCEL');

  expect(await saveEntries([])).toEqual({ isChanged: true, areRemindersSynced: false });
  expect(listReceipts(app)).toMatchObject([{ deadlines: [] }]);
});

test.each([
  [[7], false],
  [[], true],
])('without permission, leadDays=%j gives areRemindersSynced=%s', async (leadDays, areRemindersSynced) => {
  app.notifier.permission = 'denied';

  expect(await saveEntries([{ ...ENTRY, leadDays }])).toMatchObject({ areRemindersSynced });
});

test('saves the date when the permission prompt rejects', async () => {
  app.notifier.permission = 'undetermined';
  jest.spyOn(app.notifier, 'requestPermission').mockRejectedValue(new Error('No current activity'));

  expect(await saveEntries([ENTRY])).toEqual({ isChanged: true, areRemindersSynced: false });
});

test.each([
  ['a new date', [{ ...ENTRY, date: '2025-03-20' }], [new Date(2025, 2, 13, 9)]],
  ['other notices', [{ ...ENTRY, leadDays: [0, 1] }], [new Date(2025, 2, 11, 9), new Date(2025, 2, 12, 9)]],
  ['a past date', [{ ...ENTRY, date: '2025-03-03' }], []],
  ['no deadline', [], []],
])('an edit to %s replaces the notifications', async (_description, entries, expectedTimes) => {
  await saveEntries([ENTRY]);

  await saveEntries(entries);

  expect(app.notifier.pendingNotifications.map(({ fireAt }) => fireAt)).toEqual(expectedTimes);
});

test.each([
  ['granted', 'scheduled'],
  ['denied', 'unscheduled'],
] as const)('with permission %s at the first save, the deadline is stored as %s', async (promptResult, state) => {
  Object.assign(app.notifier, { permission: 'undetermined', promptResult });

  await saveEntries([ENTRY]);

  expect(listReceipts(app)).toMatchObject([{ deadlines: [{ date: '2025-03-12', state }] }]);
});

test('a launch does not ask for permission', async () => {
  await saveEntries([ENTRY]);
  app.notifier.permission = 'undetermined';

  await relaunchTestApp(app);

  expect(app.notifier.promptCount).toBe(0);
});

test('after Pro is lost, reminders stay and cannot be edited', async () => {
  await saveEntries([ENTRY]);
  app.billing.ownership = 'revoked';
  app = await relaunchTestApp(app);

  await expect(saveEntries([])).rejects.toMatchObject({ code: 'proRequired' });
  expect(app.notifier.pendingNotifications).toHaveLength(1);
});
