import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Footnote } from '@/components/ui/Footnote';
import { SPACING } from '@/components/ui/theme';

interface BulkChoiceProps {
  conflictCount: number;
  chosenCount: number;
  onChoose: (usesBackup: boolean) => void;
}

export function BulkChoice({ conflictCount, chosenCount, onChoose }: BulkChoiceProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="rowTitle" style={styles.title}>
        {t('restore.conflicts', { count: conflictCount })}
      </AppText>
      <Footnote text={t('restore.conflictsHint')} />
      {conflictCount > 1 && (
        <ChipGroup>
          <Chip
            role="radio"
            label={t('restore.keepAll')}
            isSelected={chosenCount === 0}
            onPress={() => onChoose(false)}
          />
          <Chip
            role="radio"
            label={t('restore.replaceAll')}
            isSelected={chosenCount === conflictCount}
            onPress={() => onChoose(true)}
          />
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, marginTop: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs },
});
