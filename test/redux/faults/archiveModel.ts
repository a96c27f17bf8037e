// The expected effect of each user action, written without the code under test.
import type { Receipt, Tag } from '@/domain/records';
import { listReceipts, type TestApp } from '@/test/redux/support/launchStore';

export interface ModelReceipt extends Omit<Receipt, 'tagIds'> {
  tagNames: string[];
  imageContents: string | undefined;
  hasThumbnail: boolean;
}

export interface Model {
  receipts: ModelReceipt[];
  tags: Tag[];
}

export function buildModelReceipt(app: TestApp, { tagIds, ...fields }: Receipt): ModelReceipt {
  return {
    ...fields,
    tagNames: tagIds.map((tagId) => app.getState().tags.find(({ id }) => id === tagId)?.name ?? '(missing tag)'),
    imageContents: app.imageStorage.files.get(fields.imageUri)?.join(),
    hasThumbnail: app.imageStorage.files.has(fields.thumbUri),
  };
}

export function readModel(app: TestApp): Model {
  return { receipts: listReceipts(app).map((receipt) => buildModelReceipt(app, receipt)), tags: app.getState().tags };
}

/** Applies the fields that `getChanges` returns for a receipt, and sets its `updatedAt`. */
export function editReceipts(
  model: Model,
  getChanges: (receipt: ModelReceipt) => Partial<ModelReceipt> | false,
): ModelReceipt[] {
  return model.receipts.map((receipt) => {
    const changes = getChanges(receipt);
    return changes ? { ...receipt, updatedAt: new Date().toISOString(), ...changes } : receipt;
  });
}

export function mergeBackup(model: Model, backup: Model): ModelReceipt[] {
  function getLocalTagName(name: string): string {
    if (model.tags.some((tag) => tag.name === name)) return name;
    const backupTag = backup.tags.find((tag) => tag.name === name);
    return model.tags.find((tag) => tag.id === backupTag?.id)?.name ?? name;
  }

  const backupReceipts = backup.receipts.map((receipt) => ({
    ...receipt,
    tagNames: [...new Set(receipt.tagNames.map(getLocalTagName))],
  }));
  const versions = [...model.receipts, ...backupReceipts].sort(
    (first, second) =>
      first.createdAt.localeCompare(second.createdAt) || second.updatedAt.localeCompare(first.updatedAt),
  );
  return versions.filter((version) => versions.find(({ id }) => id === version.id) === version);
}
