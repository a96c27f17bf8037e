import { countDamagedCopies, deleteDamagedCopies, dismissDamageNotice } from '@/redux/thunks/damage';
import { updateReceipt } from '@/redux/thunks/receipts';
import { buildDeadline, buildPdfPages, buildReceipt, buildTag } from '@/test/fakes/builders';
import {
  buildFields,
  launchTestApp,
  listReceipts,
  relaunchTestApp,
  type TestApp,
} from '@/test/redux/support/launchTestApp';

const SHARD_KEY = 'receipts.3f';
const TAGS = [buildTag({ name: 'Food' }), buildTag({ name: 'Travel' })];
const PAGES = buildPdfPages(2);
const INTACT_RECEIPT = buildReceipt({ id: '3f000000-0000-4000-8000-00000000000a' });
const DAMAGED_RECEIPT = buildReceipt({
  id: '3f000000-0000-4000-8000-00000000000b',
  storeName: 'Maple Hardware',
  memo: 'Travel adapter',
  tagIds: [TAGS[0].id],
  pages: PAGES,
});

/** Returns an app whose stored `DAMAGED_RECEIPT` was changed by `overrides` after its launch. */
async function damageReceipt(overrides: object): Promise<TestApp> {
  const app = await launchTestApp({ receipts: [INTACT_RECEIPT, DAMAGED_RECEIPT], tags: TAGS });
  const records = [INTACT_RECEIPT, { ...DAMAGED_RECEIPT, ...overrides }];
  app.keyValueStorage.values.set(SHARD_KEY, JSON.stringify({ schemaVersion: 2, records }));
  return app;
}

function listDamagedCopies({ keyValueStorage }: TestApp): string[] {
  return [...keyValueStorage.values].flatMap(([key, text]) => (key.includes('.corrupt.') ? text : []));
}

describe.each([
  ['storeName', null],
  ['totalMinor', '1580'],
  ['totalMinor', 12.5],
  ['transactionDate', '2026-13-45'],
  ['transactionDate', '2025-02-29'],
  ['currency', 'J?Y'],
  ['updatedAt', undefined],
  ['createdAt', 'yesterday'],
  ['isRefund', 'no'],
  ['tagIds', [7]],
  ['thumbUri', '../settings'],
  ['deadlines', [{ kind: 'return' }]],
])('a receipt with %s=%j', (fieldName, value) => {
  test('is the only one set aside', async () => {
    const app = await relaunchTestApp(await damageReceipt({ [fieldName]: value }));

    expect(listReceipts(app)).toEqual([INTACT_RECEIPT]);
  });

  test('leaves its pages as one draft', async () => {
    const app = await relaunchTestApp(await damageReceipt({ [fieldName]: value }));

    expect(app.getState().drafts).toMatchObject([{ id: DAMAGED_RECEIPT.id, pages: PAGES }]);
  });
});

test('the report says that a receipt with a damaged deadline lost its deadlines', async () => {
  const app = await relaunchTestApp(await damageReceipt({ deadlines: [buildDeadline({ date: '2026-13-45' })] }));

  expect(app.getState().damage.reports).toMatchObject([{ hasLostDeadlines: true }]);
});

