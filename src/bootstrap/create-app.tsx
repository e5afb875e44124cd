import { openAppScope, type AppScope, type AppScopePorts } from '@application/app-scope';
import { AppRoot } from '@presentation/app-root';
import type { UiAdapters } from '@presentation/context/ui-adapters';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

export type Adapters = AppScopePorts & UiAdapters;

/** Returns the root component. It keeps no state outside its own tree, so several can run in one process. */
export function createApp(adapters: Adapters): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  return function HapkaApp() {
    return <App adapters={adapters} />;
  };
}

function App({ adapters }: { readonly adapters: Adapters }): ReactNode {
  const [appScope, setAppScope] = useState<AppScope | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    void openAppScope(adapters, controller.signal).then(setAppScope);
    return () => controller.abort();
  }, [adapters]);

  return <AppRoot appScope={appScope} uiAdapters={adapters} />;
}
