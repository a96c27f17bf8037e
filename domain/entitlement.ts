import { differenceInHours } from 'date-fns';

import type { Entitlement } from './records';

export const PRO_PRODUCT_ID = 'hikae_pro';
export const FREE_RECEIPT_LIMIT = 10;
export const PRO_BATCH_LIMIT = 5;
const FREE_BATCH_LIMIT = 1;
// The App Store never reports that a pending purchase was declined or has expired.
const MAX_UNCONFIRMED_PENDING_HOURS = 48;

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  productId: PRO_PRODUCT_ID,
  purchaseToken: '',
  verifiedAt: null,
  pendingSince: null,
};

/**
 * The result of a billing query for `PRO_PRODUCT_ID`.
 * - 'revoked': the App Store reports a refund, also while a later purchase is pending.
 * - 'absent': a Google Play query succeeded without the purchase, which is how Play reports a refund.
 * - 'unknown': the App Store has no transaction. It answers so for a pending purchase, and has for valid ones.
 */
export type BillingEntitlement =
  { status: 'owned'; purchaseToken: string } | { status: 'pending' | 'revoked' | 'absent' | 'unknown' };

export type EntitlementChange = 'activated' | 'ended' | 'pending' | 'pendingEnded';

/** Returns the entitlement to store after `billingResult`, or `current` itself when nothing changes. */
export function resolveEntitlement(current: Entitlement, billingResult: BillingEntitlement, now: Date): Entitlement {
  const timestamp = now.toISOString();
  if (billingResult.status === 'owned') {
    return { ...FREE_ENTITLEMENT, isPro: true, purchaseToken: billingResult.purchaseToken, verifiedAt: timestamp };
  }
  const { status } = billingResult;
  if (current.isPro) {
    return status === 'revoked' || status === 'absent' ? { ...FREE_ENTITLEMENT, verifiedAt: timestamp } : current;
  }
  if (status === 'pending') return { ...current, pendingSince: timestamp };
  if (current.pendingSince === null) return current;

  const isExpired = Math.abs(differenceInHours(now, current.pendingSince)) >= MAX_UNCONFIRMED_PENDING_HOURS;
  return status === 'absent' || isExpired ? { ...current, pendingSince: null } : current;
}

/** Returns null when the user has nothing to be told. */
export function getEntitlementChange(previous: Entitlement, next: Entitlement): EntitlementChange | null {
  if (previous.isPro !== next.isPro) return next.isPro ? 'activated' : 'ended';
  if (previous.pendingSince === null) return next.pendingSince === null ? null : 'pending';
  return next.pendingSince === null ? 'pendingEnded' : null;
}

export function canAddReceipt(receiptCount: number, isPro: boolean): boolean {
  return isPro || receiptCount < FREE_RECEIPT_LIMIT;
}

export function getBatchLimit(isPro: boolean): number {
  return isPro ? PRO_BATCH_LIMIT : FREE_BATCH_LIMIT;
}
