import { findTagByName, getTagNames, resolveTagNames } from '@/domain/tags';
import { buildTag } from '@/test/fakes/builders';

const TAGS = [
  buildTag({ id: 'travel', name: 'Travel', color: 'green' }),
  buildTag({ id: 'gas', name: 'ガス', color: 'blue' }),
];

test.each([
  ['TRAVEL', 'travel'],
  ['ｔｒａｖｅｌ', 'travel'],
  ['ｶﾞｽ', 'gas'],
  ['がす', undefined],
  ['Trav', undefined],
])('the name %j identifies the tag %s', (name, expectedId) => {
  expect(findTagByName(TAGS, name)?.id).toBe(expectedId);
});

test('resolveTagNames creates each new name once', () => {
  expect(resolveTagNames(TAGS, ['Food', 'travel', 'FOOD'], () => 'created')).toEqual({
    tagIds: ['created', 'travel'],
    createdTags: [{ id: 'created', name: 'Food', color: 'orange' }],
  });
});

test('getTagNames keeps the order of the ids and skips an unknown one', () => {
  expect(getTagNames(['gas', 'unknown', 'travel'], TAGS)).toEqual(['ガス', 'Travel']);
});
