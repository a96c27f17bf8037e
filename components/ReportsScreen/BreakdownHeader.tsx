import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Footnote } from '@/components/ui/Footnote';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/components/ui/theme';

import { GROUPINGS, type Grouping } from './breakdownItems';

interface BreakdownHeaderProps {
  grouping: Grouping;
  hasOverlappingTags: boolean;
  onChange: (grouping: Grouping) => void;
}

export function BreakdownHeader({ grouping, hasOverlappingTags, onChange }: BreakdownHeaderProps): ReactNode {
  const { t } = useTranslation();
  const options = GROUPINGS.map((value) => ({ value, label: t(`reports.${value}`) }));
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <AppText role="heading" variant="rowTitle" style={styles.title}>
          {t('reports.breakdown')}
        </AppText>
        <SegmentedControl label={t('reports.breakdown')} options={options} value={grouping} onChange={onChange} />
      </View>
      {grouping === 'tags' && hasOverlappingTags && <Footnote text={t('reports.overlapNote')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  title: { paddingHorizontal: SPACING.xs },
});
