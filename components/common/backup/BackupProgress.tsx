import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/components/ui/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ValueLine } from './ValueLine';

export function BackupProgress({ label, percentage }: { label: string; percentage: number }): ReactNode {
  useAnnouncement(label);
  return (
    <Card style={styles.card}>
      <ValueLine label={label} value={`${percentage}%`} />
      <ProgressBar fraction={percentage / 100} label={label} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
