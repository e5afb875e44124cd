import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Button } from '../button';

it.each([
  { width: 320, fontSize: 16 },
  { width: 390, fontSize: 18 },
])('has a label of size $fontSize in a window of width $width', ({ width, fontSize }) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width } });

  render(<Button label="Къде наблизо" onPress={jest.fn()} />);

  expect(screen.getByText('Къде наблизо')).toHaveStyle({ fontSize });
});
