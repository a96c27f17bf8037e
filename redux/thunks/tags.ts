import type { Receipt } from '@/domain/records';
import { findTagByName } from '@/domain/tags';
import { tagNameSchema } from '@/domain/validation';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectReceipts } from '@/redux/selectors/receipts';
import type { ThunkApi } from '@/redux/types';

import { changeArchive } from './changeArchive';
import { persistReceipts, persistTagNames, persistTags } from './persist';

async function updateTagIds(api: ThunkApi, receipts: Receipt[], update: (tagIds: string[]) => string[]): Promise<void> {
  const updatedAt = new Date().toISOString();
  const savedReceipts = receipts.flatMap((receipt) => {
    const tagIds = [...new Set(update(receipt.tagIds))];
    return tagIds.join() === receipt.tagIds.join() ? [] : { ...receipt, tagIds, updatedAt };
  });
  await api.dispatch(persistReceipts({ savedReceipts })).unwrap();
}

/** Rewrites the receipts before it removes the tag, so that no stored receipt refers to a missing tag. */
async function replaceTag(api: ThunkApi, tagId: string, replacementIds: string[]): Promise<void> {
  const taggedReceipts = selectReceipts(api.getState()).filter((receipt) => receipt.tagIds.includes(tagId));
  await updateTagIds(api, taggedReceipts, (tagIds) => tagIds.flatMap((id) => (id === tagId ? replacementIds : id)));
  await api.dispatch(persistTags(api.getState().tags.filter((tag) => tag.id !== tagId))).unwrap();
}

export const tagReceipts = createAppThunk(
  'tags/tagReceipts',
  ({ receiptIds, tagName }: { receiptIds: string[]; tagName: string }, api) =>
    changeArchive(api, async () => {
      const addedTagIds = await persistTagNames(api, [tagNameSchema.parse(tagName)]);
      const receiptIdSet = new Set(receiptIds);
      const receipts = selectReceipts(api.getState()).filter((receipt) => receiptIdSet.has(receipt.id));
      await updateTagIds(api, receipts, (tagIds) => [...tagIds, ...addedTagIds]);
    }),
);

/** Merges the tag into another one when that already has `name`. */
export const renameTag = createAppThunk('tags/rename', (request: { tagId: string; name: string }, api) =>
  changeArchive(api, async () => {
    const { tagId } = request;
    const name = tagNameSchema.parse(request.name);
    const { tags } = api.getState();
    const targetTag = findTagByName(tags, name);
    if (targetTag && targetTag.id !== tagId) await replaceTag(api, tagId, [targetTag.id]);
    else await api.dispatch(persistTags(tags.map((tag) => (tag.id === tagId ? { ...tag, name } : tag)))).unwrap();
  }),
);

export const deleteTag = createAppThunk('tags/delete', (tagId: string, api) =>
  changeArchive(api, () => replaceTag(api, tagId, [])),
);
