import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FramedInput } from '@/components/ui/FramedInput';
import { ValidationMessage } from '@/components/ui/ValidationMessage';
import type { Tag } from '@/domain/records';
import { getTagColor } from '@/domain/tags';
import { useAppSelector } from '@/hooks/useRedux';
import { useTagNameForm } from '@/hooks/useTagNameForm';

import { TagColorPicker } from './TagColorPicker';
import { useTagActions } from './useTagActions';

interface TagEditorProps {
  /** Null for a new tag. */
  tag: Tag | null;
  /** Not called after a failure or a cancelled confirmation, so the typed name stays. */
  onDone: () => void;
}

export function TagEditor({ tag, onDone }: TagEditorProps): ReactNode {
  const { t } = useTranslation();
  const nextColor = useAppSelector((state) => getTagColor(state.tags.length));
  const [color, setColor] = useState(tag?.color ?? nextColor);
  const { saveTag, isSaving, confirmAndDelete, isDeleting } = useTagActions(onDone);
  const { error, inputProps, submitName } = useTagNameForm(tag?.name ?? '', (name) => saveTag(tag, { name, color }));

  const deleteButton = tag && (
    <Button
      variant="secondaryDanger"
      icon="trash-can-outline"
      label={t('common.delete')}
      isBusy={isDeleting}
      onPress={() => confirmAndDelete(tag)}
    />
  );
  return (
    <>
      <FramedInput icon="tag-outline" autoFocus={tag === null} {...inputProps} />
      <ValidationMessage error={error} />
      <TagColorPicker value={color} onChange={setColor} />
      <ButtonRow
        secondary={deleteButton}
        primary={<Button label={t('common.save')} isBusy={isSaving} onPress={submitName} />}
      />
    </>
  );
}
