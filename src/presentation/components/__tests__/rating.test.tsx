import { renderAsync, screen, within } from '@testing-library/react-native';
import { RatingField } from '../rating';

it("groups the five stars under the field's label", async () => {
  await renderAsync(<RatingField label="Оценка" rating={null} onChange={jest.fn()} />);

  expect(within(screen.getByLabelText('Оценка')).getAllByRole('radio')).toHaveLength(5);
});
