import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { useBottomMargin } from '@/components/ui/layout';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/components/ui/theme';
import { ToastSpacer } from '@/components/ui/ToastSpacer';
import type { Tag } from '@/domain/records';
import { useModal } from '@/hooks/useModal';
import { useAppSelector } from '@/hooks/useRedux';
import { selectTagUsages } from '@/redux/selectors/tags';

import { TagEditor } from './TagEditor';
import { TagRow } from './TagRow';

export function TagsScreen(): ReactNode {
  const { t } = useTranslation();
  const tags = useAppSelector(selectTagUsages);
  const paddingBottom = useBottomMargin();
  const editorModal = useModal();
  const [editedTag, setEditedTag] = useState<Tag | null>(null);

  function openEditor(tag: Tag | null): void {
    setEditedTag(tag);
    editorModal.open();
  }

  const footer = (
    <View style={[styles.footer, { paddingBottom }]}>
      <ToastSpacer />
      <Button icon="plus" label={t('tags.new')} onPress={() => openEditor(null)} />
    </View>
  );
  return (
    <Screen footer={footer}>
      <NavigationHeader title={t('tags.title')} />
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
        <TagEditor tag={editedTag} onDone={editorModal.close} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
