import { buildChangedShards, findReceipt } from '@/db/shards';
import { buildReceipt } from '@/test/fakes/builders';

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
