import { resolveSystemLanguage } from '@/domain/locale';

test.each([
  [['ja', 'en'], 'ja'],
  [['zh'], 'zh-Hans'],
  [['fr', null, 'ja'], 'ja'],
  [['fr'], 'en'],
  [[], 'en'],
])('the system languages %j give %s', (languageCodes, expectedLanguage) => {
  expect(resolveSystemLanguage(languageCodes)).toBe(expectedLanguage);
});
