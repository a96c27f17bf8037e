import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportProgress } from '@/domain/import';
import { useDialog } from '@/hooks/useDialog';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useServices } from '@/hooks/useServices';
import { openReview } from '@/navigation/review';
import { openUpgrade } from '@/navigation/upgrade';
import { selectAppLockStatus } from '@/redux/selectors/appLock';
import { selectCanAddReceipt, selectIsPro } from '@/redux/selectors/entitlement';
import { importSharedFiles } from '@/redux/thunks/capture';
import type { DraftImport } from '@/redux/thunks/importBatch';
import { showErrorToast } from '@/utils/toast';

import { ImportProgressDialog } from './ImportProgressDialog';
import { useImportReport } from './useImportReport';

// Review ends on the list, which would close these screens with what the user has entered.
const FORM_PATHNAME_PATTERN = /\/(review|edit|deadlines|backup|restore)$/;

/** Imports what another app shares to Hikae, at launch and afterwards. A share waits while the app is locked. */
export function ShareReceiver(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const showReport = useImportReport();
  const { shareInbox } = useServices();
  const isFormOpen = FORM_PATHNAME_PATTERN.test(usePathname());
  const isUnlocked = useAppSelector(selectAppLockStatus) === 'open';
  const isPro = useAppSelector(selectIsPro);
  const canAddReceipt = useAppSelector(selectCanAddReceipt);
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  async function showKeptDrafts(count: number): Promise<void> {
    const title = t('capture.keptDrafts', { count });
    const upgradeLabels = { confirmLabel: t('capture.seePro'), cancelLabel: t('capture.later') };
    const choice = await showDialog(
      isFormOpen
        ? { title, message: t('capture.keptDraftsDetail') }
        : { title, message: t('errors.receiptLimitReached'), ...upgradeLabels },
    );
    if (choice === 'confirm') openUpgrade('limit');
  }

  const showResult = useEffectEvent(async (result: DraftImport | { status: 'unsupported' }) => {
    setProgress(null);
    if (result.status === 'unsupported') {
      await showDialog({ title: t('capture.linkTitle'), message: t('capture.linkMessage') });
      return;
    }

    const draftCount = result.draftIds.length;
    const canOpenReview = canAddReceipt && !isFormOpen;
    if (draftCount > 0 && canOpenReview) openReview(result.draftIds);
    await showReport(result, t(isPro ? 'capture.batchLimit' : 'capture.freeBatchLimit'));
    if (draftCount > 0 && !canOpenReview) await showKeptDrafts(draftCount);
  });

  useEffect(() => {
    if (!isUnlocked) return undefined;

    async function receiveShare(): Promise<void> {
      try {
        const result = await dispatch(importSharedFiles({ onProgress: setProgress })).unwrap();
        if (result) await showResult(result);
      } catch (error) {
        setProgress(null);
        showErrorToast(error);
      }
    }

    void receiveShare();
    return shareInbox.addShareListener(receiveShare);
  }, [dispatch, isUnlocked, shareInbox]);

  return progress && <ImportProgressDialog {...progress} />;
}
