import { selectCanAddReceipt, selectIsPro } from '@/redux/selectors/entitlement';
import { resumeApp } from '@/redux/thunks/lifecycle';
import { applyStoreEntitlement, purchasePro, refreshEntitlement, restorePro } from '@/redux/thunks/purchase';
import { launchStore, listReceipts, relaunchStore } from '@/test/redux/support/launchStore';
import { buildReceipts } from '@/test/support/records';

test('a purchase is still there at an offline launch', async () => {
  const app = await launchStore();

  await app.dispatch(purchasePro());
  app.billing.outcome = 'unreachable';

  expect(selectIsPro((await relaunchStore(app)).getState())).toBe(true);
});

test.each([
  ['cancelled', false],
  ['pending', true],
] as const)('a %s purchase grants nothing, with isPurchasePending=%s', async (outcome, isPurchasePending) => {
  const app = await launchStore();
  app.billing.outcome = outcome;

  await app.dispatch(purchasePro()).unwrap();

  expect(app.getState().entitlement).toMatchObject({ stored: { isPro: false }, isPurchasePending });
});

test.each([
  ['refuse', { code: 'storeRefused', message: 'Your payment method was declined.' }],
  ['unreachable', { code: 'storeUnreachable' }],
] as const)('the outcome %s rejects with the error of the store', async (outcome, expectedError) => {
  const app = await launchStore();
  app.billing.outcome = outcome;

  await expect(app.dispatch(purchasePro()).unwrap()).rejects.toMatchObject(expectedError);
  expect(selectIsPro(app.getState())).toBe(false);
});

test.each([
  ['owned', true, false],
  ['absent', false, false],
  ['unknown', false, true],
] as const)('a pending purchase that is later %s gives isPro=%s', async (ownership, isPro, isPurchasePending) => {
  const app = await launchStore();
  await app.dispatch(applyStoreEntitlement({ status: 'pending' }));
  app.billing.ownership = ownership;

  await app.dispatch(resumeApp());

  expect(app.getState().entitlement).toMatchObject({ stored: { isPro }, isPurchasePending });
});

test.each([
  ['owned', true],
  ['absent', false],
] as const)('restoring an %s purchase gives isPro=%s', async (ownership, expectedIsPro) => {
  const app = await launchStore();
  app.billing.ownership = ownership;

  expect(await app.dispatch(restorePro()).unwrap()).toBe(ownership);
  expect(selectIsPro(app.getState())).toBe(expectedIsPro);
});

test.each([
  ['revoked', false, false],
  ['absent', true, false],
  ['absent', false, true],
  ['unknown', true, true],
] as const)('at launch, %s with hasConnection=%s leaves isPro=%s', async (ownership, hasConnection, expectedIsPro) => {
  const app = await launchStore({ isPro: true });
  app.billing.ownership = ownership;
  app.system.hasConnection = hasConnection;

  expect(selectIsPro((await relaunchStore(app)).getState())).toBe(expectedIsPro);
});

test('a refund keeps every receipt and applies the free limit', async () => {
  const app = await launchStore({ isPro: true, receipts: buildReceipts(12) });

  await app.dispatch(applyStoreEntitlement({ status: 'revoked' }));

  expect(listReceipts(app)).toHaveLength(12);
  expect(selectCanAddReceipt(app.getState())).toBe(false);
});

test('an empty query result that arrives while a purchase is being stored does not remove Pro', async () => {
  const app = await launchStore();

  await Promise.all([
    app.dispatch(applyStoreEntitlement({ status: 'owned', purchaseToken: 'token' })),
    app.dispatch(refreshEntitlement()),
  ]);

  expect(selectIsPro(app.getState())).toBe(true);
});
