import { canAddReceipt, FREE_ENTITLEMENT, resolveEntitlement } from '@/domain/entitlement';

const NOW = new Date('2025-03-04T12:00:00Z');
const PRO_ENTITLEMENT = { ...FREE_ENTITLEMENT, isPro: true, purchaseToken: 'token' };

test('an owned purchase grants Pro and ends the pending state', () => {
  const current = { ...FREE_ENTITLEMENT, pendingSince: '2025-03-04T11:00:00.000Z' };

  expect(resolveEntitlement(current, { status: 'owned', purchaseToken: 'token' }, NOW)).toEqual({
    isPro: true,
    productId: 'hikae_pro',
    purchaseToken: 'token',
    verifiedAt: '2025-03-04T12:00:00.000Z',
    pendingSince: null,
  });
});

test.each([
  ['revoked', false],
  ['absent', false],
  ['unknown', true],
  ['pending', true],
] as const)('the status %s leaves a Pro user with isPro=%s', (status, isPro) => {
  expect(resolveEntitlement(PRO_ENTITLEMENT, { status }, NOW).isPro).toBe(isPro);
});

test.each(['absent', 'revoked', 'unknown'] as const)('the status %s leaves the free tier unchanged', (status) => {
  expect(resolveEntitlement(FREE_ENTITLEMENT, { status }, NOW)).toBe(FREE_ENTITLEMENT);
});

test.each([
  ['unknown', '2025-03-02T13:00:00.000Z', true],
  ['revoked', '2025-03-02T13:00:00.000Z', true],
  ['unknown', '2025-03-02T12:00:00.000Z', false],
  ['unknown', '2026-03-04T12:00:00.000Z', false],
  ['pending', '2025-02-25T12:00:00.000Z', true],
  ['absent', '2025-03-04T11:00:00.000Z', false],
] as const)('the status %s with pendingSince=%s gives isPending=%s', (status, pendingSince, expectedIsPending) => {
  const entitlement = resolveEntitlement({ ...FREE_ENTITLEMENT, pendingSince }, { status }, NOW);

  expect(entitlement.pendingSince !== null).toBe(expectedIsPending);
});

test.each([
  [9, false, true],
  [10, false, false],
  [25, false, false],
  [10_000, true, true],
])('canAddReceipt with %i receipts and isPro=%s is %s', (receiptCount, isPro, expectedResult) => {
  expect(canAddReceipt(receiptCount, isPro)).toBe(expectedResult);
});
