import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SummaryLine } from '@/components/common/SummaryLine';
import { RADIUS, SPACING, useColors } from '@/components/ui/theme';
import type { ReceiptSummary } from '@/domain/totals';

export function ResultSummary({ summary }: { summary: ReceiptSummary }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.strip, { backgroundColor: colors.primarySoft }]}>
      <SummaryLine summary={summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { padding: SPACING.sm, borderRadius: RADIUS.input },
});
