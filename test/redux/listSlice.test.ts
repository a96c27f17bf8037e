import { changeFilter, resetList, setQuery } from '@/redux/listSlice';
import { selectSavedReceipt } from '@/redux/selectors/list';
import { selectListedReceipts } from '@/redux/selectors/selection';
import { deleteTag, updateTag } from '@/redux/thunks/tags';
import { buildReceipt, buildTag } from '@/test/fakes/builders';
import { addDraft, launchTestApp, submitDraft, type TestApp } from '@/test/redux/support/launchTestApp';

const TRIP_TAG = buildTag({ name: 'Trip' });
const TRAVEL_TAG = buildTag({ name: 'Travel' });
const RECEIPTS = [
  buildReceipt({ storeName: 'Cafe' }),
  buildReceipt({ storeName: 'Hotel', tagIds: [TRIP_TAG.id] }),
  buildReceipt({ storeName: 'Taxi', tagIds: [TRAVEL_TAG.id] }),
];

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp({ receipts: RECEIPTS, tags: [TRIP_TAG, TRAVEL_TAG] });
  app.dispatch(changeFilter({ tagIds: [TRIP_TAG.id] }));
});

function listStoreNames(): string[] {
  return selectListedReceipts(app.getState())
    .map(({ storeName }) => storeName)
    .sort();
}

test('the filter follows a tag that is merged into another', async () => {
  await app.dispatch(updateTag({ tagId: TRIP_TAG.id, name: 'travel', color: 'green' })).unwrap();

  expect(listStoreNames()).toEqual(['Hotel', 'Taxi']);
});

test('the filter drops a tag that is deleted', async () => {
  await app.dispatch(deleteTag(TRIP_TAG.id)).unwrap();

  expect(listStoreNames()).toEqual(['Cafe', 'Hotel', 'Taxi']);
});

test('resetList replaces the query and every earlier condition', () => {
  app.dispatch(setQuery('hotel'));

  app.dispatch(resetList({ storeName: 'Cafe' }));

  expect(listStoreNames()).toEqual(['Cafe']);
});

test('a save clears the query and the filter that would hide its receipt', async () => {
  app.dispatch(setQuery('hotel'));

  await submitDraft(app, await addDraft(app), { storeName: 'Bakery' });

  expect(listStoreNames()).toEqual(['Bakery', 'Cafe', 'Hotel', 'Taxi']);
  expect(selectSavedReceipt(app.getState())?.storeName).toBe('Bakery');
});
