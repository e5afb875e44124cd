import { render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { CuisineFilter } from '../cuisine-filter';

it('scrolls back to the "All" chip when the cuisine is cleared', () => {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  render(<CuisineFilter cuisine="indian" onChange={jest.fn()} />);

  screen.rerender(<CuisineFilter cuisine={null} onChange={jest.fn()} />);

  expect(scrollTo.mock.calls).toEqual([[{ x: 0, animated: false }]]);
});
