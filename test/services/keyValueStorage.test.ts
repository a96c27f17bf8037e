import './mocks/mockDeviceLibraries';

import { keyValueStorage } from '@/services/device/keyValueStorage';

import { asyncStorageMock } from './mocks/asyncStorage';
import { deviceState } from './mocks/deviceState';

test.each([
  ['an empty value', ''],
  ['a short value', '{"memo":"経費 "}'],
  ['a long value', 'あ'.repeat(5000)],
])('reads %s back unchanged', async (_description, value) => {
  await keyValueStorage.setItem('key', value);

  expect(await keyValueStorage.getItems(['key'])).toEqual([value]);
});

test.each([
  [2, 1025],
  [1024, 1025],
  [1026, 1026],
])('stores %i characters as %i, above the inline limit of iOS', async (valueLength, expectedLength) => {
  await keyValueStorage.setItem('key', 'x'.repeat(valueLength));

  expect(deviceState.storedValues.get('key')).toHaveLength(expectedLength);
});

test('returns values in the order of the keys, with null for an absent key', async () => {
  await keyValueStorage.setItem('a', '1');
  await keyValueStorage.setItem('b', '2');

  expect(await keyValueStorage.getItems(['b', 'absent', 'a'])).toEqual(['2', null, '1']);
});

test('reads 259 keys in three chunks', async () => {
  const keys = Array.from({ length: 259 }, (_, index) => String(index));
  for (const key of keys) await keyValueStorage.setItem(key, key);

  const values = await keyValueStorage.getItems(keys);

  expect(values).toEqual(keys);
  expect(asyncStorageMock.multiGet.mock.calls.map(([chunk]) => chunk.length)).toEqual([100, 100, 59]);
});

test('rejects when a read fails', async () => {
  asyncStorageMock.multiGet.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

  await expect(keyValueStorage.getItems(['key'])).rejects.toThrow('Row too big');
});

test.each([
  'database or disk is full (code 13 SQLITE_FULL)',
  'write failed: ENOSPC (No space left on device)',
  'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "空き領域が不足しています。"',
  'Failed to write manifest file.Error Domain=NSPOSIXErrorDomain Code=28 "设备上没有空间"',
])('rejects with storageFull for: %s', async (message) => {
  asyncStorageMock.setItem.mockRejectedValueOnce(new Error(message));

  await expect(keyValueStorage.setItem('key', '1')).rejects.toMatchObject({ code: 'storageFull' });
});

test.each(['database is locked', 'Failed to write value.Error Domain=NSCocoaErrorDomain Code=2800'])(
  'rethrows another write error: %s',
  async (message) => {
    const error = new Error(message);
    asyncStorageMock.setItem.mockRejectedValueOnce(error);

    await expect(keyValueStorage.setItem('key', '1')).rejects.toBe(error);
  },
);
