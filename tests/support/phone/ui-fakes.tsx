import { succeed } from '@core/result';
import type { SharedFile } from '@domain/platform/device';
import { ToastCard } from '@presentation/components/toast-card';
import type { Toaster, ToastMessage } from '@presentation/context/ui-adapters';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

function ToastOutlet({ store }: { store: StoreApi<{ message: ToastMessage | null }> }) {
  const { message } = useStore(store);
  return message && <ToastCard message={message} onDismiss={() => store.setState({ message: null })} />;
}

/** The toast library has one global instance. This one belongs to one phone and keeps its last toast on screen. */
export function createFakeToaster(): Toaster {
  const store = createStore<{ message: ToastMessage | null }>(() => ({ message: null }));
  return { Outlet: () => <ToastOutlet store={store} />, show: (message) => store.setState({ message }) };
}

export function createFakeShareSheet() {
  return {
    shareText: jest.fn(async (_text: string) => succeed()),
    shareFile: jest.fn(async (_file: SharedFile) => succeed()),
  };
}

export function createFakeDeepLinks() {
  const store = createStore<{ url: string | null }>(() => ({ url: null }));
  return {
    createUrl: (path: string) => `hapka://${path}`,
    getLatestUrl: () => store.getState().url,
    subscribe: (listener: (url: string) => void) => store.subscribe(({ url }) => url && listener(url)),
    /** Simulates the system opening the app with `url`; `null` is a launch from the icon. */
    setUrl: (url: string | null) => store.setState({ url }),
  };
}
