import { selectReceipt } from '@/redux/selectors/receipts';
import { selectTagUsages } from '@/redux/selectors/tags';
import { deleteTag, renameTag, tagReceipts } from '@/redux/thunks/tags';
import { buildReceipt, buildTag } from '@/test/fakes/builders';
import { launchStore, relaunchStore, type TestApp } from '@/test/redux/support/launchStore';

const FOOD_TAG = buildTag({ name: 'Food' });
const TRAVEL_TAG = buildTag({ name: 'Travel' });
const TWO_TAG_RECEIPT = buildReceipt({ tagIds: [FOOD_TAG.id, TRAVEL_TAG.id] });
const RECEIPTS = [TWO_TAG_RECEIPT, buildReceipt({ tagIds: [FOOD_TAG.id] }), buildReceipt()];
const receiptIds = RECEIPTS.map(({ id }) => id);

let app: TestApp;

beforeEach(async () => {
  app = await launchStore({ receipts: RECEIPTS, tags: [TRAVEL_TAG, FOOD_TAG] });
});

async function readTagUsages(): Promise<string[]> {
  return selectTagUsages((await relaunchStore(app)).getState()).map((tag) => `${tag.name} ${tag.receiptCount}`);
}

test.each([
  [' 経費 ', ['経費 3', 'Food 2', 'Travel 1']],
  ['travel', ['Travel 3', 'Food 2']],
  ['a;b', ['Food 2', 'Travel 1']],
])('tagging every receipt with %j gives %j', async (tagName, expectedUsages) => {
  await app.dispatch(tagReceipts({ receiptIds, tagName }));

  expect(await readTagUsages()).toEqual(expectedUsages);
});

test('tagging does not change updatedAt of a receipt that has the tag', async () => {
  await app.dispatch(tagReceipts({ receiptIds, tagName: 'Travel' })).unwrap();

  expect(selectReceipt(app.getState(), TWO_TAG_RECEIPT.id)?.updatedAt).toBe('2025-03-04T12:00:00.000Z');
});

test.each([
  ['Groceries', ['Groceries 2', 'Travel 1']],
  ['FOOD', ['FOOD 2', 'Travel 1']],
  ['travel', ['Travel 2']],
  ['', ['Food 2', 'Travel 1']],
])('renaming Food to %j gives %j', async (name, expectedUsages) => {
  await app.dispatch(renameTag({ tagId: FOOD_TAG.id, name }));

  expect(await readTagUsages()).toEqual(expectedUsages);
});

test('deleting a tag also removes it from its receipts', async () => {
  await app.dispatch(deleteTag(FOOD_TAG.id));

  expect(await readTagUsages()).toEqual(['Travel 1']);
  expect(selectReceipt(app.getState(), TWO_TAG_RECEIPT.id)?.tagIds).toEqual([TRAVEL_TAG.id]);
});
