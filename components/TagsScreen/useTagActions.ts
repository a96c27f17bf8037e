import { useTranslation } from 'react-i18next';

import type { Tag } from '@/domain/records';
import { findTagByName, type TagFields } from '@/domain/tags';
import { useDialog } from '@/hooks/useDialog';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { selectTags } from '@/redux/selectors/tags';
import { createTag, deleteTag, updateTag } from '@/redux/thunks/tags';
import { showErrorToast, showToast } from '@/utils/toast';

interface TagActions {
  /** Creates a tag when `tag` is null. */
  saveTag: (tag: Tag | null, fields: TagFields) => void;
  isSaving: boolean;
  confirmAndDelete: (tag: Tag) => void;
  isDeleting: boolean;
}

export function useTagActions(onDone: () => void): TagActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const tags = useAppSelector(selectTags);

  function reportSuccess(message: string): void {
    onDone();
    showToast('success', message);
  }

  async function saveNewTag(fields: TagFields): Promise<void> {
    const isCreated = await dispatch(createTag(fields)).unwrap();
    if (isCreated) reportSuccess(t('tags.created', { name: fields.name }));
    else showToast('info', t('tags.exists', { name: fields.name }));
  }

  async function saveChanges(tag: Tag, fields: TagFields): Promise<void> {
    if (fields.name === tag.name && fields.color === tag.color) return onDone();

    const otherTags = tags.filter(({ id }) => id !== tag.id);
    const mergeTarget = findTagByName(otherTags, fields.name);
    if (mergeTarget) {
      const choice = await showDialog({
        title: t('tags.mergeTitle', { name: mergeTarget.name }),
        message: t('tags.mergeMessage', { source: tag.name, name: mergeTarget.name }),
        confirmLabel: t('tags.merge'),
      });
      if (choice !== 'confirm') return;
    }
    await dispatch(updateTag({ tagId: tag.id, ...fields })).unwrap();
    reportSuccess(mergeTarget ? t('tags.merged', { name: mergeTarget.name }) : t('tags.saved', { name: fields.name }));
  }

  const [saveTag, isSaving] = useTask(
    (tag: Tag | null, fields: TagFields) => (tag ? saveChanges(tag, fields) : saveNewTag(fields)),
    showErrorToast,
  );

  const [confirmAndDelete, isDeleting] = useTask(async (tag: Tag) => {
    const choice = await showDialog({
      title: t('tags.deleteTitle', { name: tag.name }),
      message: t('tags.deleteMessage'),
      confirmLabel: t('tags.delete'),
      isDestructive: true,
    });
    if (choice !== 'confirm') return;
    await dispatch(deleteTag(tag.id)).unwrap();
    reportSuccess(t('tags.deleted'));
  }, showErrorToast);

  return { saveTag, isSaving, confirmAndDelete, isDeleting };
}
