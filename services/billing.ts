import type { BillingEntitlement } from '@/domain/entitlement';

export interface Product {
  productId: string;
  /** Formatted for the user's account: "¥980". */
  localizedPrice: string;
}

export type BillingPromptResult = BillingEntitlement | { status: 'cancelled' };

/**
 * The one-time purchase of `PRO_PRODUCT_ID`. A call rejects with 'billingUnreachable', 'billingUnavailable',
 * 'productUnavailable' or 'billingRefused'. The `message` of 'billingRefused' is the App Store's text, or empty.
 */
export interface Billing {
  getProduct(): Promise<Product>;
  /** Resolves to 'owned', 'pending' or 'cancelled'. */
  purchaseProduct(): Promise<BillingPromptResult>;
  /** May show the App Store's sign-in prompt. */
  restorePurchases(): Promise<BillingPromptResult>;
  /** Never prompts, and can answer offline. Also finishes or acknowledges a purchase whose earlier attempt failed. */
  getEntitlement(): Promise<BillingEntitlement>;
  /** Reports refunds and pending purchases that complete. Returns a function that removes `listener`. */
  onEntitlementChange(listener: (entitlement: BillingEntitlement) => void): () => void;
}
