import * as fc from 'fast-check';

import { compileQuery } from '@/domain/search/compileQuery';
import { listResultReceipts, searchSections } from '@/domain/search/searchSections';
import { splitWords } from '@/domain/search/searchText';
import { groupReceiptsByMonth } from '@/domain/sections';
import { buildReceipt, buildTag } from '@/test/fakes/builders';

const TOKENS = [...'aat é12 .,-/’・ーんはパ゛¥$月𠮷', 'ﾊﾞ', 'usd', '2025', '1000'];
const text = fc.string({ unit: fc.constantFrom(...TOKENS), maxLength: 8 });
const receipt = fc
  .record({
    storeName: text,
    ocrRaw: text,
    tagIds: fc.subarray(['tag']),
    totalMinor: fc.constantFrom(1, 12, 100, 1000),
    currency: fc.constantFrom('JPY', 'USD'),
    isRefund: fc.boolean(),
    transactionDate: fc.constantFrom('2025-01-02', '2025-12-01'),
    registrationNumber: fc.constantFrom(null, 'T1210002025112'),
  })
  .map((fields) => buildReceipt(fields));

test('each keystroke finds the same receipts as a scan of the whole archive', () => {
  fc.assert(
    fc.property(fc.array(receipt, { minLength: 10 }), text, text, (receipts, tagName, randomText) => {
      const tags = [buildTag({ id: 'tag', name: tagName })];
      const sections = groupReceiptsByMonth(receipts, 'transactionDate');
      const queries = [randomText, tagName, ...receipts.slice(0, 2).map(({ ocrRaw }) => ocrRaw.replace(' ', ''))]
        .flatMap((typedText) => [...typedText].map((_, index, characters) => characters.slice(0, index + 1).join('')))
        .filter((query) => query.trim() !== '');

      for (const query of queries) {
        const { matchesFields, matchesWithPrintedText } = compileQuery(splitWords(query), tags);
        const expectedIds = receipts
          .filter((item) => matchesFields(item) || matchesWithPrintedText(item))
          .map(({ id }) => id);
        const ids = listResultReceipts(searchSections(sections, tags, query)).map(({ id }) => id);
        expect(ids.sort()).toEqual(expectedIds.sort());
      }
    }),
  );
});
