import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NotificationsOffBanner } from '@/components/common/NotificationsOffBanner';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { StackScreen } from '@/components/ui/StackScreen';
import { getListDate } from '@/domain/dates';
import { DEADLINE_KINDS, type Receipt } from '@/domain/records';
import type { DeadlineFields } from '@/domain/reminders';
import { useFormat } from '@/hooks/useFormat';
import { useAppDispatch } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { saveDeadlines } from '@/redux/thunks/deadlines';
import { readNotificationPermission } from '@/redux/thunks/syncReminders';
import { showErrorToast, showToast } from '@/utils/toast';

import { DeadlineCard } from './DeadlineCard';
import { deadlinesFormSchema, getInitialEntry } from './deadlinesForm';

export function DeadlinesScreen({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate, formatStoreName } = useFormat();
  const { control, formState, getValues, handleSubmit, reset } = useForm({
    resolver: zodResolver(deadlinesFormSchema),
    defaultValues: {
      return: getInitialEntry(receipt.deadlines, 'return'),
      warranty: getInitialEntry(receipt.deadlines, 'warranty'),
    },
  });
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);

  async function saveEntries(entries: DeadlineFields[]): Promise<void> {
    await dispatch(saveDeadlines({ receiptId: receipt.id, entries })).unwrap();
    showToast('success', t('deadlines.saved'));
    // Without permission the screen stays, since its banner explains why no reminder will come.
    const { payload: permission } = await dispatch(readNotificationPermission());
    if (permission === 'granted' || entries.length === 0) leaveScreen();
    else reset(getValues());
  }

  const [submitForm, isSaving] = useTask(() => handleSubmit(saveEntries)(), showErrorToast);

  return (
    <StackScreen
      title={t('deadlines.title')}
      subtitle={`${formatStoreName(receipt)} · ${formatDate(getListDate(receipt), 'date')}`}
      footer={<Button label={t('common.save')} isBusy={isSaving} onPress={submitForm} />}
    >
      <NotificationsOffBanner hasDeadlines={receipt.deadlines.length > 0} />
      {DEADLINE_KINDS.map((kind) => (
        <Controller
          key={kind}
          control={control}
          name={kind}
          render={({ field, fieldState }) => (
            <DeadlineCard kind={kind} entry={field.value} error={fieldState.error} onChange={field.onChange} />
          )}
        />
      ))}
      <Footnote text={t('deadlines.termsNote')} />
    </StackScreen>
  );
}
