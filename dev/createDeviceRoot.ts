import type { ComponentType } from 'react';

import { createApp } from '@/createApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';

import { createFakeBilling } from './fakeBilling';

export function createDeviceRoot(): ComponentType {
  // After a restart the fake answers 'unknown', which leaves the stored entitlement as it is.
  return createApp({ ...createDeviceServices(), billing: createFakeBilling() });
}
