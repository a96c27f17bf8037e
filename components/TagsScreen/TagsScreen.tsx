import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { NAVIGATION_ROW_INSET, NavigationRow } from '@/components/ui/NavigationRow';
import { Sheet } from '@/components/ui/Sheet';
import { StackScreen } from '@/components/ui/StackScreen';
import type { Tag } from '@/domain/records';
import { useModal } from '@/hooks/useModal';
import { useAppSelector } from '@/hooks/useRedux';
import { selectTagUsages } from '@/redux/selectors/tags';

import { TagEditor } from './TagEditor';
import { useTagActions } from './useTagActions';

export function TagsScreen(): ReactNode {
  const { t } = useTranslation();
  const tags = useAppSelector(selectTagUsages);
  const editorModal = useModal();
  const [editedTag, setEditedTag] = useState<Tag | null>(null);
  const { renameOrMerge, confirmAndDelete, isBusy } = useTagActions(editorModal);

  function openEditor(tag: Tag): void {
    setEditedTag(tag);
    editorModal.open();
  }

  if (tags.length === 0) {
    return (
      <StackScreen title={t('tags.title')}>
        <EmptyState icon="tag-outline" title={t('tags.emptyTitle')} message={t('tags.emptyMessage')} />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('tags.title')}>
      <Card separatorInset={NAVIGATION_ROW_INSET}>
        {tags.map((tag) => (
          <NavigationRow
            key={tag.id}
            icon="tag-outline"
            label={tag.name}
            value={t('common.receiptCount', { count: tag.receiptCount })}
            isBusy={isBusy && tag.id === editedTag?.id}
            onPress={() => openEditor(tag)}
          />
        ))}
      </Card>
      <Footnote text={t('tags.hint')} />
      <Sheet modal={editorModal} title={t('tags.edit')}>
        {editedTag && (
          <TagEditor
            initialName={editedTag.name}
            onRename={(name) => renameOrMerge(editedTag, name)}
            onDelete={() => confirmAndDelete(editedTag)}
          />
        )}
      </Sheet>
    </StackScreen>
  );
}
