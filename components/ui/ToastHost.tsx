import type { ReactNode } from 'react';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { ToastType } from '@/utils/toast';

import { useFloatingBarClearance } from './layout';
import { ToastBody } from './ToastBody';

const TOAST_CONFIG: Pick<ToastConfig, ToastType> = {
  success: (toast) => <ToastBody toast={toast} icon="check-circle" iconColor="successOnDark" />,
  info: (toast) => <ToastBody toast={toast} icon="information" iconColor="successOnDark" />,
  error: (toast) => <ToastBody toast={toast} icon="alert-circle" iconColor="dangerOnDark" />,
};

export function ToastHost(): ReactNode {
  const bottomOffset = useFloatingBarClearance();
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottomOffset} />;
}
