import '@/constants/text';

import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform, useColorScheme } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { KeyboardProvider } from '@/components/ui/keyboard';
import { ToastProvider } from '@/components/ui/toast';
import { PALETTES } from '@/constants/theme';
import { SchemeContext } from '@/hooks/ui/use-theme';
import { reportError } from '@/services/crash-reports';
import { keepAppOnDevice } from '@/services/installed-app/worker';
import type { AppStore } from '@/store';
import { updateFound } from '@/store/alerts/notifications';

import { CrashScreen } from './crash-screen';
import { fetchLaterScreens } from './fetch-later-screens';
import { linking, navigationRef } from './linking';
import { RootStack } from './root-stack';

function navigationTheme(scheme: keyof typeof PALETTES): Theme {
  const { blue, page, card, ink, hairline, rose } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: blue, background: page, card, text: ink, border: hairline, notification: rose },
  };
}

/** Once the first screen is painted. In this order, the service worker finds every file in the browser's cache. */
function fetchTheRest(store: AppStore): void {
  if (Platform.OS !== 'web') return;
  const keepApp = (): Promise<void> => keepAppOnDevice(() => store.dispatch(updateFound()));
  requestAnimationFrame(() => setTimeout(() => fetchLaterScreens().finally(keepApp).catch(reportError)));
}

export function Root({ store }: { store: AppStore }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <SchemeContext value={scheme}>
            <ToastProvider>
              <StatusBar style="auto" />
              <ErrorBoundary FallbackComponent={CrashScreen} onError={reportError}>
                <NavigationContainer
                  ref={navigationRef}
                  linking={linking}
                  theme={navigationTheme(scheme)}
                  documentTitle={{ enabled: false }}
                  onReady={() => fetchTheRest(store)}
                >
                  <RootStack />
                </NavigationContainer>
              </ErrorBoundary>
            </ToastProvider>
          </SchemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
