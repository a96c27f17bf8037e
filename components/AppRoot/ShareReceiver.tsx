import { useNavigationContainerRef } from 'expo-router';
import { use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportProgress } from '@/components/capture/useImportProgress';
import { HasFormOverlayContext } from '@/components/ui/overlayContexts';
import { useDialog } from '@/hooks/useDialog';
import { useImportReport } from '@/hooks/useImportReport';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useServices } from '@/hooks/useServices';
import { openReview } from '@/navigation/review';
import { openUpgrade } from '@/navigation/upgrade';
import { selectAppLockStatus } from '@/redux/selectors/appLock';
import { selectCanAddReceipt, selectIsPro } from '@/redux/selectors/entitlement';
import { importSharedFiles, type ShareImport } from '@/redux/thunks/importSharedFiles';
import { showErrorToast } from '@/utils/toast';

// Review ends on the list, which would close these screens with what the user has entered.
const FORM_ROUTE_PATTERN = /\b(review|edit|deadlines|backup|restore)$/;

interface RouteTree {
  routes: { name: string; state?: RouteTree }[];
}

/** A form can lie under another screen, such as Upgrade or the detail of a duplicate. */
function hasFormRoute(tree?: RouteTree): boolean {
  return tree?.routes.some(({ name, state }) => FORM_ROUTE_PATTERN.test(name) || hasFormRoute(state)) ?? false;
}

/** Imports what another app shares to Hikae, at launch and afterwards. A share waits while the app is locked. */
export function ShareReceiver(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const showReport = useImportReport();
  const { shareInbox } = useServices();
  const navigationContainer = useNavigationContainerRef();
  const hasFormOverlay = use(HasFormOverlayContext);
  const isUnlocked = useAppSelector(selectAppLockStatus) === 'open';
  const isPro = useAppSelector(selectIsPro);
  const canAddReceipt = useAppSelector(selectCanAddReceipt);
  const { runImport, progressDialog } = useImportProgress();

  async function showKeptDrafts(count: number, isFormOpen: boolean): Promise<void> {
    const title = t('capture.keptDrafts', { count });
    const upgradeLabels = { confirmLabel: t('capture.seePro'), cancelLabel: t('capture.later') };
    const choice = await showDialog(
      isFormOpen
        ? { title, message: t('capture.keptDraftsDetail') }
        : { title, message: t('errors.receiptLimitReached'), ...upgradeLabels },
    );
    if (choice === 'confirm') openUpgrade('limit');
  }

  const showResult = useEffectEvent(async (result: ShareImport) => {
    if (result.status === 'unsupported') {
      await showDialog({ title: t('capture.linkTitle'), message: t('capture.linkMessage') });
      return;
    }

    const draftCount = result.draftIds.length;
    const isFormOpen = hasFormOverlay || hasFormRoute(navigationContainer.getRootState());
    const canOpenReview = canAddReceipt && !isFormOpen;
    if (draftCount > 0 && canOpenReview) openReview(result.draftIds);
    await showReport(result, t(isPro ? 'capture.shareLimit' : 'capture.freeShareLimit'));
    if (draftCount > 0 && !canOpenReview) await showKeptDrafts(draftCount, isFormOpen);
  });

  useEffect(() => {
    if (!isUnlocked) return undefined;

    async function receiveShare(): Promise<void> {
      try {
        const result = await runImport((controls) => dispatch(importSharedFiles(controls)).unwrap());
        if (result) await showResult(result);
      } catch (error) {
        showErrorToast(error);
      }
    }

    void receiveShare();
    return shareInbox.addShareListener(receiveShare);
  }, [dispatch, isUnlocked, runImport, shareInbox]);

  return progressDialog;
}
