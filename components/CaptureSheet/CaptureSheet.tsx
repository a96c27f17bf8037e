import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useIsSingleColumn } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/components/ui/theme';
import type { CaptureSheetView } from '@/hooks/useCapture';
import type { ModalController } from '@/hooks/useModal';
import { useAppSelector } from '@/hooks/useRedux';
import { selectIsPro, selectRemainingReceiptCount } from '@/redux/selectors/entitlement';
import type { CaptureSource } from '@/services/imageCapture';

import { ScanButton } from './ScanButton';
import { SourceTile } from './SourceTile';

interface CaptureSheetProps {
  modal: ModalController;
  view: CaptureSheetView;
  onCapture: (source: CaptureSource) => void;
  onManualEntry: () => void;
}

export function CaptureSheet({ modal, view, onCapture, onManualEntry }: CaptureSheetProps): ReactNode {
  const { t } = useTranslation();
  const isPro = useAppSelector(selectIsPro);
  const remainingCount = useAppSelector(selectRemainingReceiptCount);
  const isSingleColumn = useIsSingleColumn();
  const hasAllSources = view === 'allSources';

  return (
    <Sheet
      modal={modal}
      isForm={false}
      title={t(hasAllSources ? 'capture.title' : 'capture.importTitle')}
      note={isPro ? t('capture.batchLimit') : t('capture.remaining', { count: remainingCount })}
    >
      {hasAllSources && <ScanButton onPress={() => onCapture('scanner')} />}
      <View style={[styles.tiles, !isSingleColumn && styles.tileRow]}>
        <SourceTile source="photos" onPress={() => onCapture('photos')} />
        <SourceTile source="files" onPress={() => onCapture('files')} />
        {hasAllSources && <SourceTile source="manual" onPress={onManualEntry} />}
      </View>
      {/* Android's scanner needs Google Play services, and can report their absence as a cancel. */}
      {hasAllSources && Platform.OS === 'android' && (
        <Button variant="link" label={t('capture.takePhoto')} onPress={() => onCapture('camera')} />
      )}
      <View style={styles.shareHint}>
        <Icon
          name={Platform.OS === 'android' ? 'share-variant-outline' : 'export-variant'}
          color="textSecondary"
          size={16}
        />
        <AppText variant="caption" color="textSecondary" style={styles.shareHintText}>
          {t('capture.shareHint')}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm },
  tileRow: { flexDirection: 'row' },
  shareHint: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
  shareHintText: { flexShrink: 1 },
});
