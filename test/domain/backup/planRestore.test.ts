import { planRestore, type ArchiveContents, type RestorePlan } from '@/domain/backup/planRestore';
import { listPages } from '@/domain/pages';
import type { Receipt } from '@/domain/records';
import { buildDeadline, buildPage, buildReceipt, buildTag } from '@/test/fakes/builders';

type Contents = Partial<Omit<ArchiveContents, 'filePaths'>> & { paths?: string[] };

const FOOD_TAG = buildTag({ id: 'food', name: 'Food' });
const WORK_TAG = buildTag({ id: 'work', name: 'Work' });
const DEADLINE = buildDeadline({ leadDays: [1, 7] });
const RECEIPT = buildReceipt({ id: 'a', tagIds: ['food', 'work'], deadlines: [DEADLINE] });
const FILE_PATHS = ['images/a.jpg', 'thumbnails/a.jpg'];

function buildContents({ receipts = [], tags = [], paths = [] }: Contents): ArchiveContents {
  return { receipts, tags, filePaths: new Set(paths) };
}

function buildPlan(local: Contents, backup: Contents, chosenIds: string[] = []): RestorePlan {
  return planRestore(buildContents(local), buildContents(backup), new Set(chosenIds));
}

function buildReceipts(count: number): Receipt[] {
  return Array.from({ length: count }, () => buildReceipt());
}

test.each<[Partial<Receipt>, string[]]>([
  [{ storeName: 'Taxi', memo: 'Airport' }, ['storeName', 'memo']],
  [{ transactionDate: null }, ['transactionDate']],
  [{ totalMinor: 1 }, ['total']],
  [{ currency: 'USD' }, ['total']],
  [{ isRefund: true }, ['total']],
  [{ taxMinor: 80, registrationNumber: 'T1234567890123' }, ['tax', 'registrationNumber']],
  [{ tagIds: ['food'] }, ['tags']],
  [{ deadlines: [{ ...DEADLINE, leadDays: [1] }] }, ['return']],
  [{ deadlines: [DEADLINE, buildDeadline({ kind: 'warranty' })] }, ['warranty']],
  [{ tagIds: ['work', 'lost', 'food'] }, []],
  [{ deadlines: [{ ...DEADLINE, leadDays: [7, 1], state: 'fired' }] }, []],
  [{ createdAt: '2020-01-01T00:00:00.000Z', updatedAt: '2030-01-01T00:00:00.000Z' }, []],
])('a backup version with %j differs in %j', (changes, expectedFields) => {
  const tags = [FOOD_TAG, WORK_TAG];

  const { conflicts } = buildPlan({ receipts: [RECEIPT], tags }, { receipts: [{ ...RECEIPT, ...changes }], tags });

  expect(conflicts.flatMap(({ fields }) => fields)).toEqual(expectedFields);
});

test('saves the new receipts and only the chosen conflicts', () => {
  const buildVersion = (id: string, memo: string): Receipt => buildReceipt({ id, memo });
  const local = { receipts: ['chosen', 'kept', 'identical', 'local'].map((id) => buildVersion(id, 'phone')) };
  const differentReceipts = ['chosen', 'kept', 'new'].map((id) => buildVersion(id, 'backup'));

  const plan = buildPlan(local, { receipts: [...differentReceipts, buildVersion('identical', 'phone')] }, ['chosen']);

  expect(plan).toMatchObject({
    savedReceipts: [{ id: 'new' }, { id: 'chosen', memo: 'backup' }],
    summary: { addedReceiptCount: 1, replacedReceiptCount: 1, keptReceiptCount: 1, identicalReceiptCount: 1 },
  });
});

