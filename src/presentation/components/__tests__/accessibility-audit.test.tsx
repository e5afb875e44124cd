import { render, screen } from '@testing-library/react-native';
import { Pressable, TextInput, View } from 'react-native';
import { findInaccessibleControls } from '../../../../tests/support/phone/accessibility-audit';
import { Sheet } from '../sheet';

it.each([
  ['a control without a role', <Pressable key="control" aria-label="Запази" onPress={jest.fn()} />],
  ['a control with an English label', <Pressable key="control" role="button" aria-label="Save" onPress={jest.fn()} />],
  ['an input without a label', <TextInput key="control" />],
])('reports %s', (_description, control) => {
  render(<View>{control}</View>);

  expect(findInaccessibleControls(screen.root)).toHaveLength(1);
});

it("reports nothing in an open sheet, the library's backdrop included", async () => {
  render(<Sheet isVisible title="Бележка" onClose={jest.fn()} />);
  await screen.findByRole('button', { name: 'Затвори' });

  expect(findInaccessibleControls(screen.root)).toEqual([]);
});
