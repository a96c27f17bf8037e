import { canAddReceipt, FREE_ENTITLEMENT, resolveEntitlement } from '@/domain/entitlement';

const now = new Date('2025-03-04T12:00:00Z');
const PRO_ENTITLEMENT = { ...FREE_ENTITLEMENT, isPro: true, purchaseToken: 'token' };

test('an owned purchase grants Pro, also offline', () => {
  const billingResult = { status: 'owned', purchaseToken: 'token' } as const;

  expect(resolveEntitlement(FREE_ENTITLEMENT, billingResult, { isOnline: false, now })).toEqual({
    isPro: true,
    productId: 'hikae_pro',
    purchaseToken: 'token',
    verifiedAt: '2025-03-04T12:00:00.000Z',
  });
});

test.each([
  ['revoked', true, false],
  ['revoked', false, false],
  ['absent', true, false],
  ['absent', false, true],
  ['unknown', true, true],
  ['pending', true, true],
] as const)('the status %s with isOnline=%s leaves a Pro user with isPro=%s', (status, isOnline, isPro) => {
  expect(resolveEntitlement(PRO_ENTITLEMENT, { status }, { isOnline, now }).isPro).toBe(isPro);
});

test.each(['pending', 'absent', 'revoked', 'unknown'] as const)(
  'the status %s leaves the free tier unchanged',
  (status) => {
    expect(resolveEntitlement(FREE_ENTITLEMENT, { status }, { isOnline: true, now })).toBe(FREE_ENTITLEMENT);
  },
);

test.each([
  [9, false, true],
  [10, false, false],
  [25, false, false],
  [10_000, true, true],
])('canAddReceipt with %i receipts and isPro=%s is %s', (receiptCount, isPro, expectedResult) => {
  expect(canAddReceipt(receiptCount, isPro)).toBe(expectedResult);
});
