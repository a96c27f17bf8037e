import { discardDrafts } from '@/redux/thunks/drafts';
import { deleteReceipts, updateReceipt } from '@/redux/thunks/receipts';
import { deleteTag, renameTag, tagReceipts } from '@/redux/thunks/tags';
import { buildReceipt } from '@/test/fakes/builders';
import { createBackupBytes, restoreZip } from '@/test/redux/support/backups';
import { addDraft, buildFields, submitDraft, type TestApp } from '@/test/redux/support/launchStore';

import { buildModelReceipt, editReceipts, mergeBackup, type Model, type ModelReceipt } from './archiveModel';

export interface ActionContext {
  app: TestApp;
  model: Model;
  backups: { zipBytes: Uint8Array; model: Model }[];
  /** Selects the receipts, tag, draft or backup to act on. */
  choice: number;
  tagName: string;
}

interface Action {
  run(): Promise<unknown>;
  expectedReceipts: ModelReceipt[];
}

function pickElement<T>(elements: T[], choice: number): T | undefined {
  return elements[choice % elements.length];
}

function pickReceiptIds({ model, choice }: ActionContext): string[] {
  return model.receipts.filter((_, index) => (choice >> index) & 1).map(({ id }) => id);
}

/** Each returns undefined when there is nothing to act on. */
export const ACTION_BUILDERS = {
  async saveReceipt({ app, model, choice, tagName }) {
    const id = pickElement(app.getState().drafts, choice)?.id ?? (await addDraft(app));
    const fields = { totalMinor: choice, tagNames: [tagName] };
    const receipt = buildReceipt({ id, ocrRaw: '合計', ocrConfidence: 0.9, createdAt: new Date().toISOString() });
    return {
      run: () => submitDraft(app, id, fields),
      expectedReceipts: [...model.receipts, { ...buildModelReceipt(app, receipt), ...fields, hasThumbnail: true }],
    };
  },

  editReceipt({ app, model, choice, tagName }) {
    const receipt = pickElement(model.receipts, choice);
    const fields = buildFields({ memo: `Edit ${choice}`, tagNames: [tagName] });
    return (
      receipt && {
        run: () => app.dispatch(updateReceipt({ receiptId: receipt.id, fields })).unwrap(),
        expectedReceipts: editReceipts(model, ({ id }) => id === receipt.id && fields),
      }
    );
  },

  deleteReceipts(context) {
    const receiptIds = pickReceiptIds(context);
    return {
      run: () => context.app.dispatch(deleteReceipts(receiptIds)).unwrap(),
      expectedReceipts: context.model.receipts.filter(({ id }) => !receiptIds.includes(id)),
    };
  },

  discardImage({ app, model, choice }) {
    const imageId = pickElement([...app.getState().drafts, ...model.receipts], choice)?.id;
    if (!imageId) return undefined;
    return { run: () => app.dispatch(discardDrafts([imageId])).unwrap(), expectedReceipts: model.receipts };
  },

  tagReceipts(context) {
    const { app, model, tagName } = context;
    const receiptIds = pickReceiptIds(context);
    return {
      run: () => app.dispatch(tagReceipts({ receiptIds, tagName })).unwrap(),
      expectedReceipts: editReceipts(
        model,
        ({ id, tagNames }) =>
          receiptIds.includes(id) && !tagNames.includes(tagName) && { tagNames: [...tagNames, tagName] },
      ),
    };
  },

  renameTag({ app, model, choice, tagName }) {
    const tag = pickElement(model.tags, choice);
    if (!tag) return undefined;
    const isMerge = model.tags.some(({ id, name }) => name === tagName && id !== tag.id);
    return {
      run: () => app.dispatch(renameTag({ tagId: tag.id, name: tagName })).unwrap(),
      expectedReceipts: editReceipts(model, (receipt) => {
        const tagNames = [...new Set(receipt.tagNames.map((name) => (name === tag.name ? tagName : name)))];
        return isMerge && receipt.tagNames.includes(tag.name)
          ? { tagNames }
          : { tagNames, updatedAt: receipt.updatedAt };
      }),
    };
  },

  deleteTag({ app, model, choice }) {
    const tag = pickElement(model.tags, choice);
    return (
      tag && {
        run: () => app.dispatch(deleteTag(tag.id)).unwrap(),
        expectedReceipts: editReceipts(
          model,
          ({ tagNames }) => tagNames.includes(tag.name) && { tagNames: tagNames.filter((name) => name !== tag.name) },
        ),
      }
    );
  },

  createBackup({ app, model, backups }) {
    if (model.receipts.length === 0) return undefined;
    return {
      run: async () => backups.push({ zipBytes: await createBackupBytes(app), model }),
      expectedReceipts: model.receipts,
    };
  },

  restoreBackup({ app, model, backups, choice }) {
    const backup = pickElement(backups, choice);
    return (
      backup && { run: () => restoreZip(app, backup.zipBytes), expectedReceipts: mergeBackup(model, backup.model) }
    );
  },
} satisfies Record<string, (context: ActionContext) => Action | undefined | Promise<Action>>;
