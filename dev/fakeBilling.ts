import { PRO_PRODUCT_ID, type BillingEntitlement } from '@/domain/entitlement';
import { AppError } from '@/domain/errors';
import type { Billing } from '@/services/billing';

export const FAKE_PURCHASE_TOKEN = 'fake-purchase-token';
const SLOW_RESPONSE_MILLISECONDS = 4000;

type BillingPlatform = 'appStore' | 'googlePlay';
type BillingOutcome = 'succeed' | 'cancelled' | 'refuse' | 'slow' | 'unreachable' | 'pending';
export type Ownership = 'absent' | 'pending' | 'owned' | 'revoked';

const QUERY_STATUSES = {
  appStore: { absent: 'unknown', pending: 'unknown', revoked: 'revoked' },
  googlePlay: { absent: 'absent', pending: 'pending', revoked: 'absent' },
} as const;
const REFUSAL_MESSAGES = { appStore: 'Your payment method was declined.', googlePlay: '' };

interface FakeBillingOptions {
  ownership?: Ownership;
  /** Called after a purchase, a completion or a refund. */
  onOwnershipChange?: (ownership: Ownership) => void;
}

export interface FakeBilling extends Billing {
  /** Selects the native module whose answers the fake gives. */
  platform: BillingPlatform;
  /** Applies to the calls that need the network. A query is answered from the phone's cache. */
  outcome: BillingOutcome;
  /** The true state of the purchase, which a query reports only in part. Assigning it emits no event. */
  ownership: Ownership;
  /** Emits 'owned'. Does nothing unless `ownership` is 'pending'. */
  completePendingPurchase(): void;
  /** Emits 'revoked' on the App Store. Google Play has no event for a refund. */
  refundPurchase(): void;
}

export function createFakeBilling(options: FakeBillingOptions = {}): FakeBilling {
  const listeners = new Set<(entitlement: BillingEntitlement) => void>();

  function queryEntitlement(): BillingEntitlement {
    const { platform, ownership } = billing;
    if (ownership === 'owned') return { status: 'owned', purchaseToken: FAKE_PURCHASE_TOKEN };
    return { status: QUERY_STATUSES[platform][ownership] };
  }

  function setOwnership(ownership: Ownership): void {
    billing.ownership = ownership;
    options.onOwnershipChange?.(ownership);
  }

  function emitEntitlement(): void {
    listeners.forEach((listener) => listener(queryEntitlement()));
  }

  async function waitForResponse(): Promise<void> {
    if (billing.outcome === 'unreachable') throw new AppError('billingUnreachable', 'Fake billing outcome=unreachable');
    if (billing.outcome === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MILLISECONDS));
  }

  const billing: FakeBilling = {
    platform: 'appStore',
    outcome: 'succeed',
    ownership: options.ownership ?? 'absent',

    async getProduct() {
      await waitForResponse();
      return { productId: PRO_PRODUCT_ID, localizedPrice: '¥980' };
    },

    async purchaseProduct() {
      await waitForResponse();
      // Google Play answers ITEM_ALREADY_OWNED, which its module follows with a query.
      if (billing.platform === 'googlePlay' && billing.ownership === 'pending') return queryEntitlement();
      if (billing.outcome === 'refuse') throw new AppError('billingRefused', REFUSAL_MESSAGES[billing.platform]);
      if (billing.outcome === 'cancelled') return { status: 'cancelled' };
      if (billing.outcome === 'pending') {
        setOwnership('pending');
        return { status: 'pending' };
      }
      setOwnership('owned');
      return queryEntitlement();
    },

    async restorePurchases() {
      if (billing.platform === 'googlePlay') return queryEntitlement();
      await waitForResponse();
      return billing.outcome === 'cancelled' ? { status: 'cancelled' } : queryEntitlement();
    },

    getEntitlement: async () => queryEntitlement(),

    onEntitlementChange(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    completePendingPurchase() {
      if (billing.ownership !== 'pending') return;
      setOwnership('owned');
      emitEntitlement();
    },

    refundPurchase() {
      setOwnership('revoked');
      if (billing.platform === 'appStore') emitEntitlement();
    },
  };
  return billing;
}
