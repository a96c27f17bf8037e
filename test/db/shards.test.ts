import { buildChangedShards, findReceipt } from '@/db/shards';
import { buildPdfPages, buildReceipt } from '@/test/fakes/builders';

const SHARDS = {
  'receipts.0a': [buildReceipt({ id: '0a-first' }), buildReceipt({ id: '0a-second' })],
  'receipts.ff': [buildReceipt({ id: 'ff-third' })],
};

test.each([
  ['0a-second', '0a-second'],
  ['0a-absent', undefined],
  ['77-absent', undefined],
])('findReceipt for %s returns %s', (receiptId, expectedId) => {
  expect(findReceipt(SHARDS, receiptId)?.id).toBe(expectedId);
});

test('a new receipt changes only the shard of its first two digits', () => {
  const receipt = buildReceipt({ id: '3c-new' });

  expect(buildChangedShards(SHARDS, { savedReceipts: [receipt] })).toEqual({ 'receipts.3c': [receipt] });
});

test('an edit replaces its receipt and keeps the rest of the shard', () => {
  const shards = buildChangedShards(SHARDS, { savedReceipts: [buildReceipt({ id: '0a-first', memo: 'edited' })] });

  expect(shards['receipts.0a']).toMatchObject([{ id: '0a-second' }, { id: '0a-first', memo: 'edited' }]);
});

test('deleting the last receipt of a shard leaves an empty shard to write', () => {
  expect(buildChangedShards(SHARDS, { deletedIds: ['ff-third'] })).toEqual({ 'receipts.ff': [] });
});

test('ocrRaw is truncated to 20,000 code units', () => {
  const receipt = buildReceipt({ id: '3c-new', ocrRaw: '領'.repeat(1_000_000) });

  expect(buildChangedShards({}, { savedReceipts: [receipt] })['receipts.3c'][0].ocrRaw).toHaveLength(20_000);
});

test('a shard of 100 receipts with the longest texts and 20 pages stays under 2 MB', () => {
  const savedReceipts = Array.from({ length: 100 }, (_, index) =>
    buildReceipt({
      id: `3c-${index}`,
      storeName: '店'.repeat(100),
      memo: '控'.repeat(1000),
      ocrRaw: '領'.repeat(50_000),
      pages: buildPdfPages(20),
    }),
  );

  expect(Buffer.byteLength(JSON.stringify(buildChangedShards({}, { savedReceipts })))).toBeLessThan(2_000_000);
});
