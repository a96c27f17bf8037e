import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/components/ui/theme';
import type { PreparedRestore } from '@/redux/thunks/restoreBackup';

import { ValueLine } from './ValueLine';

const CHANGE_COUNTS = ['addedReceiptCount', 'updatedReceiptCount', 'recoveredImageCount', 'addedTagCount'] as const;

interface RestorePreviewProps {
  summary: PreparedRestore['summary'];
  onRestore: () => void;
  onCancel: () => void;
}

export function RestorePreview({ summary, onRestore, onCancel }: RestorePreviewProps): ReactNode {
  const { t, i18n } = useTranslation();

  if (CHANGE_COUNTS.every((countName) => summary[countName] === 0)) {
    return (
      <>
        <Banner icon="check-circle-outline" message={t('backup.upToDate')} />
        <Button label={t('common.done')} onPress={onCancel} />
      </>
    );
  }
  return (
    <>
      <Card separatorInset={0} style={styles.card}>
        {[...CHANGE_COUNTS, 'unchangedReceiptCount' as const]
          .filter((countName) => summary[countName] > 0)
          .map((countName) => (
            <ValueLine
              key={countName}
              label={t(`backup.${countName}`)}
              value={summary[countName].toLocaleString(i18n.language)}
            />
          ))}
      </Card>
      <ButtonRow
        secondary={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
        primary={<Button label={t('backup.restore')} onPress={onRestore} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg },
});
