import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReminderBanner } from '@/components/common/ReminderBanner';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { useIsSingleColumn } from '@/components/ui/layout';
import { ScrollTarget } from '@/components/ui/ScrollTarget';
import { StackScreen } from '@/components/ui/StackScreen';
import { getListDate } from '@/domain/dates';
import type { DeadlineFields } from '@/domain/deadlines';
import { DEADLINE_KINDS, type Receipt } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { selectSyncResult } from '@/redux/selectors/reminders';
import { saveDeadlines } from '@/redux/thunks/deadlines';
import { showErrorToast, showToast } from '@/utils/toast';

import { DeadlineCard } from './DeadlineCard';
import { deadlinesFormSchema, getInitialEntry } from './deadlinesForm';

export function DeadlinesScreen({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate, formatStoreName } = useFormat();
  // With large text the banner would fill the footer, so it scrolls with the form and can be out of view.
  const isSingleColumn = useIsSingleColumn();
  const isPermissionDenied = useAppSelector(selectSyncResult).permission === 'denied';
  const { control, formState, getValues, handleSubmit, reset } = useForm({
    resolver: zodResolver(deadlinesFormSchema),
    defaultValues: {
      return: getInitialEntry(receipt, 'return'),
      warranty: getInitialEntry(receipt, 'warranty'),
    },
  });
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);

  async function saveEntries(entries: DeadlineFields[]): Promise<void> {
    const { isChanged, areRemindersSynced } = await dispatch(
      saveDeadlines({ receiptId: receipt.id, entries }),
    ).unwrap();
    if (areRemindersSynced) {
      if (isChanged) showToast('success', t('deadlines.saved'));
      leaveScreen();
    } else if (isPermissionDenied) {
      // The banner was shown before the save, so staying would look as if nothing had happened.
      if (isChanged) showToast('info', t('deadlines.savedWithoutReminders'));
      leaveScreen();
    } else {
      // The screen stays for its banner, which says that the dates are saved and why the reminders are not.
      if (!isChanged || isSingleColumn) showToast('error', t('deadlines.retryFailed'));
      reset(getValues());
    }
  }

  const [submitForm, isSaving] = useTask(() => handleSubmit(saveEntries)(), showErrorToast);
  // While saving, the permission prompt may still be open.
  const banner = (
    <ReminderBanner hasReminders={receipt.deadlines.length > 0 && !isSaving} deadlines={receipt.deadlines} />
  );

  return (
    <StackScreen
      title={t('deadlines.title')}
      subtitle={`${formatStoreName(receipt)} · ${formatDate(getListDate(receipt), 'date')}`}
      footer={
        <>
          {!isSingleColumn && banner}
          <Button label={t('common.save')} isBusy={isSaving} onPress={submitForm} />
        </>
      }
    >
      {isSingleColumn && banner}
      {DEADLINE_KINDS.map((kind) => (
        <Controller
          key={kind}
          control={control}
          name={kind}
          render={({ field, fieldState }) => (
            <ScrollTarget ref={field.ref}>
              <DeadlineCard
                receipt={receipt}
                kind={kind}
                entry={field.value}
                error={fieldState.error}
                onChange={field.onChange}
              />
            </ScrollTarget>
          )}
        />
      ))}
      <Footnote text={t('deadlines.termsNote')} />
    </StackScreen>
  );
}
