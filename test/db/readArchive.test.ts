import { readArchive } from '@/db/readArchive';
import { writeSettings, writeShard, writeTags } from '@/db/writeArchive';
import { createDefaultSettings } from '@/domain/settings';
import { buildReceipt } from '@/test/fakes/builders';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from '@/test/fakes/fakeKeyValueStorage';
import { createFakeSystem } from '@/test/fakes/fakeSystem';

const RECEIPT = buildReceipt({ id: 'ff2a9c1e-7b4d-4e8a-9c55-0d1e2f3a4b5c' });

async function createStorage(values: Record<string, string> = {}): Promise<FakeKeyValueStorage> {
  const storage = createFakeKeyValueStorage();
  await writeSettings(storage, createDefaultSettings('EUR'));
  await writeTags(storage, [{ id: 'expense', name: '経費', color: 'teal' }]);
  await writeShard(storage, 'receipts.ff', [RECEIPT]);
  for (const [key, text] of Object.entries(values)) storage.values.set(key, text);
  return storage;
}

test('reads what was written', async () => {
  expect(await readArchive(await createStorage(), createFakeSystem())).toMatchObject({
    settings: { defaultCurrency: 'EUR' },
    entitlement: { isPro: false },
    tags: [{ id: 'expense', name: '経費', color: 'teal' }],
    shards: { 'receipts.00': [], 'receipts.ff': [RECEIPT] },
    damagedValues: [],
  });
});

test.each([
  ['settings', '{"schemaVersion":3}'],
  ['receipts.0a', '{"schemaVersion":3,"rows":[]}'],
])('rejects with archiveTooNew when %s has a newer schemaVersion', async (key, text) => {
  await expect(readArchive(await createStorage({ [key]: text }), createFakeSystem())).rejects.toMatchObject({
    code: 'archiveTooNew',
  });
});
