import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';

import { AppProviders } from './components/AppRoot/AppProviders';
import { createStore } from './redux/store';
import type { Services } from './services';

export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  const reduxStore = createStore(services);

  return function App(): ReactNode {
    return (
      <AppProviders services={services} reduxStore={reduxStore}>
        <ExpoRoot context={require.context('./app')} />
      </AppProviders>
    );
  };
}
