import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReceiptThumbnail } from '@/components/common/ReceiptThumbnail';
import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { useIsSingleColumn } from '@/components/ui/layout';
import { SPACING } from '@/components/ui/theme';
import { countDaysUntil } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import type { DueDeadline } from '@/domain/upcoming';
import { useFormat } from '@/hooks/useFormat';
import { openReceipt } from '@/navigation/receipt';

import { DAYS_LEFT_TILE_WIDTH, DaysLeftTile } from './DaysLeftTile';

/** Aligns a separator with the store name. */
export const DUE_DEADLINE_ROW_INSET = DAYS_LEFT_TILE_WIDTH + 2 * SPACING.md;

export function DueDeadlineRow({ deadline, receipt, today }: DueDeadline & { today: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatStoreName } = useFormat();
  const isSingleColumn = useIsSingleColumn();
  const dayCount = countDaysUntil(deadline.date, today);
  const [memoLine] = receipt.memo.trim().split(/[\r\n]/);

  function describeDate(): string {
    if (dayCount > 1) return formatDate(deadline.date, 'monthDayWeekday');
    return t(dayCount === 0 ? 'upcoming.today' : 'upcoming.tomorrow', { date: formatDate(deadline.date, 'monthDay') });
  }

  return (
    <HapticPressable onPress={() => openReceipt(receipt.id)} style={styles.row}>
      <DaysLeftTile dayCount={dayCount} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {formatStoreName(receipt)}
        </AppText>
        {Boolean(memoLine) && <AppText numberOfLines={1}>{memoLine}</AppText>}
        <AppText variant="caption" color="textSecondary">
          {t(`upcoming.${deadline.kind}Due`, { date: describeDate() })}
        </AppText>
      </View>
      {!isSingleColumn && <ReceiptThumbnail receipt={receipt} />}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
});
