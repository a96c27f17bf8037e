import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useDialog } from '@/hooks/useDialog';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { countDamagedCopies, deleteDamagedCopies } from '@/redux/thunks/damage';
import { showErrorToast, showToast } from '@/utils/toast';

/** Renders nothing while no copy of damaged text is stored. */
export function DamagedCopiesButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const [copyCount, setCopyCount] = useState(0);
  const isCopyPending = useAppSelector((state) => state.damage.damagedValues.length > 0);

  // The copies are stored after the first render of a launch, or later still on a full disk.
  useEffect(() => {
    dispatch(countDamagedCopies()).unwrap().then(setCopyCount, showErrorToast);
  }, [dispatch, isCopyPending]);

  const [confirmAndDelete] = useTask(async () => {
    const choice = await showDialog({
      title: t('damage.deleteTitle'),
      message: t('damage.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (choice !== 'confirm') return;
    await dispatch(deleteDamagedCopies()).unwrap();
    setCopyCount(0);
    showToast('success', t('damage.deleted'));
  }, showErrorToast);

  if (copyCount === 0) return null;
  return (
    <Button
      variant="secondary"
      icon="trash-can-outline"
      label={t('damage.deleteCopies', { count: copyCount })}
      onPress={confirmAndDelete}
    />
  );
}
