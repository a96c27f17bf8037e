import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useModal } from '@/hooks/useModal';

import { NewPasswordForm } from './NewPasswordForm';

interface PasswordOptionProps {
  hasPassword: boolean;
  isDisabled: boolean;
  onChange: (password: string | undefined) => void;
}

export function PasswordOption({ hasPassword, isDisabled, onChange }: PasswordOptionProps): ReactNode {
  const { t } = useTranslation();
  const modal = useModal();

  function setPassword(password: string): void {
    onChange(password);
    modal.closeModal();
  }

  return (
    <>
      <Card>
        <SwitchRow
          icon="key-outline"
          label={t('backup.protect')}
          description={t('backup.protectHint')}
          isOn={hasPassword}
          isDisabled={isDisabled}
          onToggle={(isOn) => (isOn ? modal.openModal() : onChange(undefined))}
        />
      </Card>
      <Sheet modal={modal} title={t('backup.protect')}>
        <NewPasswordForm onSubmit={setPassword} />
      </Sheet>
    </>
  );
}
