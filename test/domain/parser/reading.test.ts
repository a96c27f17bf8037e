import { chooseReading, isReadingSufficient } from '@/domain/parser/reading';

import { buildLines } from './receiptFixtures';

const JAPANESE_ROWS = ['おにぎり|¥1,280', '合計|¥1,280', '(内消費税|¥94)'];
const JAPANESE_ROWS_READ_AS_CHINESE = ['书老|¥1,280', '合计|¥1,280', '(内消费税|¥94)'];
const CHINESE_ROWS = ['欢迎光临', '合计|¥86.50'];
const CHINESE_ROWS_READ_AS_JAPANESE = ['欧迎光帖', '合計|¥86.50'];

function buildReading(script: 'japanese' | 'chinese', rows: string[]) {
  return { script, lines: buildLines(rows) };
}

test.each([
  ['a Japanese receipt in Japanese', buildReading('japanese', JAPANESE_ROWS), true],
  ['a Chinese receipt in Chinese', buildReading('chinese', CHINESE_ROWS), true],
  ['an English receipt in Chinese', buildReading('chinese', ['Amount due $4.60']), true],
  ['a formal receipt with only 金額', buildReading('japanese', ['領収書', '金 額|¥4,400']), true],
  ['a total label without an amount', buildReading('japanese', ['おにぎり', '合 計']), true],
  ['a Japanese receipt in Chinese', buildReading('chinese', JAPANESE_ROWS_READ_AS_CHINESE), false],
  ['a Chinese receipt in Japanese', buildReading('japanese', CHINESE_ROWS_READ_AS_JAPANESE), false],
  ['a subtotal alone', buildReading('japanese', ['SUBTOTAL|$4.60']), false],
])('isReadingSufficient of %s', (_, reading, expected) => {
  expect(isReadingSufficient(reading)).toBe(expected);
});

test.each([
  ["the script of the receipt's language", JAPANESE_ROWS_READ_AS_CHINESE, ['おにぎり|¥1,280'], 'japanese'],
  ['a total label', ['TEA|$4.60'], ['TOTAL|$4.60'], 'japanese'],
  ['any text', [], ['TEA|$4.60'], 'japanese'],
  ['the first of equal readings', ['TEA|$4.60'], ['TEA|$4.60'], 'chinese'],
])('chooseReading prefers %s', (_, chineseRows, japaneseRows, expected) => {
  const readings = [buildReading('chinese', chineseRows), buildReading('japanese', japaneseRows)];

  expect(chooseReading(readings)?.script).toBe(expected);
});

test('chooseReading returns null when no reading has text', () => {
  expect(chooseReading([buildReading('japanese', [])])).toBeNull();
});
