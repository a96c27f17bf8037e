import { EMPTY_FILTER } from '@/domain/filter';
import { selectMonthSections, selectSearchResult } from '@/redux/selectors/list';
import { updateReceipt } from '@/redux/thunks/receipts';
import { updateSettings } from '@/redux/thunks/settings';
import { tagReceipts } from '@/redux/thunks/tags';
import { buildReceipt } from '@/test/fakes/builders';
import { buildFields, launchTestApp, relaunchTestApp, type TestApp } from '@/test/redux/support/launchTestApp';

const MARCH_CAFE = buildReceipt({ storeName: 'Cafe' });
const JANUARY_CAFE = buildReceipt({
  storeName: 'Cafe',
  transactionDate: '2025-01-10',
  createdAt: '2025-04-01T00:00:00.000Z',
});

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp({ receipts: [MARCH_CAFE, JANUARY_CAFE, buildReceipt()] });
});

test('a search and a filter combine', () => {
  const filter = { ...EMPTY_FILTER, dateRange: { from: '2025-03-01', to: null } };

  expect(selectSearchResult(app.getState(), 'cafe', filter).sections).toMatchObject([{ receipts: [MARCH_CAFE] }]);
});

test('the sort key is remembered', async () => {
  await app.dispatch(updateSettings({ sortKey: 'createdAt' }));

  const sections = selectMonthSections((await relaunchTestApp(app)).getState());

  expect(sections.map(({ month }) => month)).toEqual(['2025-01', '2025-03']);
});

test('a search that was run before an edit reads the edited text', async () => {
  selectSearchResult(app.getState(), 'cafe', EMPTY_FILTER);

  await app.dispatch(updateReceipt({ receiptId: MARCH_CAFE.id, fields: buildFields({ storeName: 'Bakery' }) }));

  expect(selectSearchResult(app.getState(), 'cafe', EMPTY_FILTER).sections).toMatchObject([
    { receipts: [JANUARY_CAFE] },
  ]);
});

test('a search that was run before a tag was added finds that tag', async () => {
  selectSearchResult(app.getState(), 'food', EMPTY_FILTER);

  await app.dispatch(tagReceipts({ receiptIds: [JANUARY_CAFE.id], tagName: 'Food' }));

  expect(selectSearchResult(app.getState(), 'food', EMPTY_FILTER).sections).toMatchObject([{ month: '2025-01' }]);
});
