import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import Toast from 'react-native-toast-message';
import { toaster } from '../toaster';

it('positions toasts above the open keyboard', () => {
  render(<toaster.Outlet />);

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(300);
});
