import { useTranslation } from 'react-i18next';

import type { ImportReport } from '@/domain/import';
import { useDialog } from '@/hooks/useDialog';
import { useAppSelector } from '@/hooks/useRedux';
import { selectIsPro } from '@/redux/selectors/entitlement';
import { showToast } from '@/utils/toast';

/** Returns a function that tells the user which of the chosen files were left out, and why. */
export function useImportReport(): (result: ImportReport) => Promise<void> {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const isPro = useAppSelector(selectIsPro);

  return async ({ skippedFileNames, failures }) => {
    if (skippedFileNames.length > 0) {
      const limitKey = isPro ? 'capture.batchLimit' : 'capture.freeBatchLimit';
      showToast('info', t(limitKey), t(`${limitKey}Detail`));
    }
    if (failures.length > 0) {
      const reasons = failures.map(({ fileName, errorCode }) =>
        t('capture.failure', { fileName, reason: t(`errors.${errorCode}`) }),
      );
      await showDialog({ title: t('capture.failureTitle', { count: failures.length }), message: reasons.join('\n\n') });
    }
  };
}
