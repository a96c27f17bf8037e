import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Footnote } from '@/components/ui/Footnote';
import { FramedInput } from '@/components/ui/FramedInput';
import { SPACING } from '@/components/ui/theme';
import { ValidationMessage } from '@/components/ui/ValidationMessage';
import { useTagNameForm } from '@/hooks/useTagNameForm';
import { useTagOptions } from '@/hooks/useTagOptions';

/** An input for a new tag, above the existing tags that match it. */
export function TagChooser({ onChoose }: { onChoose: (tagName: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { typedName, error, inputProps, submitName } = useTagNameForm('', onChoose);
  const { tags, omittedTagCount } = useTagOptions(typedName);

  return (
    <>
      <View style={styles.inputRow}>
        <FramedInput icon="tag-outline" autoFocus={tags.length === 0} style={styles.input} {...inputProps} />
        <Button label={t('tags.create')} onPress={submitName} />
      </View>
      <ValidationMessage error={error} />
      <ChipGroup>
        {tags.map((tag) => (
          <Chip key={tag.id} tone={tag.color} label={tag.name} onPress={() => onChoose(tag.name)} />
        ))}
      </ChipGroup>
      {omittedTagCount > 0 && <Footnote text={t('tags.omitted', { count: omittedTagCount })} />}
    </>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', gap: SPACING.sm },
  input: { flex: 1 },
});
