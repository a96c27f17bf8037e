import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { Sheet } from '@/components/ui/Sheet';
import { StackScreen } from '@/components/ui/StackScreen';
import { SPACING } from '@/components/ui/theme';
import type { Tag } from '@/domain/records';
import { useModal } from '@/hooks/useModal';
import { useAppSelector } from '@/hooks/useRedux';
import { selectTagUsages } from '@/redux/selectors/tags';

import { TagEditor } from './TagEditor';
import { TagRow } from './TagRow';

export function TagsScreen(): ReactNode {
  const { t } = useTranslation();
  const tags = useAppSelector(selectTagUsages);
  const editorModal = useModal();
  const [editedTag, setEditedTag] = useState<Tag | null>(null);

  function openEditor(tag: Tag | null): void {
    setEditedTag(tag);
    editorModal.openModal();
  }

  return (
    <StackScreen
      title={t('tags.title')}
      isScrollable={false}
      footer={<Button icon="plus" label={t('tags.new')} onPress={() => openEditor(null)} />}
    >
      {tags.length === 0 ? (
        <EmptyState icon="tag-outline" title={t('tags.emptyTitle')} message={t('tags.emptyMessage')} />
      ) : (
        <FlashList
          data={tags}
          keyExtractor={(tag) => tag.id}
          renderItem={({ item: tag, index }) => (
            <TagRow
              tag={tag}
              isFirst={index === 0}
              isLast={index === tags.length - 1}
              onPress={() => openEditor(tag)}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          ListFooterComponent={<Footnote text={t('tags.hint')} />}
          ListFooterComponentStyle={styles.footer}
        />
      )}
      <Sheet modal={editorModal} title={t(editedTag ? 'tags.edit' : 'tags.new')}>
        <TagEditor tag={editedTag} onDone={editorModal.closeModal} />
      </Sheet>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
