import { PRO_PRODUCT_ID } from '@/domain/entitlement';
import { AppError } from '@/domain/errors';
import { InAppPurchase, type BillingFailure } from '@/modules/in-app-purchase';
import type { Billing } from '@/services/billing';

export const billing: Billing = {
  async getProduct() {
    return unwrapResult(await InAppPurchase.getProduct(PRO_PRODUCT_ID));
  },

  async purchaseProduct() {
    const result = await InAppPurchase.purchaseProduct(PRO_PRODUCT_ID);
    if (isCancellation(result)) return { status: 'cancelled' };
    const entitlement = unwrapResult(result);
    if (entitlement.status === 'owned' || entitlement.status === 'pending') return entitlement;
    throw new AppError('billingRefused', '', { cause: entitlement });
  },

  async restorePurchases() {
    const result = await InAppPurchase.restorePurchases(PRO_PRODUCT_ID);
    return isCancellation(result) ? { status: 'cancelled' } : unwrapResult(result);
  },

  async getEntitlement() {
    return unwrapResult(await InAppPurchase.getEntitlement(PRO_PRODUCT_ID));
  },

  onEntitlementChange(listener) {
    const subscription = InAppPurchase.addListener('onPurchasesChange', async () => {
      const result = await InAppPurchase.getEntitlement(PRO_PRODUCT_ID);
      if (!isFailure(result)) listener(result);
    });
    return () => subscription.remove();
  },
};

function isFailure(result: object): result is BillingFailure {
  return 'failureCode' in result;
}

function isCancellation(result: object): boolean {
  return isFailure(result) && result.failureCode === 'cancelled';
}

function unwrapResult<T extends object>(result: T | BillingFailure): T {
  if (!isFailure(result)) return result;
  const { failureCode, localizedMessage = '' } = result;
  throw new AppError(failureCode === 'cancelled' ? 'billingRefused' : failureCode, localizedMessage);
}
