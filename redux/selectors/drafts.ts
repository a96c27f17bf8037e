import type { Draft } from '@/domain/records';
import type { RootState } from '@/redux/types';

export function selectDraft(state: RootState, draftId: string): Draft | undefined {
  return state.drafts.find(({ id }) => id === draftId);
}
