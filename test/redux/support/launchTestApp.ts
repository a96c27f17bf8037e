import { listRecordFiles } from '@/domain/pages';
import type { Page, Receipt } from '@/domain/records';
import { getTagNames } from '@/domain/tags';
import type { ReceiptFields } from '@/domain/validation';
import { selectReceipt, selectReceipts } from '@/redux/selectors/receipts';
import { createStore, type ReduxStore } from '@/redux/store';
import { createDraft } from '@/redux/thunks/drafts';
import { finishLaunch, launchApp } from '@/redux/thunks/lifecycle';
import { saveDraft } from '@/redux/thunks/receipts';
import { buildPage } from '@/test/fakes/builders';
import { createFakeServices, type FakeServices } from '@/test/fakes/createFakeServices';
import { buildImageBytes } from '@/test/fakes/fakeImageStorage';
import { seedArchive, type ArchiveSeed } from '@/test/fakes/seedArchive';

export type TestApp = ReduxStore & FakeServices;

/** Launches with a new Redux store on what `services` has stored. */
export async function relaunchTestApp(services: FakeServices): Promise<TestApp> {
  const reduxStore = createStore(services);
  await reduxStore.dispatch(launchApp());
  await reduxStore.dispatch(finishLaunch());
  return { ...services, ...reduxStore };
}

/** Launches on `seed`, with notification permission. */
export async function launchTestApp(seed: ArchiveSeed = {}): Promise<TestApp> {
  const services = createFakeServices();
  services.notifier.permission = 'granted';
  await seedArchive(services, seed);
  return relaunchTestApp(services);
}

export function buildFields(overrides: Partial<ReceiptFields> = {}): ReceiptFields {
  return {
    storeName: 'Corner Market',
    transactionDate: '2025-03-04',
    totalMinor: 1000,
    currency: 'JPY',
    isRefund: false,
    taxMinor: null,
    registrationNumber: null,
    memo: '',
    tagNames: [],
    ...overrides,
  };
}

/** Stores the files of `pages`, as an import does. */
export function writePageFiles({ imageStorage }: FakeServices, pages: Page[]): Page[] {
  for (const path of listRecordFiles({ pages })) imageStorage.files.set(path, buildImageBytes(path));
  return pages;
}

export function addDraft(app: TestApp, pages = [buildPage(app.system.generateId())]): Promise<string> {
  return app.dispatch(createDraft({ source: 'scanner', pages: writePageFiles(app, pages) })).unwrap();
}

export function submitDraft(app: TestApp, draftId: string, fields: Partial<ReceiptFields> = {}): Promise<void> {
  return app.dispatch(saveDraft({ draftId, fields: buildFields(fields), ocrRaw: '合計', ocrConfidence: 0.9 })).unwrap();
}

/** Sorted by id. */
export function listReceipts(app: TestApp): Receipt[] {
  return selectReceipts(app.getState()).toSorted((first, second) => first.id.localeCompare(second.id));
}

export function getReceiptTagNames(app: TestApp, receiptId: string): string[] {
  return getTagNames(selectReceipt(app.getState(), receiptId)?.tagIds ?? [], app.getState().tags);
}

/** Returns a copy of every stored value and file. */
export function copyStorage({ keyValueStorage, imageStorage }: FakeServices): Map<string, unknown> {
  return new Map<string, unknown>([...keyValueStorage.values, ...imageStorage.files]);
}
