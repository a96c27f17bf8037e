import type { Page } from '@/domain/records';
import { createDraft, discardDrafts, mergeDrafts, updateDraft } from '@/redux/thunks/drafts';
import { attachDraft } from '@/redux/thunks/receipts';
import { buildPage, buildPdfPages } from '@/test/fakes/builders';
import { submitDraft, writePageFiles } from '@/test/redux/support/launchTestApp';

import { editReceipts, excludeIds, pickElement, type ActionBuilder } from './archiveModel';

// Keeps a restore, which joins the pages of two versions, under the limit of a receipt.
const MAX_MODEL_PAGE_COUNT = 6;

export function isWithinPageLimit(pages: Page[]): boolean {
  return pages.length <= MAX_MODEL_PAGE_COUNT;
}

export const DRAFT_ACTIONS = {
  createDraft({ app, model, choice }) {
    const id = app.system.generateId();
    const pages = choice % 3 === 0 ? buildPdfPages(2, 'invoice.pdf', id) : [buildPage(id)];
    return {
      run: () => app.dispatch(createDraft({ source: 'files', pages: writePageFiles(app, pages) })).unwrap(),
      expected: { drafts: [...model.drafts, { id, pages, typedValues: {} }] },
    };
  },

  typeInDraft({ app, model, choice }) {
    const draft = pickElement(model.drafts, choice);
    const typedValues = { memo: `Typed ${choice}` };
    return (
      draft && {
        run: () => app.dispatch(updateDraft({ draftId: draft.id, typedValues })).unwrap(),
        expected: { drafts: model.drafts.map((other) => (other === draft ? { ...draft, typedValues } : other)) },
      }
    );
  },

  mergeDrafts({ app, model }) {
    const [draft, sourceDraft, ...otherDrafts] = model.drafts;
    if (!sourceDraft || !isWithinPageLimit([...draft.pages, ...sourceDraft.pages])) return undefined;
    return {
      run: () => app.dispatch(mergeDrafts({ draftId: draft.id, sourceDraftId: sourceDraft.id })).unwrap(),
      expected: { drafts: [{ ...draft, pages: [...draft.pages, ...sourceDraft.pages] }, ...otherDrafts] },
    };
  },

  /** Also tries the id of a receipt, which must stay whole. */
  discardDraft({ app, model, choice }) {
    const record = pickElement([...app.getState().drafts, ...model.receipts], choice);
    return (
      record && {
        run: () => app.dispatch(discardDrafts([record.id])).unwrap(),
        expected: { drafts: excludeIds(model.drafts, record.id) },
      }
    );
  },

  saveDraft({ app, model, choice, tagName }) {
    const draft = pickElement(app.getState().drafts, choice);
    if (!draft) return undefined;
    const { id, pages } = draft;
    const fields = { totalMinor: choice, memo: '', tagNames: [tagName] };
    const createdAt = new Date().toISOString();
    return {
      run: () => submitDraft(app, id, fields),
      expected: {
        receipts: [...model.receipts, { id, pages, ...fields, createdAt, updatedAt: createdAt }],
        drafts: excludeIds(model.drafts, id),
      },
    };
  },

  attachDraft({ app, model, choice }) {
    const draft = pickElement(model.drafts, choice);
    const receipt = pickElement(model.receipts, choice);
    if (!draft || !receipt || !isWithinPageLimit([...receipt.pages, ...draft.pages])) return undefined;
    return {
      run: () => app.dispatch(attachDraft({ draftId: draft.id, receiptId: receipt.id, ocrRaw: '' })).unwrap(),
      expected: {
        receipts: editReceipts(model, (other) => other === receipt && { pages: [...receipt.pages, ...draft.pages] }),
        drafts: excludeIds(model.drafts, draft.id),
      },
    };
  },
} satisfies Record<string, ActionBuilder>;
