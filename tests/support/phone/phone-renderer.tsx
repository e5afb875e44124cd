import { NavigationIndependentTree } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

// Testing Library fires events only on the tree that was rendered last, so all phones of a test share one root.
const mountedApps = createStore<Record<string, ComponentType | null>>(() => ({}));

function PhoneList() {
  return (
    <View>
      {Object.entries(useStore(mountedApps)).map(([phoneId, App]) => (
        <View key={phoneId} testID={phoneId}>
          <NavigationIndependentTree>{App && <App />}</NavigationIndependentTree>
        </View>
      ))}
    </View>
  );
}

/** Shows `App` on the phone, or nothing for `null`, and resolves with the phone's root element. */
export async function setPhoneApp(phoneId: string, App: ComponentType | null) {
  if (Object.keys(mountedApps.getState()).length === 0) render(<PhoneList />);
  mountedApps.setState({ [phoneId]: App });
  await screen.rerenderAsync(<PhoneList />);
  return screen.getByTestId(phoneId);
}

export function removeAllPhones() {
  mountedApps.setState({}, true);
}
