import { selectReceipt } from '@/redux/selectors/receipts';
import { selectTagUsages } from '@/redux/selectors/tags';
import { createTag, deleteTag, tagReceipts, untagReceipts, updateTag } from '@/redux/thunks/tags';
import { buildReceipt, buildTag } from '@/test/fakes/builders';
import { launchTestApp, relaunchTestApp, type TestApp } from '@/test/redux/support/launchTestApp';

const FOOD_TAG = buildTag({ name: 'Food' });
const TRAVEL_TAG = buildTag({ name: 'Travel' });
const TWO_TAG_RECEIPT = buildReceipt({ tagIds: [FOOD_TAG.id, TRAVEL_TAG.id] });
const RECEIPTS = [TWO_TAG_RECEIPT, buildReceipt({ tagIds: [FOOD_TAG.id] }), buildReceipt()];
const receiptIds = RECEIPTS.map(({ id }) => id);

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp({ receipts: RECEIPTS, tags: [TRAVEL_TAG, FOOD_TAG] });
});

async function readTagUsages(): Promise<string[]> {
  return selectTagUsages((await relaunchTestApp(app)).getState()).map((tag) => `${tag.name} ${tag.receiptCount}`);
}

test.each([
  [' 経費 ', ['経費 3', 'Food 2', 'Travel 1']],
  ['travel', ['Travel 3', 'Food 2']],
])('tagging every receipt with %j gives %j', async (tagName, expectedUsages) => {
  await app.dispatch(tagReceipts({ receiptIds, tagName })).unwrap();

  expect(await readTagUsages()).toEqual(expectedUsages);
});

test('tagging resolves to the stored name and the number of receipts that changed', async () => {
  const result = await app.dispatch(tagReceipts({ receiptIds, tagName: 'FOOD' })).unwrap();

  expect(result).toEqual({ name: 'Food', count: 1 });
});

test('untagging keeps the tag, and counts the receipts that had it', async () => {
  const count = await app.dispatch(untagReceipts({ receiptIds: receiptIds.slice(1), tagId: FOOD_TAG.id })).unwrap();

  expect(count).toBe(1);
  expect(await readTagUsages()).toEqual(['Travel 1', 'Food 1']);
});

test('tagging does not change updatedAt of a receipt that has the tag', async () => {
  await app.dispatch(tagReceipts({ receiptIds, tagName: 'Travel' })).unwrap();

  expect(selectReceipt(app.getState(), TWO_TAG_RECEIPT.id)?.updatedAt).toBe('2025-03-04T12:00:00.000Z');
});

test.each([
  ['Groceries', ['Groceries 2', 'Travel 1']],
  ['FOOD', ['FOOD 2', 'Travel 1']],
  ['travel', ['Travel 2']],
])('renaming Food to %j gives %j', async (name, expectedUsages) => {
  await app.dispatch(updateTag({ tagId: FOOD_TAG.id, name, color: 'green' })).unwrap();

  expect(await readTagUsages()).toEqual(expectedUsages);
});

test('deleting a tag also removes it from its receipts', async () => {
  await app.dispatch(deleteTag(FOOD_TAG.id)).unwrap();

  expect(await readTagUsages()).toEqual(['Travel 1']);
  expect(selectReceipt(app.getState(), TWO_TAG_RECEIPT.id)?.tagIds).toEqual([TRAVEL_TAG.id]);
});

test('a merge keeps the colour of the surviving tag', async () => {
  await app.dispatch(updateTag({ tagId: FOOD_TAG.id, name: 'Travel', color: 'pink' })).unwrap();

  expect(app.getState().tags).toEqual([TRAVEL_TAG]);
});

test('createTag stores a tag that no receipt has', async () => {
  await app.dispatch(createTag({ name: ' Home ', color: 'pink' })).unwrap();

  expect((await relaunchTestApp(app)).getState().tags.at(-1)).toMatchObject({ name: 'Home', color: 'pink' });
});

test('createTag resolves to false for the name of an existing tag', async () => {
  expect(await app.dispatch(createTag({ name: 'food', color: 'pink' })).unwrap()).toBe(false);
  expect(app.getState().tags).toEqual([TRAVEL_TAG, FOOD_TAG]);
});

describe.each([
  ['a;b', 'tagNameHasSemicolon'],
  [' ', 'tagNameEmpty'],
  ['a'.repeat(31), 'tagNameTooLong'],
])('the name %j', (name, expectedError) => {
  test.each([
    ['tagReceipts', () => app.dispatch(tagReceipts({ receiptIds, tagName: name }))],
    ['createTag', () => app.dispatch(createTag({ name, color: 'green' }))],
    ['updateTag', () => app.dispatch(updateTag({ tagId: FOOD_TAG.id, name, color: 'green' }))],
  ])(`makes %s reject with ${expectedError} and change nothing`, async (_thunkName, dispatchThunk) => {
    await expect(dispatchThunk().unwrap()).rejects.toMatchObject({ message: expect.stringContaining(expectedError) });

    expect(await readTagUsages()).toEqual(['Food 2', 'Travel 1']);
  });
});
