import type { SerializedError } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';

import type { BannerProps } from '@/components/ui/Banner';
import { getErrorCode } from '@/domain/errors';

export interface StoreNotice extends BannerProps {
  title: string;
}

/** Uses the store's own localized text for a refusal, when it gives one. */
export function buildErrorNotice(
  t: TFunction,
  failure: 'priceFailed' | 'purchaseFailed' | 'purchaseUnsaved' | 'restoreFailed',
  error: unknown,
): StoreNotice {
  const errorCode = getErrorCode(error);
  const storeMessage = errorCode === 'storeRefused' ? (error as SerializedError).message : '';
  const message = storeMessage || t(`errors.${errorCode}`);
  return { tone: 'danger', icon: 'alert-circle-outline', title: t(`upgrade.${failure}`), message };
}

export function buildStatusNotice(t: TFunction, status: 'pending' | 'nothingToRestore'): StoreNotice {
  return {
    tone: 'warning',
    icon: status === 'pending' ? 'clock-outline' : 'information-outline',
    title: t(`upgrade.${status}Title`),
    message: t(`upgrade.${status}Detail`),
  };
}
