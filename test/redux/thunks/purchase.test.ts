import type { FakeBilling } from '@/dev/fakeBilling';
import { selectIsPro, selectPersistentOutcome, selectRemainingReceiptCount } from '@/redux/selectors/entitlement';
import { resumeApp } from '@/redux/thunks/lifecycle';
import {
  activatePro,
  applyBillingEntitlement,
  purchasePro,
  refreshEntitlement,
  restorePro,
} from '@/redux/thunks/purchase';
import { launchTestApp, listReceipts, relaunchTestApp, type TestApp } from '@/test/redux/support/launchTestApp';
import { buildReceipts } from '@/test/support/records';

let app: TestApp;

async function launchWithBilling(billingState: Partial<FakeBilling>): Promise<void> {
  app = await launchTestApp();
  Object.assign(app.billing, billingState);
}

function getOutcomeType(): string | null {
  return app.getState().purchase.outcome?.type ?? null;
}

beforeEach(() => void jest.useFakeTimers({ now: new Date(2025, 2, 4, 12) }));

describe.each(['appStore', 'googlePlay'] as const)('on %s', (platform) => {
  test.each([
    ['succeed', 'activated', true],
    ['cancelled', null, false],
    ['pending', 'pending', false],
    ['refuse', 'purchaseFailed', false],
    ['unreachable', 'purchaseFailed', false],
  ] as const)('a purchase with outcome=%s reports %s and gives isPro=%s', async (outcome, outcomeType, isPro) => {
    await launchWithBilling({ platform, outcome });

    await app.dispatch(purchasePro());

    expect([getOutcomeType(), selectIsPro(app.getState())]).toEqual([outcomeType, isPro]);
  });

  test.each([
    [{ ownership: 'owned' }, 'activated', true],
    [{ ownership: 'absent' }, 'nothingToRestore', false],
    [{ ownership: 'revoked' }, 'nothingToRestore', false],
    [{ outcome: 'unreachable' }, 'restoreFailed', false],
  ] as const)('a restore with %j reports %s and gives isPro=%s', async (billingState, outcomeType, isPro) => {
    await launchWithBilling({ platform, ...billingState });

    await app.dispatch(restorePro());

    expect([getOutcomeType(), selectIsPro(app.getState())]).toEqual([outcomeType, isPro]);
  });

  test('an empty answer at an offline launch keeps Pro', async () => {
    app = await launchTestApp({ isPro: true });
    Object.assign(app.billing, { platform, ownership: 'absent', outcome: 'unreachable' });

    expect(selectIsPro((await relaunchTestApp(app)).getState())).toBe(true);
  });

  describe('a refund with 13 receipts', () => {
    beforeEach(async () => {
      app = await launchTestApp({ isPro: true, receipts: buildReceipts(13) });
      Object.assign(app.billing, { platform, ownership: 'revoked' });
      app = await relaunchTestApp(app);
    });

    test('ends Pro and keeps every receipt', () => {
      expect([selectIsPro(app.getState()), listReceipts(app).length]).toEqual([false, 13]);
    });

    test('leaves 0 free receipts', () => {
      expect(selectRemainingReceiptCount(app.getState())).toBe(0);
    });

    test('is reported at the first launch only', async () => {
      expect(getOutcomeType()).toBe('ended');

      app = await relaunchTestApp(app);

      expect(getOutcomeType()).toBeNull();
    });
  });

  describe('a pending purchase, after a restart,', () => {
    beforeEach(async () => {
      await launchWithBilling({ platform, outcome: 'pending' });
      await app.dispatch(purchasePro());
      app = await relaunchTestApp(app);
    });

    test('is still pending', () => {
      expect(selectPersistentOutcome(app.getState())).toEqual({ type: 'pending' });
    });

    test('is reported as pending by a restore', async () => {
      await app.dispatch(restorePro());

      expect(getOutcomeType()).toBe('pending');
    });

    test('starts Pro once it is paid', async () => {
      app.billing.ownership = 'owned';

      await app.dispatch(resumeApp());

      expect([getOutcomeType(), selectPersistentOutcome(app.getState())]).toEqual(['activated', null]);
    });

    test('does not block a new purchase once it is declined', async () => {
      Object.assign(app.billing, { ownership: 'absent', outcome: 'succeed' });

      await app.dispatch(purchasePro());

      expect(selectIsPro(app.getState())).toBe(true);
    });

    test('has ended two days after it was declined', async () => {
      app.billing.ownership = 'absent';
      jest.setSystemTime(new Date(2025, 2, 6, 12));

      await app.dispatch(resumeApp());

      expect([getOutcomeType(), selectPersistentOutcome(app.getState())]).toEqual(['pendingEnded', null]);
    });
  });
});

