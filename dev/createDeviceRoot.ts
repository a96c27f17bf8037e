import type { ComponentType } from 'react';

import { createApp } from '@/createApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';

import { createFakeBilling } from './fakeBilling';

export function createDeviceRoot(): ComponentType {
  // The fake store is in memory. 'unknown' leaves the stored entitlement as it is, so Pro survives a restart.
  return createApp({ ...createDeviceServices(), billing: createFakeBilling({ ownership: 'unknown' }) });
}
