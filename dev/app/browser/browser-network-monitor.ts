import type { NetworkMonitor } from '@domain/platform/device';

/** Follows the browser's offline switch, which NetInfo's web build misses in Chromium. */
export const browserNetworkMonitor: NetworkMonitor = {
  subscribe: (listener) => {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};
