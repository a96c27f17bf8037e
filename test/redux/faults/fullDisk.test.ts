import { getTagNames } from '@/domain/tags';
import { saveDeadlines } from '@/redux/thunks/deadlines';
import { updateDraft } from '@/redux/thunks/drafts';
import { deleteReceipts, updateReceipt } from '@/redux/thunks/receipts';
import { updateSettings } from '@/redux/thunks/settings';
import { deleteTag, updateTag, tagReceipts } from '@/redux/thunks/tags';
import { buildReceipt, buildTag, generateSequentialId } from '@/test/fakes/builders';
import { buildImageBytes } from '@/test/fakes/fakeImageStorage';
import { createBackupBytes, restoreZip } from '@/test/redux/support/backups';
import {
  addDraft,
  buildFields,
  launchTestApp,
  listReceipts,
  relaunchTestApp,
  submitDraft,
  type TestApp,
} from '@/test/redux/support/launchTestApp';
import { runWithFault } from '@/test/redux/support/writeFaults';

const FOOD_TAG = buildTag({ name: 'Food' });
const TAGS = [FOOD_TAG, buildTag({ name: 'Travel' })];
const tagId = FOOD_TAG.id;
const receiptId = generateSequentialId();
const receiptIds = [receiptId, generateSequentialId()];
const draftId = generateSequentialId();

jest.useFakeTimers({ now: new Date(2025, 2, 10, 12) });

let zipBytes: Uint8Array;

beforeAll(async () => {
  const tag = buildTag({ name: 'Restored' });
  const receipts = [buildReceipt({ tagIds: [tag.id] }), buildReceipt()];
  zipBytes = await createBackupBytes(await launchTestApp({ receipts, tags: [tag] }));
});

async function launchWithDraft(): Promise<TestApp> {
  const receipts = receiptIds.map((id) => buildReceipt({ id, tagIds: [tagId] }));
  const app = await launchTestApp({ receipts, tags: TAGS, isPro: true });
  app.imageStorage.files.set(`images/${draftId}.jpg`, buildImageBytes('draft'));
  return relaunchTestApp(app);
}

/** Leaves out generated ids, which differ between two runs. */
function describeState(app: TestApp): object {
  const { tags, settings, entitlement, drafts } = app.getState();
  const receipts = listReceipts(app).map(({ tagIds, deadlines, ...fields }) => ({
    ...fields,
    tagNames: getTagNames(tagIds, tags),
    deadlines: deadlines.map(({ date, state }) => ({ date, state })),
  }));
  return { receipts, tagNames: tags.map(({ name }) => name), settings, entitlement, draftCount: drafts.length };
}

function listBrokenReferences(app: TestApp): string[] {
  const targets = new Set([...app.imageStorage.files.keys(), ...app.getState().tags.map(({ id }) => id)]);
  const references = listReceipts(app).flatMap(({ imageUri, thumbUri, tagIds }) => [imageUri, thumbUri, ...tagIds]);
  return references.filter((reference) => !targets.has(reference));
}

// Deleting files and storing the state of a reminder come after the required writes, and may fail unreported.
describe.each<[string, number, (app: TestApp) => Promise<unknown>]>([
  ['createDraft', 1, (app) => addDraft(app)],
  ['updateDraft', 1, (app) => app.dispatch(updateDraft({ draftId, typedValues: { memo: 'Lunch' } })).unwrap()],
  ['saveDraft', 3, (app) => submitDraft(app, draftId, { tagNames: ['New'] })],
  [
    'updateReceipt',
    2,
    (app) => app.dispatch(updateReceipt({ receiptId, fields: buildFields({ tagNames: ['New'] }) })).unwrap(),
  ],
  ['deleteReceipts', 2, (app) => app.dispatch(deleteReceipts(receiptIds)).unwrap()],
  ['tagReceipts', 3, (app) => app.dispatch(tagReceipts({ receiptIds, tagName: 'New' })).unwrap()],
  ['updateTag', 3, (app) => app.dispatch(updateTag({ tagId, name: 'Travel', color: 'green' })).unwrap()],
  ['deleteTag', 3, (app) => app.dispatch(deleteTag(tagId)).unwrap()],
  [
    'saveDeadlines',
    1,
    (app) =>
      app
        .dispatch(saveDeadlines({ receiptId, entries: [{ kind: 'return', date: '2025-04-01', leadDays: [1] }] }))
        .unwrap(),
  ],
  ['updateSettings', 1, (app) => app.dispatch(updateSettings({ language: 'ja' })).unwrap()],
  ['applyRestore', 7, (app) => restoreZip(app, zipBytes)],
])('%s', (_name, requiredWriteCount, runOperation) => {
  async function runUntilFull(writeIndex: number): Promise<{ app: TestApp; outcome: string }> {
    const app = await launchWithDraft();
    const { outcome } = await runWithFault(app, { kind: 'diskFull', writeIndex }, () => runOperation(app));
    return { app, outcome };
  }

  test(`succeeds when the disk fills after ${requiredWriteCount} writes`, async () => {
    expect((await runUntilFull(requiredWriteCount)).outcome).toBe('confirmed');
  });

  describe.each([...Array(requiredWriteCount).keys()])('with the disk full at write %i', (writeIndex) => {
    test('rejects with storageFull and leaves a consistent archive', async () => {
      const { app, outcome } = await runUntilFull(writeIndex);

      expect(outcome).toBe('storageFull');
      expect(listBrokenReferences(app)).toEqual([]);
      expect(describeState(app)).toEqual(describeState(await relaunchTestApp(app)));
    });

    test('gives the result of a run without a fault when it is repeated', async () => {
      const { app } = await runUntilFull(writeIndex);

      await runOperation(app);

      expect(describeState(app)).toEqual(describeState((await runUntilFull(Infinity)).app));
    });
  });
});
