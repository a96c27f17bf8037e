import * as fc from 'fast-check';

import { generateSequentialId } from '@/test/fakes/builders';
import { launchStore, relaunchStore } from '@/test/redux/support/launchStore';
import { FAULT_KINDS, runWithFault, type WriteFault } from '@/test/redux/support/writeFaults';

import { readModel, type ModelReceipt } from './archiveModel';
import { ACTION_BUILDERS, type ActionContext } from './modelActions';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 40);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MILLISECONDS = 90_000 + SEQUENCE_COUNT * 1000;
const NO_FAULT: WriteFault = { kind: 'failOnce', writeIndex: Infinity };

type ActionName = keyof typeof ACTION_BUILDERS;

interface Step extends Pick<ActionContext, 'choice' | 'tagName'> {
  actionName: ActionName;
  fault: WriteFault;
}

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  actionName: fc.constantFrom<ActionName>(
    'saveReceipt',
    'saveReceipt',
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

/** Requires each receipt, or its absence, to be as in one of `allowedStates`. */
function expectReceiptsToMatch(receipts: ModelReceipt[], allowedStates: ModelReceipt[][]): void {
  for (const receiptId of new Set([receipts, ...allowedStates].flat().map(({ id }) => id))) {
    const findVersion = (state: ModelReceipt[]): ModelReceipt[] => state.filter(({ id }) => id === receiptId);
    expect(allowedStates.map(findVersion)).toContainEqual(findVersion(receipts));
  }
}

async function runSequence(steps: Step[]): Promise<void> {
  jest.setSystemTime(new Date('2025-03-04T12:00:00Z'));
  let app = await launchStore({ isPro: true });
  let idCount = 0;
  // Three shards, so that receipts share a shard and a change to several receipts takes several writes.
  app.system.generateId = () => `0${idCount++ % 3}${generateSequentialId().slice(2)}`;
  const backups: ActionContext['backups'] = [];

  for (const { actionName, fault, ...parameters } of steps) {
    jest.advanceTimersByTime(60_000);
    const model = readModel(app);
    const action = await ACTION_BUILDERS[actionName]({ app, model, backups, ...parameters });
    if (!action) continue;

    const { outcome, writeCount } = await runWithFault(app, fault, action.run);
    if (writeCount <= fault.writeIndex) expect(outcome).toBe('confirmed');

    const relaunchedApp = await relaunchStore(app);
    const allowedStates =
      outcome === 'confirmed' ? [action.expectedReceipts] : [model.receipts, action.expectedReceipts];
    expectReceiptsToMatch(readModel(relaunchedApp).receipts, allowedStates);

    if (outcome === 'stopped') app = relaunchedApp;
    else expect(readModel(app)).toEqual(readModel(relaunchedApp));
  }
}

jest.useFakeTimers();

test(
  'no confirmed receipt is lost or changed, or loses its image',
  () =>
    fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), runSequence), {
      numRuns: SEQUENCE_COUNT,
      seed: SEED,
      unbiased: true,
    }),
  TIMEOUT_MILLISECONDS,
);
