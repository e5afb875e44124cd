import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetworkMonitor } from '../network-monitor';

it('reads the network state again when the app returns to the foreground', () => {
  createNetworkMonitor().subscribe(jest.fn());

  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
