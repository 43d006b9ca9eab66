import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { type AppContextValue, AppServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import { fontAssets, ThemeProvider } from './src/theme';

export function App({ services }: { services: AppContextValue }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestoring = useStore(services.session.store, ({ status }) => status === 'restoring');
  const isReady = !isRestoring && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppServicesContext value={services}>
          <QueryClientProvider client={services.content.queryClient}>
            <ThemeProvider>
              <RootNavigator />
            </ThemeProvider>
          </QueryClientProvider>
        </AppServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
