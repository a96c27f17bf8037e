import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// The imports are dynamic because the device services' libraries throw when they load in a browser.
const Root = lazy(async () => {
  if (Platform.OS === 'web') {
    const { createBrowserRoot } = await import('./createBrowserRoot');
    return { default: await createBrowserRoot() };
  } else {
    const { createDeviceRoot } = await import('./createDeviceRoot');
    return { default: createDeviceRoot() };
  }
});

registerRootComponent(Root);
