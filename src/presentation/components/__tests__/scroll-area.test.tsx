import { LIGHT_COLORS } from '@presentation/theme/colors';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollArea } from '../scroll-area';

function renderAboveFooter({ viewportHeight, contentHeight }: { viewportHeight: number; contentHeight: number }) {
  render(<ScrollArea isAboveFooter />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
  fireEvent(screen.root, 'contentSizeChange', 320, contentHeight);
}

it('shows the divider when the content is taller than the viewport', () => {
  renderAboveFooter({ viewportHeight: 400, contentHeight: 401 });

  expect(screen.root).toHaveStyle({ borderBottomColor: LIGHT_COLORS.divider });
});

it('hides the divider when the content fits the viewport', () => {
  renderAboveFooter({ viewportHeight: 400, contentHeight: 400 });

  expect(screen.root).toHaveStyle({ borderBottomColor: 'transparent' });
});
