import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PasswordInput } from '@/components/common/backup/PasswordInput';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { newPasswordSchema, type PasswordError } from '@/domain/backup/password';

const FIELD_NAMES = ['password', 'repeatedPassword'] as const;

export function NewPasswordForm({ onSubmit }: { onSubmit: (password: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '', repeatedPassword: '' },
    resolver: zodResolver(newPasswordSchema),
  });
  const submitForm = (): Promise<void> => handleSubmit(({ password }) => onSubmit(password))();

  return (
    <>
      {FIELD_NAMES.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState: { error } }) => (
            <PasswordInput
              label={t(`backup.${name}`)}
              errorMessage={error ? t(`backup.${error.message as PasswordError}`) : null}
              autoFocus={name === 'password'}
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={submitForm}
            />
          )}
        />
      ))}
      <Footnote text={t('backup.passwordNote')} />
      <Button label={t('backup.setPassword')} onPress={submitForm} />
    </>
  );
}
