import { formatByteCount } from '@/domain/backup/byteCount';

test.each([
  [420, '1 KB'],
  [998_000, '1 MB'],
  [163_400_000, '160 MB'],
  [4_130_000_000, '4.1 GB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
