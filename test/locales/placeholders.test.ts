import { en } from '@/locales/en';
import { ja } from '@/locales/ja';
import type { Translation } from '@/locales/types';
import { zhHans } from '@/locales/zh-Hans';

/** Returns the sorted placeholders, with their formats, by "group.key". */
function getPlaceholdersByKey(translation: Translation): Map<string, string[]> {
  const entries = Object.entries(translation).flatMap(([group, texts]) =>
    Object.entries<string>(texts).map(([key, text]): [string, string[]] => [
      `${group}.${key}`,
      [...new Set(text.match(/{{.*?}}/g))].sort(),
    ]),
  );
  return new Map(entries);
}

const englishPlaceholders = getPlaceholdersByKey(en);

test.each([
  ['Japanese', ja],
  ['Simplified Chinese', zhHans],
])('%s has the English keys and placeholders, without the singular forms', (_language, translation) => {
  const expected = new Map([...englishPlaceholders].filter(([key]) => !key.endsWith('_one')));

  expect(getPlaceholdersByKey(translation)).toEqual(expected);
});

test.each([...englishPlaceholders].filter(([key]) => key.endsWith('_one')))(
  '%s has only placeholders of its plural form',
  (key, placeholders) => {
    expect(englishPlaceholders.get(key.replace(/_one$/, '_other'))).toEqual(expect.arrayContaining(placeholders));
  },
);
