import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordInput } from '@/components/common/backup/PasswordInput';
import { StatusCard } from '@/components/common/backup/StatusCard';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';

interface PasswordStepProps {
  status: ReactNode;
  isRunning: boolean;
  isWrong: boolean;
  onSubmit: (password: string) => void;
}

export function PasswordStep({ status, isRunning, isWrong, onSubmit }: PasswordStepProps): ReactNode {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');

  function submitPassword(): void {
    if (password !== '') onSubmit(password);
  }

  return (
    <StackScreen title={t('restore.title')}>
      <StatusCard
        icon="archive-lock-outline"
        tone="primary"
        title={t('restore.passwordTitle')}
        message={t('restore.passwordHint')}
      />
      <PasswordInput
        autoFocus
        label={t('backup.password')}
        errorMessage={isWrong ? t('errors.backupWrongPassword') : null}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      {/* In the footer, the second half of a double tap would press the preview's Restore. */}
      <Button label={t('restore.unlock')} isDisabled={password === ''} isBusy={isRunning} onPress={submitPassword} />
      {status}
    </StackScreen>
  );
}
