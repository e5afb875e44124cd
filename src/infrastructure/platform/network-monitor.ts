import type { NetworkMonitor } from '@domain/platform/device';
import NetInfo from '@react-native-community/netinfo';
import { foregroundMonitor } from './foreground-monitor';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability probe sends requests to Google, and only isConnected is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => {
      // isConnected is null while the state is unknown; a request is then worth trying.
      const unsubscribeNetwork = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
      // iOS reports no change that happens while the app is in the background.
      const unsubscribeForeground = foregroundMonitor.subscribe((isForeground) => {
        if (isForeground) void NetInfo.refresh();
      });
      return () => {
        unsubscribeNetwork();
        unsubscribeForeground();
      };
    },
  };
}
