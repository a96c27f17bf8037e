// The expected effect of each user action, written without the code under test.
import type { Draft, Page, Receipt, Tag } from '@/domain/records';
import { listReceipts, type TestApp } from '@/test/redux/support/launchTestApp';

export interface ModelReceipt extends Pick<Receipt, 'id' | 'totalMinor' | 'memo' | 'createdAt' | 'updatedAt'> {
  tagNames: string[];
  pages: Page[];
}

type ModelDraft = Omit<Draft, 'source'>;

export interface Model {
  receipts: ModelReceipt[];
  /** Leaves out the drafts of orphaned files, which a fault can add at any time. */
  drafts: ModelDraft[];
  tags: Tag[];
}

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
  /** An absent list is expected to stay as it is. */
  expected: Partial<Omit<Model, 'tags'>>;
}

/** Returns undefined when there is nothing to act on. */
export type ActionBuilder = (context: ActionContext) => Action | undefined;

export function readModel(app: TestApp): Model {
  const { tags, drafts } = app.getState();
  const receipts = listReceipts(app).map(({ id, totalMinor, memo, createdAt, updatedAt, ...receipt }) => ({
    ...{ id, totalMinor, memo, createdAt, updatedAt },
    tagNames: receipt.tagIds.map((tagId) => tags.find((tag) => tag.id === tagId)?.name ?? '(missing tag)'),
    pages: receipt.imageUri ? [{ imageUri: receipt.imageUri, pdf: receipt.pdf }, ...receipt.furtherPages] : [],
  }));
  const storedDrafts = drafts.flatMap(({ source, ...draft }) => (source === 'orphanedFile' ? [] : draft));
  return { receipts, drafts: storedDrafts, tags };
}

export function pickElement<T>(elements: T[], choice: number): T | undefined {
  return elements[choice % elements.length];
}

export function excludeIds<T extends { id: string }>(records: T[], ...ids: string[]): T[] {
  return records.filter(({ id }) => !ids.includes(id));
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

function serializeValues({ totalMinor, memo, tagNames, pages }: ModelReceipt): string {
  return JSON.stringify([totalMinor, memo, tagNames.toSorted(), pages.map(({ imageUri }) => imageUri)]);
}

/** The backup's version of a receipt keeps the pages that were added on the phone. */
export function mergeBackup(model: Model, backup: Model, takesBackupVersions: boolean): ModelReceipt[] {
  function getLocalTagName(name: string): string {
    const backupTag = backup.tags.find((tag) => tag.name === name);
    return model.tags.find((tag) => tag.id === backupTag?.id)?.name ?? name;
  }

  const restoredReceipts = backup.receipts.flatMap((receipt) => {
    const localReceipt = model.receipts.find(({ id }) => id === receipt.id);
    const pages = [...receipt.pages, ...(localReceipt?.pages ?? [])];
    const backupVersion = {
      ...receipt,
      tagNames: [...new Set(receipt.tagNames.map(getLocalTagName))],
      pages: [...new Map(pages.map((page) => [page.imageUri, page])).values()],
    };
    if (!localReceipt) return backupVersion;
    return takesBackupVersions && serializeValues(backupVersion) !== serializeValues(localReceipt) ? backupVersion : [];
  });
  return [...excludeIds(model.receipts, ...restoredReceipts.map(({ id }) => id)), ...restoredReceipts];
}
