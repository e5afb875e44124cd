import { getDish } from '@domain/dishes/catalogue/dishes';
import { LIGHT_COLORS } from '@presentation/theme/colors';
import { renderAsync, screen } from '@testing-library/react-native';
import { MatchPicker } from '../match-picker';

it('outlines only the selected match', async () => {
  const dishes = [getDish('banitsa'), getDish('ramen')];

  await renderAsync(<MatchPicker dishes={dishes} selectedDishId="ramen" onSelect={jest.fn()} />);

  expect(screen.getByRole('radio', { name: 'Рамен' })).toHaveStyle({ borderColor: LIGHT_COLORS.onMood });
  expect(screen.getByRole('radio', { name: 'Баница' })).toHaveStyle({ borderColor: 'transparent' });
});
