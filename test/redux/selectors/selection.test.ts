import { changeFilter, resetList } from '@/redux/listSlice';
import { setSelection, toggleSelection } from '@/redux/selectionSlice';
import { selectIsSelecting, selectSelectedReceipts } from '@/redux/selectors/selection';
import { deleteReceipts } from '@/redux/thunks/receipts';
import { tagReceipts } from '@/redux/thunks/tags';
import { buildReceipt } from '@/test/fakes/builders';
import { launchTestApp, type TestApp } from '@/test/redux/support/launchTestApp';

const CAFE = buildReceipt({ storeName: 'Cafe' });
const HOTEL = buildReceipt({ storeName: 'Hotel' });
const TAXI = buildReceipt({ storeName: 'Taxi' });

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp({ receipts: [CAFE, HOTEL, TAXI] });
  app.dispatch(changeFilter({ includesUntagged: true }));
  app.dispatch(setSelection([CAFE.id, HOTEL.id]));
});

function listSelectedStoreNames(): string[] {
  return selectSelectedReceipts(app.getState())
    .map(({ storeName }) => storeName)
    .sort();
}

test('toggling removes a selected receipt and adds another', () => {
  app.dispatch(toggleSelection(CAFE.id));
  app.dispatch(toggleSelection(TAXI.id));

  expect(listSelectedStoreNames()).toEqual(['Hotel', 'Taxi']);
});

test('a receipt that leaves the results leaves the selection', async () => {
  await app.dispatch(tagReceipts({ receiptIds: [CAFE.id], tagName: 'Food' })).unwrap();

  expect(listSelectedStoreNames()).toEqual(['Hotel']);
});

test('a deleted receipt leaves the selection', async () => {
  await app.dispatch(deleteReceipts([CAFE.id])).unwrap();

  expect(listSelectedStoreNames()).toEqual(['Hotel']);
});

test('deleting every selected receipt ends the selection', async () => {
  await app.dispatch(deleteReceipts([CAFE.id, HOTEL.id])).unwrap();

  expect(selectIsSelecting(app.getState())).toBe(false);
});

test('opening the list on another filter ends the selection', () => {
  app.dispatch(resetList({ missingField: 'dateOrAmount' }));

  expect(selectIsSelecting(app.getState())).toBe(false);
});
