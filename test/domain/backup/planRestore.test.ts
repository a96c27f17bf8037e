import { planRestore, type ArchiveContents } from '@/domain/backup/planRestore';
import type { Receipt, Tag } from '@/domain/records';
import { buildReceipt } from '@/test/fakes/builders';
import { buildReceipts } from '@/test/support/records';

const RECEIPT = buildReceipt({ id: 'a' });
const FILE_PATHS = ['images/a.jpg', 'thumbnails/a.jpg'];

function buildContents(receipts: Receipt[], tags: Tag[] = [], filePaths: string[] = []): ArchiveContents {
  return { receipts, tags, filePaths: new Set(filePaths) };
}

function buildVersion([createdDay, updatedDay]: number[]): Receipt {
  const createdAt = `2025-03-0${createdDay}T12:00:00.000Z`;
  return { ...RECEIPT, createdAt, updatedAt: `2025-03-0${updatedDay}T12:00:00.000Z` };
}

test.each([
  ['a newer edit in the backup wins', [1, 2], [1, 3], 1],
  ['a newer local edit wins', [1, 3], [1, 2], 0],
  ['equal versions change nothing', [1, 2], [1, 2], 0],
  ['an original in the backup takes precedence over a re-created local record', [5, 9], [1, 1], 1],
  ['a local original takes precedence over a re-created record in the backup', [1, 1], [5, 9], 0],
])('%s', (_description, localDays, backupDays, expectedSavedCount) => {
  const plan = planRestore(buildContents([buildVersion(localDays)]), buildContents([buildVersion(backupDays)]));

  expect(plan.savedReceipts).toHaveLength(expectedSavedCount);
});

test('counts each backup receipt as added, updated or unchanged', () => {
  const sharedReceipts = [buildReceipt(), buildReceipt()];
  const local = buildContents([buildVersion([1, 1]), ...sharedReceipts, buildReceipt()]);
  const backup = buildContents([
    buildVersion([1, 2]),
    ...sharedReceipts,
    buildReceipt(),
    buildReceipt(),
    buildReceipt(),
  ]);

  expect(planRestore(local, backup).summary).toEqual({
    addedReceiptCount: 3,
    updatedReceiptCount: 1,
    unchangedReceiptCount: 2,
    addedTagCount: 0,
    recoveredImageCount: 0,
  });
});

describe('tags', () => {
  const backup = buildContents([{ ...RECEIPT, tagIds: ['food'] }], [{ id: 'food', name: 'Food' }]);

  test.each([
    ['adds a new tag with its id', [], 'food', 1],
    ['merges by name', [{ id: 'local', name: 'ＦＯＯＤ' }], 'local', 0],
    ['follows a tag that was renamed', [{ id: 'food', name: 'Groceries' }], 'food', 0],
    [
      'prefers the name to the id',
      [
        { id: 'food', name: 'Groceries' },
        { id: 'local', name: 'Food' },
      ],
      'local',
      0,
    ],
  ])('%s', (_description, localTags, expectedTagId, addedTagCount) => {
    const plan = planRestore(buildContents([], localTags), backup);

    expect(plan).toMatchObject({ savedReceipts: [{ tagIds: [expectedTagId] }], summary: { addedTagCount } });
  });

  test('merges two backup tags that have one name', () => {
    const tags = [...backup.tags, { id: 'second', name: 'food' }];

    const plan = planRestore(buildContents([]), buildContents([{ ...RECEIPT, tagIds: ['food', 'second'] }], tags));

    expect(plan).toMatchObject({ savedReceipts: [{ tagIds: ['food'] }], addedTags: [{ name: 'Food' }] });
  });

  test('drops a tag id that the backup does not define', () => {
    const plan = planRestore(buildContents([]), buildContents(backup.receipts));

    expect(plan.savedReceipts[0]?.tagIds).toEqual([]);
  });
});

test.each([
  ['moves the files of a new receipt', [], [], FILE_PATHS, FILE_PATHS, 0],
  ['keeps the image of a draft', [], ['images/a.jpg'], FILE_PATHS, ['thumbnails/a.jpg'], 0],
  ['keeps the files of a local receipt', [RECEIPT], FILE_PATHS, FILE_PATHS, [], 0],
  ['recovers a missing local image', [RECEIPT], ['thumbnails/a.jpg'], FILE_PATHS, ['images/a.jpg'], 1],
  ['recovers nothing that the backup also lacks', [RECEIPT], [], [], [], 0],
  ['leaves a file that belongs to no receipt', [], [], ['images/b.jpg', 'settings'], [], 0],
])('%s', (_description, localReceipts, localPaths, backupPaths, movedPaths, recoveredImageCount) => {
  const plan = planRestore(buildContents(localReceipts, [], localPaths), buildContents([RECEIPT], [], backupPaths));

  expect(plan).toMatchObject({ movedPaths, summary: { recoveredImageCount } });
});

test.each([
  [0, 0, 50, false],
  [0, 20, 30, false],
  [4, 3, 3, false],
  [4, 3, 4, true],
  [1, 0, 50, true],
  [20, 20, 0, false],
])(
  '%i other, %i shared and %i new receipts give isProRequired=%s',
  (otherCount, sharedCount, newCount, isProRequired) => {
    const sharedReceipts = buildReceipts(sharedCount);
    const local = buildContents([...sharedReceipts, ...buildReceipts(otherCount)]);
    const backup = buildContents([...sharedReceipts, ...buildReceipts(newCount)]);

    expect(planRestore(local, backup).isProRequired).toBe(isProRequired);
  },
);
