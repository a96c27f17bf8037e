import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Card } from '@/components/ui/Card';
import { NAVIGATION_ROW_INSET, NavigationRow } from '@/components/ui/NavigationRow';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_PAGE_COUNT } from '@/domain/pages';
import type { Page } from '@/domain/records';
import type { ModalController } from '@/hooks/useModal';
import type { CaptureSource } from '@/services/imageCapture';

import { NextImageRow } from './NextImageRow';

const SOURCE_ICONS = {
  scanner: 'line-scan',
  camera: 'camera-outline',
  photos: 'image-multiple-outline',
  files: 'file-document-outline',
} as const;

// Android's scanner needs Google Play services, and can report their absence as a cancel.
const SOURCES: CaptureSource[] =
  Platform.OS === 'android' ? ['scanner', 'camera', 'photos', 'files'] : ['scanner', 'photos', 'files'];

interface AddPageSheetProps {
  modal: ModalController;
  pageCount: number;
  /** The pages of the next draft of the batch. */
  nextPages: Page[];
  onUseNextPages: () => void;
  onChooseSource: (source: CaptureSource) => void;
  onOrganize: () => void;
}

export function AddPageSheet(props: AddPageSheetProps): ReactNode {
  const { modal, pageCount, nextPages, onUseNextPages, onChooseSource, onOrganize } = props;
  const { t } = useTranslation();
  const isFull = pageCount >= MAX_PAGE_COUNT;
  const hint = t(isFull ? 'errors.pageLimitExceeded' : 'pages.addHint');

  function closeAndRun(action: () => void): void {
    modal.closeModal();
    action();
  }

  return (
    <Sheet
      modal={modal}
      title={t(pageCount > 0 ? 'pages.add' : 'pages.addFirst')}
      subtitle={pageCount > 0 ? hint : undefined}
    >
      {pageCount + nextPages.length <= MAX_PAGE_COUNT && (
        <NextImageRow pages={nextPages} pageNumber={pageCount + 1} onPress={() => closeAndRun(onUseNextPages)} />
      )}
      {!isFull && (
        <Card separatorInset={NAVIGATION_ROW_INSET}>
          {SOURCES.map((source) => (
            <NavigationRow
              key={source}
              icon={SOURCE_ICONS[source]}
              label={t(`pages.${source}`)}
              onPress={() => closeAndRun(() => onChooseSource(source))}
            />
          ))}
        </Card>
      )}
      {pageCount > 0 && (
        <Card>
          <NavigationRow
            icon="file-multiple-outline"
            label={t('pages.organize')}
            onPress={() => closeAndRun(onOrganize)}
          />
        </Card>
      )}
    </Sheet>
  );
}
