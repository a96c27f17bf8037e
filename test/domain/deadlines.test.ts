import { findNearDeadline, hasSameFields, listDeadlineShortcuts } from '@/domain/deadlines';
import { buildDeadline, buildReceipt } from '@/test/fakes/builders';

test.each([
  [{ leadDays: [7, 1] }, true],
  [{ leadDays: [1] }, false],
  [{ leadDays: [1, 30] }, false],
  [{ date: '2025-03-19' }, false],
])('hasSameFields after the change %j is %s', (changes, expectedResult) => {
  const deadline = buildDeadline({ date: '2025-03-18', leadDays: [1, 7] });

  expect(hasSameFields(deadline, { ...deadline, ...changes })).toBe(expectedResult);
});

test.each([
  ['return', '2025-12-20', ['2025-12-27', '2026-01-03', '2026-01-19']],
  ['warranty', '2025-03-09', ['2026-03-09', '2027-03-09', '2028-03-09', '2030-03-09']],
  ['warranty', '2024-02-29', ['2025-02-28', '2026-02-28', '2027-02-28', '2029-02-28']],
] as const)('the %s shortcuts from %s are %j', (kind, purchaseDate, expectedDates) => {
  expect(listDeadlineShortcuts(kind, purchaseDate).map(({ date }) => date)).toEqual(expectedDates);
});

test.each([
  ['2025-03-18', '2025-03-10', 'warranty'],
  ['2025-03-04', '2025-03-10', 'return'],
  ['2025-03-03', '2025-03-18', 'warranty'],
  ['2025-03-03', '2025-03-19', undefined],
])('on 2025-03-04, the near one of a return on %s and a warranty on %s is %s', (returnDate, warrantyDate, kind) => {
  const deadlines = [buildDeadline({ date: returnDate }), buildDeadline({ kind: 'warranty', date: warrantyDate })];

  expect(findNearDeadline(buildReceipt({ deadlines }), '2025-03-04')?.kind).toBe(kind);
});
