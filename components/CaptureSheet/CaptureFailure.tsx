import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCapture } from '@/hooks/useCapture';
import { useServices } from '@/hooks/useServices';

const FAILURE_CONTENTS = {
  cameraDenied: { icon: 'camera-off-outline', messageKey: 'capture.cameraDeniedMessage' },
  photosDenied: { icon: 'image-off-outline', messageKey: 'capture.photosDeniedMessage' },
  scannerError: { icon: 'line-scan', messageKey: 'errors.scannerUnavailable' },
} as const;

export function CaptureFailure({ failure }: { failure: keyof typeof FAILURE_CONTENTS }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { openCaptureSheet, startCapture } = useCapture();
  const { icon, messageKey } = FAILURE_CONTENTS[failure];
  const title = t(`capture.${failure}Title`);
  useAnnouncement(title);

  return (
    <EmptyState icon={icon} title={title} message={t(messageKey)}>
      {failure === 'scannerError' ? (
        <Button icon="camera-outline" label={t('capture.takePhoto')} onPress={() => startCapture('camera')} />
      ) : (
        <Button label={t('common.openSettings')} onPress={() => system.openSettings()} />
      )}
      {failure === 'photosDenied' ? (
        <Button variant="link" label={t('capture.otherSource')} onPress={() => openCaptureSheet('allSources')} />
      ) : (
        <Button variant="link" label={t('capture.importInstead')} onPress={() => openCaptureSheet('importSources')} />
      )}
    </EmptyState>
  );
}
