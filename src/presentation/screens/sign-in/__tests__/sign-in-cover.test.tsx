import { DishImage } from '@presentation/components/dish-image';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SignInCover } from '../sign-in-cover';

it.each([
  { height: 71, imageCount: 0 },
  { height: 72, imageCount: 1 },
])('has an image count of $imageCount at a height of $height', ({ height, imageCount }) => {
  render(<SignInCover />);

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });

  expect(screen.UNSAFE_queryAllByType(DishImage)).toHaveLength(imageCount);
});
