import type { ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { DEADLINE_ICONS } from '@/components/ui/deadlineIcons';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/components/ui/theme';
import { ValidationMessage } from '@/components/ui/ValidationMessage';
import { findDeadline } from '@/domain/deadlines';
import type { DeadlineKind, Receipt } from '@/domain/records';
import { useModal } from '@/hooks/useModal';

import { DeadlineDateButton } from './DeadlineDateButton';
import type { DeadlineEntry } from './deadlinesForm';
import { DeadlineShortcuts } from './DeadlineShortcuts';
import { LeadDayChips } from './LeadDayChips';
import { ReminderStatus } from './ReminderStatus';

interface DeadlineCardProps {
  receipt: Receipt;
  kind: DeadlineKind;
  entry: DeadlineEntry;
  error: FieldError | undefined;
  onChange: (entry: DeadlineEntry) => void;
}

export function DeadlineCard({ receipt, kind, entry, error, onChange }: DeadlineCardProps): ReactNode {
  const { t } = useTranslation();
  const pickerModal = useModal();
  const { isEnabled, date, leadDays } = entry;
  const title = t(`deadlines.${kind}Title`);

  function toggleDeadline(): void {
    onChange({ ...entry, isEnabled: !isEnabled });
    if (!isEnabled && date === null) pickerModal.openModal();
  }

  return (
    <>
      <Card>
        <SwitchRow icon={DEADLINE_ICONS[kind]} label={title} isOn={isEnabled} onToggle={toggleDeadline} />
        {isEnabled && (
          <View style={styles.details}>
            <DeadlineDateButton date={date} onPress={pickerModal.openModal} />
            <ValidationMessage error={error} />
            <AppText variant="label" color="textSecondary" style={styles.remindLabel}>
              {t('deadlines.remindAt')}
            </AppText>
            <LeadDayChips value={leadDays} onChange={(chosenDays) => onChange({ ...entry, leadDays: chosenDays })} />
            {date !== null && (
              <ReminderStatus fields={{ kind, date, leadDays }} storedDeadline={findDeadline(receipt, kind)} />
            )}
          </View>
        )}
      </Card>
      <DatePickerSheet
        modal={pickerModal}
        title={title}
        value={date}
        onChange={(chosenDate) => onChange({ ...entry, date: chosenDate })}
        renderShortcuts={(chooseDate) =>
          receipt.transactionDate !== null && (
            <DeadlineShortcuts kind={kind} purchaseDate={receipt.transactionDate} value={date} onChange={chooseDate} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  remindLabel: { marginTop: SPACING.sm },
});
