import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/components/ui/theme';
import { FREE_RECEIPT_LIMIT } from '@/domain/entitlement';
import { CaptureContext, useCapture, type CaptureSheetView } from '@/hooks/useCapture';
import type { ModalController } from '@/hooks/useModal';
import { useAppSelector } from '@/hooks/useRedux';
import { selectIsPro } from '@/redux/selectors/entitlement';
import { selectReceiptCount } from '@/redux/selectors/receipts';

import { CaptureFailure } from './CaptureFailure';
import { ImportSourceButton } from './ImportSourceButton';
import { ScanButton } from './ScanButton';

export function CaptureSheet({ modal, view }: { modal: ModalController; view: CaptureSheetView }): ReactNode {
  const { t } = useTranslation();
  const captureActions = useCapture();
  const { startCapture } = captureActions;
  const isPro = useAppSelector(selectIsPro);
  const remainingCount = FREE_RECEIPT_LIMIT - useAppSelector(selectReceiptCount);

  if (view !== 'allSources' && view !== 'importSources') {
    return (
      <Sheet modal={modal}>
        <CaptureContext value={captureActions}>
          <CaptureFailure failure={view} />
        </CaptureContext>
      </Sheet>
    );
  }

  const hasCamera = view === 'allSources';
  return (
    <Sheet
      modal={modal}
      title={t(hasCamera ? 'capture.title' : 'capture.importTitle')}
      note={isPro ? t('capture.batchLimit') : t('capture.remaining', { count: remainingCount })}
    >
      {hasCamera && <ScanButton onPress={() => startCapture('scanner')} />}
      <View style={styles.importSources}>
        <CaptureContext value={captureActions}>
          <ImportSourceButton source="photos" icon="image-multiple-outline" />
          <ImportSourceButton source="files" icon="folder-outline" />
        </CaptureContext>
      </View>
      {/* Android's scanner needs Google Play services, and can report their absence as a cancel. */}
      {hasCamera && Platform.OS === 'android' && (
        <Button variant="link" label={t('capture.takePhoto')} onPress={() => startCapture('camera')} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  importSources: { flexDirection: 'row', gap: SPACING.md },
});
