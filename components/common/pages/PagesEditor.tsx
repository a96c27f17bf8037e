import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePageCapture } from '@/components/capture/usePageCapture';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ImageEdit } from '@/domain/crop';
import { MAX_PAGE_COUNT } from '@/domain/pages';
import type { Page } from '@/domain/records';
import { useModal } from '@/hooks/useModal';
import { useAppDispatch } from '@/hooks/useRedux';
import { useTask } from '@/hooks/useTask';
import { editPage } from '@/redux/thunks/pages';
import { showErrorToast } from '@/utils/toast';

import { AddPageSheet } from './AddPageSheet';
import { CropEditor } from './CropEditor';
import { PageList } from './PageList';
import { PagePanel, type PagePanelProps } from './PagePanel';

const PANEL_HEIGHT_FRACTION = 0.26;

interface PagesEditorProps extends Pick<PagePanelProps, 'pages' | 'renderPageOverlay'> {
  /** The files of new pages are already stored. Deleting those of removed and replaced pages is left to the caller. */
  onChange: (pages: Page[]) => void | Promise<void>;
  /** The next draft of the batch, which `onUse` merges into this one. */
  nextImage?: { pages: Page[]; onUse: () => void | Promise<void> };
}

/** Adds, crops, reorders and removes `pages`. Without any, it is a row that adds the first. */
export function PagesEditor({ pages, onChange, renderPageOverlay, nextImage }: PagesEditorProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const addModal = useModal();
  const listModal = useModal();
  const [croppedPage, setCroppedPage] = useState<Page | null>(null);
  // One change runs at a time, since each is computed from the `pages` at its start.
  const [runChange, isChanging] = useTask(async (change: () => void | Promise<void>) => change(), showErrorToast);
  const { startCapture, isCapturing, overlay } = usePageCapture({
    maxPageCount: MAX_PAGE_COUNT - pages.length,
    onPages: (addedPages) => onChange([...pages, ...addedPages]),
  });

  function changePages(changedPages: Page[]): void {
    if (changedPages.length === 0) listModal.closeModal();
    void runChange(() => onChange(changedPages));
  }

  function saveEdit(page: Page, edit: ImageEdit): void {
    void runChange(async () => {
      const editedPage = await dispatch(editPage({ page, ...edit })).unwrap();
      await onChange(pages.map((other) => (other.imageUri === page.imageUri ? editedPage : other)));
      setCroppedPage(null);
    });
  }

  function closeCropEditor(): void {
    if (!isChanging) setCroppedPage(null);
  }

  return (
    <>
      {pages.length > 0 ? (
        <PagePanel
          pages={pages}
          heightFraction={PANEL_HEIGHT_FRACTION}
          renderPageOverlay={renderPageOverlay}
          onCrop={setCroppedPage}
          onAdd={addModal.openModal}
          onOrganize={listModal.openModal}
        />
      ) : (
        <Card>
          <NavigationRow
            icon="file-plus-outline"
            label={t('pages.addFirst')}
            isBusy={isCapturing}
            onPress={addModal.openModal}
          />
        </Card>
      )}
      <AddPageSheet
        modal={addModal}
        pageCount={pages.length}
        nextPages={nextImage?.pages ?? []}
        onUseNextPages={() => runChange(() => nextImage?.onUse())}
        onChooseSource={startCapture}
        onOrganize={listModal.openModal}
      />
      <Sheet
        modal={listModal}
        title={t('pages.title')}
        footer={<Button label={t('common.done')} onPress={listModal.closeModal} />}
      >
        <PageList pages={pages} onChange={changePages} />
      </Sheet>
      {overlay}
      {croppedPage && (
        <FullScreenOverlay modal={{ isOpen: true, closeModal: closeCropEditor }}>
          <CropEditor page={croppedPage} isSaving={isChanging} onSave={saveEdit} onClose={closeCropEditor} />
        </FullScreenOverlay>
      )}
    </>
  );
}
