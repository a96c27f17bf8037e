import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FramedInput } from '@/components/ui/FramedInput';
import { SPACING } from '@/components/ui/theme';
import { ValidationMessage } from '@/components/ui/ValidationMessage';
import { normalizeSearchText } from '@/domain/text';
import { useAppSelector } from '@/hooks/useRedux';
import { useTagNameForm } from '@/hooks/useTagNameForm';
import { selectTagUsages } from '@/redux/selectors/tags';

/** An input for a new tag, above the existing tags that match it. */
export function TagChooser({ onChoose }: { onChoose: (tagName: string) => void }): ReactNode {
  const { t } = useTranslation();
  const tags = useAppSelector(selectTagUsages);
  const { typedName, error, inputProps, submitName } = useTagNameForm('', onChoose);
  const searchText = normalizeSearchText(typedName).trim();

  return (
    <>
      <View style={styles.inputRow}>
        <FramedInput icon="tag-outline" autoFocus={tags.length === 0} style={styles.input} {...inputProps} />
        <Button label={t('tags.create')} onPress={submitName} />
      </View>
      <ValidationMessage error={error} />
      <ChipGroup>
        {tags
          .filter((tag) => normalizeSearchText(tag.name).includes(searchText))
          .map((tag) => (
            <Chip key={tag.id} label={tag.name} onPress={() => onChoose(tag.name)} />
          ))}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', gap: SPACING.sm },
  input: { flex: 1 },
});
