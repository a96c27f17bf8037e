import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useIsSingleColumn } from '@/components/ui/layout';
import { RADIUS, SPACING, useColors } from '@/components/ui/theme';
import type { BoundingBox } from '@/domain/parser/types';

import { FieldCrop } from './FieldCrop';
import type { FieldStatus } from './fieldStatus';
import type { DraftScan } from './useDraftScan';

const HORIZONTAL_PADDING = 14;
const SIDE_CROP_WIDTH_FRACTION = 0.38;
// A longer line of print is too small to read beside the input, so it goes underneath at full width.
const MAX_SIDE_CROP_ASPECT_RATIO = 10;

interface RecognizedFieldProps {
  name: 'store' | 'date' | 'total';
  status: FieldStatus;
  scan: DraftScan | null;
  box: BoundingBox | undefined;
  input: ReactNode;
  /** Shown beside the input when there is no crop. */
  accessory?: ReactNode;
  /** The error and the suggestions, under the input. */
  children: ReactNode;
}

/** The layout that the three recognized fields share: label, input, source crop and highlight. */
export function RecognizedField({
  name,
  status,
  scan,
  box,
  input,
  accessory,
  children,
}: RecognizedFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { width: windowWidth } = useWindowDimensions();
  const hasLongCrop = box !== undefined && box.width / box.height > MAX_SIDE_CROP_ASPECT_RATIO;
  const isSingleColumn = useIsSingleColumn() || hasLongCrop;
  const cropWidth = isSingleColumn
    ? windowWidth - 2 * (SPACING.lg + HORIZONTAL_PADDING)
    : windowWidth * SIDE_CROP_WIDTH_FRACTION;
  const isHighlighted = status === 'missing' || status === 'uncertain';
  const fieldLabel = t(`receipt.${name}`);
  const warningLabel = t(status === 'missing' ? `review.${name}Missing` : `review.${name}Uncertain`);

  return (
    <View style={[styles.field, isHighlighted && { backgroundColor: colors.warningSoft }]}>
      <View style={isSingleColumn ? styles.singleColumn : styles.twoColumns}>
        <View style={!isSingleColumn && styles.inputColumn}>
          <View style={styles.labelLine}>
            {isHighlighted && <Icon name="alert-circle-outline" color="warning" size={14} />}
            <AppText variant="tag" color={isHighlighted ? 'warning' : 'textSecondary'} style={styles.label}>
              {isHighlighted ? warningLabel : fieldLabel}
            </AppText>
          </View>
          {status === 'recognizing' && <View style={[styles.skeleton, { backgroundColor: colors.surfaceMuted }]} />}
          {input}
        </View>
        {scan?.recognition && box ? (
          <FieldCrop
            label={t('review.crop', { field: fieldLabel })}
            imageUri={scan.imageUri}
            imageSize={scan.recognition.imageSize}
            box={box}
            width={Math.round(cropWidth)}
          />
        ) : (
          accessory
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: HORIZONTAL_PADDING, paddingVertical: SPACING.xs },
  singleColumn: { paddingVertical: SPACING.sm },
  twoColumns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  inputColumn: { flex: 1, paddingTop: SPACING.sm, marginBottom: -SPACING.xs },
  // The label overlaps the empty top of the input's touch target.
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: 2, marginBottom: -SPACING.sm },
  label: { flexShrink: 1 },
  skeleton: {
    position: 'absolute',
    bottom: SPACING.md,
    width: 130,
    height: 16,
    borderRadius: RADIUS.tag,
    pointerEvents: 'none',
  },
});
