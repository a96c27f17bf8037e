import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { StackScreen } from '@/components/ui/StackScreen';
import { SPACING } from '@/components/ui/theme';
import type { ReceiptConflict } from '@/domain/backup/conflicts';
import { hasChanges } from '@/domain/backup/summary';
import type { PreparedRestore } from '@/redux/thunks/prepareRestore';

import { BulkChoice } from './BulkChoice';
import { ConflictCard } from './ConflictCard';
import { PreviewHeader } from './PreviewHeader';

interface PreviewStepProps {
  preparedRestore: PreparedRestore;
  status: ReactNode;
  isRunning: boolean;
  onRestore: (chosenConflicts: ReceiptConflict[]) => void;
}

export function PreviewStep({ preparedRestore, status, isRunning, onRestore }: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { summary, conflicts, tags } = preparedRestore;
  const [chosenConflicts, setChosenConflicts] = useState(() => new Set<ReceiptConflict>());

  function chooseVersion(changedConflicts: ReceiptConflict[], usesBackup: boolean): void {
    if (isRunning) return;
    const nextConflicts = new Set(chosenConflicts);
    for (const conflict of changedConflicts) {
      if (usesBackup) nextConflicts.add(conflict);
      else nextConflicts.delete(conflict);
    }
    setChosenConflicts(nextConflicts);
  }

  const header = (
    <View style={styles.header}>
      <PreviewHeader {...preparedRestore} />
      {conflicts.length > 0 && (
        <BulkChoice
          conflictCount={conflicts.length}
          chosenCount={chosenConflicts.size}
          onChoose={(usesBackup) => chooseVersion(conflicts, usesBackup)}
        />
      )}
    </View>
  );
  const count = chosenConflicts.size;
  const choiceText = count > 0 ? t('restore.chosenCount', { count }) : t('restore.noneChosen');
  const footer = (
    <>
      {status || (conflicts.length > 0 && <Footnote isCentered text={choiceText} />)}
      {hasChanges(summary) || count > 0 ? (
        <Button label={t('restore.apply')} isBusy={isRunning} onPress={() => onRestore([...chosenConflicts])} />
      ) : (
        <Button label={t('common.done')} onPress={router.back} />
      )}
    </>
  );

  return (
    <StackScreen title={t('restore.title')} footer={footer} isScrollable={false}>
      <FlashList
        data={conflicts}
        keyExtractor={({ localVersion }) => localVersion.id}
        renderItem={({ item }) => (
          <ConflictCard
            conflict={item}
            tags={tags}
            usesBackup={chosenConflicts.has(item)}
            onChoose={(usesBackup) => chooseVersion([item], usesBackup)}
          />
        )}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
