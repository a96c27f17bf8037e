import { getShardKey } from '@/db/keys';
import { launchApp, resumeApp } from '@/redux/thunks/lifecycle';
import { updateReceipt } from '@/redux/thunks/receipts';
import { updateSettings } from '@/redux/thunks/settings';
import { buildDeadline, buildReceipt } from '@/test/fakes/builders';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import {
  addDraft,
  buildFields,
  copyStorage,
  launchTestApp,
  listReceipts,
  relaunchTestApp,
  submitDraft,
  type TestApp,
} from '@/test/redux/support/launchTestApp';

const FIRST_RECEIPT = buildReceipt({ deadlines: [buildDeadline({ date: '2025-03-18' })] });
const SECOND_RECEIPT = buildReceipt();

jest.useFakeTimers({ now: new Date(2025, 2, 10, 12) });

let previousApp: TestApp;

beforeEach(async () => {
  previousApp = await launchTestApp({ receipts: [FIRST_RECEIPT, SECOND_RECEIPT] });
});

test('a corrupt shard is reported, its images become drafts, and the other receipts load', async () => {
  previousApp.keyValueStorage.values.set(getShardKey(FIRST_RECEIPT.id), '[{"id":');

  const app = await relaunchTestApp(previousApp);

  expect(app.getState()).toMatchObject({
    launch: { status: 'ready' },
    damage: { reports: [{ kind: 'receipts', recordCount: null }] },
    drafts: [{ id: FIRST_RECEIPT.id }],
  });
  expect(listReceipts(app)).toEqual([SECOND_RECEIPT]);
});

describe.each([
  ['a failed read', 'unknown', () => (previousApp.keyValueStorage.readError = new Error('EIO'))],
  [
    'a newer schemaVersion',
    'archiveTooNew',
    () => previousApp.keyValueStorage.values.set('settings', '{"schemaVersion":3}'),
  ],
])('%s', (_description, errorCode, injectFault) => {
  let app: TestApp;

  beforeEach(async () => {
    injectFault();
    app = await relaunchTestApp(previousApp);
  });

  test(`stops the launch with ${errorCode}, and offers no image as a draft`, () => {
    expect(app.getState()).toMatchObject({ launch: { status: 'failed', errorCode }, drafts: [] });
  });

  test('blocks later writes', async () => {
    const storageBefore = copyStorage(app);
    app.billing.ownership = 'owned';

    await app.dispatch(resumeApp());
    await app.dispatch(updateSettings({ language: 'ja' }));

    expect(copyStorage(app)).toEqual(storageBefore);
  });

  test('keeps the pending reminders when the app returns to the foreground', async () => {
    await app.dispatch(resumeApp());

    expect(app.notifier.pendingNotifications).toHaveLength(1);
  });
});

test('a retry after a failed read loads the receipts', async () => {
  jest.spyOn(previousApp.keyValueStorage, 'getItems').mockRejectedValueOnce(new Error('EIO'));
  const app = await relaunchTestApp(previousApp);

  await app.dispatch(launchApp());

  expect(listReceipts(app)).toHaveLength(2);
});

test('launching again during an edit keeps the edit', async () => {
  await Promise.all([
    previousApp.dispatch(launchApp()),
    previousApp.dispatch(updateReceipt({ receiptId: SECOND_RECEIPT.id, fields: buildFields({ memo: 'edited' }) })),
  ]);

  expect(listReceipts(previousApp)).toMatchObject([{ memo: '' }, { memo: 'edited' }]);
});

test('no stored value names the documents directory, which moves between iOS updates', async () => {
  await submitDraft(previousApp, await addDraft(previousApp));

  expect([...previousApp.keyValueStorage.values.values()].join()).not.toContain('documents');
});

describe('a first launch', () => {
  test.each([
    ['USD', 'USD'],
    [null, 'JPY'],
  ])('with the region currency %s keeps %s in another region', async (currencyCode, expectedCurrency) => {
    const services = createFakeServices();
    services.system.locales = [{ languageCode: 'en', regionCode: null, currencyCode }];
    await relaunchTestApp(services);

    services.system.locales = [{ languageCode: 'en', regionCode: 'GB', currencyCode: 'GBP' }];

    expect((await relaunchTestApp(services)).getState().settings.defaultCurrency).toBe(expectedCurrency);
  });

  test('succeeds on a full disk', async () => {
    const services = createFakeServices();

    services.keyValueStorage.writeError = new Error('ENOSPC');

    expect((await relaunchTestApp(services)).getState().launch.status).toBe('ready');
  });
});
