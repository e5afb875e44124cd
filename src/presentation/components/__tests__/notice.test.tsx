import { renderAsync } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '../notice';

it('announces only the notice that is marked isAnnounced', async () => {
  await renderAsync(
    <>
      <Notice text="Съвет" />
      <Notice text="Нямаш връзка" isAnnounced />
    </>,
  );

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([['Нямаш връзка']]);
});
