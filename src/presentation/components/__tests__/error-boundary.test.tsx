import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../error-boundary';

it('offers to mount a crashed tree again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const renderContent = jest.fn((): React.ReactNode => {
    throw new Error('render failed');
  });
  const Content = () => renderContent();
  render(<Content />, { wrapper: ErrorBoundary });
  renderContent.mockReturnValue(<Text>Начало</Text>);

  fireEvent.press(await screen.findByRole('button', { name: 'Опитай пак' }));

  expect(screen.getByText('Начало')).toBeOnTheScreen();
});
