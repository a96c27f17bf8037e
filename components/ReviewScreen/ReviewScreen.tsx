import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useAppSelector } from '@/hooks/useRedux';

import { DraftReview } from './DraftReview';
import type { DraftOutcome } from './useDraftActions';

/** Reviews the drafts in `requestedIds` one at a time, or all drafts without it. */
export function ReviewScreen({ requestedIds }: { requestedIds?: string[] }): ReactNode {
  const allDrafts = useAppSelector((state) => state.drafts);
  const [batchIds] = useState(() => new Set(requestedIds ?? allDrafts.map(({ id }) => id)));
  const batchDrafts = allDrafts.filter(({ id }) => batchIds.has(id));
  const [outcomes, setOutcomes] = useState<DraftOutcome[]>([]);

  // A draft leaves the Redux state as it is saved, but stays on the screen until the next one or the list is shown.
  const [draft, setDraft] = useState(batchDrafts[0]);
  const storedDraft = batchDrafts.find(({ id }) => id === draft?.id);
  if (storedDraft && storedDraft !== draft) setDraft(storedDraft);
  if (!draft) return <Redirect href="/" />;

  const laterDrafts = batchDrafts.filter(({ id }) => id !== draft.id);

  function showNextDraft(outcome: DraftOutcome): void {
    setOutcomes([...outcomes, outcome]);
    setDraft(laterDrafts[0]);
  }

  return (
    <DraftReview
      key={draft.id}
      draft={draft}
      earlierOutcomes={outcomes}
      laterDrafts={laterDrafts}
      onNext={showNextDraft}
    />
  );
}
