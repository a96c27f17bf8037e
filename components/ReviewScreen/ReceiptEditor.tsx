import type { ComponentProps, ReactNode } from 'react';

import { PagesEditor } from '@/components/common/pages/PagesEditor';
import { Card } from '@/components/ui/Card';
import type { Page, Receipt } from '@/domain/records';

import { DateField } from './DateField';
import { DuplicateBanner } from './DuplicateBanner';
import { FieldOutlines } from './FieldOutlines';
import { MemoField } from './MemoField';
import { MoreFields } from './MoreFields';
import { ReviewBanner } from './ReviewBanner';
import { StoreField } from './StoreField';
import { TagsField } from './TagsField';
import { TotalField } from './TotalField';
import type { DraftScan } from './useDraftScan';
import type { ReceiptForm } from './useReceiptForm';

interface ReceiptEditorProps {
  receiptId: string;
  form: ReceiptForm;
  /** Null for a saved receipt, and for a draft that has had no page. */
  scan: DraftScan | null;
  pages: Page[];
  onPagesChange: (pages: Page[]) => void | Promise<void>;
  nextImage?: ComponentProps<typeof PagesEditor>['nextImage'];
  /** Adds `pages` to a saved receipt that has the same date and total. */
  onAttach?: (receipt: Receipt) => void;
}

/** The pages and fields that Review and Edit share. */
export function ReceiptEditor(props: ReceiptEditorProps): ReactNode {
  const { receiptId, form, scan, pages, onPagesChange, nextImage, onAttach } = props;
  const recognition = scan?.recognition;
  const hasPages = pages.length > 0;
  const pagesEditor = (
    <PagesEditor
      pages={pages}
      onChange={onPagesChange}
      nextImage={nextImage}
      renderPageOverlay={(pageIndex) =>
        recognition && <FieldOutlines recognition={recognition} imageUri={pages[pageIndex]?.imageUri} />
      }
    />
  );

  return (
    <>
      {hasPages && pagesEditor}
      {hasPages && <ReviewBanner scan={scan} pages={pages} />}
      <DuplicateBanner receiptId={receiptId} values={form.values} onAttach={onAttach} />
      <Card separatorInset={0}>
        <StoreField form={form} scan={scan} />
        <DateField form={form} scan={scan} />
        <TotalField form={form} scan={scan} />
        <MoreFields form={form} scan={scan} />
      </Card>
      <Card separatorInset={0}>
        <TagsField form={form} preferredNames={recognition?.knownTagNames ?? []} />
        <MemoField form={form} />
      </Card>
      {!hasPages && pagesEditor}
    </>
  );
}
