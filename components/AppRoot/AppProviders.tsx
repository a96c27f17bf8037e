import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/hooks/useServices';
import { i18n } from '@/locales/i18n';
import type { ReduxStore } from '@/redux/store';
import type { Services } from '@/services';

interface AppProvidersProps {
  services: Services;
  reduxStore: ReduxStore;
  children: ReactNode;
}

export function AppProviders({ services, reduxStore, children }: AppProvidersProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <Provider store={reduxStore}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <StatusBar style="auto" />
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}