describe('after a launch with a damaged total', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await relaunchTestApp(await damageReceipt({ totalMinor: '1580' }));
  });

  test('the draft has the valid values and no amount', async () => {
    expect((await relaunchTestApp(app)).getState().drafts[0].typedValues).toEqual({
      storeName: 'Maple Hardware',
      transactionDate: '2025-03-04',
      currency: 'JPY',
      isRefund: false,
      memo: 'Travel adapter',
      tagNames: ['Food'],
    });
  });

  test('the next launch still reports the receipt', async () => {
    expect((await relaunchTestApp(app)).getState().damage.reports).toEqual([
      { key: SHARD_KEY, kind: 'receipts', recordCount: 1, names: ['Maple Hardware'], hasLostDeadlines: false },
    ]);
  });

  test('a dismissed report does not return', async () => {
    await app.dispatch(dismissDamageNotice());

    expect((await relaunchTestApp(app)).getState().damage.reports).toEqual([]);
  });

  test('one copy of the damaged text is kept, however often the app launches', async () => {
    await relaunchTestApp(app);

    expect(listDamagedCopies(app)).toEqual([JSON.stringify([{ ...DAMAGED_RECEIPT, totalMinor: '1580' }])]);
  });

  test('deleteDamagedCopies also deletes a copy that format 1 made', async () => {
    app.keyValueStorage.values.set('tags.corrupt.1741000000000', '[1]');

    await app.dispatch(deleteDamagedCopies());

    expect(await app.dispatch(countDamagedCopies()).unwrap()).toBe(0);
  });
});

describe('a damaged receipt on a full disk', () => {
  let app: TestApp;

  beforeEach(async () => {
    const previousApp = await damageReceipt({ storeName: null });
    previousApp.keyValueStorage.writeError = new Error('ENOSPC');
    app = await relaunchTestApp(previousApp);
  });

  test('does not stop the launch', () => {
    expect(app.getState()).toMatchObject({
      launch: { status: 'ready' },
      damage: { reports: [{ recordCount: 1 }] },
      drafts: [{ pages: PAGES }],
    });
  });

  test('is copied before a later change rewrites its shard', async () => {
    app.keyValueStorage.writeError = null;

    await app.dispatch(updateReceipt({ receiptId: INTACT_RECEIPT.id, fields: buildFields({ memo: 'edited' }) }));

    expect(listDamagedCopies(app)).toEqual([expect.stringContaining('Travel adapter')]);
  });
});

test.each([
  ['receipts.0a', '[{"id":"0a', 'receipts'],
  ['receipts.0a', '', 'receipts'],
  ['receipts.0a', '{}', 'receipts'],
  ['receipts.0a', '[null]', 'receipts'],
  ['tags', '[1]', 'tags'],
  ['drafts', '{"schemaVersion":2,"records":[{}]}', 'drafts'],
  ['entitlement', '{"isPro":"yes"}', 'entitlement'],
  ['settings', '{"schemaVersion":1}', 'settings'],
])('%s=%j is reported as damaged %s', async (key, text, kind) => {
  const app = await launchTestApp();

  app.keyValueStorage.values.set(key, text);

  expect((await relaunchTestApp(app)).getState().damage.reports).toMatchObject([{ key, kind }]);
});

test('a damaged tag leaves the other tags', async () => {
  const app = await launchTestApp();

  app.keyValueStorage.values.set('tags', '[{"id":"a","name":"Food"},{"id":"b","name":null}]');

  expect((await relaunchTestApp(app)).getState().tags).toEqual([{ id: 'a', name: 'Food', color: 'green' }]);
});

test('a damaged setting leaves the other settings', async () => {
  const app = await launchTestApp({ settings: { language: 'ja', sortKey: 'createdAt' } });
  const { values } = app.keyValueStorage;

  values.set('settings', values.get('settings').replace('"createdAt"', '7'));

  expect((await relaunchTestApp(app)).getState().settings).toMatchObject({
    language: 'ja',
    sortKey: 'transactionDate',
  });
});

test('an edit keeps the id of a tag that was lost', async () => {
  const previousApp = await launchTestApp({ receipts: [DAMAGED_RECEIPT], tags: TAGS });
  previousApp.keyValueStorage.values.set('tags', '[{');
  const app = await relaunchTestApp(previousApp);

  await app.dispatch(updateReceipt({ receiptId: DAMAGED_RECEIPT.id, fields: buildFields({ memo: 'edited' }) }));

  expect(listReceipts(app)).toMatchObject([{ memo: 'edited', tagIds: [TAGS[0].id] }]);
});
