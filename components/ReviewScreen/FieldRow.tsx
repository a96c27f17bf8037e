import type { ReactNode } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useIsSingleColumn } from '@/components/ui/layout';
import { ScrollTarget } from '@/components/ui/ScrollTarget';
import { RADIUS, SPACING, useColors } from '@/components/ui/theme';
import type { PageRegion } from '@/domain/recognition';

import { FieldCrop } from './FieldCrop';

interface FieldRowProps {
  ref: RefCallBack;
  label: string;
  /** Replaces `label`, and highlights the row. */
  warning?: string | false;
  isLoading?: boolean;
  /** Where the value is printed. */
  region?: PageRegion | null;
  input: ReactNode;
  /** Shown beside the input when there is no `region`. */
  accessory?: ReactNode;
  /** The error and the suggestions, under the input. */
  children: ReactNode;
}

export function FieldRow({
  ref,
  label,
  warning,
  isLoading,
  region,
  input,
  accessory,
  children,
}: FieldRowProps): ReactNode {
  const colors = useColors();
  const isSingleColumn = useIsSingleColumn();

  return (
    <ScrollTarget ref={ref} style={[styles.row, { backgroundColor: warning ? colors.warningSoft : colors.surface }]}>
      <View style={isSingleColumn ? styles.singleColumn : styles.twoColumns}>
        <View style={!isSingleColumn && styles.inputColumn}>
          <View style={styles.labelLine}>
            {warning && <Icon name="alert-circle-outline" color="warning" size={14} />}
            <AppText variant="tag" color={warning ? 'warning' : 'textSecondary'} style={styles.label}>
              {warning || label}
            </AppText>
          </View>
          {input}
          {isLoading && <View style={[styles.skeleton, { backgroundColor: colors.surfaceMuted }]} />}
        </View>
        {region ? <FieldCrop fieldLabel={label} region={region} /> : accessory}
      </View>
      {children}
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  singleColumn: { paddingVertical: SPACING.sm },
  twoColumns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  inputColumn: { flex: 1, paddingTop: SPACING.sm, marginBottom: -SPACING.xs },
  // The label overlaps the empty top of the input's touch target.
  labelLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginBottom: -SPACING.sm,
    zIndex: 1,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
  skeleton: {
    position: 'absolute',
    bottom: SPACING.md,
    width: '40%',
    height: SPACING.lg,
    borderRadius: RADIUS.tag,
    pointerEvents: 'none',
  },
});
