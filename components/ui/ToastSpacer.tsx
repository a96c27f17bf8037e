import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { ToastHeightContext } from './toastContexts';

/** While a toast is shown, takes its height plus `extraHeight`. */
export function ToastSpacer({ extraHeight = 0 }: { extraHeight?: number }): ReactNode {
  const toastHeight = use(ToastHeightContext);
  return toastHeight > 0 && <View style={{ height: toastHeight + extraHeight, pointerEvents: 'none' }} />;
}
