import { assertSafeEntryPaths, findRootPrefix } from '@/domain/backup/entries';

test.each(['../a.jpg', 'images/../../a.jpg', 'images/..', '/a.jpg', '..\\a.jpg', '\\a.jpg', 'C:/a.jpg', 'a\0.jpg'])(
  'refuses the entry path %j',
  (path) => {
    expect(() => assertSafeEntryPaths(['hikae-backup.json', path])).toThrow(
      expect.objectContaining({ code: 'backupUnsafePath' }),
    );
  },
);

test.each(['images/', 'notes..txt', '..hidden', '控え 2025/images/a.jpg'])('accepts the entry path %j', (path) => {
  expect(() => assertSafeEntryPaths([path])).not.toThrow();
});

test.each([
  [['images/', 'hikae-backup.json'], ''],
  [['控え/hikae-backup.json', '__MACOSX/控え/._hikae-backup.json'], '控え/'],
  [['a/b (1)/hikae-backup.json'], 'a/b (1)/'],
])('the root prefix of %j is %j', (entryPaths, expectedPrefix) => {
  expect(findRootPrefix(entryPaths)).toBe(expectedPrefix);
});

test.each([
  ['no manifest', ['photo.jpg', 'old-hikae-backup.json']],
  ['two manifests', ['2024/hikae-backup.json', '2025/hikae-backup.json']],
  ['backslash separators', ['hikae-backup.json', 'images\\a.jpg']],
])('a ZIP with %s is foreign', (_description, entryPaths) => {
  expect(() => findRootPrefix(entryPaths)).toThrow(expect.objectContaining({ code: 'backupForeign' }));
});
