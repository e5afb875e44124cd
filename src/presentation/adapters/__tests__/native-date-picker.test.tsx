import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from '../native-date-picker';

/** Sends what the platform's native side sends when the user picks `timestamp`. */
function pickDate(timestamp: number) {
  if (Platform.OS === 'android') {
    const nativeModule = jest.requireMock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker');
    nativeModule.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
    fireEvent.press(screen.getByRole('button', { name: 'Дата: 8.01.2027 г.' }));
  } else {
    fireEvent(screen.getByLabelText('Дата'), 'change', { nativeEvent: { timestamp } });
  }
}

it('reports the picked day in local time', async () => {
  const onChange = jest.fn();
  render(<NativeDatePicker label="Дата" value="2027-01-08" maximumDate="2027-01-08" onChange={onChange} />);

  pickDate(Date.parse('2027-01-04T00:30:00+02:00'));

  await waitFor(() => expect(onChange).toHaveBeenCalledWith('2027-01-04'));
});
