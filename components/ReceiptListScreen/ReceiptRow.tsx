import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ReceiptThumbnail } from '@/components/common/ReceiptThumbnail';
import { THUMBNAIL_WIDTH } from '@/components/common/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { CardSegment, type SegmentPosition } from '@/components/ui/CardSegment';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { useIsSingleColumn } from '@/components/ui/layout';
import { SPACING } from '@/components/ui/theme';
import type { CalendarDate, Receipt } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { openReceipt } from '@/navigation/receipt';
import { toggleSelection } from '@/redux/selectionSlice';
import { selectIsSelecting, selectSelectedIds } from '@/redux/selectors/selection';

import { PrintedMatchLine } from './PrintedMatchLine';
import { RowDetails } from './RowDetails';
import { RowHighlight } from './RowHighlight';

const CHECKBOX_SIZE = 24;

interface ReceiptRowProps extends SegmentPosition {
  receipt: Receipt;
  isHighlighted: boolean;
  today: CalendarDate;
  /** The query that matched the printed text, or null outside that section. */
  printedQuery: string | null;
}

export const ReceiptRow = memo(function ReceiptRow(props: ReceiptRowProps): ReactNode {
  const { receipt, isFirst, isLast, isHighlighted, today, printedQuery } = props;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatStoreName, formatReceiptTotal } = useFormat();
  const isSingleColumn = useIsSingleColumn();
  const isSelecting = useAppSelector(selectIsSelecting);
  const isSelected = useAppSelector((state) => selectSelectedIds(state).has(receipt.id));

  const textInset = THUMBNAIL_WIDTH + 2 * SPACING.md + (isSelecting ? CHECKBOX_SIZE + SPACING.md : 0);
  const textWidth = useWindowDimensions().width - 2 * SPACING.lg - textInset - SPACING.md;
  const hasAmount = receipt.totalMinor !== null;
  const amountColor = receipt.isRefund ? 'primary' : 'text';
  const [memoLine] = receipt.memo.trim().split(/[\r\n]/);

  function toggleRow(): void {
    dispatch(toggleSelection(receipt.id));
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast} separatorInset={textInset}>
      <HapticPressable
        testID="receipt-row"
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        accessibilityActions={[{ name: 'longpress', label: t('selection.start') }]}
        onAccessibilityAction={toggleRow}
        onPress={isSelecting ? toggleRow : () => openReceipt(receipt.id)}
        onLongPress={toggleRow}
        style={styles.row}
      >
        {isHighlighted && <RowHighlight />}
        {isSelecting && (
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'primary' : 'textSecondary'}
            size={CHECKBOX_SIZE}
          />
        )}
        <ReceiptThumbnail receipt={receipt} />
        <View style={styles.texts}>
          <View style={!isSingleColumn && styles.titleLine}>
            <AppText
              variant="rowTitle"
              color={receipt.storeName ? 'text' : 'textSecondary'}
              numberOfLines={1}
              style={styles.storeName}
            >
              {formatStoreName(receipt)}
            </AppText>
            <AppText
              variant={hasAmount ? 'rowAmount' : 'caption'}
              color={hasAmount ? amountColor : 'textSecondary'}
              numberOfLines={1}
              style={styles.amount}
            >
              {formatReceiptTotal(receipt)}
            </AppText>
          </View>
          {memoLine !== '' && (
            <AppText variant="chip" numberOfLines={1} style={styles.memo}>
              {memoLine}
            </AppText>
          )}
          <RowDetails receipt={receipt} today={today} hasMonthHeader={printedQuery === null} width={textWidth} />
          {printedQuery !== null && <PrintedMatchLine receipt={receipt} query={printedQuery} />}
        </View>
      </HapticPressable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  texts: { flex: 1, gap: SPACING.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  memo: { marginTop: -SPACING.xs, fontWeight: '400' },
  amount: { flexShrink: 0 },
  storeName: { flexShrink: 1 },
});
