import { EMPTY_FILTER } from '@/domain/filter';
import { setSelection, toggleSelection } from '@/redux/selectionSlice';
import { selectMonthSections, selectSearchResult, selectSelectedReceipts } from '@/redux/selectors/list';
import { updateReceipt } from '@/redux/thunks/receipts';
import { updateSettings } from '@/redux/thunks/settings';
import { buildReceipt } from '@/test/fakes/builders';
import {
  addDraft,
  buildFields,
  launchStore,
  relaunchStore,
  submitDraft,
  type TestApp,
} from '@/test/redux/support/launchStore';

const MARCH_CAFE = buildReceipt({ storeName: 'Cafe' });
const JANUARY_CAFE = buildReceipt({
  storeName: 'Cafe',
  transactionDate: '2025-01-10',
  createdAt: '2025-04-01T00:00:00.000Z',
});

let app: TestApp;

beforeEach(async () => {
  app = await launchStore({ receipts: [MARCH_CAFE, JANUARY_CAFE, buildReceipt()] });
});

afterEach(() => jest.restoreAllMocks());

test('a search and a filter combine', () => {
  const filter = { ...EMPTY_FILTER, dateRange: { from: '2025-03-01', to: null } };

  expect(selectSearchResult(app.getState(), 'cafe', filter).sections).toMatchObject([{ receipts: [MARCH_CAFE] }]);
});

test('the sort key is remembered', async () => {
  await app.dispatch(updateSettings({ sortKey: 'createdAt' }));

  const sections = selectMonthSections((await relaunchStore(app)).getState());

  expect(sections.map(({ month }) => month)).toEqual(['2025-01', '2025-03']);
});

test('an edit rebuilds its month and reuses the others', async () => {
  const [, januarySection] = selectMonthSections(app.getState());

  await app.dispatch(updateReceipt({ receiptId: MARCH_CAFE.id, fields: buildFields({ totalMinor: 1 }) }));

  const sections = selectMonthSections(app.getState());
  expect(sections[0]?.summary.totals).toMatchObject([{ totalMinor: 1001 }]);
  expect(sections[1]).toBe(januarySection);
});

test('toggling removes a selected receipt and adds another', () => {
  app.dispatch(setSelection([MARCH_CAFE.id]));

  app.dispatch(toggleSelection(MARCH_CAFE.id));
  app.dispatch(toggleSelection(JANUARY_CAFE.id));

  expect(selectSelectedReceipts(app.getState())).toEqual([JANUARY_CAFE]);
});

describe('the text of a receipt', () => {
  let countNormalizations: () => number;

  beforeEach(async () => {
    const normalize = jest.spyOn(String.prototype, 'normalize');
    countNormalizations = () => normalize.mock.contexts.filter((text) => text === 'HAIR DRYER').length;
    app = await launchStore({ receipts: [buildReceipt({ ocrRaw: 'HAIR DRYER' })] });
  });

  test('is not normalized for the first paint', () => {
    selectSearchResult(app.getState(), '', EMPTY_FILTER);

    expect(countNormalizations()).toBe(0);
  });

  test('is not normalized again after a save', async () => {
    selectSearchResult(app.getState(), 'dr', EMPTY_FILTER);

    await submitDraft(app, await addDraft(app));
    selectSearchResult(app.getState(), 'dry', EMPTY_FILTER);

    expect(countNormalizations()).toBe(1);
  });
});
