import '@/constants/text';

import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { KeyboardProvider } from '@/components/ui/keyboard';
import { ToastProvider } from '@/components/ui/toast';
import { PALETTES } from '@/constants/theme';
import { SchemeContext } from '@/hooks/ui/use-theme';
import type { AppStore } from '@/store';

import { RootStack } from './root-stack';

function navigationTheme(scheme: keyof typeof PALETTES): Theme {
  const { blue, page, card, ink, hairline, rose } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: blue, background: page, card, text: ink, border: hairline, notification: rose },
  };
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
              <NavigationContainer theme={navigationTheme(scheme)} documentTitle={{ enabled: false }}>
                <RootStack />
              </NavigationContainer>
            </ToastProvider>
          </SchemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
