import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Sends Android's back button to `onBack` instead of the navigator. `null` leaves the button alone. */
export function useAndroidBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
