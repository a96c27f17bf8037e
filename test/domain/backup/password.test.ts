import { newPasswordSchema } from '@/domain/backup/password';

test.each([
  ['128 Latin letters', 'a'.repeat(128), 'a'.repeat(128), undefined],
  ['42 kana that are typed decomposed', 'か\u3099'.repeat(42), 'が'.repeat(42), undefined],
  ['43 kana', 'が'.repeat(43), 'が'.repeat(43), 'passwordTooLong'],
  ['no character', '', '', 'passwordEmpty'],
  ['a different repetition', 'secret', 'secret ', 'passwordMismatch'],
])('validates a password with %s', (_description, password, repeatedPassword, expectedError) => {
  expect(newPasswordSchema.safeParse({ password, repeatedPassword }).error?.issues[0]?.message).toBe(expectedError);
});
