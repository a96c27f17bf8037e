import { listUpcomingItems } from '@/domain/upcoming';
import { buildDeadline, buildReceipt } from '@/test/fakes/builders';

test('lists the deadlines from today to 30 days ahead, earliest first', () => {
  const receipts = ['2025-04-04', '2025-04-03', '2025-03-04', '2025-03-03'].map((date) =>
    buildReceipt({ deadlines: [buildDeadline({ date, leadDays: [] })] }),
  );

  const items = listUpcomingItems(receipts, new Date(2025, 2, 4, 23));

  expect(items.map(({ deadline }) => deadline.date)).toEqual(['2025-03-04', '2025-04-03']);
});
