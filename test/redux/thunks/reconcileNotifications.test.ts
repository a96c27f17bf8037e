import { getCalendarDate } from '@/domain/dates';
import { DEADLINE_KINDS } from '@/domain/records';
import { saveDeadlines } from '@/redux/thunks/deadlines';
import { resumeApp } from '@/redux/thunks/lifecycle';
import { buildDeadline, buildReceipt } from '@/test/fakes/builders';
import { launchTestApp, listReceipts, type TestApp } from '@/test/redux/support/launchTestApp';

describe('100 receipts with eight reminders each', () => {
  // Both deadlines of a receipt are on 30 June, in 2025 for the first receipt and a year later for each next one.
  const receipts = Array.from({ length: 100 }, (_, index) => {
    const date = getCalendarDate(new Date(2025 + index, 5, 30));
    return buildReceipt({
      deadlines: DEADLINE_KINDS.map((kind) => buildDeadline({ kind, date, leadDays: [0, 1, 7, 30] })),
    });
  });
  let app: TestApp;

  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2025, 2, 4, 12) });
    app = await launchTestApp({ receipts, isPro: true });
  });

  function describeQueue(): string {
    const dates = app.notifier.pendingNotifications.map(({ fireAt }) => getCalendarDate(fireAt));
    return `${dates.length} from ${dates[0]} to ${dates.at(-1)}`;
  }

  test('schedules the earliest 60', () => {
    expect(describeQueue()).toBe('60 from 2025-05-31 to 2032-06-23');
  });

  test('stores the ids of only those 60', () => {
    const storedIds = listReceipts(app).flatMap(({ deadlines }) =>
      deadlines.flatMap((deadline) => deadline.notificationIds),
    );

    expect(storedIds.sort()).toEqual(app.notifier.pendingNotifications.map(({ id }) => id).sort());
  });

  test('a deadline beyond those 60 is also scheduled', () => {
    const states = listReceipts(app).flatMap(({ deadlines }) => deadlines.map(({ state }) => state));

    expect(new Set(states)).toEqual(new Set(['scheduled']));
  });

  test('refills the queue after reminders fire', async () => {
    jest.setSystemTime(new Date(2025, 6, 1));
    app.notifier.deliverDueNotifications(new Date());

    await app.dispatch(resumeApp());

    expect(describeQueue()).toBe('60 from 2026-05-31 to 2033-06-23');
  });

  test('earlier reminders displace the latest ones', async () => {
    const entries = [{ kind: 'return' as const, date: '2025-03-10', leadDays: [0, 1] }];

    await app.dispatch(saveDeadlines({ receiptId: receipts[99]!.id, entries }));

    expect(describeQueue()).toBe('60 from 2025-03-09 to 2032-05-31');
  });
});
