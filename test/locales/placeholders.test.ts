import type { Language } from '@/domain/records';
import { MESSAGE_GROUPS } from '@/locales/messages';

/** Returns the sorted placeholders, with their formats, by "group.key". */
function getPlaceholdersByKey(language: Language): Map<string, string[]> {
  const entries = Object.entries(MESSAGE_GROUPS).flatMap(([group, texts]) =>
    Object.entries<string>(texts[language]).map(([key, text]): [string, string[]] => [
      `${group}.${key}`,
      [...new Set(text.match(/{{.*?}}/g))].sort(),
    ]),
  );
  return new Map(entries);
}

const englishPlaceholders = getPlaceholdersByKey('en');

test.each<Language>(['ja', 'zh-Hans'])(
  '%s has the English keys and placeholders, without the singular forms',
  (language) => {
    const expected = new Map([...englishPlaceholders].filter(([key]) => !key.endsWith('_one')));

    expect(getPlaceholdersByKey(language)).toEqual(expected);
  },
);

test.each([...englishPlaceholders].filter(([key]) => key.endsWith('_one')))(
  '%s has only placeholders of its plural form',
  (key, placeholders) => {
    expect(englishPlaceholders.get(key.replace(/_one$/, '_other'))).toEqual(expect.arrayContaining(placeholders));
  },
);
