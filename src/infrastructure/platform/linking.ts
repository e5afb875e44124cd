import { catchAsResult } from '@core/result';
import type { DeepLinks, OpenSettings } from '@domain/platform/device';
import * as Linking from 'expo-linking';

export const deepLinks: DeepLinks = {
  // In Expo Go every link has `/--/` before its path, which createURL omits for an empty path.
  createUrl: (path) => Linking.createURL(path === '' ? '/' : path),
  getLatestUrl: () => Linking.getLinkingURL(),
  subscribe: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

export const openSettings: OpenSettings = () => catchAsResult('unexpected', () => Linking.openSettings());
