import { FREE_RECEIPT_LIMIT } from '@/domain/entitlement';
import { AppError } from '@/domain/errors';
import { getImagePath, getThumbnailPath, getThumbnailWidth } from '@/domain/images';
import type { Receipt } from '@/domain/records';
import type { ReceiptFields } from '@/domain/validation';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectCanAddReceipt } from '@/redux/selectors/entitlement';
import { selectReceipt } from '@/redux/selectors/receipts';
import type { RootState } from '@/redux/types';

import { changeArchive } from './changeArchive';
import { deleteImageFiles, refreshDrafts } from './drafts';
import { persistReceipts, persistTagNames } from './persist';

interface SaveDraftRequest extends Pick<Receipt, 'ocrRaw' | 'ocrConfidence'> {
  draftId: string;
  fields: ReceiptFields;
}

export function getExistingReceipt(state: RootState, receiptId: string): Receipt {
  const receipt = selectReceipt(state, receiptId);
  if (!receipt) throw new AppError('receiptNotFound', `No receipt has receiptId=${receiptId}`);
  return receipt;
}

/** Creates the receipt of a draft. A second call for the same `draftId` does nothing. */
export const saveDraft = createAppThunk('receipts/saveDraft', (request: SaveDraftRequest, api) =>
  changeArchive(api, async () => {
    const { draftId, ocrRaw, ocrConfidence } = request;
    const { tagNames, ...fields } = request.fields;
    if (selectReceipt(api.getState(), draftId)) return;
    if (!selectCanAddReceipt(api.getState())) {
      throw new AppError('receiptLimitReached', `isPro=false and FREE_RECEIPT_LIMIT=${FREE_RECEIPT_LIMIT} is reached`);
    }

    const { imageStorage } = api.extra;
    const imageUri = getImagePath(draftId);
    const thumbUri = getThumbnailPath(draftId);
    await imageStorage.writeJpeg(imageStorage.resolveUri(imageUri), thumbUri, { getWidth: getThumbnailWidth });

    const tagIds = await persistTagNames(api, tagNames);
    const createdAt = new Date().toISOString();
    const receipt: Receipt = {
      id: draftId,
      ...fields,
      tagIds,
      imageUri,
      thumbUri,
      ocrRaw,
      ocrConfidence,
      createdAt,
      updatedAt: createdAt,
      deadlines: [],
    };
    await api.dispatch(persistReceipts({ savedReceipts: [receipt] })).unwrap();
  }),
);

export const updateReceipt = createAppThunk(
  'receipts/update',
  (request: { receiptId: string; fields: ReceiptFields }, api) =>
    changeArchive(api, async () => {
      const { tagNames, ...fields } = request.fields;
      const receipt = getExistingReceipt(api.getState(), request.receiptId);
      const tagIds = await persistTagNames(api, tagNames);
      const updatedReceipt: Receipt = { ...receipt, ...fields, tagIds, updatedAt: new Date().toISOString() };
      await api.dispatch(persistReceipts({ savedReceipts: [updatedReceipt] })).unwrap();
    }),
);

/** Deletes the records before the images, so that no receipt is ever left without its image. */
export const deleteReceipts = createAppThunk('receipts/delete', (receiptIds: string[], api) =>
  changeArchive(api, async () => {
    try {
      await api.dispatch(persistReceipts({ deletedIds: receiptIds })).unwrap();
    } finally {
      const deletedIds = receiptIds.filter((receiptId) => !selectReceipt(api.getState(), receiptId));
      const results = await Promise.allSettled(deletedIds.map((id) => deleteImageFiles(api.extra.imageStorage, id)));
      // An image that cannot be deleted is a draft, until it is discarded or a second call deletes it.
      const hasFailure = results.some(({ status }) => status === 'rejected');
      if (hasFailure || api.getState().drafts.length > 0) await api.dispatch(refreshDrafts());
    }
  }),
);
