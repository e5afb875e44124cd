import type { ForegroundMonitor } from '@domain/platform/device';
import { AppState } from 'react-native';

export const foregroundMonitor: ForegroundMonitor = {
  subscribe: (listener) => {
    // iOS reports "inactive" under a system dialog, while the app is still visible and running.
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },
};
