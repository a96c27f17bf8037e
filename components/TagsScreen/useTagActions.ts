import { useTranslation } from 'react-i18next';

import type { Tag } from '@/domain/records';
import { findTagByName } from '@/domain/tags';
import { useDialog } from '@/hooks/useDialog';
import type { ModalController } from '@/hooks/useModal';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { selectTags } from '@/redux/selectors/tags';
import { deleteTag, renameTag } from '@/redux/thunks/tags';
import { showErrorToast, showToast } from '@/utils/toast';

interface TagActions {
  renameOrMerge: (tag: Tag, name: string) => void;
  confirmAndDelete: (tag: Tag) => void;
  isBusy: boolean;
}

export function useTagActions(editorModal: ModalController): TagActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const tags = useAppSelector(selectTags);

  const [renameOrMerge, isRenaming] = useTask(async (tag: Tag, name: string) => {
    editorModal.close();
    if (name === tag.name) return;

    const mergeTarget = findTagByName(
      tags.filter(({ id }) => id !== tag.id),
      name,
    );
    if (mergeTarget) {
      const choice = await showDialog({
        title: t('tags.mergeTitle', { name: mergeTarget.name }),
        message: t('tags.mergeMessage', { source: tag.name, name: mergeTarget.name }),
        confirmLabel: t('tags.merge'),
      });
      if (choice !== 'confirm') return;
    }
    await dispatch(renameTag({ tagId: tag.id, name })).unwrap();
    showToast('success', mergeTarget ? t('tags.merged', { name: mergeTarget.name }) : t('tags.renamed', { name }));
  }, showErrorToast);

  const [confirmAndDelete, isDeleting] = useTask(async (tag: Tag) => {
    editorModal.close();
    const choice = await showDialog({
      title: t('tags.deleteTitle', { name: tag.name }),
      message: t('tags.deleteMessage'),
      confirmLabel: t('tags.delete'),
      isDestructive: true,
    });
    if (choice !== 'confirm') return;
    await dispatch(deleteTag(tag.id)).unwrap();
    showToast('success', t('tags.deleted'));
  }, showErrorToast);

  return { renameOrMerge, confirmAndDelete, isBusy: isRenaming || isDeleting };
}
