import { writeDrafts } from '@/db/writeArchive';
import type { Draft } from '@/domain/records';
import { buildDraft } from '@/test/fakes/builders';
import { createFakeKeyValueStorage } from '@/test/fakes/fakeKeyValueStorage';

/** Each is about 12 KB in UTF-8. */
function buildLargeDrafts(count: number): Draft[] {
  return Array.from({ length: count }, () => buildDraft({ typedValues: { memo: '控'.repeat(4000) } }));
}

test('writes a value just under 2 MB', async () => {
  const storage = createFakeKeyValueStorage();

  await writeDrafts(storage, buildLargeDrafts(160));

  expect([...storage.values.keys()]).toEqual(['drafts']);
});

test('refuses a value over 2 MB with storageFull', async () => {
  const storage = createFakeKeyValueStorage();

  await expect(writeDrafts(storage, buildLargeDrafts(170))).rejects.toMatchObject({ code: 'storageFull' });

  expect(storage.values.size).toBe(0);
});
