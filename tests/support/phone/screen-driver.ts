import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { findInaccessibleControls } from './accessibility-audit';

type Element = Parameters<typeof within>[0];

/** Testing Library's queries for one phone, and the actions of a user. Each action waits for its control. */
export function createScreenDriver(root: Element) {
  const queries = within(root);

  async function press(name: string | RegExp, role = 'button') {
    const control = await queries.findByRole(role, { name, disabled: false, busy: false });
    // Every screen and sheet that a test acts on is audited.
    expect(findInaccessibleControls(root)).toEqual([]);
    fireEvent.press(control);
  }

  return {
    ...queries,
    press,
    fill: async (label: string, text: string) => fireEvent.changeText(await queries.findByLabelText(label), text),
    // React Navigation gives a tab the role "button" on iOS and "tab" on Android.
    openTab: async (label: string) => fireEvent.press(await queries.findByLabelText(label)),
    waitUntilAbsent: (text: string | RegExp) => waitFor(() => expect(queries.queryAllByText(text).length).toBe(0)),
  };
}
