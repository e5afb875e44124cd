import type { AppScope } from '@application/app-scope';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/error-boundary';
import { AppScopeContext, UiAdaptersContext } from './context/app-context';
import type { UiAdapters } from './context/ui-adapters';
import { AppNavigation } from './navigation/app-navigation';
import { FONT_ASSETS } from './theme/typography';

interface AppRootProps {
  /** `null` while the stored state loads. */
  readonly appScope: AppScope | null;
  readonly uiAdapters: UiAdapters;
}

export function AppRoot({ appScope, uiAdapters }: AppRootProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isReady = appScope !== null && (areFontsLoaded || fontError !== null);
  const { Outlet: ToastOutlet } = uiAdapters.toaster;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar />
        <UiAdaptersContext value={uiAdapters}>
          <AppScopeContext value={appScope}>
            <ErrorBoundary>
              <AppNavigation />
            </ErrorBoundary>
          </AppScopeContext>
        </UiAdaptersContext>
        <ToastOutlet />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
