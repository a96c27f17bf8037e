import { getTranslator } from '@/locales/i18n';
import { buildDeadline } from '@/test/fakes/builders';
import { formatDaysLeft, formatTimeUntil } from '@/utils/deadlineText';

test.each([
  ['en', '2025-03-09', 'Passed'],
  ['en', '2025-03-10', 'Today'],
  ['en', '2025-03-11', 'Tomorrow'],
  ['en', '2025-05-09', 'In 60 days'],
  ['en', '2025-05-10', 'In 2 months'],
  ['en', '2026-03-09', 'In 11 months'],
  ['en', '2026-03-10', 'In 1 year'],
  ['en', '2026-04-10', 'In 1 year 1 month'],
  ['en', '2028-03-04', 'In 2 years 11 months'],
  ['ja', '2028-03-04', 'あと2年11か月'],
  ['zh-Hans', '2028-03-04', '还有 2 年 11 个月'],
] as const)('in %s, the time from 2025-03-10 to %s is "%s"', (language, date, expectedText) => {
  expect(formatTimeUntil(getTranslator(language), date, '2025-03-10')).toBe(expectedText);
});

test.each([
  ['en', '2025-03-10', 'Return: last day'],
  ['en', '2025-03-11', 'Return: 1 day left'],
  ['zh-Hans', '2025-03-11', '退货期剩 1 天'],
] as const)('in %s on 2025-03-10, a return on %s reads "%s"', (language, date, expectedText) => {
  expect(formatDaysLeft(getTranslator(language), buildDeadline({ date }), '2025-03-10')).toBe(expectedText);
});
