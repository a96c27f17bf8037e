import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SummaryLine } from '@/components/common/SummaryLine';
import { RADIUS, SPACING, useColors } from '@/components/ui/theme';
import { listResultReceipts, type SearchResult } from '@/domain/search/searchSections';
import { summarizeReceipts } from '@/domain/totals';

export const ResultSummary = memo(function ResultSummary({ result }: { result: SearchResult }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.strip, { backgroundColor: colors.primarySoft }]}>
      <SummaryLine summary={summarizeReceipts(listResultReceipts(result))} />
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { padding: SPACING.sm, borderRadius: RADIUS.input },
});
