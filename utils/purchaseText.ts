import type { SerializedError } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';

import { FREE_RECEIPT_LIMIT } from '@/domain/entitlement';
import { getErrorCode } from '@/domain/errors';
import type { PurchaseOutcome } from '@/redux/purchaseSlice';

export type PurchaseNotice = PurchaseOutcome | { type: 'priceFailed'; error: SerializedError };

function formatDetail(t: TFunction, notice: PurchaseNotice): string {
  if (!('error' in notice)) return notice.type === 'activated' ? '' : t(`upgrade.${notice.type}Detail`);

  const errorCode = getErrorCode(notice.error);
  if (notice.type === 'activationFailed' && errorCode === 'unknown') return t('upgrade.activationFailedDetail');
  // The App Store gives its own localized text for a refusal.
  return (errorCode === 'billingRefused' && notice.error.message) || t(`errors.${errorCode}`);
}

export function formatPurchaseNotice(t: TFunction, notice: PurchaseNotice): { title: string; message: string } {
  return { title: t(`upgrade.${notice.type}`), message: formatDetail(t, notice) };
}

/** For the free tier, which can be over its limit after a refund. */
export function formatPlanUsage(t: TFunction, receiptCount: number): string {
  return t(receiptCount > FREE_RECEIPT_LIMIT ? 'upgrade.overLimitUsage' : 'upgrade.freeUsage', { count: receiptCount });
}
