import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { AppProviders } from '@/components/AppRoot/AppProviders';
import { createStore } from '@/redux/store';
import type { Services } from '@/services';
import { createFakeServices, type FakeServices } from '@/test/fakes/createFakeServices';
import { seedArchive, type ArchiveSeed } from '@/test/fakes/seedArchive';

import { flushUpdates } from './events';

export interface RenderOptions extends ArchiveSeed {
  initialUrl?: string;
  /** Runs before the launch. */
  configureServices?: (services: FakeServices) => void;
}

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// Each test starts on Monday 2025-03-10 at 12:00 local time.
beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2025, 2, 10, 12) });
});

/** Launches the real routes and a new Redux store on what `services` has stored. */
export async function renderAppWithServices(services: Services, initialUrl = '/'): Promise<void> {
  const reduxStore = createStore(services);
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services} reduxStore={reduxStore}>
        {children}
      </AppProviders>
    ),
  });
  await flushUpdates();
}

/** Launches the app on fake services. Without any `ArchiveSeed` option, it is a fresh install. */
export async function renderApp({ initialUrl, configureServices, ...seed }: RenderOptions = {}): Promise<FakeServices> {
  const services = createFakeServices();
  if (Object.keys(seed).length > 0) await seedArchive(services, seed);
  configureServices?.(services);
  await renderAppWithServices(services, initialUrl);
  return services;
}

export async function relaunchApp(services: Services): Promise<void> {
  screen.unmount();
  await renderAppWithServices(services);
}
