import { findBackupLayout } from '@/domain/backup/entries';

test.each(['../a.jpg', 'images/../../a.jpg', 'images/..', '/a.jpg', '..\\a.jpg', '\\a.jpg', 'C:/a.jpg', 'a\0.jpg'])(
  'refuses the entry path %j',
  (path) => {
    expect(() => findBackupLayout(['hikae-backup.json', path])).toThrow(
      expect.objectContaining({ code: 'backupUnsafePath' }),
    );
  },
);

test.each([
  ['hikae-backup.json', 'images/a.jpg', ['images/', 'notes..txt', '..hidden']],
  ['hikae-backup.json', 'images/a.jpg', ['notes\\todo.txt']],
  ['hikae-backup.json', 'images\\a.jpg', []],
  ['控え\\hikae-backup.json', '控え\\images\\a.jpg', []],
  ['控え/hikae-backup.json', '控え/images/a.jpg', ['__MACOSX/控え/._hikae-backup.json', 'images/a.jpg']],
])('finds %j and its image %j beside %j', (manifestEntryPath, imageEntryPath, otherPaths) => {
  const layout = findBackupLayout([imageEntryPath, ...otherPaths, manifestEntryPath]);

  expect(layout.manifestEntryPath).toBe(manifestEntryPath);
  expect(layout.entryPathsByPath.get('images/a.jpg')).toBe(imageEntryPath);
});

test.each([
  [['photo.jpg', 'old-hikae-backup.json'], 'backupForeign'],
  [['2024/hikae-backup.json', '2025\\hikae-backup.json'], 'backupMultiple'],
  [['Hikae-backup_2024_2025-03-09.zip', 'Hikae-backup_all_2025-03-10_120000.zip'], 'backupMultiple'],
])('refuses %j with %s', (entryPaths, code) => {
  expect(() => findBackupLayout(entryPaths)).toThrow(expect.objectContaining({ code }));
});