test.each([
  ['undoes a crop', ['a_r1'], ['a'], ['a'], ['a']],
  ['keeps a crop whose original the backup lacks', ['a_r1'], ['a'], [], ['a_r1']],
  ['keeps a page that was added later', ['a', 'b'], ['a'], ['a'], ['a', 'b']],
  ['brings a removed page back', ['b'], ['a', 'b'], ['a', 'b'], ['a', 'b']],
  ['leaves out a removed page whose image the backup lacks', ['b'], ['a', 'b'], ['b'], ['b']],
])('the backup version %s', (_description, localNames, backupNames, backupFileNames, expectedNames) => {
  const buildSide = (memo: string, pageNames: string[], fileNames: string[]): Contents => ({
    receipts: [buildReceipt({ id: 'a', memo, pages: pageNames.map((name) => buildPage(name)) })],
    paths: fileNames.map((name) => `images/${name}.jpg`),
  });
  const local = buildSide('phone', localNames, localNames);

  const { savedReceipts } = buildPlan(local, buildSide('backup', backupNames, backupFileNames), ['a']);

  expect(savedReceipts.flatMap(listPages)).toEqual(expectedNames.map((name) => buildPage(name)));
});

describe('tags', () => {
  const backup = { receipts: [{ ...RECEIPT, tagIds: ['food'] }], tags: [FOOD_TAG] };
  const renamedTag = { ...FOOD_TAG, name: 'Groceries' };

  test.each([
    ['adds a new tag with its id', [], 'food', 1],
    ['merges by name', [buildTag({ id: 'local', name: 'ＦＯＯＤ' })], 'local', 0],
    ['follows a tag that was renamed', [renamedTag], 'food', 0],
    ['follows a renamed tag whose old name is in use again', [buildTag({ name: 'Food' }), renamedTag], 'food', 0],
  ])('%s', (_description, localTags, expectedTagId, addedTagCount) => {
    const plan = buildPlan({ tags: localTags }, backup);

    expect(plan).toMatchObject({ savedReceipts: [{ tagIds: [expectedTagId] }], summary: { addedTagCount } });
  });

  test('merges two backup tags that have one name', () => {
    const plan = buildPlan({}, { receipts: [RECEIPT], tags: [FOOD_TAG, { ...WORK_TAG, name: 'food' }] });

    expect(plan).toMatchObject({ savedReceipts: [{ tagIds: ['food'] }], tags: [FOOD_TAG] });
  });

  test('keeps a tag id that the backup does not define', () => {
    expect(buildPlan({}, { receipts: backup.receipts }).savedReceipts).toMatchObject([{ tagIds: ['food'] }]);
  });
});

test.each([
  ['moves the files of a new receipt', [], [], FILE_PATHS, FILE_PATHS, 0],
  ['keeps the image of a draft', [], ['images/a.jpg'], FILE_PATHS, ['thumbnails/a.jpg'], 0],
  ['keeps the files of a local receipt', [RECEIPT], FILE_PATHS, FILE_PATHS, [], 0],
  ['repairs a missing local image', [RECEIPT], ['thumbnails/a.jpg'], FILE_PATHS, ['images/a.jpg'], 1],
  ['repairs nothing that the backup also lacks', [RECEIPT], [], [], [], 0],
  ['leaves a file that belongs to no receipt', [], [], ['images/b.jpg'], [], 0],
  ['leaves the files of a version that was not chosen', [buildReceipt({ id: 'a', pages: [] })], [], FILE_PATHS, [], 0],
])('%s', (_description, localReceipts, localPaths, backupPaths, movedPaths, repairedImageCount) => {
  const plan = buildPlan({ receipts: localReceipts, paths: localPaths }, { receipts: [RECEIPT], paths: backupPaths });

  expect(plan).toMatchObject({ movedPaths, summary: { repairedImageCount } });
});

test.each([
  [0, 0, 50, false],
  [0, 20, 30, false],
  [4, 3, 3, false],
  [4, 3, 4, true],
  [1, 0, 50, true],
  [20, 20, 0, false],
])('%i other, %i shared and %i new receipts give isProRequired=%s', (otherCount, sharedCount, newCount, expected) => {
  const sharedReceipts = buildReceipts(sharedCount);
  const local = { receipts: [...sharedReceipts, ...buildReceipts(otherCount)] };
  const backup = { receipts: [...sharedReceipts, ...buildReceipts(newCount)] };

  expect(buildPlan(local, backup).isProRequired).toBe(expected);
});
