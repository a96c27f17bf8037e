import { reconcileDrafts } from '@/domain/drafts';
import { assertPageLimit } from '@/domain/pages';
import { IMAGE_DIRECTORY, parseImagePath, PDF_DIRECTORY } from '@/domain/paths';
import { MAX_MEMO_LENGTH, type Draft } from '@/domain/records';
import { truncateText } from '@/domain/text';
import { replaceDrafts } from '@/redux/archiveActions';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectDraft } from '@/redux/selectors/drafts';
import { selectReceipts } from '@/redux/selectors/receipts';
import type { RootState } from '@/redux/types';

import { changeArchive } from './changeArchive';
import { deleteUnreferencedFiles, listStoredPaths } from './files';

// All drafts are one stored value, which a pasted text must not make unreadable. No valid text is this long.
const MAX_TYPED_TEXT_LENGTH = 4 * MAX_MEMO_LENGTH;

type DraftChanges = Partial<Pick<Draft, 'pages' | 'typedValues'>>;

export function getExistingDraft(state: RootState, draftId: string): Draft {
  const draft = selectDraft(state, draftId);
  if (!draft) throw new Error(`No draft has draftId=${draftId}`);
  return draft;
}

function applyDraftChanges(
  draft: Draft,
  { pages = draft.pages, typedValues = draft.typedValues }: DraftChanges,
): Draft {
  assertPageLimit(pages);
  const typedEntries = Object.entries(typedValues).map(([name, value]) => [
    name,
    typeof value === 'string' ? truncateText(value, MAX_TYPED_TEXT_LENGTH) : value,
  ]);
  const source = draft.source === 'orphanedFile' ? 'recovery' : draft.source;
  return { id: draft.id, source, pages, typedValues: Object.fromEntries(typedEntries) };
}

/** Makes the drafts agree with the stored files: an image that no record refers to becomes a draft. */
export const refreshDrafts = createAppThunk('drafts/refresh', (_: void, api) =>
  changeArchive(api, async (writer) => {
    const { imageStorage, system } = api.extra;
    const imageUris = await listStoredPaths(imageStorage, [IMAGE_DIRECTORY]);
    const pdfUris = await listStoredPaths(imageStorage, [PDF_DIRECTORY]);
    const state = api.getState();
    const drafts = reconcileDrafts(state.drafts, selectReceipts(state), { imageUris, pdfUris }, system.generateId);
    // The result follows from what is on disk, so it holds even if the write below fails.
    api.dispatch(replaceDrafts(drafts));
    if (state.drafts.some((draft, index) => draft !== drafts[index])) await writer.writeDrafts(drafts);
  }),
);

/** Appends a draft for `pages`, whose files are already stored, and returns its id. A failure deletes the files. */
export const createDraft = createAppThunk('drafts/create', ({ source, pages }: Pick<Draft, 'source' | 'pages'>, api) =>
  changeArchive(api, async (writer) => {
    const id = parseImagePath(pages[0]?.imageUri ?? '')?.fileId ?? api.extra.system.generateId();
    // `refreshDrafts` may have found the files while they were being imported.
    const otherDrafts = api.getState().drafts.filter((draft) => draft.id !== id);
    try {
      await writer.writeDrafts([...otherDrafts, { id, source, pages, typedValues: {} }]);
    } catch (error) {
      await deleteUnreferencedFiles(api, [{ pages }]);
      throw error;
    }
    return id;
  }),
);

/** Replaces `pages`, `typedValues` or both. Does nothing to a draft that was saved or discarded meanwhile. */
export const updateDraft = createAppThunk(
  'drafts/update',
  ({ draftId, ...changes }: DraftChanges & { draftId: string }, api) =>
    changeArchive(api, async (writer) => {
      const { drafts } = api.getState();
      const draft = selectDraft(api.getState(), draftId);
      try {
        if (!draft) return;
        await writer.writeDrafts(drafts.map((other) => (other === draft ? applyDraftChanges(draft, changes) : other)));
      } finally {
        // These are the replaced pages after a success, and the new pages otherwise.
        if (changes.pages) await deleteUnreferencedFiles(api, [{ pages: [...(draft?.pages ?? []), ...changes.pages] }]);
      }
    }),
);

/** Moves the pages of the draft `sourceDraftId` to the end of the draft `draftId`. */
export const mergeDrafts = createAppThunk(
  'drafts/merge',
  ({ draftId, sourceDraftId }: { draftId: string; sourceDraftId: string }, api) =>
    changeArchive(api, async (writer) => {
      const draft = getExistingDraft(api.getState(), draftId);
      const sourceDraft = getExistingDraft(api.getState(), sourceDraftId);
      const mergedDraft = applyDraftChanges(draft, { pages: [...draft.pages, ...sourceDraft.pages] });
      const remainingDrafts = api.getState().drafts.filter((other) => other !== sourceDraft);
      await writer.writeDrafts(remainingDrafts.map((other) => (other === draft ? mergedDraft : other)));
    }),
);

export const discardDrafts = createAppThunk('drafts/discard', async (draftIds: string[], api) => {
  const areFilesDeleted = await changeArchive(api, async (writer) => {
    const { drafts } = api.getState();
    const discardedIds = new Set(draftIds);
    await writer.writeDrafts(drafts.filter(({ id }) => !discardedIds.has(id)));
    const discardedDrafts = drafts.filter(({ id }) => discardedIds.has(id));
    return deleteUnreferencedFiles(api, discardedDrafts);
  });
  if (!areFilesDeleted) await api.dispatch(refreshDrafts());
});
