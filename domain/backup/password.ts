import { z } from 'zod';

import { composeText } from '@/domain/text';

// The iOS engine refuses a longer password, so such a backup from Android would not open on an iPhone.
const MAX_PASSWORD_BYTE_COUNT = 128;

export type PasswordError = 'passwordEmpty' | 'passwordTooLong' | 'passwordMismatch';

/** Keyboards differ in whether they type が as one code point or as two. */
export function normalizePassword(typedPassword: string): string {
  return composeText(typedPassword);
}

const passwordSchema = z
  .string()
  .overwrite(normalizePassword)
  .min(1, 'passwordEmpty')
  .refine((password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTE_COUNT, 'passwordTooLong');

/** The message of each issue is a `PasswordError`. */
export const newPasswordSchema = z
  .object({ password: passwordSchema, repeatedPassword: z.string().overwrite(normalizePassword) })
  .refine(({ password, repeatedPassword }) => password === repeatedPassword, {
    path: ['repeatedPassword'],
    error: 'passwordMismatch',
  });
