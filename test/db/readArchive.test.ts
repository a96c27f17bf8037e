import { readArchive } from '@/db/readArchive';
import { createDefaultSettings } from '@/db/storedValues';
import { writeSettings, writeShard, writeTags } from '@/db/writeArchive';
import { AppError } from '@/domain/errors';
import { buildReceipt } from '@/test/fakes/builders';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from '@/test/fakes/fakeKeyValueStorage';

const RECEIPT = buildReceipt({ id: 'ff2a9c1e-7b4d-4e8a-9c55-0d1e2f3a4b5c' });

async function createStorage(values: Record<string, string> = {}): Promise<FakeKeyValueStorage> {
  const storage = createFakeKeyValueStorage();
  await writeSettings(storage, createDefaultSettings('EUR'));
  await writeTags(storage, [{ id: 'expense', name: '経費' }]);
  await writeShard(storage, 'receipts.ff', [RECEIPT]);
  for (const [key, text] of Object.entries(values)) storage.values.set(key, text);
  return storage;
}

test('reads what was written', async () => {
  expect(await readArchive(await createStorage(), 'USD')).toMatchObject({
    settings: { defaultCurrency: 'EUR' },
    entitlement: { isPro: false },
    tags: [{ id: 'expense', name: '経費' }],
    shards: { 'receipts.00': [], 'receipts.ff': [RECEIPT] },
    corruptKeys: [],
  });
});

test.each([
  ['USD', 'USD'],
  [null, 'JPY'],
])(
  'a first launch with the region currency %s keeps %s in another region',
  async (regionCurrency, expectedCurrency) => {
    const storage = createFakeKeyValueStorage();

    await readArchive(storage, regionCurrency);

    expect((await readArchive(storage, 'GBP')).settings.defaultCurrency).toBe(expectedCurrency);
  },
);

describe.each([
  ['receipts.0a', '[{"id":"0a'],
  ['receipts.0a', ''],
  ['receipts.0a', '{}'],
  ['receipts.0a', '[null]'],
  ['receipts.0a', '[{"id":"0a"}]'],
  ['tags', '[1]'],
  ['entitlement', '{"isPro":"yes"}'],
  ['settings', '{"schemaVersion":1}'],
])('with the value of %s damaged to %j', (key, text) => {
  test('loads the rest and reports the key', async () => {
    const archive = await readArchive(await createStorage({ [key]: text }), null);

    expect(archive).toMatchObject({ corruptKeys: [key], shards: { 'receipts.ff': [RECEIPT] } });
  });

  test('keeps one copy of the text, however often it is read', async () => {
    const storage = await createStorage({ [key]: text });

    await readArchive(storage, null);
    const { corruptKeys } = await readArchive(storage, null);

    const copies = [...storage.values].filter(([copyKey]) => copyKey.startsWith(`${key}.corrupt.`));
    expect(copies).toEqual([[expect.any(String), text]]);
    expect(corruptKeys).toEqual([]);
  });
});

test('does not reset a corrupt shard whose copy cannot be written', async () => {
  const storage = await createStorage({ 'receipts.0a': '[{"id":"0a' });
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new AppError('storageFull', 'ENOSPC'));

  await expect(readArchive(storage, null)).rejects.toMatchObject({ code: 'storageFull' });
  expect(storage.values.get('receipts.0a')).toBe('[{"id":"0a');
});

test('refuses a newer schemaVersion without writing', async () => {
  const storage = await createStorage({ settings: '{"schemaVersion":2}', 'receipts.0a': '{"rows":[]}' });
  const setItem = jest.spyOn(storage, 'setItem');

  await expect(readArchive(storage, null)).rejects.toMatchObject({ code: 'archiveTooNew' });
  expect(setItem).not.toHaveBeenCalled();
});
