import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ModalController } from '@/hooks/useModal';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useServices } from '@/hooks/useServices';
import type { CaptureSource } from '@/services/imageCapture';

const FAILURES = {
  cameraDenied: { icon: 'camera-off-outline', deniedSource: 'camera', otherSource: 'photos' },
  photosDenied: { icon: 'image-off-outline', deniedSource: 'photos', otherSource: 'files' },
  scannerError: { icon: 'line-scan', deniedSource: null, otherSource: 'photos' },
} as const;

export type CaptureFailure = keyof typeof FAILURES;

interface CaptureFailureSheetProps {
  modal: ModalController;
  failure: CaptureFailure;
  onCapture: (source: CaptureSource) => void;
}

export function CaptureFailureSheet({ modal, failure, onCapture }: CaptureFailureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { imageCapture, system } = useServices();
  const { icon, deniedSource, otherSource } = FAILURES[failure];
  const title = t(`capture.${failure}Title`);
  const message = t(deniedSource ? `capture.${deniedSource}DeniedMessage` : 'errors.scannerUnavailable');
  useAnnouncement(modal.isOpen ? title : null);

  useOnForeground(async () => {
    if (modal.isOpen && deniedSource && (await imageCapture.isPermissionGranted(deniedSource))) modal.closeModal();
  });

  return (
    <Sheet modal={modal}>
      <EmptyState icon={icon} title={title} message={message}>
        {deniedSource ? (
          <Button label={t('common.openSettings')} onPress={() => system.openSettings()} />
        ) : (
          <Button icon="camera-outline" label={t('capture.takePhoto')} onPress={() => onCapture('camera')} />
        )}
        <Button variant="link" label={t(`capture.${otherSource}Instead`)} onPress={() => onCapture(otherSource)} />
      </EmptyState>
    </Sheet>
  );
}
