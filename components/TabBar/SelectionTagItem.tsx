import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TagChooser } from '@/components/common/TagChooser';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { Receipt, Tag } from '@/domain/records';
import { useModal } from '@/hooks/useModal';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { selectSelectionTags } from '@/redux/selectors/selection';
import { tagReceipts, untagReceipts } from '@/redux/thunks/tags';
import { showErrorToast, showToast } from '@/utils/toast';

import { FloatingBarItem } from './FloatingBarItem';

/** Opens a sheet that adds a tag to the selected `receipts`, or removes one from them. */
export function SelectionTagItem({ receipts }: { receipts: Receipt[] }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const modal = useModal();
  const removableTags = useAppSelector(selectSelectionTags);
  const receiptIds = receipts.map(({ id }) => id);

  const [addTag, isAdding] = useTask(async (tagName: string) => {
    modal.closeModal();
    const { name, count } = await dispatch(tagReceipts({ receiptIds, tagName })).unwrap();
    if (count > 0) showToast('success', t('selection.tagged', { count, name }));
    else showToast('info', t('selection.alreadyTagged', { name }));
  }, showErrorToast);

  const [removeTag, isRemoving] = useTask(async ({ id: tagId, name }: Tag) => {
    modal.closeModal();
    const count = await dispatch(untagReceipts({ receiptIds, tagId })).unwrap();
    showToast('success', t('selection.untagged', { count, name }));
  }, showErrorToast);

  return (
    <>
      <FloatingBarItem
        icon="tag-outline"
        label={t('selection.tag')}
        isBusy={isAdding || isRemoving}
        isDisabled={receipts.length === 0}
        onPress={modal.openModal}
      />
      <Sheet modal={modal} title={t('tags.title')} note={t('common.receiptCount', { count: receipts.length })}>
        <TagChooser onChoose={addTag} />
        {removableTags.length > 0 && (
          <Section title={t('selection.removeTitle')}>
            <ChipGroup>
              {removableTags.map((tag) => (
                <Chip
                  key={tag.id}
                  tone={tag.color}
                  label={tag.name}
                  accessibleName={t('selection.removeTag', { name: tag.name })}
                  isSelected
                  trailingIcon="close"
                  onPress={() => removeTag(tag)}
                />
              ))}
            </ChipGroup>
          </Section>
        )}
      </Sheet>
    </>
  );
}
