import { deleteReceipts, updateReceipt } from '@/redux/thunks/receipts';
import { deleteTag, tagReceipts, untagReceipts, updateTag } from '@/redux/thunks/tags';
import { buildPage } from '@/test/fakes/builders';
import { createBackupBytes, restoreZip } from '@/test/redux/support/backups';
import { buildFields, writePageFiles } from '@/test/redux/support/launchTestApp';

import {
  editReceipts,
  excludeIds,
  mergeBackup,
  pickElement,
  type ActionBuilder,
  type ActionContext,
  type ModelReceipt,
} from './archiveModel';
import { isWithinPageLimit } from './draftActions';

function pickReceiptIds({ model, choice }: ActionContext): string[] {
  return model.receipts.filter((_, index) => (choice >> index) & 1).map(({ id }) => id);
}

function removeTagName({ tagNames }: ModelReceipt, tagName: string): Partial<ModelReceipt> | false {
  return tagNames.includes(tagName) && { tagNames: tagNames.filter((name) => name !== tagName) };
}

export const RECEIPT_ACTIONS = {
  /** Also adds, removes or reorders pages. */
  editReceipt({ app, model, choice, tagName }) {
    const receipt = pickElement(model.receipts, choice);
    if (!receipt || !isWithinPageLimit(receipt.pages)) return undefined;
    const addedPages = choice % 3 === 0 ? [buildPage(app.system.generateId())] : [];
    const pages = [...receipt.pages.toReversed().slice(choice % 5 === 0 ? 1 : 0), ...addedPages];
    const values = { totalMinor: choice, memo: `Edited ${Date.now()}`, tagNames: [tagName] };
    const request = { receiptId: receipt.id, fields: buildFields(values), pageChange: { pages, ocrRaw: '' } };
    writePageFiles(app, addedPages);
    return {
      run: () => app.dispatch(updateReceipt(request)).unwrap(),
      expected: { receipts: editReceipts(model, (other) => other === receipt && { ...values, pages }) },
    };
  },

  deleteReceipts(context) {
    const receiptIds = pickReceiptIds(context);
    return {
      run: () => context.app.dispatch(deleteReceipts(receiptIds)).unwrap(),
      expected: { receipts: excludeIds(context.model.receipts, ...receiptIds) },
    };
  },

  tagReceipts(context) {
    const { app, model, tagName } = context;
    const receiptIds = pickReceiptIds(context);
    const receipts = editReceipts(
      model,
      ({ id, tagNames }) =>
        receiptIds.includes(id) && !tagNames.includes(tagName) && { tagNames: [...tagNames, tagName] },
    );
    return { run: () => app.dispatch(tagReceipts({ receiptIds, tagName })).unwrap(), expected: { receipts } };
  },

  untagReceipts(context) {
    const { app, model, choice } = context;
    const tag = pickElement(model.tags, choice);
    if (!tag) return undefined;
    const receiptIds = pickReceiptIds(context);
    const receipts = editReceipts(
      model,
      (receipt) => receiptIds.includes(receipt.id) && removeTagName(receipt, tag.name),
    );
    return { run: () => app.dispatch(untagReceipts({ receiptIds, tagId: tag.id })).unwrap(), expected: { receipts } };
  },

  renameTag({ app, model, choice, tagName }) {
    const tag = pickElement(model.tags, choice);
    if (!tag) return undefined;
    const isMerge = model.tags.some(({ id, name }) => name === tagName && id !== tag.id);
    const receipts = editReceipts(model, (receipt) => {
      const tagNames = [...new Set(receipt.tagNames.map((name) => (name === tag.name ? tagName : name)))];
      return isMerge && receipt.tagNames.includes(tag.name) ? { tagNames } : { tagNames, updatedAt: receipt.updatedAt };
    });
    return {
      run: () => app.dispatch(updateTag({ tagId: tag.id, name: tagName, color: tag.color })).unwrap(),
      expected: { receipts },
    };
  },

  deleteTag({ app, model, choice }) {
    const tag = pickElement(model.tags, choice);
    return (
      tag && {
        run: () => app.dispatch(deleteTag(tag.id)).unwrap(),
        expected: { receipts: editReceipts(model, (receipt) => removeTagName(receipt, tag.name)) },
      }
    );
  },

  createBackup({ app, model, backups }) {
    if (model.receipts.length === 0) return undefined;
    return { run: async () => backups.push({ zipBytes: await createBackupBytes(app), model }), expected: {} };
  },

  restoreBackup({ app, model, backups, choice }) {
    const backup = pickElement(backups, choice);
    const takesBackupVersions = choice % 7 < 4;
    return (
      backup && {
        run: () => restoreZip(app, backup.zipBytes, { takesBackupVersions }),
        expected: { receipts: mergeBackup(model, backup.model, takesBackupVersions) },
      }
    );
  },
} satisfies Record<string, ActionBuilder>;
