import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FramedInput } from '@/components/ui/FramedInput';
import { ValidationMessage } from '@/components/ui/ValidationMessage';
import { useTagNameForm } from '@/hooks/useTagNameForm';

interface TagEditorProps {
  initialName: string;
  onRename: (name: string) => void;
  onDelete: () => void;
}

export function TagEditor({ initialName, onRename, onDelete }: TagEditorProps): ReactNode {
  const { t } = useTranslation();
  const { error, inputProps, submitName } = useTagNameForm(initialName, onRename);
  return (
    <>
      <FramedInput icon="tag-outline" {...inputProps} />
      <ValidationMessage error={error} />
      <ButtonRow
        secondary={
          <Button variant="secondaryDanger" icon="trash-can-outline" label={t('common.delete')} onPress={onDelete} />
        }
        primary={<Button label={t('common.save')} onPress={submitName} />}
      />
    </>
  );
}
