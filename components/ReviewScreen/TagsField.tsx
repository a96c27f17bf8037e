import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TagChooser } from '@/components/common/TagChooser';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/components/ui/theme';
import { listTagChoices } from '@/domain/receiptFormHints';
import { isSameTagName } from '@/domain/tags';
import { useModal } from '@/hooks/useModal';
import { useAppSelector } from '@/hooks/useRedux';
import { selectTagUsages } from '@/redux/selectors/tags';

import { ChipScroller } from './ChipScroller';
import { useFormField, type ReceiptForm } from './useReceiptForm';

const FREQUENT_TAG_COUNT = 20;

/** Offers the receipt's own tags, then `preferredNames`, then the most used. The rest are in the sheet. */
export function TagsField({ form, preferredNames }: { form: ReceiptForm; preferredNames: string[] }): ReactNode {
  const { t } = useTranslation();
  const modal = useModal();
  const tags = useAppSelector(selectTagUsages);
  const { value: selectedNames, editValue } = useFormField(form, 'tagNames');
  // These keep their position when they are turned off.
  const [leadingNames, setLeadingNames] = useState(selectedNames);
  const frequentNames = tags.slice(0, FREQUENT_TAG_COUNT).map(({ name }) => name);
  const choices = listTagChoices(tags, [...leadingNames, ...preferredNames, ...frequentNames], selectedNames);

  function setTagSelected(name: string, isSelected: boolean): void {
    const otherNames = selectedNames.filter((selectedName) => !isSameTagName(selectedName, name));
    editValue(isSelected ? [...otherNames, name] : otherNames);
  }

  function addTag(name: string): void {
    setLeadingNames([name, ...leadingNames]);
    setTagSelected(name, true);
    modal.closeModal();
  }

  return (
    <View style={styles.row}>
      {/* The key scrolls the row back to its start, where an added tag appears. */}
      <ChipScroller key={leadingNames.length}>
        <Chip
          leadingIcon="plus"
          label={t(choices.length > 0 ? 'reviewFields.tag' : 'tags.add')}
          accessibleName={t('tags.add')}
          onPress={modal.openModal}
        />
        {choices.map(({ name, color, isSelected }) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            tone={color}
            isSelected={isSelected}
            onPress={() => setTagSelected(name, !isSelected)}
          />
        ))}
      </ChipScroller>
      <Sheet modal={modal} title={t('tags.add')}>
        <TagChooser onChoose={addTag} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
});
