import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { StackScreen } from '@/components/ui/StackScreen';
import { hasTypedValues } from '@/domain/drafts';
import type { Draft } from '@/domain/records';
import { useAppDispatch } from '@/hooks/useRedux';
import { mergeDrafts, updateDraft } from '@/redux/thunks/drafts';
import { announceMessage } from '@/utils/announceMessage';
import { showToast } from '@/utils/toast';

import { FadeIn } from './FadeIn';
import { ReceiptEditor } from './ReceiptEditor';
import { useCloseGuard } from './useCloseGuard';
import { useDraftActions, type DraftOutcome } from './useDraftActions';
import { useDraftForm } from './useDraftForm';
import { useReceiptSubmit } from './useReceiptSubmit';

interface DraftReviewProps {
  draft: Draft;
  /** How the review of each earlier draft of the batch ended. */
  earlierOutcomes: DraftOutcome[];
  laterDrafts: Draft[];
  onNext: (outcome: DraftOutcome) => void;
}

export function DraftReview({ draft, earlierOutcomes, laterDrafts, onNext }: DraftReviewProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id: draftId, source, pages } = draft;
  const [nextDraft] = laterDrafts;
  const form = useDraftForm(draft);
  const { scan } = form;
  const leaveScreen = useCloseGuard(form, draft, laterDrafts);
  // The second tap of a double tap on "Save and next" must not save a receipt that the user has not seen.
  const [isFading, setIsFading] = useState(earlierOutcomes.length > 0);

  function finishDraft(outcome: DraftOutcome): void {
    if (nextDraft) onNext(outcome);
    else leaveScreen(() => router.dismissTo('/'));
    if (outcome !== 'saved') return;

    // A toast would cover the fields of the next draft, so its Save button confirms instead.
    if (nextDraft) announceMessage(t('review.saved'));
    else showToast('success', t('review.saved'));
  }

  const { saveFields, confirmAndAttach, confirmAndDiscard } = useDraftActions(draft, scan, finishDraft);
  const { submitForm, isSaving, errorCode } = useReceiptSubmit(form, saveFields);

  const position = { current: earlierOutcomes.length + 1, total: earlierOutcomes.length + 1 + laterDrafts.length };
  const subtitleParts = [position.total > 1 && t('common.progress', position), pages[0]?.pdf?.fileName];
  const isManualEntry = source === 'manual' && pages.length === 0;
  const canDiscard = !isManualEntry || position.total > 1;
  // A merge keeps only the pages of the next draft.
  const canMergeNext = nextDraft && nextDraft.pages.length > 0 && !hasTypedValues(nextDraft.typedValues);
  const isAwaitingValues = scan?.status === 'recognizing' && !hasTypedValues(form.typedValues);
  const isConfirmingSave = isFading && earlierOutcomes.at(-1) === 'saved';
  const saveLabel = t(nextDraft ? 'review.saveAndNext' : 'common.save');

  const footer = (
    <>
      {errorCode && <ErrorBanner errorCode={errorCode} />}
      <ButtonRow
        secondary={
          canDiscard && (
            <Button variant="secondary" label={t('common.discard')} isDisabled={isSaving} onPress={confirmAndDiscard} />
          )
        }
        primary={
          <Button
            icon={isConfirmingSave ? 'check' : undefined}
            label={isConfirmingSave ? t('review.previousSaved') : saveLabel}
            isDisabled={isFading || isAwaitingValues}
            isBusy={isSaving}
            onPress={submitForm}
          />
        }
      />
    </>
  );

  return (
    <StackScreen
      title={t(isManualEntry ? 'review.manualTitle' : 'review.title')}
      subtitle={subtitleParts.filter(Boolean).join(' · ') || undefined}
      closeLabel={t('common.close')}
      footer={footer}
    >
      <FadeIn isFading={isFading} onFadingChange={setIsFading}>
        <ReceiptEditor
          receiptId={draftId}
          form={form}
          scan={scan}
          pages={pages}
          onPagesChange={(changedPages) => dispatch(updateDraft({ draftId, pages: changedPages })).unwrap()}
          nextImage={
            canMergeNext
              ? {
                  pages: nextDraft.pages,
                  onUse: () => dispatch(mergeDrafts({ draftId, sourceDraftId: nextDraft.id })).unwrap(),
                }
              : undefined
          }
          onAttach={pages.length > 0 ? confirmAndAttach : undefined}
        />
      </FadeIn>
    </StackScreen>
  );
}
