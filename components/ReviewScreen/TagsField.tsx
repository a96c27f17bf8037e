import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TagChip } from '@/components/common/TagChip';
import { TagChooser } from '@/components/common/TagChooser';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/components/ui/theme';
import { isSameTagName } from '@/domain/tags';
import { useModal } from '@/hooks/useModal';
import { useAppSelector } from '@/hooks/useRedux';
import { selectTagUsages } from '@/redux/selectors/tags';
import { toggleItem } from '@/utils/toggleItem';

import { useFormField } from './useReceiptForm';

const FREQUENT_TAG_COUNT = 3;

/** Offers `preferredNames` first, then the most used tags. The rest are in the sheet. */
export function TagsField({ preferredNames }: { preferredNames: string[] }): ReactNode {
  const { t } = useTranslation();
  const modal = useModal();
  const { value: selectedNames, editValue } = useFormField('tagNames');
  const storedNames = useAppSelector(selectTagUsages).map((tag) => tag.name);

  const shownNames = [...new Set([...preferredNames, ...storedNames.slice(0, FREQUENT_TAG_COUNT), ...selectedNames])];

  function addTag(typedName: string): void {
    const name = [...selectedNames, ...storedNames].find((known) => isSameTagName(known, typedName)) ?? typedName;
    editValue([...new Set([...selectedNames, name])]);
    modal.close();
  }

  return (
    <View style={styles.field}>
      <ChipGroup>
        {shownNames.map((name) => (
          <TagChip
            key={name}
            name={name}
            isSelected={selectedNames.includes(name)}
            onToggle={() => editValue(toggleItem(selectedNames, name))}
          />
        ))}
        <Chip
          leadingIcon="plus"
          label={t(shownNames.length > 0 ? 'selection.tag' : 'tags.add')}
          accessibleName={t('tags.add')}
          onPress={modal.open}
        />
      </ChipGroup>
      <Sheet modal={modal} title={t('tags.add')}>
        <TagChooser onChoose={addTag} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 14, paddingVertical: SPACING.xs },
});
