import { PRO_PRODUCT_ID, type StoreEntitlement } from '@/domain/entitlement';
import { AppError } from '@/domain/errors';
import type { Billing } from '@/services/billing';

export const FAKE_PURCHASE_TOKEN = 'fake-purchase-token';
const SLOW_RESPONSE_MILLISECONDS = 4000;
const REFUSAL_MESSAGE = 'Your payment method was declined.';

type BillingOutcome = 'succeed' | 'cancelled' | 'refuse' | 'slow' | 'unreachable' | 'pending';
export type Ownership = StoreEntitlement['status'];

interface FakeBillingOptions {
  ownership?: Ownership;
  /** Called after a purchase, a completion or a refund. */
  onOwnershipChange?: (ownership: Ownership) => void;
}

export interface FakeBilling extends Billing {
  /** 'unreachable' rejects every call, and 'slow' delays all but `getEntitlement`. The rest affect only a purchase. */
  outcome: BillingOutcome;
  /** The store's record of the purchase. Assigning it emits no event. */
  ownership: Ownership;
  /** Emits 'owned'. Does nothing unless `ownership` is 'pending'. */
  completePendingPurchase(): void;
  /** Emits 'revoked'. */
  refundPurchase(): void;
}

export function createFakeBilling(options: FakeBillingOptions = {}): FakeBilling {
  const listeners = new Set<(entitlement: StoreEntitlement) => void>();

  function buildEntitlement(): StoreEntitlement {
    const status = billing.ownership;
    return status === 'owned' ? { status, purchaseToken: FAKE_PURCHASE_TOKEN } : { status };
  }

  function setOwnership(ownership: Ownership): void {
    billing.ownership = ownership;
    options.onOwnershipChange?.(ownership);
  }

  function emitOwnership(ownership: Ownership): void {
    setOwnership(ownership);
    listeners.forEach((listener) => listener(buildEntitlement()));
  }

  function assertReachable(): void {
    if (billing.outcome === 'unreachable') throw new AppError('storeUnreachable', 'Fake billing outcome=unreachable');
  }

  async function waitForResponse(): Promise<void> {
    assertReachable();
    if (billing.outcome === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MILLISECONDS));
  }

  const billing: FakeBilling = {
    outcome: 'succeed',
    ownership: options.ownership ?? 'absent',

    async getProduct() {
      await waitForResponse();
      return { productId: PRO_PRODUCT_ID, localizedPrice: '¥980' };
    },

    async purchaseProduct() {
      await waitForResponse();
      if (billing.outcome === 'refuse') throw new AppError('storeRefused', REFUSAL_MESSAGE);
      if (billing.outcome === 'cancelled') return { status: 'cancelled' };
      if (billing.outcome === 'pending') {
        setOwnership('pending');
        return { status: 'pending' };
      }
      setOwnership('owned');
      return { status: 'purchased', purchaseToken: FAKE_PURCHASE_TOKEN };
    },

    async restorePurchases() {
      await waitForResponse();
      return buildEntitlement();
    },

    async getEntitlement() {
      assertReachable();
      return buildEntitlement();
    },

    onEntitlementChange(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    completePendingPurchase() {
      if (billing.ownership === 'pending') emitOwnership('owned');
    },

    refundPurchase() {
      emitOwnership('revoked');
    },
  };
  return billing;
}
