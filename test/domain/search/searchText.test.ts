import { getSearchKey } from '@/domain/search/searchText';

test.each([
  ['セブン-イレブン', 'ｾﾌﾞﾝｲﾚﾌﾞﾝ'],
  ['セブン-イレブン', 'セブンーイレブン'],
  ['どとーる', 'ドトール'],
  ['Trader Joe’s', 'TRADER JOES'],
])('%j and %j have the same key', (firstName, secondName) => {
  expect(getSearchKey(firstName)).toBe(getSearchKey(secondName));
});

test.each([
  ['パン屋', 'ハン屋'],
  ['ビール館', 'ビル館'],
  ['-', ''],
])('%j and %j have different keys', (firstName, secondName) => {
  expect(getSearchKey(firstName)).not.toBe(getSearchKey(secondName));
});
