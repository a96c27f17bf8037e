import Toast from 'react-native-toast-message';

import { getErrorCode } from '@/domain/errors';
import { i18n } from '@/locales/i18n';

import { announceMessage } from './announceMessage';

export type ToastType = 'success' | 'info' | 'error';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const VISIBLE_MILLISECONDS: Record<ToastType, number> = { success: 2500, info: 5000, error: 6000 };
const ACTION_VISIBLE_MILLISECONDS = 6000;

export function showToast(type: ToastType, message: string, detail?: string): void {
  Toast.show({ type, text1: message, text2: detail, visibilityTime: VISIBLE_MILLISECONDS[type] });
  announceMessage(detail ? `${message} ${detail}` : message);
}

export function showActionToast(type: ToastType, message: string, action: ToastAction): void {
  Toast.show({ type, text1: message, props: { action }, visibilityTime: ACTION_VISIBLE_MILLISECONDS });
  announceMessage(message);
}

export function showErrorToast(error: unknown): void {
  showToast('error', i18n.t(`errors.${getErrorCode(error)}`));
}
