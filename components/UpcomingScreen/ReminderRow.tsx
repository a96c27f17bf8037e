import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReceiptThumbnail } from '@/components/common/ReceiptThumbnail';
import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING, TONES, useColors } from '@/components/ui/theme';
import { getCalendarDate } from '@/domain/dates';
import type { Reminder } from '@/domain/reminders';
import { useFormat } from '@/hooks/useFormat';
import { openReceipt } from '@/navigation/receipt';

export function ReminderRow({ reminder, isSoon }: { reminder: Reminder; isSoon: boolean }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate, formatStoreName } = useFormat();
  const { receipt, deadline, fireAt, leadDayCount } = reminder;
  const { foreground, background } = TONES[isSoon ? 'danger' : 'neutral'];
  const deadlineText =
    leadDayCount === 0
      ? t(`upcoming.${deadline.kind}ThatDay`)
      : t(`upcoming.${deadline.kind}On`, { date: formatDate(deadline.date, 'monthDay') });

  return (
    <HapticPressable onPress={() => openReceipt(receipt.id)} style={styles.row}>
      <View style={[styles.dateTile, { backgroundColor: colors[background] }]}>
        <AppText variant="tag" color={foreground} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.month}>
          {formatDate(getCalendarDate(fireAt), 'shortMonth')}
        </AppText>
        <AppText variant="heading" color={isSoon ? foreground : 'text'} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {fireAt.getDate()}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {formatStoreName(receipt)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {deadlineText}
        </AppText>
      </View>
      <ReceiptThumbnail path={receipt.thumbUri} />
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  dateTile: { minWidth: 46, alignItems: 'center', padding: 6, borderRadius: RADIUS.input },
  month: { fontSize: 11, marginBottom: -2, textTransform: 'uppercase' },
  texts: { flex: 1, gap: 2 },
});
