import '@/constants/text';

import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastProvider } from '@/components/ui/toast';
import { useColors, useScheme } from '@/hooks/use-theme';
import type { AppStore } from '@/store';

import { RootStack } from './root-stack';

function useNavigationTheme(): Theme {
  const { blue, page, card, ink, hairline, rose } = useColors();
  return {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: { primary: blue, background: page, card, text: ink, border: hairline, notification: rose },
  };
}

export function Root({ store }: { store: AppStore }): ReactElement {
  const theme = useNavigationTheme();
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ToastProvider>
            <StatusBar style="auto" />
            <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
              <RootStack />
            </NavigationContainer>
          </ToastProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
