import * as fc from 'fast-check';

import { generateSequentialId } from '@/test/fakes/builders';
import { buildImageBytes } from '@/test/fakes/fakeImageStorage';
import { launchTestApp, listReceipts, relaunchTestApp, type TestApp } from '@/test/redux/support/launchTestApp';
import { FAULT_KINDS, runWithFault, type WriteFault } from '@/test/redux/support/writeFaults';

import { readModel, type ActionBuilder, type ActionContext } from './archiveModel';
import { DRAFT_ACTIONS } from './draftActions';
import { RECEIPT_ACTIONS } from './receiptActions';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 40);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MILLISECONDS = 90_000 + SEQUENCE_COUNT * 1000;
const NO_FAULT: WriteFault = { kind: 'failOnce', writeIndex: Infinity };
const ACTION_BUILDERS = { ...DRAFT_ACTIONS, ...RECEIPT_ACTIONS };

type ActionName = keyof typeof ACTION_BUILDERS;

interface Step extends Pick<ActionContext, 'choice' | 'tagName'> {
  actionName: ActionName;
  fault: WriteFault;
}

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  actionName: fc.constantFrom<ActionName>(
    ...Array(4).fill('createDraft'),
    ...Array(3).fill('saveDraft'),
    'restoreBackup',
    ...(Object.keys(ACTION_BUILDERS) as ActionName[]),
  ),
  choice: fc.nat(0xffff),
  tagName: fc.constantFrom('food', 'travel', 'gift', '経費'),
  fault: fc.oneof(
    fc.constant(NO_FAULT),
    fc.record({ kind: fc.constantFrom(...FAULT_KINDS), writeIndex: fc.oneof(fc.nat(2), fc.nat(8)) }),
  ),
});

/** Requires each record, or its absence, to be as in one of `allowedStates`. */
function expectRecordsToMatch<T extends { id: string }>(records: T[], allowedStates: T[][]): void {
  for (const recordId of new Set([records, ...allowedStates].flat().map(({ id }) => id))) {
    const findVersion = (state: T[]): T[] => state.filter(({ id }) => id === recordId);
    expect(allowedStates.map(findVersion)).toContainEqual(findVersion(records));
  }
}

/** Requires the files of each record to be intact, and each image and PDF to belong to a record. */
function expectFilesToMatch(app: TestApp): void {
  const { files } = app.imageStorage;
  const pages = [...readModel(app).receipts, ...app.getState().drafts].flatMap((record) => record.pages);
  const paths = pages.flatMap(({ imageUri, pdf }) => (pdf ? [imageUri, pdf.pdfUri] : imageUri));
  const storedPaths = [...files.keys()].filter((path) => !path.startsWith('thumbnails/'));

  expect(storedPaths.sort()).toEqual([...new Set(paths)].sort());
  expect(paths.filter((path) => files.get(path).join() !== buildImageBytes(path).join())).toEqual([]);
  expect(listReceipts(app).filter(({ thumbUri }) => thumbUri && !files.has(thumbUri))).toEqual([]);
}

async function runSequence(steps: Step[]): Promise<void> {
  jest.setSystemTime(new Date('2025-03-04T12:00:00Z'));
  let app = await launchTestApp({ isPro: true });
  let idCount = 0;
  // Three shards, so that receipts share a shard and a change to several receipts takes several writes.
  app.system.generateId = () => `0${idCount++ % 3}${generateSequentialId().slice(2)}`;
  const backups: ActionContext['backups'] = [];

  for (const { actionName, fault, ...parameters } of steps) {
    jest.advanceTimersByTime(60_000);
    const model = readModel(app);
    const buildAction: ActionBuilder = ACTION_BUILDERS[actionName];
    const action = buildAction({ app, model, backups, ...parameters });
    if (!action) continue;

    const { outcome, writeCount } = await runWithFault(app, fault, action.run);
    if (writeCount <= fault.writeIndex) expect(outcome).toBe('confirmed');

    const relaunchedApp = await relaunchTestApp(app);
    const { receipts, drafts } = readModel(relaunchedApp);
    const expected = { ...model, ...action.expected };
    const previous = outcome === 'confirmed' ? expected : model;
    expectRecordsToMatch(receipts, [previous.receipts, expected.receipts]);
    expect([previous.drafts, expected.drafts]).toContainEqual(drafts);
    expectFilesToMatch(relaunchedApp);

    if (outcome === 'stopped') app = relaunchedApp;
    else expect(readModel(app)).toEqual(readModel(relaunchedApp));
  }
}

jest.useFakeTimers();

test(
  'no confirmed receipt or draft is lost or changed, or loses a file',
  () =>
    fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), runSequence), {
      numRuns: SEQUENCE_COUNT,
      seed: SEED,
      unbiased: true,
    }),
  TIMEOUT_MILLISECONDS,
);
