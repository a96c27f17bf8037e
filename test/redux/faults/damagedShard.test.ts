import { buildDeadline, buildDraft, buildReceipt, buildTag } from '@/test/fakes/builders';
import {
  launchTestApp,
  listReceipts,
  relaunchTestApp,
  submitDraft,
  type TestApp,
} from '@/test/redux/support/launchTestApp';

const SHARD_KEY = 'receipts.3f';
const RECEIPTS = ['Bakery', 'Hardware', 'Taxi'].map((storeName, index) =>
  buildReceipt({
    id: `3f000000-0000-4000-8000-00000000000${index}`,
    storeName,
    memo: ',{"id":"a","storeName":"b"}]}',
    deadlines: [buildDeadline(), buildDeadline({ kind: 'warranty' })],
  }),
);
const [BAKERY, HARDWARE] = RECEIPTS;

async function launchWithDamage(damageText: (shardText: string) => string): Promise<TestApp> {
  const app = await launchTestApp({ receipts: RECEIPTS });
  const { values } = app.keyValueStorage;
  values.set(SHARD_KEY, damageText(values.get(SHARD_KEY)));
  return relaunchTestApp(app);
}

function listStoreNames(app: TestApp): string[] {
  return listReceipts(app)
    .map(({ storeName }) => storeName)
    .sort();
}

describe.each([
  ['is not a UUID', '3f?'],
  ['belongs to another shard', '7f000000-0000-4000-8000-000000000001'],
  ['repeats an earlier one', BAKERY.id],
])('a receipt whose id %s', (_description, damagedId) => {
  let app: TestApp;

  beforeEach(async () => {
    app = await launchWithDamage((text) => text.replace(`"id":"${HARDWARE.id}"`, `"id":"${damagedId}"`));
  });

  test('is the only one set aside', () => {
    expect(listStoreNames(app)).toEqual(['Bakery', 'Taxi']);
    expect(app.getState().damage.reports).toMatchObject([{ recordCount: 1, names: ['Hardware'] }]);
  });

  test('becomes one draft with its image and its values', async () => {
    expect((await relaunchTestApp(app)).getState().drafts).toMatchObject([
      { pages: [{ imageUri: HARDWARE.imageUri }], typedValues: { storeName: 'Hardware', amountText: '1000' } },
    ]);
  });

  test('can be saved again beside the others', async () => {
    await submitDraft(app, app.getState().drafts[0].id, { storeName: 'Hardware' });

    expect(listStoreNames(await relaunchTestApp(app))).toEqual(['Bakery', 'Hardware', 'Taxi']);
  });
});

test('a receipt with a damaged imageUri becomes one draft with its image', async () => {
  const app = await launchWithDamage((text) => text.replace(HARDWARE.imageUri, 'images/?'));

  expect(app.getState().drafts).toMatchObject([
    { pages: [{ imageUri: HARDWARE.imageUri }], typedValues: { storeName: 'Hardware' } },
  ]);
});

test.each([
  ['a lost quotation mark', (text: string) => text.replace('"Hardware"', '"Hardware'), ['Bakery', 'Taxi']],
  ['a truncated last receipt', (text: string) => text.slice(0, -50), ['Bakery', 'Hardware']],
  ['a damaged first character', (text: string) => `?${text.slice(1)}`, ['Bakery', 'Hardware', 'Taxi']],
  ['a damaged list name', (text: string) => text.replace('records', 'rec?rds'), ['Bakery', 'Hardware', 'Taxi']],
])('a shard with %s keeps its readable receipts', async (_description, damageText, expectedNames) => {
  const app = await relaunchTestApp(await launchWithDamage(damageText));

  expect(listStoreNames(app)).toEqual(expectedNames);
});

test('the second of two tags with the same id is set aside', async () => {
  const app = await launchTestApp({
    tags: [buildTag({ id: 'a', name: 'Food' }), buildTag({ id: 'a', name: 'Travel' })],
  });

  expect(app.getState()).toMatchObject({ tags: [{ name: 'Food' }], damage: { reports: [{ names: ['Travel'] }] } });
});

test('the image of a draft that repeats an id becomes a draft with its own id', async () => {
  const [firstDraft, secondDraft] = [buildDraft(), buildDraft()];

  const app = await launchTestApp({ drafts: [firstDraft, { ...secondDraft, id: firstDraft.id }] });

  expect(app.getState().drafts).toMatchObject([firstDraft, { id: secondDraft.id, pages: secondDraft.pages }]);
});

test('converts format 1 settings before it rewrites a damaged shard', async () => {
  const app = await launchTestApp({ receipts: RECEIPTS });
  const { values } = app.keyValueStorage;
  values.set('settings', JSON.stringify({ ...app.getState().settings, schemaVersion: 1 }));
  values.set(SHARD_KEY, values.get(SHARD_KEY).replace(`"id":"${HARDWARE.id}"`, '"id":"3f?"'));
  const setItem = jest.spyOn(app.keyValueStorage, 'setItem');

  await relaunchTestApp(app);

  const writtenKeys = setItem.mock.calls.map(([key]) => key);
  expect(writtenKeys).toContain(SHARD_KEY);
  expect(writtenKeys.slice(0, writtenKeys.indexOf(SHARD_KEY))).toContain('settings');
});