test('a cancelled App Store sign-in reports nothing', async () => {
  await launchWithBilling({ outcome: 'cancelled' });

  await app.dispatch(restorePro());

  expect(getOutcomeType()).toBeNull();
});

test('a second purchase does not start while the first is running', async () => {
  await launchWithBilling({});
  const purchaseProduct = jest.spyOn(app.billing, 'purchaseProduct');

  await Promise.all([app.dispatch(purchasePro()), app.dispatch(purchasePro())]);

  expect(purchaseProduct).toHaveBeenCalledTimes(1);
});

describe('when the entitlement cannot be written', () => {
  beforeEach(async () => {
    await launchWithBilling({});
    app.keyValueStorage.writeError = new Error('SQLITE_IOERR');
  });

  test.each([
    ['succeed', 'activationFailed'],
    ['pending', 'pending'],
  ] as const)('a purchase with outcome=%s reports %s', async (outcome, outcomeType) => {
    app.billing.outcome = outcome;

    await app.dispatch(purchasePro());

    expect(getOutcomeType()).toBe(outcomeType);
  });

  test('a paid purchase on a full disk rejects with storageFull and does not start Pro', async () => {
    app.system.freeByteCount = 0;

    await expect(app.dispatch(purchasePro()).unwrap()).rejects.toMatchObject({ code: 'storageFull' });
    expect(selectIsPro(app.getState())).toBe(false);
  });

  test('activatePro stores the paid purchase later, also offline', async () => {
    await app.dispatch(purchasePro());
    app.keyValueStorage.writeError = null;
    app.billing.outcome = 'unreachable';

    await app.dispatch(activatePro());

    expect([selectIsPro(app.getState()), selectPersistentOutcome(app.getState())]).toEqual([true, null]);
  });

  test('a restore that gets no transaction still reports the purchase as paid for', async () => {
    await app.dispatch(purchasePro());
    app.billing.restorePurchases = async () => ({ status: 'unknown' });

    await app.dispatch(restorePro());

    expect(getOutcomeType()).toBe('activationFailed');
  });

  test('the purchase is still paid for after a restart', async () => {
    await app.dispatch(purchasePro());

    app = await relaunchTestApp(app);

    expect(selectPersistentOutcome(app.getState())).toMatchObject({ type: 'activationFailed' });
  });
});

test('a failed write reports nothing to a user who already has Pro', async () => {
  app = await launchTestApp({ isPro: true });
  app.keyValueStorage.writeError = new Error('SQLITE_IOERR');

  await app.dispatch(resumeApp());

  expect(getOutcomeType()).toBeNull();
});

test.each([
  ['unreachable', true],
  ['succeed', false],
] as const)('an empty Google Play event with outcome=%s gives isPro=%s', async (outcome, isPro) => {
  app = await launchTestApp({ isPro: true });
  Object.assign(app.billing, { platform: 'googlePlay', ownership: 'absent', outcome });

  await app.dispatch(applyBillingEntitlement({ status: 'absent' }));

  expect(selectIsPro(app.getState())).toBe(isPro);
});

test('an empty query result that arrives while a purchase is being stored does not remove Pro', async () => {
  await launchWithBilling({ platform: 'googlePlay' });

  await Promise.all([
    app.dispatch(applyBillingEntitlement({ status: 'owned', purchaseToken: 'token' })),
    app.dispatch(refreshEntitlement()),
  ]);

  expect(selectIsPro(app.getState())).toBe(true);
});
