import type { Receipt } from '@/domain/records';
import { findTagByName, getTagNames, resolveTagNames, type TagFields } from '@/domain/tags';
import { tagNameSchema } from '@/domain/validation';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectReceipts, selectReceiptsByIds } from '@/redux/selectors/receipts';
import type { ThunkApi } from '@/redux/types';

import { changeArchive, type ArchiveWriter } from './changeArchive';

/** Returns the ids of `tagNames` after storing the new tags, so that a tag is written before its receipts. */
export async function writeNewTags(api: ThunkApi, writer: ArchiveWriter, tagNames: string[]): Promise<string[]> {
  const { tags } = api.getState();
  const { tagIds, createdTags } = resolveTagNames(tags, tagNames, api.extra.system.generateId);
  if (createdTags.length > 0) await writer.writeTags([...tags, ...createdTags]);
  return tagIds;
}

/** Returns the number of `receipts` that changed. */
async function updateTagIds(
  writer: ArchiveWriter,
  receipts: Receipt[],
  getTagIds: (tagIds: string[]) => string[],
): Promise<number> {
  const updatedAt = new Date().toISOString();
  const savedReceipts = receipts.flatMap((receipt) => {
    const tagIds = [...new Set(getTagIds(receipt.tagIds))];
    return tagIds.join() === receipt.tagIds.join() ? [] : { ...receipt, tagIds, updatedAt };
  });
  await writer.writeReceipts({ savedReceipts });
  return savedReceipts.length;
}

/** Rewrites the receipts before it removes the tag, so that no stored receipt refers to a missing tag. */
async function replaceTag(
  api: ThunkApi,
  writer: ArchiveWriter,
  tagId: string,
  replacementIds: string[],
): Promise<void> {
  const taggedReceipts = selectReceipts(api.getState()).filter((receipt) => receipt.tagIds.includes(tagId));
  await updateTagIds(writer, taggedReceipts, (tagIds) => tagIds.flatMap((id) => (id === tagId ? replacementIds : id)));
  await writer.writeTags(api.getState().tags.filter((tag) => tag.id !== tagId));
}

/** Resolves to the stored spelling of `tagName`, and the number of receipts that did not have the tag before. */
export const tagReceipts = createAppThunk(
  'tags/tagReceipts',
  ({ receiptIds, tagName }: { receiptIds: string[]; tagName: string }, api) =>
    changeArchive(api, async (writer) => {
      const addedTagIds = await writeNewTags(api, writer, [tagNameSchema.parse(tagName)]);
      const receipts = selectReceiptsByIds(api.getState(), receiptIds);
      const count = await updateTagIds(writer, receipts, (tagIds) => [...tagIds, ...addedTagIds]);
      return { name: getTagNames(addedTagIds, api.getState().tags).join(), count };
    }),
);

/** Resolves to the number of receipts that had the tag. */
export const untagReceipts = createAppThunk(
  'tags/untagReceipts',
  ({ receiptIds, tagId }: { receiptIds: string[]; tagId: string }, api) =>
    changeArchive(api, (writer) =>
      updateTagIds(writer, selectReceiptsByIds(api.getState(), receiptIds), (tagIds) =>
        tagIds.filter((id) => id !== tagId),
      ),
    ),
);

/** Resolves to false, and changes nothing, when a tag already has `name`. */
export const createTag = createAppThunk('tags/create', (fields: TagFields, api) =>
  changeArchive(api, async (writer) => {
    const name = tagNameSchema.parse(fields.name);
    const { tags } = api.getState();
    if (findTagByName(tags, name)) return false;
    await writer.writeTags([...tags, { id: api.extra.system.generateId(), name, color: fields.color }]);
    return true;
  }),
);

/** Merges the tag into another one when that already has `name`. Resolves to the id of the tag that has it. */
export const updateTag = createAppThunk('tags/update', (request: TagFields & { tagId: string }, api) =>
  changeArchive(api, async (writer) => {
    const { tagId, color } = request;
    const name = tagNameSchema.parse(request.name);
    const { tags } = api.getState();
    const targetTagId = findTagByName(tags, name)?.id ?? tagId;
    if (targetTagId !== tagId) await replaceTag(api, writer, tagId, [targetTagId]);
    else await writer.writeTags(tags.map((tag) => (tag.id === tagId ? { ...tag, name, color } : tag)));
    return targetTagId;
  }),
);

export const deleteTag = createAppThunk('tags/delete', (tagId: string, api) =>
  changeArchive(api, (writer) => replaceTag(api, writer, tagId, [])),
);
