import type { StoreEntitlement } from '@/domain/entitlement';

export interface Product {
  productId: string;
  /** Formatted by the store: "¥980". */
  localizedPrice: string;
}

type PurchaseResult = { status: 'purchased'; purchaseToken: string } | { status: 'pending' } | { status: 'cancelled' };

/**
 * The one-time purchase of `PRO_PRODUCT_ID`. A call rejects with 'storeUnreachable', 'storeUnavailable',
 * 'productUnavailable' or 'storeRefused'. The `message` of 'storeRefused' is the store's localized text, or empty.
 */
export interface Billing {
  getProduct(): Promise<Product>;
  purchaseProduct(): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt. */
  restorePurchases(): Promise<StoreEntitlement>;
  /** Never prompts. Also finishes or acknowledges a purchase whose earlier attempt failed. */
  getEntitlement(): Promise<StoreEntitlement>;
  /** Reports refunds and pending purchases that complete. Returns a function that removes `listener`. */
  onEntitlementChange(listener: (entitlement: StoreEntitlement) => void): () => void;
}
