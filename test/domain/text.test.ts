import { listResultReceipts, searchSections } from '@/domain/search/searchSections';
import { groupReceiptsByMonth } from '@/domain/sections';
import { isSameTagName } from '@/domain/tags';
import { buildReceipt, buildTag } from '@/test/fakes/builders';

describe("with iOS's NFKC, which leaves the voicing mark of half-width kana uncomposed", () => {
  const { normalize } = String.prototype;

  beforeEach(() => {
    jest.spyOn(String.prototype, 'normalize').mockImplementation(function (this: string, form) {
      if (form !== 'NFKC') return normalize.call(this, form);
      return [...normalize.call(this, 'NFC')].map((character) => normalize.call(character, 'NFKC')).join('');
    });
  });

  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['ドリンク', { ocrRaw: 'ﾄﾞﾘﾝｸ ¥300' }],
    ['ﾄﾞﾄｰﾙ', { storeName: 'ドトール' }],
    ['ﾄﾞﾗｲﾌﾞ', { tagIds: ['drive'] }],
  ])('the query %j finds %j', (query, fields) => {
    const receipt = buildReceipt(fields);
    const sections = groupReceiptsByMonth([receipt], 'transactionDate');

    const result = searchSections(sections, [buildTag({ id: 'drive', name: 'ドライブ' })], query);

    expect(listResultReceipts(result)).toEqual([receipt]);
  });

  test('ﾄﾞﾗｲﾌﾞ and ドライブ are the same tag name', () => {
    expect(isSameTagName('ﾄﾞﾗｲﾌﾞ', 'ドライブ')).toBe(true);
  });
});
