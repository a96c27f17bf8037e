import { FREE_RECEIPT_LIMIT } from '@/domain/entitlement';
import { AppError } from '@/domain/errors';
import { clampNumber } from '@/domain/numbers';
import { assertPageLimit, buildPageFields, listPages } from '@/domain/pages';
import type { Page, Receipt } from '@/domain/records';
import type { ReceiptFields } from '@/domain/validation';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectCanAddReceipt } from '@/redux/selectors/entitlement';
import { selectReceipt, selectReceiptsByIds } from '@/redux/selectors/receipts';
import type { RootState, ThunkApi } from '@/redux/types';

import { changeArchive, type ArchiveWriter } from './changeArchive';
import { getExistingDraft, refreshDrafts } from './drafts';
import { deleteUnreferencedFiles, writeThumbnail } from './files';
import { syncReminders } from './syncReminders';
import { writeNewTags } from './tags';

interface SaveDraftRequest extends Pick<Receipt, 'ocrRaw' | 'ocrConfidence'> {
  draftId: string;
  fields: ReceiptFields;
}

interface UpdateReceiptRequest {
  receiptId: string;
  fields: ReceiptFields;
  /** Given when the pages changed. Their files are already stored, and `ocrRaw` is the text of all of them. */
  pageChange?: { pages: Page[]; ocrRaw: string };
}

export function getExistingReceipt(state: RootState, receiptId: string): Receipt {
  const receipt = selectReceipt(state, receiptId);
  if (!receipt) throw new AppError('receiptNotFound', `No receipt has receiptId=${receiptId}`);
  return receipt;
}

/** Writing a receipt has removed its draft from the state. A stored draft that remains is dropped at the next launch. */
function writeRemainingDrafts({ getState }: ThunkApi, writer: ArchiveWriter): Promise<void> {
  return writer.writeDrafts(getState().drafts).catch(() => undefined);
}

/** Creates the receipt of a draft, with the draft's id. A second call for the same `draftId` does nothing. */
export const saveDraft = createAppThunk('receipts/saveDraft', (request: SaveDraftRequest, api) =>
  changeArchive(api, async (writer) => {
    const { draftId, ocrRaw, ocrConfidence } = request;
    const { tagNames, ...fields } = request.fields;
    if (selectReceipt(api.getState(), draftId)) return;
    if (!selectCanAddReceipt(api.getState())) {
      throw new AppError('receiptLimitReached', `isPro=false and FREE_RECEIPT_LIMIT=${FREE_RECEIPT_LIMIT} is reached`);
    }

    const createdAt = new Date().toISOString();
    const receipt: Receipt = {
      id: draftId,
      ...fields,
      ...buildPageFields(getExistingDraft(api.getState(), draftId).pages),
      tagIds: await writeNewTags(api, writer, tagNames),
      ocrRaw,
      // The value comes from the recognizer unchecked.
      ocrConfidence: clampNumber(ocrConfidence || 0, 0, 1),
      createdAt,
      updatedAt: createdAt,
      storeNameUpdatedAt: null,
      deadlines: [],
    };
    await writeThumbnail(api.extra.imageStorage, receipt);
    await writer.writeReceipts({ savedReceipts: [receipt] });
    await writeRemainingDrafts(api, writer);
  }),
);

/** Resolves to false, and writes no receipt, when the request changes nothing. */
export const updateReceipt = createAppThunk('receipts/update', async (request: UpdateReceiptRequest, api) => {
  const { receiptId, pageChange } = request;
  const { isChanged, isReminderTextChanged } = await changeArchive(api, async (writer) => {
    const { tagNames, ...fields } = request.fields;
    const receipt = getExistingReceipt(api.getState(), receiptId);
    assertPageLimit(pageChange?.pages ?? []);
    const chosenTagIds = await writeNewTags(api, writer, tagNames);
    // The form cannot show a tag that was lost to damage, and a restore needs its id.
    const keptTagIds = receipt.tagIds.filter(
      (tagId) => chosenTagIds.includes(tagId) || !api.getState().tags.some(({ id }) => id === tagId),
    );
    const editedReceipt: Receipt = {
      ...receipt,
      ...fields,
      ...(pageChange && { ...buildPageFields(pageChange.pages), ocrRaw: pageChange.ocrRaw }),
      tagIds: [...new Set([...keptTagIds, ...chosenTagIds])],
    };
    if (JSON.stringify(editedReceipt) === JSON.stringify(receipt)) return { isChanged: false };

    const updatedAt = new Date().toISOString();
    const isRenamed = editedReceipt.storeName !== receipt.storeName;
    const storeNameUpdatedAt = isRenamed ? updatedAt : receipt.storeNameUpdatedAt;
    if (editedReceipt.imageUri !== receipt.imageUri) await writeThumbnail(api.extra.imageStorage, editedReceipt);
    await writer.writeReceipts({ savedReceipts: [{ ...editedReceipt, updatedAt, storeNameUpdatedAt }] });
    if (pageChange) await deleteUnreferencedFiles(api, [receipt]);
    return { isChanged: true, isReminderTextChanged: isRenamed && receipt.deadlines.length > 0 };
  });
  if (isReminderTextChanged) await api.dispatch(syncReminders());
  return isChanged;
});

/** Appends the pages of a draft to a saved receipt, and `ocrRaw` to its text. No other field changes. */
export const attachDraft = createAppThunk(
  'receipts/attachDraft',
  ({ draftId, receiptId, ocrRaw }: { draftId: string; receiptId: string; ocrRaw: string }, api) =>
    changeArchive(api, async (writer) => {
      const receipt = getExistingReceipt(api.getState(), receiptId);
      const pages = [...listPages(receipt), ...getExistingDraft(api.getState(), draftId).pages];
      assertPageLimit(pages);
      const extendedReceipt: Receipt = {
        ...receipt,
        ...buildPageFields(pages),
        ocrRaw: `${receipt.ocrRaw}\n${ocrRaw}`.trim(),
        updatedAt: new Date().toISOString(),
      };
      if (receipt.imageUri === null) await writeThumbnail(api.extra.imageStorage, extendedReceipt);
      await writer.writeReceipts({ savedReceipts: [extendedReceipt] });
      await writeRemainingDrafts(api, writer);
    }),
);

/**
 * Deletes the records before their files, so that no receipt is left without its image, and resolves to the number
 * deleted. After a rejection, the receipts of the shards that were already written are deleted.
 */
export const deleteReceipts = createAppThunk('receipts/delete', async (receiptIds: string[], api) => {
  let hasDeadlines = false;
  let areFilesDeleted = true;
  try {
    return await changeArchive(api, async (writer) => {
      const receipts = selectReceiptsByIds(api.getState(), receiptIds);
      hasDeadlines = receipts.some(({ deadlines }) => deadlines.length > 0);
      try {
        await writer.writeReceipts({ deletedIds: receipts.map(({ id }) => id) });
      } finally {
        areFilesDeleted = await deleteUnreferencedFiles(api, receipts);
      }
      return receipts.length;
    });
  } finally {
    if (hasDeadlines) await api.dispatch(syncReminders());
    if (!areFilesDeleted) await api.dispatch(refreshDrafts());
  }
});
