import { DISHES } from '@domain/dishes/catalogue/dishes';
import { waitFor } from '@testing-library/react-native';
import type { Phone } from '../phone/phone';

/** Returns the dish whose name is a heading on the visible screen. */
export function findDisplayedDish(phone: Phone) {
  return waitFor(() => {
    const headings = phone.getAllByRole('heading').map((heading) => heading.props.children);
    const dish = DISHES.find(({ name }) => headings.includes(name));
    if (!dish) throw new Error(`No heading is a dish name: ${headings.join(', ')}`);
    return dish;
  });
}

/** From Home, through search. */
export async function openRecipe(phone: Phone, dishName: string) {
  await phone.press('Търси ястие');
  await phone.fill('Ястие или продукт', dishName);
  await phone.press(dishName);
  await phone.findByText('Продукти');
}
