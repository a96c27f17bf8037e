import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/hooks/useDialog';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { discardDrafts } from '@/redux/thunks/drafts';

import { ReviewPage } from './ReviewPage';

/** Reviews the drafts in `requestedIds` one page at a time, or all drafts without it. */
export function ReviewScreen({ requestedIds }: { requestedIds?: string[] }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const allDraftIds = useAppSelector((state) => state.drafts).map(({ id }) => id);
  const [draftIds] = useState(() => requestedIds?.filter((id) => allDraftIds.includes(id)) ?? allDraftIds);
  const [pageIndex, setPageIndex] = useState(0);
  const draftId = draftIds[pageIndex];

  async function confirmClose(): Promise<boolean> {
    const unsavedIds = draftIds.slice(pageIndex);
    const choice = await showDialog({
      title: t('review.closeTitle', { count: unsavedIds.length }),
      message: t('review.closeMessage'),
      confirmLabel: t('review.keepDrafts'),
      alternativeLabel: t('common.discard'),
    });
    if (choice === 'alternative') await dispatch(discardDrafts(unsavedIds));
    return choice !== 'cancel';
  }

  const leaveScreen = useLeaveGuard(draftId !== undefined, confirmClose);

  function showNextPage(): void {
    if (pageIndex + 1 < draftIds.length) setPageIndex(pageIndex + 1);
    else leaveScreen();
  }

  if (draftId === undefined) return <Redirect href="/" />;
  return (
    <ReviewPage
      key={draftId}
      draftId={draftId}
      pageIndex={pageIndex}
      pageCount={draftIds.length}
      onFinish={showNextPage}
    />
  );
}
