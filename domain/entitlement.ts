import type { Entitlement } from './records';

export const PRO_PRODUCT_ID = 'hikae_pro';
export const FREE_RECEIPT_LIMIT = 10;
export const PRO_BATCH_LIMIT = 5;
const FREE_BATCH_LIMIT = 1;

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  productId: PRO_PRODUCT_ID,
  purchaseToken: '',
  verifiedAt: null,
  pendingSince: null,
};

/**
 * The result of a store query for `PRO_PRODUCT_ID`.
 * - 'revoked': the App Store reports a refund.
 * - 'absent': a Google Play query succeeded without the purchase, which is how Play reports a refund.
 * - 'unknown': the App Store has no transaction, which it has also returned for valid purchases.
 */
export type StoreEntitlement =
  { status: 'owned'; purchaseToken: string } | { status: 'pending' | 'revoked' | 'absent' | 'unknown' };

/** Returns the entitlement to store after `billingResult`, or `current` itself when nothing changes. */
export function resolveEntitlement(
  current: Entitlement,
  billingResult: StoreEntitlement,
  { isOnline, now }: { isOnline: boolean; now: Date },
): Entitlement {
  const verifiedAt = now.toISOString();
  if (billingResult.status === 'owned') {
    return { ...FREE_ENTITLEMENT, isPro: true, purchaseToken: billingResult.purchaseToken, verifiedAt };
  }
  // Offline, Google Play reads from a cache that can lose purchases.
  const isRefunded = billingResult.status === 'revoked' || (billingResult.status === 'absent' && isOnline);
  return current.isPro && isRefunded ? { ...FREE_ENTITLEMENT, verifiedAt } : current;
}

export function canAddReceipt(receiptCount: number, isPro: boolean): boolean {
  return isPro || receiptCount < FREE_RECEIPT_LIMIT;
}

export function getBatchLimit(isPro: boolean): number {
  return isPro ? PRO_BATCH_LIMIT : FREE_BATCH_LIMIT;
}
